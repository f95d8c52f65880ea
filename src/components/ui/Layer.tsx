import { createContext, use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

const CoveredContext = createContext(false);

/** Whether the lock, a sheet or another screen is over this component. */
export function useIsCovered(): boolean {
  return use(CoveredContext);
}

/** Covered content stays mounted, but neither fingers nor screen readers can reach it. */
export function Layer({ isCovered, children }: { isCovered: boolean; children: ReactNode }) {
  const isParentCovered = useIsCovered();
  return (
    <CoveredContext value={isCovered || isParentCovered}>
      <View
        collapsable={false}
        aria-hidden={isCovered}
        style={[styles.layer, isCovered && styles.covered]}
      >
        {children}
      </View>
    </CoveredContext>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1 },
  covered: { pointerEvents: 'none' },
});
