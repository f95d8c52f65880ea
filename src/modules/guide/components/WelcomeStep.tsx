import { useNavigation } from '@react-navigation/native';
import Clock8 from 'lucide-react-native/icons/clock-8';
import Moon from 'lucide-react-native/icons/moon';
import Play from 'lucide-react-native/icons/play';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBackupPicker } from '@/components/hooks/useBackupPicker';
import { Screen } from '@/components/Screen';
import { Button, ErrorNotice, Icon, IconBadge, Row, Text } from '@/components/ui';
import {
  restoreBackup,
  setRestore,
  type Restore,
  type RestoreOutcome,
} from '@/state/actions/restore';
import { useRuntime, useStoreState } from '@/state/hooks';

const PROMISES = [
  { name: 'private', icon: Smartphone },
  { name: 'quick', icon: Play },
  { name: 'exact', icon: Moon },
] as const;

interface Props {
  header: ReactNode;
  onNext: () => void;
  onRestored: (outcome: RestoreOutcome) => void;
}

export function WelcomeStep({ header, onNext, onRestored }: Props) {
  const runtime = useRuntime();
  const { t, workplaces } = useStoreState('t', 'workplaces');
  const navigation = useNavigation();

  function show(restore: Restore) {
    setRestore(runtime, restore);
    navigation.navigate('Restore');
  }

  const picker = useBackupPicker(async (backup) => {
    // Only a phone with something to lose gets the preview.
    if (workplaces.length > 0) return show({ backup });

    const restored = await restoreBackup(runtime, backup, 'replace');
    if (!restored.ok) return;
    onRestored(restored.value);
    const { skipped, ended } = restored.value.summary;
    if (skipped.length > 0 || ended.length > 0) show({ outcome: restored.value });
  });

  const footer = (
    <>
      <ErrorNotice text={picker.error} />
      <Button
        testID="guide-next"
        label={t('guide.getStarted')}
        disabled={picker.isBusy}
        onPress={onNext}
      />
      <Button
        testID="guide-restore"
        variant="plain"
        size="small"
        label={t('restore.title')}
        isBusy={picker.isBusy}
        onPress={picker.pick}
      />
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <IconBadge icon={Clock8} />
      <Text role="heading" variant="display">
        {t('guide.welcome')}
      </Text>
      {PROMISES.map(({ name, icon }) => (
        <Row key={name} gap="md" style={styles.promise}>
          <Icon icon={icon} color="primary" size={24} />
          <View style={styles.words}>
            <Text variant="strong">{t(`guide.${name}`)}</Text>
            <Text variant="small" color="muted">
              {t(`guide.${name}Hint`)}
            </Text>
          </View>
        </Row>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  promise: { alignItems: 'flex-start' },
  words: { flex: 1 },
});
