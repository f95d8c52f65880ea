import type { Entry } from '../records';
import type { WallClock } from '../time/calendar';

export type EntryEdge = 'start' | 'end';

export type EntryRefusal =
  | { kind: 'overlap'; other: Entry }
  | { kind: 'endNotAfterStart' }
  | { kind: 'tooLong' }
  | { kind: 'startInFuture' }
  | { kind: 'startBeforeEarliestYear' }
  | { kind: 'noteTooLong'; length: number }
  | { kind: 'alreadyDeleted' }
  | { kind: 'missingHour'; edge: EntryEdge; clock: WallClock }
  | { kind: 'repeatedHour'; edge: EntryEdge; clock: WallClock };
