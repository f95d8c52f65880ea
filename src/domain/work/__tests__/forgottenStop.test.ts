import { anEntry, at, aTemplate, inWarsawAt, NIGHT_DUTY, WARD_DAY, WARSAW } from '@test/builders';

import { likelyEnd, possibleEnds } from '../forgottenStop';

const running = anEntry({ start: '2026-10-05T07:40' });

it.each([
  ['2026-10-05T15:34', null],
  ['2026-10-05T15:35', at('2026-10-05T15:05')],
])('offers the template’s end 30 minutes after it: at %s', (now, expected) => {
  expect(likelyEnd(running, [WARD_DAY], inWarsawAt(now))).toBe(expected);
});

it('offers nothing when no template starts within an hour', () => {
  expect(
    likelyEnd(anEntry({ start: '2026-10-05T08:31' }), [WARD_DAY], inWarsawAt('2026-10-05T20:00')),
  ).toBeNull();
});

it('waits for the longer of two templates that start together', () => {
  expect(
    likelyEnd(
      running,
      [WARD_DAY, aTemplate({ durationMin: 1440 })],
      inWarsawAt('2026-10-05T20:00'),
    ),
  ).toBeNull();
});

it('matches a start after midnight to the evening before', () => {
  const lateNight = aTemplate({ startTime: '23:30', durationMin: 480 });

  expect(
    likelyEnd(anEntry({ start: '2026-10-06T00:10' }), [lateNight], inWarsawAt('2026-10-06T09:00')),
  ).toBe(at('2026-10-06T07:30'));
});

it('lists the end of each template as a possible finish', () => {
  expect(possibleEnds(running, [NIGHT_DUTY, WARD_DAY], WARSAW)).toEqual([
    at('2026-10-05T15:05'),
    at('2026-10-06T07:30'),
  ]);
});
