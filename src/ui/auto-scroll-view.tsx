import { createContext, use, useCallback, useEffect, useRef, type ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import { useLayoutSize } from "./use-size";

const SCROLL_MARGIN = 4;

const ScrollIntoViewContext = createContext((_target: View) => {});

interface ContainerProps {
  readonly className: string;
  readonly children: ReactNode;
}

interface AutoScrollViewProps extends ContainerProps {
  /** A change of this value scrolls to the top. */
  readonly resetKey: string;
}

/** A scroll view that can bring a descendant `ScrollTarget` into view. */
export function AutoScrollView({ resetKey, className, children }: AutoScrollViewProps) {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const offsetRef = useRef(0);
  const [size, onLayout] = useLayoutSize();
  const animated = !useReducedMotion();

  // Depends on `size`, so the active target scrolls again when the keyboard resizes the view.
  const scrollIntoView = useCallback(
    (target: View) => {
      if (!size || !contentRef.current) return;
      target.measureLayout(contentRef.current, (_left, top, _width, height) => {
        const minOffset = top + height + SCROLL_MARGIN - size.height;
        const y = Math.max(Math.min(offsetRef.current, top - SCROLL_MARGIN), minOffset);
        if (y !== offsetRef.current) scrollViewRef.current?.scrollTo({ y, animated });
      });
    },
    [size, animated],
  );

  useEffect(() => {
    offsetRef.current = 0;
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [resetKey]);

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onLayout={onLayout}
      onScroll={({ nativeEvent }) => {
        offsetRef.current = nativeEvent.contentOffset.y;
      }}
    >
      <View ref={contentRef} collapsable={false} className={className}>
        <ScrollIntoViewContext value={scrollIntoView}>{children}</ScrollIntoViewContext>
      </View>
    </ScrollView>
  );
}

interface ScrollTargetProps extends ContainerProps {
  /** A change of this value to a non-null one scrolls the target into view. */
  readonly scrollKey: string | null;
}

export function ScrollTarget({ scrollKey, className, children }: ScrollTargetProps) {
  const targetRef = useRef<View>(null);
  const [size, onLayout] = useLayoutSize();
  const scrollIntoView = use(ScrollIntoViewContext);
  useEffect(() => {
    if (scrollKey !== null && size && targetRef.current) scrollIntoView(targetRef.current);
  }, [scrollKey, size, scrollIntoView]);

  return (
    <View ref={targetRef} onLayout={onLayout} collapsable={false} className={className}>
      {children}
    </View>
  );
}
