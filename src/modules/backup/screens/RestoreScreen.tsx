import Check from 'lucide-react-native/icons/check';
import { useEffect } from 'react';

import { BackHeader } from '@/components/Header';
import { Screen } from '@/components/Screen';
import { Button, Notice } from '@/components/ui';
import type { ScreenProps } from '@/navigation/routes';
import { setRestore } from '@/state/actions/restore';
import { useRuntime, useStoreState } from '@/state/hooks';

import { RestorePreview } from '../components/RestorePreview';
import { ChangedRecords, Corrections, KeptRecords, NewRecords } from '../components/Summary';

export function RestoreScreen({ navigation }: ScreenProps<'Restore'>) {
  const runtime = useRuntime();
  const { t, restore } = useStoreState('t', 'restore');

  useEffect(() => () => setRestore(runtime, null), [runtime]);

  if (!restore) return null;
  if ('backup' in restore) return <RestorePreview backup={restore.backup} />;

  const { summary, restoredAt } = restore.outcome;
  return (
    <Screen
      header={<BackHeader title={t('restore.title')} />}
      footer={<Button label={t('restore.finish')} onPress={() => navigation.goBack()} />}
    >
      <Notice icon={Check} text={t('restore.done')} />
      <Corrections summary={summary} restoredAt={restoredAt} />
      <NewRecords summary={summary} />
      <ChangedRecords summary={summary} />
      <KeptRecords summary={summary} />
    </Screen>
  );
}
