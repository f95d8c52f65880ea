import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { radius, type ColorName } from '@/theme';

import { makeStyles, useColors } from './theme';

export type Glyph = LucideIcon;

interface Props {
  glyph: Glyph;
  color?: ColorName;
  size?: number;
}

export function Icon({ glyph: Drawing, color = 'muted', size = 20 }: Props) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Drawing color={colors[color]} size={size} />
    </View>
  );
}

/** The large round icon that opens a page of explanation. */
export function Emblem({ glyph }: { glyph: Glyph }) {
  const styles = useStyles();
  return (
    <View style={styles.emblem}>
      <Icon glyph={glyph} color="primary" size={36} />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  emblem: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.tint,
  },
}));
