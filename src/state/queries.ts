import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { use } from 'react';

import type { BackupFile } from '@/domain/backup/read';
import { planRestore, type RestoreMode } from '@/domain/backup/restore';
import { workplaceOf } from '@/domain/records';
import type { Span } from '@/domain/time/instant';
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
  return useDatabaseQuery(
    ['restore', backup.exportedAt, mode],
    async (repository) => planRestore(await repository.everything(), backup, mode).summary,
    { enabled, gcTime: 0 },
  );
}
