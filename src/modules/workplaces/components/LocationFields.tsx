import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';

import { useAsyncTask } from '@/components/hooks/useAsyncTask';
import { Button, Card, Column, ErrorNotice, Field, Text, TextField } from '@/components/ui';
import type { FormPartProps } from '@/components/workplaceForm/NameAndColorFields';
import { writeCoordinates } from '@/domain/forms/workplaceForm';
import type { Position } from '@/domain/recognition';
import type { Result } from '@/domain/result';
import { explainProblem } from '@/lib/i18n/fieldProblems';
import { findAddress, findCurrentPosition } from '@/state/actions/location';
import { useRuntime, useStoreState } from '@/state/hooks';

type Miss = 'denied' | 'noFix' | 'notFound';

export function LocationFields({ form, problems, onChange }: FormPartProps) {
  const { t, settings } = useStoreState('t', 'settings');
  const onFound = (position: Position) => onChange({ coordinates: writeCoordinates(position) });

  return (
    <Field
      label={t('location.title')}
      hint={settings.locationEnabled ? undefined : t('location.recognitionOff')}
    >
      <Card>
        <Column gap="lg">
          <CurrentPosition onFound={onFound} />
          <AddressSearch onFound={onFound} />
          <TextField
            label={t('location.coordinates')}
            placeholder={t('common.optional')}
            value={form.coordinates}
            error={explainProblem(t, problems.coordinates)}
            onChangeText={(coordinates) => onChange({ coordinates })}
            keyboardType="numbers-and-punctuation"
          />
          <TextField
            label={t('location.radius')}
            value={form.radius}
            error={explainProblem(t, problems.radius)}
            onChangeText={(radius) => onChange({ radius })}
            inputMode="numeric"
          />
          {form.coordinates !== '' && (
            <Button
              variant="plain"
              size="small"
              label={t('location.clear')}
              onPress={() => onChange({ coordinates: '' })}
            />
          )}
        </Column>
      </Card>
    </Field>
  );
}

interface FinderProps {
  onFound: (position: Position) => void;
}

function CurrentPosition({ onFound }: FinderProps) {
  const runtime = useRuntime();
  const { t } = useStoreState('t');
  const { find, isBusy, error } = useFinder(() => findCurrentPosition(runtime), onFound);
  return (
    <Column>
      <Button
        variant="tinted"
        size="small"
        icon={LocateFixed}
        label={t('location.useCurrent')}
        isBusy={isBusy}
        onPress={find}
      />
      <Text variant="small" color="muted">
        {t('location.useCurrentHint')}
      </Text>
      <ErrorNotice text={error} />
    </Column>
  );
}

function AddressSearch({ onFound }: FinderProps) {
  const runtime = useRuntime();
  const { t } = useStoreState('t');
  const [address, setAddress] = useState('');
  const { find, isBusy, error } = useFinder(() => findAddress(runtime, address), onFound);
  return (
    <Column>
      <TextField
        label={t('location.address')}
        hint={t('location.addressHint')}
        value={address}
        onChangeText={setAddress}
        onSubmitEditing={find}
        returnKeyType="search"
      />
      <Button
        variant="tinted"
        size="small"
        icon={Search}
        label={t('location.search')}
        isBusy={isBusy}
        onPress={find}
      />
      <ErrorNotice text={error} />
    </Column>
  );
}

function useFinder(look: () => Promise<Result<Position, Miss>>, onFound: FinderProps['onFound']) {
  const { t } = useStoreState('t');
  const { run, isBusy } = useAsyncTask();
  const [miss, setMiss] = useState<Miss>();

  const find = () =>
    run(async () => {
      setMiss(undefined);
      const found = await look();
      if (found.ok) onFound(found.value);
      else setMiss(found.refusal);
    });

  return { find, isBusy, error: miss && t(`location.${miss}`) };
}
