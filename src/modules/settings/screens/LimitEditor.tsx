import { useState } from 'react';

import { BackHeader } from '@/components/Header';
import { useEditor } from '@/components/hooks/useEditor';
import { Screen } from '@/components/Screen';
import { Button, Text, TextField } from '@/components/ui';
import { problemOf, readNumber } from '@/domain/forms/parse';
import { explainProblem } from '@/lib/i18n/fieldProblems';
import { changeSettings } from '@/state/actions/settings';
import { useRuntime, useStoreState } from '@/state/hooks';

export function LimitEditor() {
  const runtime = useRuntime();
  const { t, settings } = useStoreState('t', 'settings');
  const { draft, setDraft, saveAndClose } = useEditor(() => String(settings.monthlyLimitH));
  const [hasTried, setHasTried] = useState(false);
  const hours = readNumber('monthlyLimitH', draft);

  const save = () =>
    saveAndClose(async () => {
      setHasTried(true);
      return hours.ok && (await changeSettings(runtime, { monthlyLimitH: hours.value })).ok;
    });

  return (
    <Screen
      header={<BackHeader title={t('settings.limit')} />}
      footer={<Button testID="save" label={t('common.save')} onPress={save} />}
    >
      <TextField
        label={t('settings.limitHours')}
        value={draft}
        error={hasTried ? explainProblem(t, problemOf(hours)) : undefined}
        onChangeText={setDraft}
        onSubmitEditing={save}
        inputMode="numeric"
      />
      <Text variant="small" color="muted">
        {t('settings.limitHint')}
      </Text>
    </Screen>
  );
}
