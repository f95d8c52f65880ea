import { View, type ViewProps } from 'react-native';

import { radius, spacing, washOf } from '@/theme';

import { makeStyles } from './theme';

interface Props extends ViewProps {
  /** A workplace's colour, drawn down the left side. */
  edge?: string;
  /** Spreads the edge's colour thinly over the whole card. */
  isWashed?: boolean;
}

export function Card({ edge, isWashed, style, ...rest }: Props) {
  const styles = useStyles();
  const colored = edge !== undefined && {
    borderLeftWidth: spacing.xs,
    borderLeftColor: edge,
    backgroundColor: isWashed ? washOf(edge) : undefined,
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
