import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Plus from 'lucide-react-native/icons/plus';

import { Duration } from '@/components/Duration';
import { EntryCard } from '@/components/EntryCard';
import { BackHeader } from '@/components/Header';
import { useAddEntry } from '@/components/hooks/useAddEntry';
import { useEntriesDuring } from '@/components/hooks/useEntriesDuring';
import { ReadFailure } from '@/components/QueryError';
import { Screen } from '@/components/Screen';
import { Button, Column, EmptyState, Notice, SplitRow, Text } from '@/components/ui';
import { countDays, type DayCount } from '@/domain/counting';
import { dayAt, spanOfDay } from '@/domain/time/zone';
import { capitalize, formatDay } from '@/lib/i18n/dates';
import type { ScreenProps } from '@/navigation/routes';
import { useMoment, useTranslate } from '@/state/hooks';

export function DayDetail({ route }: ScreenProps<'Day'>) {
  const { day } = route.params;
  const t = useTranslate();
  const moment = useMoment();
  const query = useEntriesDuring(spanOfDay(day, moment.zone));
  const count = query.data && countDays(query.data, [day], moment)[0];
  const add = useAddEntry({ day });
  const isToCome = day > dayAt(moment.now, moment.zone);

  return (
    <Screen
      header={<BackHeader title={capitalize(formatDay(t, day, 'long'))} />}
      footer={
        isToCome ? <Notice text={t('calendar.dayToCome')} /> : <Button glyph={Plus} {...add} />
      }
    >
      <ReadFailure query={query} />
      {count && <DayEntries {...count} />}
    </Screen>
  );
}

function DayEntries({ minutes, parts }: DayCount) {
  const t = useTranslate();
  if (parts.length === 0) {
    return <EmptyState glyph={CalendarDays} text={t('calendar.noWorkOnDay')} />;
  }
  return (
    <>
      <SplitRow accessible>
        <Text color="muted">{t('report.total')}</Text>
        <Duration variant="title" minutes={minutes} />
      </SplitRow>
      <Column>
        {parts.map((part) => (
          <EntryCard key={part.entry.id} entry={part.entry} share={part.minutes} />
        ))}
      </Column>
    </>
  );
}
