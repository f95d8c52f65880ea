import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useRef, useState } from 'react';
import type { ScrollView } from 'react-native';

import { BackHeader } from '@/components/Header';
import { useEditor } from '@/components/hooks/useEditor';
import { Screen } from '@/components/Screen';
import { Button, ChoiceField, TextField } from '@/components/ui';
import { workplaceOption } from '@/components/WorkplaceFilter';
import {
  draftOf,
  newDraft,
  resolveDraft,
  selectableWorkplaces,
  withWorkplace,
  type EntryDraft,
} from '@/domain/entries/draft';
import type { EntryRefusal } from '@/domain/entries/refusal';
import { describeRule } from '@/lib/i18n/fieldProblems';
import type { ScreenProps } from '@/navigation/routes';
import { confirmDeletion } from '@/state/actions/confirm';
import { deleteEntry, saveEntry } from '@/state/actions/entries';
import { useRuntime, useStoreState, useZonedNow } from '@/state/hooks';

import { DraftOutcome } from '../components/DraftOutcome';
import { DraftTimes } from '../components/DraftTimes';

export function EntryEditor({ route: { params } }: ScreenProps<'Entry'>) {
  const { entry } = params;
  const runtime = useRuntime();
  const { t, workplaces, templates } = useStoreState('t', 'workplaces', 'templates');
  const zonedNow = useZonedNow();
  // The draft holds readings of this zone's clocks, so it keeps the zone if the phone's changes.
  const [zone] = useState(zonedNow.zone);
  const { draft, setDraft, finish } = useEditor(() => {
    if (params.proposed) return draftOf(params.proposed, zone);
    return params.entry ? draftOf(params.entry, zone) : newDraft(params, templates, zonedNow);
  });
  const [refusal, setRefusal] = useState<EntryRefusal>();
  const scrollRef = useRef<ScrollView>(null);
  const fields = resolveDraft(draft, zone);

  useEffect(() => {
    if (refusal) scrollRef.current?.scrollToEnd();
  }, [refusal]);

  function change(next: EntryDraft) {
    setDraft(next);
    setRefusal(undefined);
  }

  async function save() {
    const result = fields.ok ? await saveEntry(runtime, fields.value, entry) : fields;
    if (!result.ok && result.refusal.kind !== 'notSaved') setRefusal(result.refusal);
    return result.ok;
  }

  async function remove(id: string) {
    return (await confirmDeletion(runtime, 'entries')) && (await deleteEntry(runtime, id)).ok;
  }

  const shownRefusal = fields.ok ? refusal : fields.refusal;
  const isNoteRefused = shownRefusal?.kind === 'noteTooLong';
  const timesRefusal = isNoteRefused ? undefined : shownRefusal;
  const choices = selectableWorkplaces(entry, workplaces);

  return (
    <Screen
      scrollRef={scrollRef}
      header={<BackHeader title={t(entry ? 'entries.edit' : 'entries.add')} />}
      footer={<Button testID="save" label={t('common.save')} onPress={() => finish(save)} />}
    >
      <ChoiceField
        label={t('entries.workplace')}
        options={choices.map((workplace) => workplaceOption(t, workplace))}
        value={draft.workplaceId}
        onChange={(workplaceId) =>
          change(withWorkplace(draft, workplaceId, entry, templates, zone))
        }
      />
      <DraftTimes
        draft={draft}
        entry={entry}
        zone={zone}
        refusal={timesRefusal}
        onChange={change}
      />
      <DraftOutcome
        fields={fields.ok ? fields.value : undefined}
        zone={zone}
        refusal={timesRefusal}
      />
      <TextField
        label={t('entries.note')}
        placeholder={t('common.optional')}
        value={draft.note}
        error={isNoteRefused ? describeRule(t, 'note') : undefined}
        onChangeText={(note) => change({ ...draft, note })}
        autoCorrect
        multiline
        // iOS lifts a field above the keyboard only if the field does not scroll by itself.
        scrollEnabled={false}
      />
      {entry && (
        <Button
          variant="plainDanger"
          icon={Trash}
          label={t('entries.delete')}
          onPress={() => finish(() => remove(entry.id))}
        />
      )}
    </Screen>
  );
}
