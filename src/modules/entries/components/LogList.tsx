import { useScrollToTop } from '@react-navigation/native';
import List from 'lucide-react-native/icons/list';
import { useRef } from 'react';
import { FlatList, StyleSheet, View, type ListRenderItemInfo } from 'react-native';

import { EntryCard } from '@/components/EntryCard';
import { QueryError } from '@/components/QueryError';
import { EmptyState, Text } from '@/components/ui';
import type { Entry, Workplace } from '@/domain/records';
import { monthAt } from '@/domain/time/zone';
import { formatMonth } from '@/lib/i18n/dates';
import { useStoreState } from '@/state/hooks';
import { useLogPages } from '@/state/queries';
import { spacing } from '@/theme';

export function LogList({ workplaceId }: { workplaceId: string | null }) {
  const { t, zone } = useStoreState('t', 'zone');
  const query = useLogPages(workplaceId);
  const rows = query.data?.pages.flat();
  const emptyText = t(workplaceId === null ? 'common.noEntries' : 'entries.noneAtWorkplace');
  const list = useRef<FlatList>(null);
  useScrollToTop(list);

  function readNextPage() {
    if (query.hasNextPage && !query.isStale) void query.fetchNextPage({ cancelRefetch: false });
  }

  function renderRow({ item, index }: ListRenderItemInfo<{ entry: Entry; workplace: Workplace }>) {
    const month = monthAt(item.entry.start, zone);
    const above = rows?.[index - 1];
    return (
      <>
        {(!above || monthAt(above.entry.start, zone) !== month) && (
          <Text role="heading" variant="overline" color="muted" style={styles.month}>
            {formatMonth(t, month)}
          </Text>
        )}
        <EntryCard {...item} />
      </>
    );
  }

  return (
    <>
      {query.isError && (
        <View style={styles.error}>
          <QueryError query={query} />
        </View>
      )}
      {/* Stale rows are hidden but stay mounted, so that the list keeps its place after a write. */}
      <FlatList
        ref={list}
        testID="log"
        aria-hidden={query.isStale}
        style={query.isStale && styles.hidden}
        data={rows}
        keyExtractor={({ entry }) => entry.id}
        renderItem={renderRow}
        onEndReached={readNextPage}
        windowSize={7}
        contentContainerStyle={styles.list}
        ListEmptyComponent={rows && <EmptyState icon={List} text={emptyText} />}
      />
    </>
  );
}

const styles = StyleSheet.create({
  error: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
  hidden: { opacity: 0, pointerEvents: 'none' },
  list: {
    flexGrow: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.lg,
  },
  month: { paddingVertical: spacing.sm },
});
