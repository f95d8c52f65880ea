import type { WriteContext } from '@/domain/records';
import type { ZonedNow } from '@/domain/time/zone';
import { chooseLanguage, translators } from '@/lib/i18n/translate';

export const t = translators[chooseLanguage(navigator.languages)];

export const zone = Intl.DateTimeFormat().resolvedOptions().timeZone;

export function present(): ZonedNow & WriteContext {
  return { now: Date.now(), zone, newId: () => crypto.randomUUID() };
}
