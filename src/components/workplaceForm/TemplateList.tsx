import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { checkField, problemOf } from '@/domain/forms/parse';
import { readTemplateForm, type TemplateForm } from '@/domain/forms/workplaceForm';
import { explainProblem } from '@/lib/i18n/fieldProblems';
import { useStoreState } from '@/state/hooks';
import { spacing } from '@/theme';

import type { FormPartProps } from './NameAndColorFields';
import { Button, Column, Field, RowGroup, TextField } from '../ui';
import { HoursFields } from './HoursFields';
import { defaultLabel, withHours } from './presets';
import { TemplateRow } from './TemplateRow';

const OTHER_HOURS: TemplateForm = {
  id: null,
  label: '',
  hours: { from: '16:00', to: '20:00', daysLater: 0 },
  isTicked: true,
};

/** Templates to tick. Each opens in place, and one that breaks a rule stays open with its message. */
export function TemplateList({ form: { templates }, onChange }: Omit<FormPartProps, 'problems'>) {
  const { t } = useStoreState('t');
  const [openIndex, setOpenIndex] = useState<number | null>(null);

  function add() {
    onChange({ templates: [...templates, OTHER_HOURS] });
    setOpenIndex(templates.length);
  }

  function replace(index: number, changed: TemplateForm) {
    onChange({
      templates: templates.map((template, each) => (each === index ? changed : template)),
    });
  }

  function edit(index: number, changed: TemplateForm) {
    replace(index, { ...changed, isTicked: true });
    setOpenIndex(index);
  }

  return (
    <Field label={t('templates.title')} hint={t('templates.hint')}>
      <RowGroup>
        {templates.map((template, index) => {
          const isOpen =
            index === openIndex || (template.isTicked && !readTemplateForm(template).ok);
          return (
            <View key={index}>
              <TemplateRow
                template={template}
                isOpen={isOpen}
                onTick={() => replace(index, { ...template, isTicked: !template.isTicked })}
                onToggleOpen={() => setOpenIndex(isOpen ? null : index)}
              />
              {isOpen && (
                <TemplateEditor template={template} onChange={(changed) => edit(index, changed)} />
              )}
            </View>
          );
        })}
        <Button variant="plain" size="small" icon={Plus} label={t('templates.add')} onPress={add} />
      </RowGroup>
    </Field>
  );
}

function TemplateEditor({
  template,
  onChange,
}: {
  template: TemplateForm;
  onChange: (template: TemplateForm) => void;
}) {
  const { t } = useStoreState('t');
  return (
    <Column gap="lg" style={styles.fields}>
      <HoursFields
        hours={template.hours}
        onChange={(hours) => onChange(withHours(t, template, hours))}
      />
      <TextField
        label={t('templates.label')}
        placeholder={defaultLabel(t, template.hours)}
        value={template.label}
        error={explainProblem(t, problemOf(checkField('templateLabel', template.label)))}
        onChangeText={(label) => onChange({ ...template, label })}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  fields: { padding: spacing.lg, paddingTop: spacing.xs },
});
