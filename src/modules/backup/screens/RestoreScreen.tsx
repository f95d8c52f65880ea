import Check from 'lucide-react-native/icons/check';
import { useEffect } from 'react';

import { BackHeader } from '@/components/Header';
import { Screen } from '@/components/Screen';
import { Button, Notice } from '@/components/ui';
import type { ScreenProps } from '@/navigation/routes';
import { holdRestore } from '@/state/actions/restore';
import { useApp, useAppState } from '@/state/hooks';

import { RestorePreview } from '../components/RestorePreview';
import { SummaryCards } from '../components/SummaryCards';

export function RestoreScreen({ navigation }: ScreenProps<'Restore'>) {
  const app = useApp();
  const { t, restore } = useAppState('t', 'restore');

  useEffect(() => () => holdRestore(app, null), [app]);

  if (!restore) return null;
  if ('backup' in restore) return <RestorePreview backup={restore.backup} />;
  return (
    <Screen
      header={<BackHeader title={t('restore.title')} />}
      footer={<Button label={t('restore.finish')} onPress={() => navigation.goBack()} />}
    >
      <Notice glyph={Check} text={t('restore.done')} />
      <SummaryCards summary={restore.outcome} />
    </Screen>
  );
}
