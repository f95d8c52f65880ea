import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Layer } from '@/components/ui';
import { useStoreState } from '@/state/hooks';

function FocusLayer({ children }: { children: ReactNode }) {
  return <Layer isCovered={!useIsFocused()}>{children}</Layer>;
}

/** Marks every screen but the focused one as covered. */
export function screenLayout({ children }: { children: ReactNode }) {
  return <FocusLayer>{children}</FocusLayer>;
}

/** A restore can replace the workplaces, and then no tab may go on holding the old ones' entries. */
function TabLayer({ children }: { children: ReactNode }) {
  const { workplaces } = useStoreState('workplaces');
  return <FocusLayer key={workplaces.map(({ id }) => id).join()}>{children}</FocusLayer>;
}

export function tabLayout({ children }: { children: ReactNode }) {
  return <TabLayer>{children}</TabLayer>;
}
