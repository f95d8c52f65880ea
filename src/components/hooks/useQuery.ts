import { useEffect, useState } from 'react';

import type { Repository } from '@/lib/storage/repository';
import { useRuntime, useStoreState } from '@/state/hooks';
import { tryOrLog } from '@/state/store/runtime';

type Read<Data> = (repository: Repository) => Promise<Data>;

export interface Query<Data> {
  /** Undefined until this very `read` has answered, so one month never shows another's figures. */
  data: Data | undefined;
  hasFailed: boolean;
  retry: () => void;
}

/** Runs a memoised read, and again after each write. While paused, it keeps its last answer. */
export function useQuery<Data extends object>(
  read: Read<Data>,
  { isPaused = false } = {},
): Query<Data> {
  const runtime = useRuntime();
  const { revision } = useStoreState('revision');
  const [answer, setAnswer] = useState<{ read: Read<Data>; revision: number; data?: Data }>();
  const current = answer?.read === read ? answer : undefined;
  const isDue = !isPaused && current?.revision !== revision;

  useEffect(() => {
    if (!isDue) return;
    let isWanted = true;
    void tryOrLog(runtime, () => runtime.database.read(read)).then((data) => {
      if (isWanted) setAnswer({ read, revision, data });
    });
    return () => {
      isWanted = false;
    };
  }, [runtime, isDue, read, revision]);

  return {
    data: current?.data,
    hasFailed: current !== undefined && current.data === undefined,
    retry: () => setAnswer(undefined),
  };
}
