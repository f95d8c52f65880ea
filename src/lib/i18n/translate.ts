import { I18n } from 'i18n-js';

import { LANGUAGES, type Language } from './languages';
import type { TextAt, TextKey, ValuesFor } from './textTypes';

export interface Translate {
  <Key extends TextKey>(key: Key, ...values: ValuesFor<TextAt<Key>>): string;
  language: Language;
}

export function createTranslate(language: Language): Translate {
  const { texts, pluralOf } = LANGUAGES[language];
  const i18n = new I18n({ [language]: texts }, { locale: language });
  i18n.pluralization.register(language, (_, count) => [pluralOf(count)]);
  // One pass, so that a workplace named "%{time}" is not taken for a placeholder.
  i18n.interpolate = (_, text, values) =>
    text.replace(/%\{(\w+)\}/g, (_, name: string) => String(values[name]));

  const translate = (key: string, ...[values]: object[]) => i18n.t(key, values);
  return Object.assign(translate, { language });
}
