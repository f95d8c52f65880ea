import { at, WARSAW } from '@test/builders';

import { clockChangeIn, possibleInstants, wallClockToInstant } from '../zone';

const REPEATED = { day: '2026-10-25', time: '02:30' };
const MISSING = { day: '2026-03-29', time: '02:30' };

it('finds both instants of the repeated hour, summer time first', () => {
  expect(possibleInstants(REPEATED, WARSAW)).toEqual([
    at('2026-10-25T02:30+02:00'),
    at('2026-10-25T02:30+01:00'),
  ]);
});

it('finds no instant in the missing hour', () => {
  expect(possibleInstants(MISSING, WARSAW)).toEqual([]);
});

it('takes a roster’s repeated time to mean the first', () => {
  expect(wallClockToInstant(REPEATED, WARSAW)).toBe(at('2026-10-25T02:30+02:00'));
});

it('moves a roster’s missing time forward', () => {
  expect(wallClockToInstant(MISSING, WARSAW)).toBe(at('2026-03-29T03:30+02:00'));
});

it.each([
  ['2026-10-24T08:00', '2026-10-25T08:00', { direction: 'back', minutes: 60, time: '03:00' }],
  ['2026-03-28T08:00', '2026-03-29T08:00', { direction: 'forward', minutes: 60, time: '02:00' }],
  ['2026-03-29T00:00', '2026-03-29T03:00', { direction: 'forward', minutes: 60, time: '02:00' }],
  ['2026-03-29T03:00', '2026-03-29T08:00', null],
])('tells which clock change lies between %s and %s', (start, end, change) => {
  expect(clockChangeIn({ start: at(start), end: at(end) }, WARSAW)).toEqual(change);
});
