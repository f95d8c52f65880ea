import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '@/theme';

interface Props extends ViewProps {
  gap?: keyof typeof spacing;
  /** Takes the free space of its parent. */
  fill?: boolean;
}

export function Column({ gap = 'sm', fill, style, ...rest }: Props) {
  return <View style={[{ gap: spacing[gap] }, fill && styles.fill, style]} {...rest} />;
}

export function Row({ wrap, style, ...rest }: Props & { wrap?: boolean }) {
  return <Column style={[styles.row, wrap && styles.wrap, style]} {...rest} />;
}

/** Pushes its parts to the two ends, and moves the second to a line of its own if it must. */
export function SplitRow({ style, ...rest }: ViewProps) {
  return <View style={[styles.row, styles.wrap, styles.split, style]} {...rest} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  split: { justifyContent: 'space-between', columnGap: spacing.md, rowGap: spacing.xs },
});
