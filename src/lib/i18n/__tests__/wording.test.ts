import { explainBackupRefusal } from '../backupRefusals';
import { formatDay, formatMonth } from '../dates';
import { formatDuration, formatShortDuration, speakDuration } from '../durations';
import { chooseLanguage, LANGUAGES } from '../languages';
import { createTranslate } from '../translate';

const en = createTranslate('en');
const pl = createTranslate('pl');

it.each([
  [0, '0 h'],
  [20, '20 min'],
  [455, '7 h 35 min'],
  [36 * 60, '36 h'],
])('writes %i minutes as %s', (minutes, text) => {
  expect(formatDuration(minutes)).toBe(text);
});

it.each([
  [455, '7 h 35'],
  [425, '7 h 05'],
  [1500, '25 h'],
])('writes %i minutes in a calendar cell as %s', (minutes, text) => {
  expect(formatShortDuration(minutes)).toBe(text);
});

it.each([
  [0, '0 godzin'],
  [1, '1 godzina'],
  [2, '2 godziny'],
  [5, '5 godzin'],
  [12, '12 godzin'],
  [22, '22 godziny'],
])('uses the Polish plural for %i hours', (hours, text) => {
  expect(speakDuration(pl, hours * 60)).toBe(text);
});

it('declines Polish months', () => {
  expect([formatMonth(pl, '2026-10'), formatDay(pl, '2026-10-25', 'date')]).toEqual([
    'Październik 2026',
    '25 października 2026',
  ]);
});

it.each([
  [['pl-PL', 'en-GB'], 'pl'],
  [['uk-UA', 'pl'], 'pl'],
  [['de-DE'], 'en'],
])('speaks to a user of %j in %s', (tags, language) => {
  expect(chooseLanguage(tags)).toBe(language);
});

it('does not take a user’s text for a placeholder', () => {
  expect(en('work.startOption', { workplace: '%{option} $&', option: 'now' })).toBe(
    'Start %{option} $& now',
  );
});

it.each(Object.keys(LANGUAGES.en.texts))(
  'has the same placeholders in every language for %s',
  (name) => {
    const placeholders = (texts) =>
      Object.entries(texts).map(([key, text]) => [
        key,
        new Set(JSON.stringify(text).match(/%\{\w+\}/g)),
      ]);

    for (const { texts } of Object.values(LANGUAGES)) {
      expect(placeholders(texts[name])).toEqual(placeholders(LANGUAGES.en.texts[name]));
    }
  },
);

it('names the record, the field and the rule when a backup is refused', () => {
  const refusal = {
    kind: 'badField',
    field: 'name',
    place: { list: 'workplaces', position: 2, id: 'abc' },
  };

  expect(explainBackupRefusal(en, refusal)).toBe(
    'Workplace 2 (abc) has a missing or wrong “name”. It must be text of 1 to 60 characters.',
  );
});
