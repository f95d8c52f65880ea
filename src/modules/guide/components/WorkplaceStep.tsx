import type { ReactNode } from 'react';

import { useAsyncTask } from '@/components/hooks/useAsyncTask';
import { useSaveWorkplace } from '@/components/hooks/useSaveWorkplace';
import { Screen } from '@/components/Screen';
import { Button, Text } from '@/components/ui';
import { HoursFields } from '@/components/workplaceForm/HoursFields';
import { NameAndColorFields } from '@/components/workplaceForm/NameAndColorFields';
import { withHours } from '@/components/workplaceForm/presets';
import type { WorkplaceForm } from '@/domain/forms/workplaceForm';
import { useStoreState } from '@/state/hooks';

interface Props {
  header: ReactNode;
  /** Set after a step back, so that going on again changes the workplace and adds no second one. */
  workplaceId: string | null;
  form: WorkplaceForm;
  onChange: (changes: Partial<WorkplaceForm>) => void;
  onSaved: () => void;
}

export function WorkplaceStep({ header, workplaceId, form, onChange, onSaved }: Props) {
  const { t } = useStoreState('t');
  const { problems, save } = useSaveWorkplace(workplaceId, form);
  const { run } = useAsyncTask();
  const [template, ...otherTemplates] = form.templates;

  const next = () =>
    run(async () => {
      if (await save()) onSaved();
    });

  return (
    <Screen
      header={header}
      footer={<Button testID="guide-next" label={t('common.continue')} onPress={next} />}
    >
      <Text role="heading" variant="title">
        {t('guide.whereWork')}
      </Text>
      <NameAndColorFields form={form} problems={problems} onChange={onChange} />
      {template && (
        <HoursFields
          hours={template.hours}
          onChange={(hours) =>
            onChange({ templates: [withHours(t, template, hours), ...otherTemplates] })
          }
        />
      )}
      <Text variant="small" color="muted">
        {t('guide.moreHoursLater')}
      </Text>
    </Screen>
  );
}
