import { useState } from 'react';

import { ClockChangeNotice } from '@/components/ClockChangeNotice';
import { DateTimeField } from '@/components/DateTimeField';
import { Sheet } from '@/components/Sheet';
import { ErrorNotice, Field, Text } from '@/components/ui';
import { pickedAt } from '@/domain/entries/draft';
import { LIMITS } from '@/domain/limits';
import { workplaceOf, type Entry } from '@/domain/records';
import { DAY, minutesIn, type Instant } from '@/domain/time/instant';
import { possibleEnds, resolveFinish } from '@/domain/work/forgottenStop';
import { formatDayAndTime } from '@/lib/i18n/dates';
import { formatUnbrokenDuration } from '@/lib/i18n/durations';
import { explainEntryRefusal } from '@/lib/i18n/entryRefusals';
import { closeSheet } from '@/state/actions/sheets';
import { requestStop, type StopRequest } from '@/state/actions/work';
import { useRuntime, useStoreState } from '@/state/hooks';

import { WorkButton } from './WorkButton';

/** What Stop and Switch ask when work has run for more than 72 hours. */
export function FinishSheet({ running, request }: { running: Entry; request: StopRequest }) {
  const runtime = useRuntime();
  const state = useStoreState('t', 'now', 'zone', 'workplaces', 'templates');
  const { t, zone } = state;
  const usualEnds = possibleEnds(running, state.templates, zone);
  const [picked, setPicked] = useState(() => pickedAt(usualEnds[0] ?? running.start + DAY, zone));
  const ran = { start: running.start, end: request.end };
  const pickedEnd = resolveFinish(picked, ran, zone);

  const finishAt = (end: Instant) => requestStop(runtime, { ...request, end, isConfirmed: true });
  const lengthUntil = (end: Instant) =>
    formatUnbrokenDuration(minutesIn({ start: running.start, end }));

  return (
    <Sheet title={t('work.whenFinished')} onClose={() => closeSheet(runtime)}>
      <Text color="muted">
        {t('work.ranTooLong', {
          workplace: workplaceOf(running, state.workplaces).name,
          duration: lengthUntil(request.end),
          time: formatDayAndTime(t, running.start, state),
        })}
      </Text>
      <ClockChangeNotice span={ran} zone={zone} />
      {usualEnds.length > 0 && (
        <Field label={t('work.usualEnds')}>
          {usualEnds.map((end) => (
            <WorkButton
              key={end}
              variant="tinted"
              label={`${formatDayAndTime(t, end, state)} (${lengthUntil(end)})`}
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
          onPress={() => finishAt(pickedEnd.value)}
        />
      ) : (
        <ErrorNotice
          text={
            pickedEnd.refusal.kind === 'tooLate'
              ? t('work.pickedTooLate', { time: formatDayAndTime(t, request.end, state) })
              : explainEntryRefusal(t, pickedEnd.refusal, state)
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
