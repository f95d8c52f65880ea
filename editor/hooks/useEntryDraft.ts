import { use, useMemo, useState } from 'react';

import { draftOf, draftsDiffer, resolveDraft } from '@/domain/entries/draft';
import { newDraft, withWorkplace } from '@/domain/entries/newDraft';
import { blockedSpan } from '@/domain/entries/overlap';
import { historyOf } from '@/domain/habits/history';
import { withoutDeleted, type Entry } from '@/domain/records';
import type { Day } from '@/domain/time/calendar';

import { ZoneContext } from '../browser/locale';
import { blockingEntries, type WorkingCopy } from '../workingCopy';

/** The draft of a stored entry, or of a new one on `day`. Habits are those at the time of the backup. */
export function useEntryDraft({ backup }: WorkingCopy, entry: Entry | undefined, day: Day) {
  const zone = use(ZoneContext);
  const { history, taken } = useMemo(
    () => ({
      history: historyOf(backup, { now: backup.exportedAt, zone }),
      taken: withoutDeleted(blockingEntries(backup)).map(blockedSpan),
    }),
    [backup, zone],
  );
  const [initial] = useState(() =>
    entry ? draftOf(entry, zone) : newDraft({ day }, history, taken),
  );
  const [draft, setDraft] = useState(initial);

  return {
    draft,
    fields: useMemo(() => resolveDraft(draft, zone), [draft, zone]),
    hasChanges: draftsDiffer(draft, initial),
    setDraft,
    setWorkplace: (id: string) => setDraft(withWorkplace(draft, id, history, taken)),
  };
}
