import { StyleSheet } from 'react-native';

import { Duration } from '@/components/Duration';
import { MonthHeader } from '@/components/Header';
import { useEntriesDuring } from '@/components/hooks/useEntriesDuring';
import { useMonthInView } from '@/components/hooks/useMonthInView';
import { LimitBanner } from '@/components/LimitBanner';
import { ReadFailure } from '@/components/QueryError';
import { Screen } from '@/components/Screen';
import { Card, SplitRow, Text } from '@/components/ui';
import { WorkplaceName } from '@/components/WorkplaceName';
import { countMonth, type Share } from '@/domain/counting';
import { workplaceOf } from '@/domain/records';
import { spanOfMonth } from '@/domain/time/zone';
import { formatDuration } from '@/lib/i18n/durations';
import { useAppState, useMoment } from '@/state/hooks';

import { MonthGrid } from '../components/MonthGrid';

export function CalendarTab() {
  const { settings } = useAppState('settings');
  const moment = useMoment();
  const [month, setMonth] = useMonthInView();
  const query = useEntriesDuring(spanOfMonth(month, moment.zone));
  const count = query.data && countMonth(query.data, month, moment);
  const total = `${count ? formatDuration(count.minutes) : '…'} / ${formatDuration(settings.monthlyLimitH * 60)}`;

  return (
    <Screen header={<MonthHeader overline={total} month={month} onChange={setMonth} />}>
      <ReadFailure query={query} />
      {count && <LimitBanner minutes={count.minutes} />}
      <MonthGrid month={month} days={count?.days ?? []} />
      {count && <WorkplaceTotals shares={count.shares} />}
    </Screen>
  );
}

function WorkplaceTotals({ shares }: { shares: Share[] }) {
  const { t, workplaces, latest } = useAppState('t', 'workplaces', 'latest');
  if (shares.length === 0) {
    return (
      <Text color="muted" centered>
        {t(latest ? 'report.noWork' : 'common.noEntries')}
      </Text>
    );
  }
  return (
    <Card>
      {shares.map((share) => (
        <SplitRow key={share.workplaceId} accessible>
          <WorkplaceName workplace={workplaceOf(share, workplaces)} variant="body" />
          <Duration minutes={share.minutes} style={styles.total} />
        </SplitRow>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  total: { marginLeft: 'auto' },
});
