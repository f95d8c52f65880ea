import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';

import { Button, Card, Column, Field, Icon, LinkRow, RowGroup, TextField } from '@/components/ui';
import type { FormPartProps } from '@/components/workplaceForm/NameAndColorFields';
import { explainProblem } from '@/lib/i18n/fieldProblems';
import { useStoreState } from '@/state/hooks';

import { LocationSearch } from './LocationSearch';

/** One row until it is opened, because most users never set a location. */
export function LocationFields({ form, problems, onChange }: FormPartProps) {
  const { t, settings } = useStoreState('t', 'settings');
  const [isOpen, setIsOpen] = useState(false);
  const isSet = form.coordinates !== '';

  if (!isOpen) {
    return (
      <RowGroup>
        <LinkRow
          leading={<Icon icon={MapPin} />}
          label={t('location.title')}
          detail={t(isSet ? 'workplaces.locationSet' : 'workplaces.locationNotSet')}
          onPress={() => setIsOpen(true)}
        />
      </RowGroup>
    );
  }

  return (
    <Field
      label={t('location.title')}
      hint={settings.locationEnabled ? undefined : t('location.recognitionOff')}
    >
      <Card>
        <Column gap="lg">
          <LocationSearch problems={problems} onChange={onChange} />
          <TextField
            label={t('location.coordinates')}
            placeholder={t('common.optional')}
            value={form.coordinates}
            error={explainProblem(t, problems.coordinates)}
            onChangeText={(coordinates) => onChange({ coordinates, locationSearch: 'none' })}
            keyboardType="numbers-and-punctuation"
          />
          <TextField
            label={t('location.radius')}
            value={form.radius}
            error={explainProblem(t, problems.radius)}
            onChangeText={(radius) => onChange({ radius })}
            inputMode="numeric"
          />
          {isSet && (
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
