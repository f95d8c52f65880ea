import { I18n } from 'i18n-js';
import { pl as polishPluralOf } from 'make-plural';

import { topics } from './texts';
import type { ValuesFor } from './textTypes';

const LANGUAGES = ['en', 'pl'] as const;
export type Language = (typeof LANGUAGES)[number];

type English = { [Topic in keyof typeof topics]: (typeof topics)[Topic]['en'] };
type TextKey = {
  [Topic in keyof English]: `${Topic}.${keyof English[Topic] & string}`;
}[keyof English];
type TextAt<Key> = Key extends `${infer Topic extends keyof English}.${infer Name}`
  ? English[Topic][Name & keyof English[Topic]]
  : never;

export interface Translate {
  <Key extends TextKey>(key: Key, ...values: ValuesFor<TextAt<Key>>): string;
  language: Language;
}

/** The first of the user's languages, given as tags such as `pl-PL`, that Doba speaks. */
export function chooseLanguage(tags: readonly string[]): Language {
  const spoken = tags.flatMap((tag) => LANGUAGES.filter((code) => code === tag.split('-')[0]));
  return spoken[0] ?? 'en';
}

function createTranslate(language: Language): Translate {
  const texts = Object.entries(topics).map(([name, topic]) => [name, topic[language]] as const);
  const i18n = new I18n({ [language]: Object.fromEntries(texts) }, { locale: language });
  i18n.pluralization.register('pl', (_, count) => [polishPluralOf(count)]);
  // One pass, so that a workplace named "%{time}" is not taken for a placeholder.
  i18n.interpolate = (_, text, values) =>
    text.replace(/%\{(\w+)\}/g, (_, name: string) => String(values[name]));

  const translate = (key: string, ...[values]: object[]) => i18n.t(key, values);
  return Object.assign(translate, { language });
}

export const translators: Record<Language, Translate> = {
  en: createTranslate('en'),
  pl: createTranslate('pl'),
};
