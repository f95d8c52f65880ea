import Check from 'lucide-react-native/icons/check';

import { Notice } from '@/components/ui';
import { dayAt } from '@/domain/time/zone';
import { formatDay } from '@/lib/i18n/dates';
import type { RestoreOutcome } from '@/state/actions/restore';
import { useStoreState } from '@/state/hooks';

export function RestoredNotice({ summary, exportedAt }: RestoreOutcome) {
  const { t, zone } = useStoreState('t', 'zone');
  const text = t('restore.restored', {
    date: formatDay(t, dayAt(exportedAt, zone), 'date'),
    entries: t('restore.entryCount', { count: summary.entries.added }),
    workplaces: t('restore.workplaceCount', { count: summary.workplaces.added }),
  });
  return <Notice icon={Check} text={text} />;
}
