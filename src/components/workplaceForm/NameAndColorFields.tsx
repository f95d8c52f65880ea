import Check from 'lucide-react-native/icons/check';
import { StyleSheet } from 'react-native';

import type { WorkplaceForm, WorkplaceProblems } from '@/domain/forms/workplaceForm';
import { explainProblem } from '@/lib/i18n/fieldProblems';
import { useStoreState } from '@/state/hooks';
import { radius, TOUCH_TARGET, workplaceColors } from '@/theme';

import { Field, Icon, Row, TextField, Touchable } from '../ui';

const COLOR_NAMES = Object.keys(workplaceColors) as (keyof typeof workplaceColors)[];

/** What each part of the workplace form takes. */
export interface FormPartProps {
  form: WorkplaceForm;
  problems: WorkplaceProblems;
  onChange: (changes: Partial<WorkplaceForm>) => void;
}

export function NameAndColorFields({
  form,
  problems,
  onChange,
  autoFocus,
}: FormPartProps & { autoFocus?: boolean }) {
  const { t } = useStoreState('t');
  return (
    <>
      <TextField
        testID="workplace-name"
        label={t('workplaces.name')}
        placeholder={t('workplaces.namePlaceholder')}
        value={form.name}
        error={explainProblem(t, problems.name)}
        onChangeText={(name) => onChange({ name })}
        autoFocus={autoFocus}
        returnKeyType="done"
      />
      <Field label={t('workplaces.color')}>
        <Row role="radiogroup" aria-label={t('workplaces.color')} style={styles.swatches}>
          {COLOR_NAMES.map((name) => {
            const color = workplaceColors[name];
            const isChosen = color === form.color.toUpperCase();
            return (
              <Touchable
                key={name}
                role="radio"
                aria-label={t(`workplaces.${name}`)}
                aria-checked={isChosen}
                onPress={() => onChange({ color })}
                style={[styles.swatch, { backgroundColor: color }]}
              >
                {isChosen && <Icon icon={Check} color="onColor" />}
              </Touchable>
            );
          })}
        </Row>
      </Field>
    </>
  );
}

const styles = StyleSheet.create({
  swatches: { justifyContent: 'space-between', gap: 0, maxWidth: 360 },
  swatch: {
    width: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
});
