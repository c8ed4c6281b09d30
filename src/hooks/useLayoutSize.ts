import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

export interface Size {
  width: number;
  height: number;
}

/** Returns a view's size, which is null until it is laid out, and the `onLayout` handler that measures it. */
export function useLayoutSize(): [Size | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null);

  function measureLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const { width, height } = layout;
    // A screen that is covered by another can report an empty layout.
    if (width > 0 && (width !== size?.width || height !== size.height)) setSize({ width, height });
  }

  return [size, measureLayout];
}
