import { View, type ViewProps } from 'react-native';

import { radius, spacing, tintOf } from '@/theme';

import { makeStyles } from './theme';

interface Props extends ViewProps {
  /** A workplace's colour, drawn down the left side. */
  accentColor?: string;
  /** Tints the whole card with the accent colour. */
  isTinted?: boolean;
}

export function Card({ accentColor, isTinted, style, ...rest }: Props) {
  const styles = useStyles();
  const colored = accentColor !== undefined && {
    borderLeftWidth: spacing.xs,
    borderLeftColor: accentColor,
    backgroundColor: isTinted ? tintOf(accentColor) : undefined,
  };
  return (
    <View style={styles.surface}>
      <View style={[styles.content, colored, style]} {...rest} />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  surface: {
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.card,
    boxShadow: `0 1px 3px ${colors.shadow}`,
  },
  content: { gap: spacing.sm, padding: spacing.lg },
}));
