import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { radius, type ColorName } from '@/theme';

import { makeStyles, useColors } from './theme';

interface Props {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
}

export function Icon({ icon: Svg, color = 'muted', size = 20 }: Props) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg color={colors[color]} size={size} />
    </View>
  );
}

/** The large round icon that opens a page of explanation. */
export function IconBadge({ icon }: { icon: LucideIcon }) {
  const styles = useStyles();
  return (
    <View style={styles.badge}>
      <Icon icon={icon} color="primary" size={36} />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  badge: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.tint,
  },
}));
