import {
  anEntry,
  at,
  aTemplate,
  CLINIC,
  inWarsawAt,
  NIGHT_DUTY,
  WARD,
  WARD_DAY,
} from '@test/builders';

import { mostFrequent } from '../history';
import { startOptions } from '../startOptions';

function optionsAt(now, facts = {}) {
  return startOptions(
    { workplaces: [WARD], templates: [WARD_DAY], histories: new Map(), latest: null, ...facts },
    inWarsawAt(now),
  );
}

const suggesting = (start) => new Map([[WARD.id, { lastUsedAt: 1, suggestedStarts: [at(start)] }]]);

it('lists template times before the suggestion from history', () => {
  const [ward] = optionsAt('2026-10-05T07:50', { histories: suggesting('2026-10-05T07:45') });

  expect(ward.from).toEqual([at('2026-10-05T07:30'), at('2026-10-05T07:45')]);
});

it('lists a time once when a template and history agree', () => {
  const [ward] = optionsAt('2026-10-05T07:50', { histories: suggesting('2026-10-05T07:30') });

  expect(ward.from).toEqual([at('2026-10-05T07:30')]);
});

it.each([
  ['2026-10-05T07:29', 0],
  ['2026-10-05T19:30', 1],
  ['2026-10-05T19:31', 0],
])('at %s offers %i starts from 07:30', (now, count) => {
  expect(optionsAt(now)[0].from).toHaveLength(count);
});

it('measures the twelve hours as they elapsed when the clocks go back', () => {
  expect(
    optionsAt('2026-10-25T07:30', { templates: [aTemplate({ startTime: '20:00' })] })[0].from,
  ).toEqual([]);
});

it.each([
  ['2026-10-05T09:30', at('2026-10-05T07:30')],
  ['2026-10-05T09:31', undefined],
])('keeps the one-tap start for two hours: at %s', (now, expected) => {
  expect(optionsAt(now)[0].oneTapFrom).toBe(expected);
});

it('does not offer a time that would overlap', () => {
  const latest = anEntry({ start: '2026-10-05T06:00', end: '2026-10-05T07:31' });

  expect(optionsAt('2026-10-05T07:50', { latest })[0].from).toEqual([]);
});

it('offers a Switch only times after the running entry’s start', () => {
  const latest = anEntry({ start: '2026-10-05T07:30' });

  expect(
    optionsAt('2026-10-05T15:20', { latest, templates: [WARD_DAY, NIGHT_DUTY] })[0].from,
  ).toEqual([at('2026-10-05T15:05')]);
});

it('puts first the workplace whose usual start is nearest, also one still to come', () => {
  const templates = [NIGHT_DUTY, aTemplate({ workplaceId: CLINIC.id, startTime: '16:00' })];

  expect(
    optionsAt('2026-10-05T15:50', { workplaces: [WARD, CLINIC], templates })[0].workplace,
  ).toBe(CLINIC);
});

it('gives a tie to the most recently used workplace', () => {
  const templates = [WARD_DAY, aTemplate({ workplaceId: CLINIC.id })];
  const histories = new Map([[CLINIC.id, { lastUsedAt: 1, suggestedStarts: [] }]]);

  expect(
    optionsAt('2026-10-05T07:50', { workplaces: [WARD, CLINIC], templates, histories })[0]
      .workplace,
  ).toBe(CLINIC);
});

it('suggests the most frequent start', () => {
  expect(mostFrequent(['07:00', '07:15', '07:15'])).toBe('07:15');
});

it('suggests the most recent of equally frequent starts', () => {
  expect(mostFrequent(['07:00', '07:15', '07:15', '07:00'])).toBe('07:00');
});
