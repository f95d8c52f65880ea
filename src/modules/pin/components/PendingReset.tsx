import { Notice } from '@/components/ui';
import { pinResetAt } from '@/domain/pin';
import { formatDayAndTime } from '@/lib/i18n/dates';
import { useAppState, useMoment } from '@/state/hooks';

export function PendingReset() {
  const { t, settings } = useAppState('t', 'settings');
  const moment = useMoment();
  const resetAt = pinResetAt(settings);
  if (resetAt === null) return null;
  return (
    <Notice
      variant="warning"
      text={t('pin.resetPending', { time: formatDayAndTime(t, resetAt, moment) })}
    />
  );
}
