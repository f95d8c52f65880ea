import { anEntry, aShift, at, FULL_DUTY, WARD_DAY } from '@test/builders';
import { historyAt } from '@test/history';

import { HOUR } from '../../time/instant';
import { likeliestEnd, usualLength } from '../usualEnds';

const NOW = '2026-10-07T20:00';
const running = anEntry({ start: '2026-10-07T07:50' });
const templates = [WARD_DAY, FULL_DUTY];
const wardDays = [aShift('2026-09-28T07:30', 7), aShift('2026-09-29T07:30', 8)];
const nights = [
  aShift('2026-09-30T15:05', 16),
  aShift('2026-10-01T15:05', 17),
  aShift('2026-10-02T15:05', 18),
];

describe('the usual length', () => {
  it('is the median of like entries', () => {
    expect(
      usualLength(running, historyAt(NOW, { templates, entries: [...wardDays, ...nights] })),
    ).toBe(7.5 * HOUR);
  });

  it('runs to the last usual end when there are none', () => {
    expect(usualLength(running, historyAt(NOW, { templates, entries: nights }))).toBe(
      at('2026-10-08T08:00') - running.start,
    );
  });

  it('is the median of the last entries when there is no usual end either', () => {
    expect(usualLength(running, historyAt(NOW, { templates: [], entries: nights }))).toBe(
      17 * HOUR,
    );
  });

  it.each([
    ['2026-10-24T08:00', aShift('2026-10-17T08:00', 24), 25],
    ['2026-10-24T10:00', aShift('2026-10-20T10:00', 24), 25],
    ['2026-10-31T08:00', aShift('2026-10-24T08:00', 25), 24],
  ])('follows the wall clock for a duty from %s', (start, earlier, hours) => {
    expect(usualLength(anEntry({ start }), historyAt(start, { entries: [earlier] }))).toBe(
      hours * HOUR,
    );
  });

  it('never counts the entry itself', () => {
    const entry = aShift('2026-10-07T07:50', 12);

    expect(usualLength(entry, historyAt(NOW, { templates: [], entries: [entry] }))).toBeUndefined();
  });
});

it('takes the usual end nearest to the usual length as the likeliest', () => {
  expect(likeliestEnd(running, historyAt(NOW, { templates, entries: wardDays }))).toBe(
    at('2026-10-07T15:05'),
  );
});
