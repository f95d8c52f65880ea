import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** A view's height, and the `onLayout` that measures it. */
export function useHeight(initialHeight: number): [number, (event: LayoutChangeEvent) => void] {
  const [height, setHeight] = useState(initialHeight);
  return [height, ({ nativeEvent }) => setHeight(nativeEvent.layout.height)];
}
