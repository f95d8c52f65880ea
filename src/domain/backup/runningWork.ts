import { checkLength, LONGEST_ENTRY } from '../entries/editing';
import { byId, isDeleted, isFinished, isRunning, type Entry, type FinishedEntry } from '../records';
import type { RestoreMode } from './backup';
import { DAY, floorToMinute, type Instant } from '../time/instant';

interface RestoreFacts {
  mode: RestoreMode;
  phoneEntries: Entry[];
  exportedAt: Instant;
  now: Instant;
}

interface ResolvedEntries {
  /** All the entries to restore. */
  entries: Entry[];
  /** Those of them that were given the time of the backup as their end. */
  ended: Entry[];
  /** Left out, because the backup was made before they had run for a minute. */
  tooShort: Entry[];
}

/**
 * Decides what becomes of work that was running when the backup was made. Every entry keeps the
 * file's stamp, so a later backup that holds the true end wins a merge.
 */
export function resolveRunningWork(
  incoming: Entry[],
  { mode, phoneEntries, exportedAt, now }: RestoreFacts,
): ResolvedEntries {
  const ownById = byId(phoneEntries);
  const isRecentFile = Math.abs(now - exportedAt) < DAY;
  const entries = incoming.filter((entry) => !isRunning(entry));
  // Work that was logged since, on the desktop or on this phone, shows that it no longer runs.
  const hasLaterWork = [...entries, ...(mode === 'merge' ? phoneEntries : [])].some(
    (entry) => !isDeleted(entry) && entry.start >= floorToMinute(exportedAt),
  );
  const ended: Entry[] = [];
  const tooShort: Entry[] = [];

  for (const running of incoming.filter(isRunning)) {
    const own = ownById.get(running.id);

    if (mode === 'merge' && own && isFinished(own)) {
      const finished = withEndOf(own, running);
      // If the file's start does not go with the phone's end, the phone's copy stays as it is.
      if (checkLength(finished) === null) entries.push(finished);
    } else if ((isRecentFile && !hasLaterWork) || (own && isRunning(own))) {
      entries.push(running);
    } else {
      const end = Math.min(floorToMinute(exportedAt), running.start + LONGEST_ENTRY);
      if (end > running.start) ended.push({ ...running, end });
      else tooShort.push(running);
    }
  }
  return { entries: [...entries, ...ended], ended, tooShort };
}

function withEndOf(own: FinishedEntry, running: Entry): FinishedEntry {
  return { ...running, end: own.end, origin: own.origin === 'edited' ? 'edited' : running.origin };
}
