import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

export interface Size {
  width: number;
  height: number;
}

/** A view's size, null until it is laid out. Give the view the second value as its `onLayout`. */
export function useLayoutSize(): [Size | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null);
  const onLayout = useCallback(({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    // A browser reports a covered screen as empty; keeping the last size keeps its scroll position.
    if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
  }, []);
  return [size, onLayout];
}
