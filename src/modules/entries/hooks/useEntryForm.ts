import { useState } from 'react';

import { useEditor } from '@/components/hooks/useEditor';
import { useEntriesAround } from '@/components/hooks/useEntriesAround';
import { checkEntry } from '@/domain/entries/checkEntry';
import {
  draftOf,
  draftsDiffer,
  invalidEdge,
  resolveDraft,
  type EntryDraft,
} from '@/domain/entries/draft';
import { checkNote } from '@/domain/entries/editing';
import { newDraft, withWorkplace } from '@/domain/entries/newDraft';
import { blockedSpan } from '@/domain/entries/overlap';
import type { EntryRefusal } from '@/domain/entries/refusal';
import { explainEntryRefusal } from '@/lib/i18n/entryRefusals';
import type { StackRoutes } from '@/navigation/routes';
import { saveEntry } from '@/state/actions/entries';
import { useHistory, useRuntime, useStoreState } from '@/state/hooks';

/** The entry editor's draft, with its errors as they would be if Save were tapped now. */
export function useEntryForm(params: StackRoutes['Entry']) {
  const runtime = useRuntime();
  const { t } = useStoreState('t');
  const history = useHistory();
  const { now } = history;
  // The draft holds wall-clock times, so it keeps its zone if the app's zone changes.
  const [zone] = useState(history.zone);
  const aroundFirstDay = useEntriesAround(params.entry ? undefined : params.day);
  const { draft, setDraft, saveAndClose } = useEditor(() => {
    if (params.proposed) return draftOf(params.proposed, zone);
    if (params.entry) return draftOf(params.entry, zone);
    return newDraft(params, history, aroundFirstDay.entries.map(blockedSpan));
  }, draftsDiffer);
  const { entries, workplaces } = useEntriesAround(draft.start.day);
  // This replaces the live check from Save on, which would find a new entry overlapping itself.
  const [lastSave, setLastSave] = useState<{ refusal: EntryRefusal | undefined }>();

  const fields = resolveDraft(draft, zone);
  const liveRefusal = fields.ok
    ? checkEntry(fields.value, params.entry, entries, now)
    : fields.refusal;
  const refusal = lastSave ? lastSave.refusal : liveRefusal;
  const timesRefusal = refusal?.kind === 'noteTooLong' ? undefined : refusal;
  const noteRefusal = checkNote(draft.note);
  const explain = (cause: EntryRefusal) => explainEntryRefusal(t, cause, { now, zone, workplaces });

  function change(next: EntryDraft) {
    setDraft(next);
    setLastSave(undefined);
  }

  function changeWorkplace(workplaceId: string) {
    change(withWorkplace(draft, workplaceId, { ...history, zone }, entries.map(blockedSpan)));
  }

  async function save(): Promise<boolean> {
    if (!fields.ok) return false;
    setLastSave({ refusal });
    const result = await saveEntry(runtime, fields.value, params.entry);
    if (!result.ok && result.refusal.kind !== 'notSaved') setLastSave({ refusal: result.refusal });
    return result.ok;
  }

  return {
    draft,
    zone,
    fields: fields.ok ? fields.value : undefined,
    timesError: timesRefusal && {
      text: explain(timesRefusal),
      edge: invalidEdge(timesRefusal, draft, zone),
    },
    noteError: noteRefusal ? explain(noteRefusal) : undefined,
    change,
    changeWorkplace,
    save,
    saveAndClose,
  };
}
