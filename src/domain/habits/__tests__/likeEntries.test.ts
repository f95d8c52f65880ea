import { aShift, at, WARD } from '@test/builders';
import { historyAt } from '@test/history';

import { likeEntries } from '../likeEntries';

function isLike(start, now = '2026-10-07T08:00') {
  return (
    likeEntries(WARD.id, at(now), historyAt(now, { entries: [aShift(start, 8)] })).length === 1
  );
}

it.each([
  ['05:59', false],
  ['06:00', true],
  ['10:00', true],
  ['10:01', false],
])('takes starts within two hours of 08:00: %s', (time, expected) => {
  expect(isLike(`2026-10-05T${time}`)).toBe(expected);
});

it('keeps the weekend apart from Monday to Friday', () => {
  expect(isLike('2026-10-03T08:00')).toBe(false);
});

it.each([
  ['2026-08-11', false],
  ['2026-08-12', true],
])('looks back eight weeks: %s', (day, expected) => {
  expect(isLike(`${day}T07:50`)).toBe(expected);
});

it('takes a Friday’s 23:30 as like a Saturday’s 00:20', () => {
  expect(isLike('2026-10-02T23:30', '2026-10-10T00:20')).toBe(true);
});

it('compares clock times across a clock change', () => {
  expect(isLike('2026-10-21T06:00', '2026-10-28T08:00')).toBe(true);
});
