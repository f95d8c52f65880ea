import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

import { Emblem, type Glyph } from './Icon';
import { Column } from './layout';
import { Text } from './Text';

export function EmptyState({
  glyph,
  title,
  text,
}: {
  glyph: Glyph;
  title?: string;
  text?: string;
}) {
  return (
    <Column gap="lg" style={styles.empty}>
      <Emblem glyph={glyph} />
      {title !== undefined && (
        <Text role="heading" variant="heading" centered>
          {title}
        </Text>
      )}
      {text !== undefined && (
        <Text color="muted" centered>
          {text}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  empty: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.xl,
  },
});
