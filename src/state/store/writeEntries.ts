import { blockedSpan, findOverlap } from '@/domain/entries/overlap';
import type { EntryRefusal } from '@/domain/entries/refusal';
import { isKept, withRecords, type Entry, type Stamper } from '@/domain/records';
import { refuse, type Result } from '@/domain/result';
import type { Repository } from '@/lib/storage/repository';

import type { App } from './runtime';
import { withdrawUndo } from './toast';
import { write, type NotSaved } from './write';

/** Saves the entries that a rule returns, unless one of them would overlap other work. */
export async function writeEntries<Change extends { saved: Entry[] }, Refusal>(
  app: App,
  rule: (
    repository: Repository,
    stamper: Stamper,
  ) => Promise<Result<Change, Refusal>> | Result<Change, Refusal>,
): Promise<Result<Change, Refusal | EntryRefusal | NotSaved>> {
  const result = await write<Change, Refusal | EntryRefusal>(app, async (repository, stamper) => {
    const ruling = await rule(repository, stamper);
    if (!ruling.ok) return ruling;

    const other = await findEntryInTheWay(repository, ruling.value.saved);
    if (other) return refuse({ kind: 'overlap', other });

    await repository.entries.save(ruling.value.saved);
    return ruling;
  });

  if (result.ok) withdrawUndo(app);
  return result;
}

async function findEntryInTheWay(
  repository: Repository,
  saved: Entry[],
): Promise<Entry | undefined> {
  for (const entry of saved.filter(isKept)) {
    // One more than are being replaced is enough to find an entry that stays.
    const stored = await repository.entries.during(blockedSpan(entry), saved.length + 1);
    const other = findOverlap(entry, withRecords(stored, saved));
    if (other) return other;
  }
  return undefined;
}
