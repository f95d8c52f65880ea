import { blockedSpan, findOverlap } from '@/domain/entries/overlap';
import type { EntryRefusal } from '@/domain/entries/refusal';
import { runningLast, withoutDeleted, withRecords, type Entry } from '@/domain/records';
import { accept, refuse, type Result } from '@/domain/result';
import type { Instant, Span } from '@/domain/time/instant';

import { selectValue, type Connection } from './connection';
import { recordTable, type Columns } from './table';

const COLUMNS: Columns<Entry> = {
  id: true,
  workplaceId: true,
  start: true,
  end: true,
  origin: true,
  note: true,
  createdAt: true,
  updatedAt: true,
  deletedAt: true,
};

const NO_LIMIT = -1;

/** The newest `limit` entries of those that start before `before`. */
export interface Page {
  before: Instant;
  limit: number;
}

export const AFTER_EVERYTHING = Number.MAX_SAFE_INTEGER;

/** Apart from `all` and `byId`, these queries leave tombstones out. Each one runs on an index. */
export function entryTable(connection: Connection) {
  const { select, all, save } = recordTable<Entry>(connection, 'entries', COLUMNS);

  function page({ before, limit }: Page, workplaceId: string | null): Promise<Entry[]> {
    const newest = 'AND start < ? ORDER BY start DESC LIMIT ?';
    return workplaceId === null
      ? select(`WHERE deletedAt IS NULL ${newest}`, [before, limit])
      : select(`WHERE deletedAt IS NULL AND workplaceId = ? ${newest}`, [
          workplaceId,
          before,
          limit,
        ]);
  }

  /** Earliest first. Of the entries that start before the span, only the last can reach into it. */
  function during({ start, end }: Span, limit = NO_LIMIT): Promise<Entry[]> {
    const lastStartBefore =
      'SELECT MAX(start) FROM entries WHERE deletedAt IS NULL AND start <= ?1';
    return select(
      `WHERE deletedAt IS NULL AND start >= COALESCE((${lastStartBefore}), ?1)
       AND start < ?2 AND ("end" IS NULL OR "end" > ?1) ORDER BY start LIMIT ?3`,
      [start, end, limit],
    );
  }

  /** The running entry goes last, because the schema allows only one even for a moment. */
  function saveUnchecked(entries: Entry[]): Promise<void> {
    return save(runningLast(entries));
  }

  return {
    all,
    page,
    during,
    saveUnchecked,

    /** Saves the entries, unless one of them would overlap other work. */
    async save(entries: Entry[]): Promise<Result<Entry[], EntryRefusal>> {
      for (const entry of withoutDeleted(entries)) {
        // Read one more row than is saved: if all the others are old versions of these entries, that one
        // is the overlap.
        const stored = await during(blockedSpan(entry), entries.length + 1);
        const other = findOverlap(entry, withRecords(stored, entries));
        if (other) return refuse({ kind: 'overlap', other });
      }
      await saveUnchecked(entries);
      return accept(entries);
    },

    async byId(id: string): Promise<Entry | null> {
      return (await select('WHERE id = ?', [id]))[0] ?? null;
    },

    async hasChanged({ id, updatedAt }: Entry): Promise<boolean> {
      return (await select('WHERE id = ? AND updatedAt = ?', [id, updatedAt])).length === 0;
    },

    /** A running entry is always the latest one. */
    async latest(): Promise<Entry | null> {
      return (await page({ before: AFTER_EVERYTHING, limit: 1 }, null))[0] ?? null;
    },

    firstStart: () =>
      selectValue<Instant>(connection, `SELECT MIN(start) FROM entries WHERE deletedAt IS NULL`),
  };
}
