import { recentlyFinished, type History } from './history';
import { DAY, HOUR, type Instant, type Span } from '../time/instant';
import { timeOfDayAt, weekdayAt, type Zone } from '../time/zone';

const SATURDAY = 5;

export interface LikeEntry extends Span {
  id: string;
  isSameWeekday: boolean;
}

/**
 * The workplace's finished entries of the last eight weeks that started within two hours of this
 * time of day, on the same kind of day: Monday to Friday, or the weekend.
 */
export function likeEntries(
  workplaceId: string,
  time: Instant,
  history: Pick<History, 'recent' | 'now' | 'zone'>,
): LikeEntry[] {
  const { zone } = history;
  const weekday = weekdayAt(time, zone);

  return recentlyFinished(history)
    .filter((entry) => entry.workplaceId === workplaceId)
    .flatMap(({ id, start, end }) => {
      const gap = timeOfDayGap(start, time, zone);
      // Across midnight the day is that of `time`, so a Friday's 23:30 is like a Saturday's 00:20.
      const itsWeekday = weekdayAt(start + gap, zone);
      const isLike = Math.abs(gap) <= 2 * HOUR && isWeekend(itsWeekday) === isWeekend(weekday);
      return isLike ? [{ id, start, end, isSameWeekday: itsWeekday === weekday }] : [];
    });
}

/** The shorter way round the clock from one time of day to the other: from −12 h to 12 h. */
function timeOfDayGap(from: Instant, to: Instant, zone: Zone): number {
  const gap = timeOfDayAt(to, zone) - timeOfDayAt(from, zone);
  return gap - Math.round(gap / DAY) * DAY;
}

function isWeekend(weekday: number): boolean {
  return weekday >= SATURDAY;
}
