import { useState } from 'react';

import { BackHeader } from '@/components/Header';
import { useEditor } from '@/components/hooks/useEditor';
import { Screen } from '@/components/Screen';
import { Button, Text, TextField } from '@/components/ui';
import { profileOf, readProfileForm } from '@/domain/forms/profileForm';
import { explainProblem } from '@/lib/i18n/fieldProblems';
import type { ScreenProps } from '@/navigation/routes';
import { exportReport } from '@/state/actions/reports';
import { saveProfile } from '@/state/actions/settings';
import { useRuntime, useStoreState } from '@/state/hooks';

export function ProfileEditor({ route }: ScreenProps<'Profile'>) {
  const { thenExport } = route.params;
  const runtime = useRuntime();
  const { t, settings } = useStoreState('t', 'settings');
  const { draft, setDraft, saveAndClose } = useEditor(() => profileOf(settings));
  const [hasTried, setHasTried] = useState(false);
  const profile = readProfileForm(draft, { required: thenExport !== undefined });
  const problems = hasTried && !profile.ok ? profile.refusal : {};

  async function save() {
    setHasTried(true);
    const isSaved = profile.ok && (await saveProfile(runtime, profile.value)).ok;
    if (isSaved && thenExport) void exportReport(runtime, thenExport);
    return isSaved;
  }

  return (
    <Screen
      header={<BackHeader title={t('profile.title')} />}
      footer={
        <Button
          testID="save"
          label={t(thenExport ? 'profile.saveAndExport' : 'common.save')}
          onPress={() => saveAndClose(save)}
        />
      }
    >
      <Text color="muted">{t('profile.hint')}</Text>
      <TextField
        label={t('profile.fullName')}
        value={draft.fullName}
        error={explainProblem(t, problems.fullName)}
        onChangeText={(fullName) => setDraft({ ...draft, fullName })}
        autoCapitalize="words"
        autoComplete="name"
      />
      <TextField
        label={t('profile.licenseNo')}
        value={draft.licenseNo}
        error={explainProblem(t, problems.licenseNo)}
        onChangeText={(licenseNo) => setDraft({ ...draft, licenseNo })}
        autoCapitalize="characters"
        keyboardType="numbers-and-punctuation"
      />
    </Screen>
  );
}
