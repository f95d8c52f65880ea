import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Layer } from '@/components/ui';

function FocusLayer({ children }: { children: ReactNode }) {
  return <Layer isCovered={!useIsFocused()}>{children}</Layer>;
}

/** Marks every screen but the focused one as covered. */
export function screenLayout({ children }: { children: ReactNode }) {
  return <FocusLayer>{children}</FocusLayer>;
}
