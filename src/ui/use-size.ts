import { useCallback, useState } from "react";
import { useWindowDimensions, type LayoutChangeEvent, type LayoutRectangle } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { MAX_TEXT_SCALE } from "./text";

type Size = Pick<LayoutRectangle, "width" | "height">;

/** Returns a view's size and its `onLayout` handler. It ignores the zero size of a hidden screen. */
export function useLayoutSize() {
  const [size, setSize] = useState<Size | null>(null);
  const onLayout = useCallback(({ nativeEvent }: LayoutChangeEvent) => {
    const { width, height } = nativeEvent.layout;
    if (width === 0 || height === 0) return;
    setSize((oldSize) =>
      oldSize?.width === width && oldSize.height === height ? oldSize : { width, height },
    );
  }, []);
  return [size, onLayout] as const;
}

export function useIsLandscape(): boolean {
  const { width, height } = useWindowDimensions();
  return width > height;
}

export function useSafeAreaSize(): Size {
  const { width, height } = useWindowDimensions();
  const { top, right, bottom, left } = useSafeAreaInsets();
  return { width: width - left - right, height: height - top - bottom };
}

export function useTextScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_TEXT_SCALE);
}
