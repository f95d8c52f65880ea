import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Plus from 'lucide-react-native/icons/plus';

import { Duration } from '@/components/Duration';
import { EntryCard } from '@/components/EntryCard';
import { BackHeader } from '@/components/Header';
import { useAddEntry } from '@/components/hooks/useAddEntry';
import { QueryError } from '@/components/QueryError';
import { Screen } from '@/components/Screen';
import { Button, Column, EmptyState, Notice, SplitRow, Text } from '@/components/ui';
import { countDays, type DayCount } from '@/domain/counting';
import { workplaceOf, type Workplace } from '@/domain/records';
import { dayAt, spanOfDay } from '@/domain/time/zone';
import { capitalize, formatNearDay } from '@/lib/i18n/dates';
import type { ScreenProps } from '@/navigation/routes';
import { useStoreState, useZonedNow } from '@/state/hooks';
import { useEntriesDuring } from '@/state/queries';

export function DayDetail({ route }: ScreenProps<'Day'>) {
  const { day } = route.params;
  const { t } = useStoreState('t');
  const zonedNow = useZonedNow();
  const query = useEntriesDuring(spanOfDay(day, zonedNow.zone));
  const count = query.data && countDays(query.data.entries, [day], zonedNow)[0];
  const add = useAddEntry(route.params);
  const isInFuture = day > dayAt(zonedNow.now, zonedNow.zone);

  return (
    <Screen
      header={<BackHeader title={capitalize(formatNearDay(t, day, zonedNow, 'long'))} />}
      footer={
        isInFuture ? <Notice text={t('calendar.futureDay')} /> : <Button icon={Plus} {...add} />
      }
    >
      <QueryError query={query} />
      {query.data && count && <DayEntries {...count} workplaces={query.data.workplaces} />}
    </Screen>
  );
}

function DayEntries({ minutes, segments, workplaces }: DayCount & { workplaces: Workplace[] }) {
  const { t } = useStoreState('t');
  if (segments.length === 0) {
    return <EmptyState icon={CalendarDays} text={t('calendar.noWorkOnDay')} />;
  }
  return (
    <>
      <SplitRow accessible>
        <Text color="muted">{t('report.total')}</Text>
        <Duration variant="title" minutes={minutes} />
      </SplitRow>
      <Column>
        {segments.map((segment) => (
          <EntryCard
            key={segment.entry.id}
            entry={segment.entry}
            workplace={workplaceOf(segment.entry, workplaces)}
            minutesOnDay={segment.minutes}
          />
        ))}
      </Column>
    </>
  );
}
