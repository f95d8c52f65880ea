import { Notice } from '@/components/ui';
import { pinResetAt } from '@/domain/pin';
import { formatDayAndTime } from '@/lib/i18n/dates';
import { useStoreState, useZonedNow } from '@/state/hooks';

export function PendingReset() {
  const { t, settings } = useStoreState('t', 'settings');
  const zonedNow = useZonedNow();
  if (settings.pinResetRequestedAt === null) return null;

  const resetAt = pinResetAt(settings.pinResetRequestedAt);
  return (
    <Notice
      variant="warning"
      text={t('pin.resetPending', { time: formatDayAndTime(t, resetAt, zonedNow) })}
    />
  );
}
