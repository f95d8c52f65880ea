import { useCallback } from 'react';

import type { Entry } from '@/domain/records';
import type { Span } from '@/domain/time/instant';
import type { Repository } from '@/lib/storage/repository';
import { useAppState } from '@/state/context';

import { useQuery, type Query } from './useQuery';

export function useEntriesDuring({ start, end }: Span): Query<Entry[]> {
  const { workplaces } = useAppState('workplaces');
  const query = useQuery(
    useCallback(({ entries }: Repository) => entries.during({ start, end }), [start, end]),
  );
  // A restore can replace the workplaces while a covered screen still holds the old entries.
  const isStale = query.data?.some(
    (entry) => !workplaces.some(({ id }) => id === entry.workplaceId),
  );
  return isStale ? { ...query, data: undefined } : query;
}
