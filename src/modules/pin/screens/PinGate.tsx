import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState, Layer, makeStyles } from '@/components/ui';
import { useStoreState } from '@/state/hooks';

import { PinLock } from './PinLock';

/** Puts the lock and the app switcher's cover over the screens, which keep their state beneath. */
export function PinGate({ children }: { children: ReactNode }) {
  const { t, isLocked, isInFront, settings } = useStoreState(
    't',
    'isLocked',
    'isInFront',
    'settings',
  );
  const styles = useStyles();
  return (
    <>
      <Layer isCovered={isLocked}>{children}</Layer>
      {isLocked && (
        <View style={StyleSheet.absoluteFill}>
          <PinLock />
        </View>
      )}
      {settings.pinSet && !isInFront && (
        <View testID="cover" style={[StyleSheet.absoluteFill, styles.cover]}>
          <EmptyState icon={Lock} title={t('common.appName')} />
        </View>
      )}
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  cover: { backgroundColor: colors.background },
}));
