import { blockedSpan, findOverlap } from '@/domain/entries/overlap';
import type { EntryRefusal } from '@/domain/entries/refusal';
import { withoutDeleted, withRecords, type Entry, type WriteContext } from '@/domain/records';
import { refuse, type Result } from '@/domain/result';
import type { Repository } from '@/lib/storage/repository';

import type { AppRuntime } from './runtime';
import { withdrawUndo } from './toast';
import { write, type NotSaved } from './write';

/** Saves the entries that a rule returns, unless one of them would overlap other work. */
export async function writeEntries<Change extends { saved: Entry[] }, Refusal>(
  runtime: AppRuntime,
  rule: (
    repository: Repository,
    context: WriteContext,
  ) => Promise<Result<Change, Refusal>> | Result<Change, Refusal>,
): Promise<Result<Change, Refusal | EntryRefusal | NotSaved>> {
  const result = await write<Change, Refusal | EntryRefusal>(
    runtime,
    async (repository, context) => {
      const ruling = await rule(repository, context);
      if (!ruling.ok) return ruling;

      const other = await findEntryInTheWay(repository, ruling.value.saved);
      if (other) return refuse({ kind: 'overlap', other });

      await repository.entries.save(ruling.value.saved);
      return ruling;
    },
  );

  if (result.ok) withdrawUndo(runtime);
  return result;
}

async function findEntryInTheWay(
  repository: Repository,
  saved: Entry[],
): Promise<Entry | undefined> {
  for (const entry of withoutDeleted(saved)) {
    // One more than are being replaced is enough to find an entry that stays.
    const stored = await repository.entries.during(blockedSpan(entry), saved.length + 1);
    const other = findOverlap(entry, withRecords(stored, saved));
    if (other) return other;
  }
  return undefined;
}
