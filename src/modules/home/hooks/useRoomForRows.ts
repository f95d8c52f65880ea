import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';

/** Start, the heading of the one-tap rows, and the space around them and above the cards. */
const FIXED_HEIGHT = 146;
/** For the first frame, which is drawn before anything is measured. */
const ESTIMATES = { tabBar: 74, header: 96, monthCard: 108 };

/** Measures how much height Home has for its one-tap rows, if they are to leave the top cards in view. */
export function useRoomForRows() {
  const window = useWindowDimensions();
  const [screenHeight, onScreenLayout] = useHeight(window.height - ESTIMATES.tabBar);
  const [headerHeight, onHeaderLayout] = useHeight(ESTIMATES.header);
  const [topCardsHeight, onTopCardsLayout] = useHeight(ESTIMATES.monthCard);
  const height = screenHeight - headerHeight - topCardsHeight - FIXED_HEIGHT;
  return { height, onScreenLayout, onHeaderLayout, onTopCardsLayout };
}

/** A view's height, and the `onLayout` that measures it. */
function useHeight(initialHeight: number): [number, (event: LayoutChangeEvent) => void] {
  const [height, setHeight] = useState(initialHeight);
  return [height, ({ nativeEvent }) => setHeight(nativeEvent.layout.height)];
}
