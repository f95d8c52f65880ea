import { useNavigation } from '@react-navigation/native';

import { MonthHeader } from '@/components/Header';
import { useMonthInView } from '@/components/hooks/useMonthInView';
import { useWorkplaceFilter } from '@/components/hooks/useWorkplaceFilter';
import { LimitBanner } from '@/components/LimitBanner';
import { QueryError } from '@/components/QueryError';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/ui';
import { WorkplaceTotals } from '@/components/WorkplaceTotals';
import { countMonth, entriesAt } from '@/domain/counting';
import { workplaceOf } from '@/domain/records';
import { monthAt, spanOfMonth } from '@/domain/time/zone';
import { formatDuration } from '@/lib/i18n/durations';
import { nameWorkplaceOrAll } from '@/lib/i18n/names';
import { useStoreState, useZonedNow } from '@/state/hooks';
import { useEntriesDuring } from '@/state/queries';

import { MonthGrid } from '../components/MonthGrid';

export function CalendarTab() {
  const { t, settings, latest } = useStoreState('t', 'settings', 'latest');
  const zonedNow = useZonedNow();
  const navigation = useNavigation();
  const thisMonth = monthAt(zonedNow.now, zonedNow.zone);
  const [month, setMonth] = useMonthInView(thisMonth);
  const [workplace, setWorkplaceId] = useWorkplaceFilter();
  const query = useEntriesDuring(spanOfMonth(month, zonedNow.zone));

  const { entries, workplaces = [] } = query.data ?? {};
  const count = entries && countMonth(entries, month, zonedNow);
  const shown =
    entries && workplace ? countMonth(entriesAt(workplace.id, entries), month, zonedNow) : count;
  const limit = formatDuration(settings.monthlyLimitH * 60);

  // The key scrolls back to the top, because a small phone has no room for both days and totals.
  return (
    <Screen
      key={workplace?.id}
      header={
        <MonthHeader
          overline={nameWorkplaceOrAll(t, workplace)}
          month={month}
          onChange={setMonth}
        />
      }
    >
      <QueryError query={query} />
      {count && !workplace && (
        <LimitBanner minutes={count.minutes} isMonthOver={month < thisMonth} />
      )}
      <MonthGrid
        month={month}
        days={shown?.days ?? []}
        workplaces={workplaces}
        onOpenDay={(day) => navigation.navigate('Day', { day, workplaceId: workplace?.id })}
      />
      {count?.minutes === 0 && (
        <Text color="muted" centered>
          {t(latest ? 'report.noWork' : 'common.noEntries')}
        </Text>
      )}
      {count && (
        <WorkplaceTotals
          sum={{ minutes: count.minutes, detail: t('calendar.outOf', { duration: limit }) }}
          totals={count.workplaceTotals.map((total) => ({
            workplace: workplaceOf(total, workplaces),
            minutes: total.minutes,
          }))}
          value={workplace}
          onChange={setWorkplaceId}
        />
      )}
    </Screen>
  );
}
