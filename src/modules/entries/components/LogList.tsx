import List from 'lucide-react-native/icons/list';
import { FlatList, StyleSheet, type ListRenderItemInfo } from 'react-native';

import { EntryCard } from '@/components/EntryCard';
import { QueryError } from '@/components/QueryError';
import { EmptyState, Text } from '@/components/ui';
import type { Entry } from '@/domain/records';
import { monthAt } from '@/domain/time/zone';
import { formatMonth } from '@/lib/i18n/dates';
import { useStoreState } from '@/state/hooks';
import { spacing } from '@/theme';

import { useLogPages } from '../hooks/useLogPages';

export function LogList({ workplaceId }: { workplaceId: string | null }) {
  const { t, zone } = useStoreState('t', 'zone');
  const { entries, readMore, ...query } = useLogPages(workplaceId);
  const emptyText = t(workplaceId === null ? 'common.noEntries' : 'entries.noneAtWorkplace');

  function renderEntry({ item, index }: ListRenderItemInfo<Entry>) {
    const month = monthAt(item.start, zone);
    const above = entries?.[index - 1];
    return (
      <>
        {(!above || monthAt(above.start, zone) !== month) && (
          <Text role="heading" variant="overline" color="muted" style={styles.month}>
            {formatMonth(t, month)}
          </Text>
        )}
        <EntryCard entry={item} />
      </>
    );
  }

  return (
    <FlatList
      testID="log"
      data={entries}
      renderItem={renderEntry}
      onEndReached={readMore}
      windowSize={7}
      contentContainerStyle={styles.list}
      ListEmptyComponent={entries && <EmptyState icon={List} text={emptyText} />}
      ListFooterComponent={<QueryError query={query} />}
    />
  );
}

const styles = StyleSheet.create({
  list: {
    flexGrow: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.lg,
  },
  month: { paddingVertical: spacing.sm },
});
