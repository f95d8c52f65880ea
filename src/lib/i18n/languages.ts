import type { Locale } from 'date-fns';
import { enUS as englishDates } from 'date-fns/locale/en-US';
import { pl as polishDates } from 'date-fns/locale/pl';
import * as plurals from 'make-plural';

import type { Translations } from './textTypes';
import { en } from './translations/en';
import { pl } from './translations/pl';

interface LanguageSetup {
  texts: Translations<'one'>;
  pluralOf: (count: number) => string;
  dateLocale: Locale;
  /** For iOS's pickers. It has to be one with a 24-hour clock. */
  pickerLocale: string;
}

export const LANGUAGES = {
  en: { texts: en, pluralOf: plurals.en, dateLocale: englishDates, pickerLocale: 'en_GB' },
  pl: { texts: pl, pluralOf: plurals.pl, dateLocale: polishDates, pickerLocale: 'pl_PL' },
} satisfies Record<string, LanguageSetup>;

export type Language = keyof typeof LANGUAGES;

/** The first of the user's languages, given as tags such as `pl-PL`, that Doba has. */
export function chooseLanguage(tags: readonly string[]): Language {
  const codes = tags.map((tag) => tag.replace(/-.*/, ''));
  return codes.find((code): code is Language => code in LANGUAGES) ?? 'en';
}
