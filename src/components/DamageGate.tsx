import { useEffect, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useRuntime } from '@/state/hooks';

import { DamagedDatabaseScreen } from './DamagedDatabaseScreen';
import { Layer } from './ui';

/** Covers the screens whenever a read or a write meets damage. They keep their state beneath. */
export function DamageGate({ children }: { children: ReactNode }) {
  const { database } = useRuntime();
  const [isShown, setIsShown] = useState(false);

  useEffect(
    () =>
      database.onDamage(() => {
        Keyboard.dismiss();
        setIsShown(true);
      }),
    [database],
  );

  return (
    <>
      <Layer isCovered={isShown}>{children}</Layer>
      {isShown && (
        <View style={StyleSheet.absoluteFill}>
          <DamagedDatabaseScreen onClose={() => setIsShown(false)} />
        </View>
      )}
    </>
  );
}
