import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { use } from 'react';

import type { RestoreMode } from '@/domain/backup/backup';
import type { BackupFile } from '@/domain/backup/read';
import { planRestore } from '@/domain/backup/restore';
import { LONGEST_ENTRY } from '@/domain/entries/editing';
import { workplaceOf, type Entry } from '@/domain/records';
import type { Instant, Span } from '@/domain/time/instant';
import { AFTER_EVERYTHING } from '@/lib/storage/entryTable';
import type { Repository } from '@/lib/storage/repository';

import { HiddenTabContext, useRuntime } from './hooks';

// What screens read from the database. Every write makes these queries stale.

const LOG_PAGE_SIZE = 30;

export interface QueryStatus {
  isError: boolean;
  refetch: () => unknown;
}

/** `data` is undefined while it is stale, so that no screen shows figures from before a write. */
function useDatabaseQuery<Data>(
  queryKey: unknown[],
  read: (repository: Repository) => Promise<Data>,
  options: { enabled?: boolean; gcTime?: number } = {},
): QueryStatus & { data: Data | undefined } {
  const { database } = useRuntime();
  const { data, isStale, isError, refetch } = useQuery({
    queryKey,
    queryFn: () => database.read(read),
    subscribed: !use(HiddenTabContext),
    ...options,
  });
  return { data: isStale ? undefined : data, isError, refetch };
}

/** The workplaces are read with the entries, because a Replace can change both. */
export function useEntriesDuring(span: Span) {
  return useDatabaseQuery(['entries', span], async ({ entries, workplaces }) => ({
    entries: await entries.during(span),
    workplaces: await workplaces.all(),
  }));
}

/** Entries with their workplaces, newest first, one page at a time. */
export function useLogPages(workplaceId: string | null) {
  const { database } = useRuntime();
  return useInfiniteQuery({
    queryKey: ['log', workplaceId],
    queryFn: ({ pageParam: before }) =>
      database.read(async (repository) => {
        const entries = await repository.entries.page(
          { before, limit: LOG_PAGE_SIZE },
          workplaceId,
        );
        const workplaces = await repository.workplaces.all();
        return entries.map((entry) => ({ entry, workplace: workplaceOf(entry, workplaces) }));
      }),
    initialPageParam: AFTER_EVERYTHING,
    getNextPageParam: (lastPage) => lastPage[LOG_PAGE_SIZE - 1]?.entry.start,
    subscribed: !use(HiddenTabContext),
  });
}

/** What restoring the file would do. It is forgotten when the screen closes, as the file is. */
export function useRestorePreview(backup: BackupFile, mode: RestoreMode, enabled: boolean) {
  const { clock } = useRuntime().services;
  return useDatabaseQuery(
    ['restore', backup.exportedAt, mode],
    async (repository) =>
      planRestore(await repository.everything(), backup, mode, clock.now()).summary,
    { enabled, gcTime: 0 },
  );
}

/** The phone's version of a file's entry: the one with its id, or one added in its place since the restore. */
export function usePhoneVersion({ id, start, end }: Entry, restoredAt: Instant) {
  return useDatabaseQuery(
    ['phoneVersion', id, restoredAt],
    async ({ entries }) => {
      const stored = await entries.byId(id);
      if (stored) return stored;
      const inItsPlace = await entries.during({ start, end: end ?? start + LONGEST_ENTRY });
      return inItsPlace.find(({ createdAt }) => createdAt > restoredAt) ?? null;
    },
    { gcTime: 0 },
  );
}

/** What can still be read of a damaged database. The query fails if nothing can. */
export function useSalvage() {
  return useDatabaseQuery(['salvage'], (repository) => repository.salvage(), { gcTime: 0 });
}
