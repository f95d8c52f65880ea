import type { EntryRefusal } from '@/domain/entries/refusal';
import { LIMITS } from '@/domain/limits';
import { workplaceOf, type Entry, type Workplace } from '@/domain/records';
import type { ZonedNow } from '@/domain/time/zone';

import { formatEntryTimes, formatNearDay } from './dates';
import type { Translate } from './translate';

interface EntryContext extends ZonedNow {
  workplaces: Workplace[];
}

/** "Ward A, Wed 21 Oct 07:30–15:05" */
export function nameEntry(t: Translate, entry: Entry, context: EntryContext): string {
  return `${workplaceOf(entry, context.workplaces).name}, ${formatEntryTimes(t, entry, context)}`;
}

export function explainEntryRefusal(
  t: Translate,
  refusal: EntryRefusal,
  context: EntryContext,
): string {
  switch (refusal.kind) {
    case 'overlap':
      return t('refusals.overlap', { entry: nameEntry(t, refusal.other, context) });
    case 'tooLong':
      return t('refusals.tooLong', { hours: LIMITS.entryHours });
    case 'startTooEarly':
      return t('refusals.startTooEarly', { year: LIMITS.earliestYear });
    case 'noteTooLong':
      return t('refusals.noteTooLong', { length: refusal.length, max: LIMITS.noteLength });
    case 'missingHour':
    case 'repeatedHour':
      return t(`refusals.${refusal.kind}`, {
        time: refusal.clock.time,
        day: formatNearDay(t, refusal.clock.day, context),
      });
    case 'endNotAfterStart':
    case 'startInFuture':
    case 'alreadyDeleted':
      return t(`refusals.${refusal.kind}`);
  }
}
