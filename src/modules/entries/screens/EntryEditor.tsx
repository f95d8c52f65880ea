import Trash from 'lucide-react-native/icons/trash';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { BackHeader } from '@/components/Header';
import { Screen, type ScreenHandle } from '@/components/Screen';
import { Button, Column, Layer, SelectField, TextField } from '@/components/ui';
import { selectableWorkplaces } from '@/domain/entries/draft';
import { workplaceOf } from '@/domain/records';
import { nameWorkplace } from '@/lib/i18n/names';
import type { ScreenProps } from '@/navigation/routes';
import { confirmDeletion } from '@/state/actions/confirm';
import { deleteEntry } from '@/state/actions/entries';
import { useRuntime, useStoreState } from '@/state/hooks';

import { DraftTimes } from '../components/DraftTimes';
import { EntryFooter } from '../components/EntryFooter';
import { TemplateChips } from '../components/TemplateChips';
import { TimeNotices } from '../components/TimeNotices';
import { WorkplaceSheet } from '../components/WorkplaceSheet';
import { useEntryForm } from '../hooks/useEntryForm';

export function EntryEditor({ route: { params } }: ScreenProps<'Entry'>) {
  const { entry, proposed } = params;
  const runtime = useRuntime();
  const { t, workplaces } = useStoreState('t', 'workplaces');
  const form = useEntryForm(params);
  const { draft, zone, fields, change, saveAndClose } = form;
  const workplace = workplaceOf(draft, workplaces);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const screen = useRef<ScreenHandle>(null);

  function openSheet() {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  async function save() {
    if (await form.save()) return true;
    Keyboard.dismiss();
    void screen.current?.scrollToError();
    return false;
  }

  async function remove(id: string) {
    return (await confirmDeletion(runtime, 'entries')) && (await deleteEntry(runtime, id)).ok;
  }

  return (
    <>
      <Layer isCovered={isSheetOpen}>
        <Screen
          ref={screen}
          header={<BackHeader title={t(entry ? 'entries.edit' : 'entries.add')} />}
          footer={<EntryFooter fields={fields} onSave={() => saveAndClose(save)} />}
        >
          <Column gap="md">
            <SelectField
              label={t('entries.workplace')}
              text={nameWorkplace(t, workplace)}
              color={workplace.color}
              onPress={openSheet}
            />
            <TemplateChips draft={draft} zone={zone} onChange={change} />
            <DraftTimes
              draft={draft}
              entryId={entry?.id}
              canKeepRunning={(proposed ?? entry)?.end === null}
              zone={zone}
              error={form.timesError}
              onChange={change}
            />
            {fields && <TimeNotices fields={fields} zone={zone} />}
            <TextField
              label={t('entries.note')}
              placeholder={t('common.optional')}
              value={draft.note}
              error={form.noteError}
              onChangeText={(note) => change({ ...draft, note })}
              autoCorrect
              multiline
              // iOS lifts a field above the keyboard only if the field does not scroll by itself.
              scrollEnabled={false}
            />
          </Column>
          {entry && (
            <Button
              variant="plainDanger"
              icon={Trash}
              label={t('entries.delete')}
              onPress={() => saveAndClose(() => remove(entry.id))}
            />
          )}
        </Screen>
      </Layer>
      {isSheetOpen && (
        <WorkplaceSheet
          workplaces={selectableWorkplaces(entry, workplaces)}
          value={draft.workplaceId}
          onChange={form.changeWorkplace}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
