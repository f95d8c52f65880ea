import { anEntry } from '@test/builders';

import { findOverlap } from '../overlap';

const day = anEntry({ start: '2026-10-05T07:30', end: '2026-10-05T15:05' });

it('lets entries touch', () => {
  expect(
    findOverlap(anEntry({ start: '2026-10-05T15:05', end: '2026-10-06T07:30' }), [day]),
  ).toBeUndefined();
});

it('finds an overlap of one minute', () => {
  expect(findOverlap(anEntry({ start: '2026-10-05T15:04', end: '2026-10-06T07:30' }), [day])).toBe(
    day,
  );
});

it('lets a running entry block everything after its start', () => {
  const running = anEntry({ start: '2026-09-01T08:00' });

  expect(findOverlap(day, [running])).toBe(running);
});

it('does not let a tombstone block', () => {
  expect(findOverlap(day, [anEntry({ start: '2026-09-01T08:00', deletedAt: 1 })])).toBeUndefined();
});
