import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';

import { useAsyncTask } from '@/components/hooks/useAsyncTask';
import { Button, Column, ErrorNotice, Text, TextField } from '@/components/ui';
import type { FormPartProps } from '@/components/workplaceForm/NameAndColorFields';
import { writeCoordinates } from '@/domain/forms/workplaceForm';
import { explainProblem } from '@/lib/i18n/fieldProblems';
import { findAddress, findCurrentPosition, type LocationRefusal } from '@/state/actions/location';
import { openSystemSettings } from '@/state/actions/settings';
import { useRuntime, useStoreState } from '@/state/hooks';

type Source = 'position' | 'address';

/** Fills in the coordinates from the phone's position or from an address. */
export function LocationSearch({ problems, onChange }: Omit<FormPartProps, 'form'>) {
  const runtime = useRuntime();
  const { t } = useStoreState('t');
  const { run, isBusy } = useAsyncTask();
  const [address, setAddress] = useState('');
  const [last, setLast] = useState<{ source: Source; refusal?: LocationRefusal }>();

  const search = (source: Source) =>
    run(async () => {
      setLast({ source });
      onChange({ locationSearch: 'searching' });
      const found = await (source === 'position'
        ? findCurrentPosition(runtime)
        : findAddress(runtime, address));
      if (found.ok) {
        onChange({ locationSearch: 'none', coordinates: writeCoordinates(found.value) });
      } else {
        setLast({ source, refusal: found.refusal });
        changeAddress(address);
      }
    });

  function changeAddress(typed: string) {
    setAddress(typed);
    onChange({ locationSearch: typed.trim() === '' ? 'none' : 'addressTyped' });
  }

  return (
    <>
      <Column>
        <Button
          variant="tinted"
          size="small"
          icon={LocateFixed}
          label={t('location.useCurrent')}
          isBusy={isBusy && last?.source === 'position'}
          onPress={() => search('position')}
        />
        <Text variant="small" color="muted">
          {t('location.useCurrentHint')}
        </Text>
        {last?.source === 'position' && <SearchError refusal={last.refusal} />}
      </Column>
      <Column>
        <TextField
          label={t('location.address')}
          hint={t('location.addressHint')}
          error={explainProblem(t, problems.locationSearch)}
          value={address}
          readOnly={isBusy}
          onChangeText={changeAddress}
          onSubmitEditing={() => search('address')}
          returnKeyType="search"
        />
        <Button
          variant="tinted"
          size="small"
          icon={Search}
          label={t('location.search')}
          isBusy={isBusy && last?.source === 'address'}
          onPress={() => search('address')}
        />
        {last?.source === 'address' && <SearchError refusal={last.refusal} />}
      </Column>
    </>
  );
}

function SearchError({ refusal }: { refusal: LocationRefusal | undefined }) {
  const runtime = useRuntime();
  const { t } = useStoreState('t');
  return (
    <>
      <ErrorNotice text={refusal && t(`location.${refusal}`)} />
      {(refusal === 'denied' || refusal === 'imprecise') && (
        <Button
          variant="plain"
          size="small"
          label={t('common.openSystemSettings')}
          onPress={() => openSystemSettings(runtime)}
        />
      )}
    </>
  );
}
