import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Column, Field, LinkRow, RowGroup, SplitRow, TextField } from '@/components/ui';
import { HoursFields } from '@/components/workplaceForm/HoursFields';
import {
  defaultLabel,
  PRESET_NAMES,
  presetMatching,
  PRESETS,
  withHours,
} from '@/components/workplaceForm/presets';
import { checkField, problemOf } from '@/domain/forms/parse';
import { readTemplateForm, type TemplateForm } from '@/domain/forms/workplaceForm';
import { asTemplateHours } from '@/domain/templates';
import { formatHours } from '@/lib/i18n/dates';
import { formatDuration } from '@/lib/i18n/durations';
import { explainProblem } from '@/lib/i18n/fieldProblems';
import { useStoreState } from '@/state/hooks';
import { spacing } from '@/theme';

interface Props {
  templates: TemplateForm[];
  onChange: (templates: TemplateForm[]) => void;
}

/** Each template opens in place. One that breaks a rule stays open, with its message. */
export function TemplateList({ templates, onChange }: Props) {
  const { t } = useStoreState('t');
  const [openIndex, setOpenIndex] = useState<number | null>(null);

  function add() {
    const unused = PRESET_NAMES.find(
      (name) => !templates.some(({ hours }) => presetMatching(hours) === name),
    );
    onChange([...templates, { id: null, label: '', hours: PRESETS[unused ?? 'day'] }]);
    setOpenIndex(templates.length);
  }

  function change(index: number, changed: TemplateForm) {
    onChange(templates.map((template, each) => (each === index ? changed : template)));
    setOpenIndex(index);
  }

  function remove(template: TemplateForm) {
    onChange(templates.filter((other) => other !== template));
    setOpenIndex(null);
  }

  return (
    <Field label={t('entries.templates')} hint={t('templates.hint')}>
      {templates.length > 0 && (
        <RowGroup>
          {templates.map((template, index) =>
            index === openIndex || !readTemplateForm(template).ok ? (
              <OpenTemplate
                key={index}
                template={template}
                onChange={(changed) => change(index, changed)}
                onDelete={() => remove(template)}
                onClose={() => setOpenIndex(null)}
              />
            ) : (
              <ClosedTemplate key={index} template={template} onOpen={() => setOpenIndex(index)} />
            ),
          )}
        </RowGroup>
      )}
      <Button variant="tinted" size="small" icon={Plus} label={t('templates.add')} onPress={add} />
    </Field>
  );
}

function ClosedTemplate({ template, onOpen }: { template: TemplateForm; onOpen: () => void }) {
  const { t } = useStoreState('t');
  const hours = asTemplateHours(template.hours);
  return (
    <LinkRow
      label={template.label.trim() || defaultLabel(t, template.hours)}
      detail={`${formatHours(hours)}, ${formatDuration(hours.durationMin)}`}
      onPress={onOpen}
    />
  );
}

interface OpenProps {
  template: TemplateForm;
  onChange: (template: TemplateForm) => void;
  onDelete: () => void;
  onClose: () => void;
}

function OpenTemplate({ template, onChange, onDelete, onClose }: OpenProps) {
  const { t } = useStoreState('t');
  return (
    <Column gap="lg" style={styles.open}>
      <TextField
        label={t('templates.label')}
        placeholder={defaultLabel(t, template.hours)}
        value={template.label}
        error={explainProblem(t, problemOf(checkField('templateLabel', template.label)))}
        onChangeText={(label) => onChange({ ...template, label })}
      />
      <HoursFields
        hours={template.hours}
        onChange={(hours) => onChange(withHours(t, template, hours))}
      />
      <SplitRow>
        <Button
          variant="plainDanger"
          size="small"
          label={t('templates.delete')}
          onPress={onDelete}
        />
        <Button variant="outline" size="small" label={t('templates.done')} onPress={onClose} />
      </SplitRow>
    </Column>
  );
}

const styles = StyleSheet.create({
  open: { padding: spacing.lg },
});
