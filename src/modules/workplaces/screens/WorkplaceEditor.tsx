import Trash from 'lucide-react-native/icons/trash';

import { BackHeader } from '@/components/Header';
import { useEditor } from '@/components/hooks/useEditor';
import { useSaveWorkplace } from '@/components/hooks/useSaveWorkplace';
import { Screen } from '@/components/Screen';
import { Button } from '@/components/ui';
import { initialForm } from '@/components/workplaceForm/initialForm';
import { NameAndColorFields } from '@/components/workplaceForm/NameAndColorFields';
import type { WorkplaceForm } from '@/domain/forms/workplaceForm';
import type { ScreenProps } from '@/navigation/routes';
import { deleteWorkplace } from '@/state/actions/workplaces';
import { useRuntime, useStoreState } from '@/state/hooks';

import { TemplateList } from '../../../components/workplaceForm/TemplateList';
import { LocationFields } from '../components/LocationFields';
import { RateFields } from '../components/RateFields';

export function WorkplaceEditor({ route }: ScreenProps<'Workplace'>) {
  const { workplaceId } = route.params;
  const runtime = useRuntime();
  const { t, workplaces, templates } = useStoreState('t', 'workplaces', 'templates');
  const stored = workplaces.find(({ id }) => id === workplaceId);
  const {
    draft: form,
    setDraft,
    saveAndClose,
  } = useEditor(() => initialForm(t, stored, { workplaces, templates }));
  const { problems, save } = useSaveWorkplace(stored, form);
  const onChange = (changes: Partial<WorkplaceForm>) =>
    setDraft((current) => ({ ...current, ...changes }));

  return (
    <Screen
      header={
        <BackHeader title={t(workplaceId === null ? 'common.addWorkplace' : 'workplaces.edit')} />
      }
      footer={
        <Button
          testID="save"
          label={t('common.save')}
          onPress={() => saveAndClose(async () => (await save()) !== null)}
        />
      }
    >
      <NameAndColorFields form={form} problems={problems} onChange={onChange} />
      <TemplateList form={form} onChange={onChange} />
      <RateFields form={form} problems={problems} onChange={onChange} rates={stored} />

      <LocationFields form={form} problems={problems} onChange={onChange} />
      {workplaceId !== null && (
        <Button
          variant="plainDanger"
          icon={Trash}
          label={t('workplaces.delete')}
          onPress={() => saveAndClose(() => deleteWorkplace(runtime, workplaceId))}
        />
      )}
    </Screen>
  );
}
