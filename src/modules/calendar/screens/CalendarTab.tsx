import { StyleSheet } from 'react-native';

import { Duration } from '@/components/Duration';
import { MonthHeader } from '@/components/Header';
import { useMonthInView } from '@/components/hooks/useMonthInView';
import { LimitBanner } from '@/components/LimitBanner';
import { QueryError } from '@/components/QueryError';
import { Screen } from '@/components/Screen';
import { Card, SplitRow, Text } from '@/components/ui';
import { WorkplaceName } from '@/components/WorkplaceName';
import { countMonth, type WorkplaceTotal } from '@/domain/counting';
import { workplaceOf, type Workplace } from '@/domain/records';
import { spanOfMonth } from '@/domain/time/zone';
import { formatDuration } from '@/lib/i18n/durations';
import { useStoreState, useZonedNow } from '@/state/hooks';
import { useEntriesDuring } from '@/state/queries';

import { MonthGrid } from '../components/MonthGrid';

export function CalendarTab() {
  const { settings } = useStoreState('settings');
  const zonedNow = useZonedNow();
  const [month, setMonth] = useMonthInView();
  const query = useEntriesDuring(spanOfMonth(month, zonedNow.zone));
  const count = query.data && countMonth(query.data.entries, month, zonedNow);
  const workplaces = query.data?.workplaces ?? [];
  const total = `${count ? formatDuration(count.minutes) : '…'} / ${formatDuration(settings.monthlyLimitH * 60)}`;

  return (
    <Screen header={<MonthHeader overline={total} month={month} onChange={setMonth} />}>
      <QueryError query={query} />
      {count && <LimitBanner minutes={count.minutes} />}
      <MonthGrid month={month} days={count?.days ?? []} workplaces={workplaces} />
      {count && <WorkplaceTotals workplaceTotals={count.workplaceTotals} workplaces={workplaces} />}
    </Screen>
  );
}

function WorkplaceTotals({
  workplaceTotals,
  workplaces,
}: {
  workplaceTotals: WorkplaceTotal[];
  workplaces: Workplace[];
}) {
  const { t, latest } = useStoreState('t', 'latest');
  if (workplaceTotals.length === 0) {
    return (
      <Text color="muted" centered>
        {t(latest ? 'report.noWork' : 'common.noEntries')}
      </Text>
    );
  }
  return (
    <Card>
      {workplaceTotals.map((workplaceTotal) => (
        <SplitRow key={workplaceTotal.workplaceId} accessible>
          <WorkplaceName workplace={workplaceOf(workplaceTotal, workplaces)} variant="body" />
          <Duration minutes={workplaceTotal.minutes} style={styles.total} />
        </SplitRow>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  total: { marginLeft: 'auto' },
});
