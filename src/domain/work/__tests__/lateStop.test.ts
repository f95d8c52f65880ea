import { anEntry, aShift, FULL_DUTY, WARD_DAY } from '@test/builders';
import { historyAt } from '@test/history';

import { isMuchLongerThanUsual } from '../lateStop';

describe('an entry from 07:30', () => {
  const isTooLong = (end, facts) =>
    isMuchLongerThanUsual(anEntry({ start: '2026-10-05T07:30', end }), historyAt(end, facts));

  it.each([
    ['2026-10-05T19:05', false],
    ['2026-10-05T19:06', true],
  ])('is much longer than usual more than four hours past its end: at %s', (end, expected) => {
    expect(isTooLong(end)).toBe(expected);
  });

  it('is not while a longer template could explain it', () => {
    const facts = { templates: [WARD_DAY, FULL_DUTY], entries: [aShift('2026-10-02T07:30', 8)] };

    expect(isTooLong('2026-10-06T09:00', facts)).toBe(false);
  });

  it('is not when a like entry was about as long', () => {
    const entries = [
      aShift('2026-09-28T07:30', 8),
      aShift('2026-09-29T07:30', 8),
      aShift('2026-09-30T07:30', 24),
    ];

    expect(isTooLong('2026-10-06T08:00', { entries })).toBe(false);
  });

  it('is not when nothing says what is usual', () => {
    expect(isTooLong('2026-10-07T08:00', { templates: [] })).toBe(false);
  });
});
