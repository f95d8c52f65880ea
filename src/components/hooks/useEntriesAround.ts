import { LONGEST_ENTRY } from '@/domain/entries/editing';
import { addDays, type Day } from '@/domain/time/calendar';
import { dayAt, startOfDay } from '@/domain/time/zone';
import { useStoreState } from '@/state/hooks';
import { useEntriesDuring } from '@/state/queries';

/**
 * The entries that work could overlap if it started on the day (by default today) or the day before.
 * Until the database has answered, they are the store's recent ones.
 */
export function useEntriesAround(day: Day | undefined) {
  const { now, zone, recent, workplaces } = useStoreState('now', 'zone', 'recent', 'workplaces');
  const midnight = (days: number) => startOfDay(addDays(day ?? dayAt(now, zone), days), zone);
  const { data } = useEntriesDuring({ start: midnight(-1), end: midnight(1) + LONGEST_ENTRY });
  return data ?? { entries: recent, workplaces };
}
