import { byId, differs, isDeleted, withoutDeleted, type StoredRecord } from '../records';
import type { Instant } from '../time/instant';

/** Two copies of one record. The winner is the one that the phone has after the restore. */
export interface Copies<T> {
  winner: T;
  loser: T;
}

/** What a restore does to one kind of record. */
export interface Changes<T> {
  added: number;
  /** The file's copy wins. */
  changed: Copies<T>[];
  deleted: T[];
  /** The phone's copy wins. It may be a tombstone. */
  kept: Copies<T>[];
}

/** Compares the phone's records before and after a restore, and those that stay with the file's. */
export function listChanges<T extends StoredRecord>(
  before: T[],
  after: T[],
  inFile: T[],
): Changes<T> {
  const afterById = byId(after);
  const fileById = byId(inFile);
  const changed: Copies<T>[] = [];
  const deleted: T[] = [];
  const kept: Copies<T>[] = [];

  for (const own of before) {
    const result = afterById.get(own.id);
    if (result === own) {
      const loser = fileById.get(own.id);
      if (loser && looksDifferent(own, loser)) kept.push({ winner: own, loser });
    } else if (!isDeleted(own)) {
      if (!result || isDeleted(result)) deleted.push(own);
      else if (looksDifferent(own, result)) changed.push({ winner: result, loser: own });
    }
  }

  const added = withoutDeleted(after).length - withoutDeleted(before).length + deleted.length;
  return { added, changed, deleted, kept };
}

/** Users never see stamps, or what a tombstone holds. */
function looksDifferent(a: StoredRecord, b: StoredRecord & { createdAt?: Instant }): boolean {
  if (isDeleted(a) || isDeleted(b)) return isDeleted(a) !== isDeleted(b);
  const { createdAt, updatedAt, ...content } = b;
  return differs(a, content);
}
