import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

import { IconBadge } from './Icon';
import { Column } from './layout';
import { Text } from './Text';

export function EmptyState({
  icon,
  title,
  text,
}: {
  icon: LucideIcon;
  title?: string;
  text?: string;
}) {
  return (
    <Column gap="lg" style={styles.empty}>
      <IconBadge icon={icon} />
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
