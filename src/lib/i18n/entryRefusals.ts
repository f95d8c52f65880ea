import type { EntryRefusal } from '@/domain/entries/refusal';
import { LIMITS } from '@/domain/limits';

import { formatNearDay } from './dates';
import { nameEntry, type EntryContext } from './names';
import type { Translate } from './translate';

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
    case 'startBeforeEarliestYear':
      return t('refusals.startBeforeEarliestYear', { year: LIMITS.earliestYear });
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
