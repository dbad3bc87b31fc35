import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

export interface Size {
  width: number;
  height: number;
}

/** A view's size, zero until it is laid out, and the `onLayout` that measures it. */
export function useLayoutSize(): [Size, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  const onLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    // A covered screen reports no size, and should come back as it was.
    if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
  };
  return [size, onLayout];
}
