import { ClockChangeNotice } from '@/components/ClockChangeNotice';
import { Notice } from '@/components/ui';
import { workedSpan } from '@/domain/counting';
import { endsInFuture, type EntryFields } from '@/domain/entries/editing';
import type { Zone } from '@/domain/time/zone';
import { useStoreState } from '@/state/hooks';

/** Says when the entry spans a clock change or ends in the future. */
export function TimeNotices({ fields, zone }: { fields: EntryFields; zone: Zone }) {
  const { t, now } = useStoreState('t', 'now');
  return (
    <>
      <ClockChangeNotice span={workedSpan(fields, now)} zone={zone} />
      {endsInFuture(fields, now) && <Notice text={t('entries.endsInFuture')} />}
    </>
  );
}
