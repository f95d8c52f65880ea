import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Start, the heading of the one-tap rows, and the space around them and above the cards. */
const FIXED_HEIGHT = 146;

/** Measures how much height Home has for its one-tap rows, if they are to leave the top cards in view. */
export function useRoomForRows() {
  const [screenHeight, onScreenLayout] = useHeight(Infinity);
  const [headerHeight, onHeaderLayout] = useHeight(0);
  const [topCardsHeight, onTopCardsLayout] = useHeight(0);
  const height = screenHeight - headerHeight - topCardsHeight - FIXED_HEIGHT;
  return { height, onScreenLayout, onHeaderLayout, onTopCardsLayout };
}

/** A view's height, and the `onLayout` that measures it. */
function useHeight(initialHeight: number): [number, (event: LayoutChangeEvent) => void] {
  const [height, setHeight] = useState(initialHeight);
  return [height, ({ nativeEvent }) => setHeight(nativeEvent.layout.height)];
}
