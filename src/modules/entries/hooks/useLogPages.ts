import { useCallback, useState } from 'react';

import { useQuery } from '@/components/hooks/useQuery';
import type { Entry } from '@/domain/records';
import { AFTER_EVERYTHING } from '@/lib/storage/entryTable';
import type { Repository } from '@/lib/storage/repository';
import { useRuntime } from '@/state/hooks';

const PAGE_SIZE = 30;

interface Pages {
  entries: Entry[];
  /** The store's revision when they were read. */
  revision: number;
  hasMore: boolean;
}

/** Entries, newest first, read one page at a time. */
export function useLogPages(workplaceId: string | null) {
  const { store } = useRuntime();
  const [earlier, setEarlier] = useState<Pages>();

  const read = useCallback(
    (repository: Repository) =>
      readOneMorePage(repository, workplaceId, earlier, store.getState().revision),
    [earlier, store, workplaceId],
  );
  const { data, ...query } = useQuery(read);

  function readMore() {
    if (data?.hasMore) setEarlier(data);
  }

  return { ...query, entries: (data ?? earlier)?.entries, readMore };
}

async function readOneMorePage(
  repository: Repository,
  workplaceId: string | null,
  earlier: Pages | undefined,
  revision: number,
): Promise<Pages> {
  const wanted = (earlier?.entries.length ?? 0) + PAGE_SIZE;
  // A write may have changed the earlier pages. They are then read again, so the list keeps its place.
  const kept = earlier?.revision === revision ? earlier.entries : [];
  const before = kept.at(-1)?.start ?? AFTER_EVERYTHING;
  const entries = [
    ...kept,
    ...(await repository.entries.page({ before, limit: wanted - kept.length }, workplaceId)),
  ];
  return { entries, revision, hasMore: entries.length === wanted };
}
