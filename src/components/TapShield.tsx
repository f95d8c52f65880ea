import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { DOUBLE_TAP_MS } from '@/state/actions/doubleTap';

import { useIsCovered } from './ui';

/** Lies over a screen that has just appeared, to catch the second half of a double tap. */
export function TapShield() {
  return useIsCovered() ? null : <BriefShield />;
}

function BriefShield() {
  const [isUp, setIsUp] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsUp(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);

  return isUp && <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
