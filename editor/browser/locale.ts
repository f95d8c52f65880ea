import type { Stamper } from '@/domain/records';
import type { Moment } from '@/domain/time/zone';
import { chooseLanguage, translators } from '@/lib/i18n/translate';

export const t = translators[chooseLanguage(navigator.languages)];

export const zone = Intl.DateTimeFormat().resolvedOptions().timeZone;

export function present(): Moment & Stamper {
  return { now: Date.now(), zone, newId: () => crypto.randomUUID() };
}
