import Trash from 'lucide-react-native/icons/trash';

import { BackHeader } from '@/components/Header';
import { useEditor } from '@/components/hooks/useEditor';
import { useSaveWorkplace } from '@/components/hooks/useSaveWorkplace';
import { Screen } from '@/components/Screen';
import { Button } from '@/components/ui';
import { NameAndColorFields } from '@/components/workplaceForm/NameAndColorFields';
import {
  emptyWorkplaceForm,
  workplaceFormOf,
  type WorkplaceForm,
} from '@/domain/forms/workplaceForm';
import { isDeleted, type Workplace } from '@/domain/records';
import type { ScreenProps } from '@/navigation/routes';
import { deleteWorkplace } from '@/state/actions/workplaces';
import { useRuntime, useStoreState } from '@/state/hooks';
import { workplaceColors } from '@/theme';

import { LocationFields } from '../components/LocationFields';
import { RateFields } from '../components/RateFields';
import { TemplateList } from '../components/TemplateList';

export function WorkplaceEditor({ route }: ScreenProps<'Workplace'>) {
  const { workplaceId } = route.params;
  const runtime = useRuntime();
  const { t, workplaces, templates } = useStoreState('t', 'workplaces', 'templates');
  const stored = workplaces.find(({ id }) => id === workplaceId);
  const {
    draft: form,
    setDraft,
    finish,
  } = useEditor(() =>
    stored
      ? workplaceFormOf(stored, templates, t('fields.decimalMark'))
      : emptyWorkplaceForm(leastUsedColor(workplaces)),
  );
  const { problems, save } = useSaveWorkplace(workplaceId, form);
  const onChange = (changes: Partial<WorkplaceForm>) =>
    setDraft((current) => ({ ...current, ...changes }));

  return (
    <Screen
      header={
        <BackHeader title={t(workplaceId === null ? 'common.addWorkplace' : 'workplaces.edit')} />
      }
      footer={<Button testID="save" label={t('common.save')} onPress={() => finish(save)} />}
    >
      <NameAndColorFields form={form} problems={problems} onChange={onChange} />
      <RateFields form={form} problems={problems} onChange={onChange} rates={stored} />
      <TemplateList
        templates={form.templates}
        onChange={(changed) => onChange({ templates: changed })}
      />
      <LocationFields form={form} problems={problems} onChange={onChange} />
      {workplaceId !== null && (
        <Button
          variant="plainDanger"
          icon={Trash}
          label={t('workplaces.delete')}
          onPress={() => finish(() => deleteWorkplace(runtime, workplaceId))}
        />
      )}
    </Screen>
  );
}

function leastUsedColor(workplaces: Workplace[]): string {
  const uses = (color: string) =>
    workplaces.filter((each) => !isDeleted(each) && each.color === color).length;
  return Object.values(workplaceColors).reduce((best, color) =>
    uses(color) < uses(best) ? color : best,
  );
}
