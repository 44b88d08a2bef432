import { useMemo } from "react";
import { Gesture } from "react-native-gesture-handler";

import { getSwipeOffset } from "./swipe";
import { useMoveSelection } from "./use-move-selection";

const PRESS_SUPPRESSION_MS = 50;

export interface SwipeGuardProps {
  runUnlessSwiped(action: () => void): void;
}

function createCardSwipe(moveSelection: (offset: number) => void) {
  // An object, because gesture callbacks compile to worklets, which capture variables by value.
  const touch = { startX: 0, startY: 0, endTime: 0 };
  const swipeGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-12, 12])
    .onBegin(({ x, y }) => {
      touch.startX = x;
      touch.startY = y;
    })
    .onEnd(({ x, y }, isComplete) => {
      touch.endTime = Date.now();
      const offset = getSwipeOffset(x - touch.startX, y - touch.startY);
      if (isComplete && offset !== 0) moveSelection(offset);
    });

  /** Skips `action` directly after a swipe, because a mouse swipe also fires `onPress`. */
  function runUnlessSwiped(action: () => void) {
    if (Date.now() - touch.endTime > PRESS_SUPPRESSION_MS) action();
  }

  return { swipeGesture, runUnlessSwiped };
}

export function useCardSwipe() {
  const moveSelection = useMoveSelection();
  return useMemo(() => createCardSwipe(moveSelection), [moveSelection]);
}
