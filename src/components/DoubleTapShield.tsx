import {
  createContext,
  use,
  useCallback,
  useEffect,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

import { useIsCovered } from './ui';

const DOUBLE_TAP_MS = 400;
const SHIELD_SIZE = 64;

interface Point {
  x: number;
  y: number;
}

const LastTouchContext = createContext<() => Point | null>(() => null);

/** Remembers where the screen was last touched. */
export function LastTouchProvider({ children }: { children: ReactNode }) {
  const lastTouch = useRef<Point>(null);
  const getLastTouch = useCallback(() => lastTouch.current, []);

  function remember({ nativeEvent }: GestureResponderEvent) {
    lastTouch.current = { x: nativeEvent.pageX, y: nativeEvent.pageY };
    // The touch goes on to whatever it landed on.
    return false;
  }

  return (
    <LastTouchContext value={getLastTouch}>
      <View onStartShouldSetResponderCapture={remember} style={styles.fill}>
        {children}
      </View>
    </LastTouchContext>
  );
}

/**
 * On a screen or sheet that has just appeared, briefly covers the spot that was last touched, so
 * that a double tap cannot press what is there now. The rest takes taps and scrolls at once.
 */
export function DoubleTapShield() {
  return useIsCovered() ? null : <Shield />;
}

function Shield() {
  const getLastTouch = use(LastTouchContext);
  const [spot, setSpot] = useState(getLastTouch);

  useEffect(() => {
    const timer = setTimeout(() => setSpot(null), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    spot && <View collapsable={false} style={[styles.shield, { left: spot.x, top: spot.y }]} />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  shield: {
    position: 'absolute',
    width: SHIELD_SIZE,
    height: SHIELD_SIZE,
    margin: -SHIELD_SIZE / 2,
  },
});
