import { useState } from 'react';

import { ClockChangeNotice } from '@/components/ClockChangeNotice';
import { DateTimeField } from '@/components/DateTimeField';
import { Sheet } from '@/components/Sheet';
import { ErrorNotice, Field, Text } from '@/components/ui';
import { pickedAt } from '@/domain/entries/draft';
import { usualEnds } from '@/domain/habits/usualEnds';
import { LIMITS } from '@/domain/limits';
import { workplaceOf, type Entry } from '@/domain/records';
import { minutesIn, type Instant } from '@/domain/time/instant';
import { proposedEnd, resolveFinish } from '@/domain/work/forgottenStop';
import { formatDayAndTime } from '@/lib/i18n/dates';
import { formatUnbrokenDuration } from '@/lib/i18n/durations';
import { explainEntryRefusal } from '@/lib/i18n/entryRefusals';
import { closeSheet } from '@/state/actions/sheets';
import { requestStop, type StopRequest } from '@/state/actions/work';
import { useHistory, useRuntime, useStoreState } from '@/state/hooks';

import { WorkButton } from './WorkButton';

/** What Stop and Switch ask when work has run for more than 72 hours. */
export function FinishSheet({ running, request }: { running: Entry; request: StopRequest }) {
  const runtime = useRuntime();
  const { t } = useStoreState('t');
  const history = useHistory();
  const { zone } = history;
  const ends = usualEnds(running, history);
  const [picked, setPicked] = useState(() => pickedAt(proposedEnd(running, history), zone));
  const ran = { start: running.start, end: request.end };
  const pickedEnd = resolveFinish(picked, ran, zone);

  const finishAt = (end: Instant) => requestStop(runtime, { ...request, end, isConfirmed: true });
  const lengthUntil = (end: Instant) =>
    formatUnbrokenDuration(minutesIn({ start: running.start, end }));

  return (
    <Sheet title={t('work.whenFinished')} onClose={() => closeSheet(runtime)}>
      <Text color="muted">
        {t('work.ranTooLong', {
          workplace: workplaceOf(running, history.workplaces).name,
          duration: lengthUntil(request.end),
          time: formatDayAndTime(t, running.start, history),
        })}
      </Text>
      <ClockChangeNotice span={ran} zone={zone} />
      {ends.length > 0 && (
        <Field label={t('work.usualEnds')}>
          {ends.map((end) => (
            <WorkButton
              key={end}
              variant="tinted"
              label={`${formatDayAndTime(t, end, history)} (${lengthUntil(end)})`}
              onPress={() => finishAt(end)}
            />
          ))}
        </Field>
      )}
      <DateTimeField
        edge="end"
        label={t('work.otherEnd')}
        value={picked}
        zone={zone}
        isInvalid={!pickedEnd.ok}
        onChange={setPicked}
      />
      {pickedEnd.ok ? (
        <WorkButton
          variant="tinted"
          label={`${t('work.finishThen')} (${lengthUntil(pickedEnd.value)})`}
          onPress={() =>
            requestStop(runtime, {
              ...request,
              end: pickedEnd.value,
              isConfirmed: true,
              isPicked: true,
            })
          }
        />
      ) : (
        <ErrorNotice
          text={
            pickedEnd.refusal.kind === 'tooLate'
              ? t('work.pickedTooLate', { time: formatDayAndTime(t, request.end, history) })
              : explainEntryRefusal(t, pickedEnd.refusal, history)
          }
        />
      )}
      <WorkButton
        variant="outline"
        label={t('work.workedAll')}
        onPress={() => finishAt(request.end)}
      />
      <Text variant="small" color="muted" centered>
        {t('work.workedAllHint', { hours: LIMITS.entryHours })}
      </Text>
    </Sheet>
  );
}
