import { ClockChangeNotice } from '@/components/ClockChangeNotice';
import { Duration } from '@/components/Duration';
import { ErrorNotice, Notice, SplitRow, Text } from '@/components/ui';
import { minutesWorked, workedSpan } from '@/domain/counting';
import { endsInFuture, type EntryFields } from '@/domain/entries/editing';
import type { EntryRefusal } from '@/domain/entries/refusal';
import type { Zone } from '@/domain/time/zone';
import { explainEntryRefusal } from '@/lib/i18n/entryRefusals';
import { useStoreState } from '@/state/hooks';

interface Props {
  /** Undefined while the times do not make an entry. */
  fields: EntryFields | undefined;
  zone: Zone;
  refusal: EntryRefusal | undefined;
}

/** What the times come to: their duration, what is unusual about them, or why they are refused. */
export function DraftOutcome({ fields, zone, refusal }: Props) {
  const { t, now, workplaces } = useStoreState('t', 'now', 'workplaces');
  return (
    <>
      {fields && (
        <>
          <SplitRow>
            <Text color="muted">{t('entries.duration')}</Text>
            <Duration testID="duration" minutes={minutesWorked(fields, now)} />
          </SplitRow>
          <ClockChangeNotice span={workedSpan(fields, now)} zone={zone} />
          {endsInFuture(fields, now) && <Notice text={t('entries.endsInFuture')} />}
        </>
      )}
      <ErrorNotice text={refusal && explainEntryRefusal(t, refusal, { now, zone, workplaces })} />
    </>
  );
}
