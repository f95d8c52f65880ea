import { useCallback } from 'react';

import type { Entry } from '@/domain/records';
import type { Span } from '@/domain/time/instant';
import type { Repository } from '@/lib/storage/repository';

import { useQuery, type Query } from './useQuery';

export function useEntriesDuring({ start, end }: Span): Query<Entry[]> {
  return useQuery(
    useCallback(({ entries }: Repository) => entries.during({ start, end }), [start, end]),
  );
}
