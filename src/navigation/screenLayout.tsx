import { useIsFocused, useNavigationState } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Layer } from '@/components/ui';
import { HiddenTabContext } from '@/state/hooks';

function FocusLayer({ children }: { children: ReactNode }) {
  return <Layer isCovered={!useIsFocused()}>{children}</Layer>;
}

/** Marks every screen but the focused one as covered. */
export function screenLayout({ children }: { children: ReactNode }) {
  return <FocusLayer>{children}</FocusLayer>;
}

function TabLayer({ routeKey, children }: { routeKey: string; children: ReactNode }) {
  const isHidden = useNavigationState(({ routes, index }) => routes[index]?.key !== routeKey);
  return (
    <HiddenTabContext value={isHidden}>
      <Layer isCovered={isHidden}>{children}</Layer>
    </HiddenTabContext>
  );
}

export function tabLayout({ route, children }: { route: { key: string }; children: ReactNode }) {
  return <TabLayer routeKey={route.key}>{children}</TabLayer>;
}
