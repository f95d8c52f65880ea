import { anEntry, at, CLINIC, inWarsawAt, WARD } from '@test/builders';

import { addEntry, editEntry } from '../editing';

const PRESENT = inWarsawAt('2026-10-20T12:00');
const live = anEntry({ start: '2026-10-05T07:30', end: '2026-10-05T15:05' });

const add = (start, end, note = '') =>
  addEntry({ workplaceId: WARD.id, start: at(start), end: at(end), note }, PRESENT);

it('marks an added entry as manual', () => {
  expect(add('2026-10-05T08:00', '2026-10-05T16:00').value.origin).toBe('manual');
});

it.each([
  ['exactly 72 hours', '2026-10-05T08:00', '2026-10-08T08:00'],
  ['an end in the future', '2026-10-20T08:00', '2026-10-20T16:00'],
])('accepts %s', (_, start, end) => {
  expect(add(start, end).ok).toBe(true);
});

it.each([
  ['tooLong', '2026-10-05T08:00', '2026-10-08T08:01'],
  ['endNotAfterStart', '2026-10-05T08:00', '2026-10-05T08:00'],
  ['startInFuture', '2026-10-20T12:01', '2026-10-20T16:00'],
])('refuses with %s', (kind, start, end) => {
  expect(add(start, end).refusal).toEqual({ kind });
});

it('refuses a note of 501 characters', () => {
  expect(add('2026-10-05T08:00', '2026-10-05T16:00', 'x'.repeat(501)).refusal).toEqual({
    kind: 'noteTooLong',
    length: 501,
  });
});

it.each([
  { start: at('2026-10-05T07:00') },
  { end: at('2026-10-05T16:00') },
  { workplaceId: CLINIC.id },
])('marks an entry as edited after %j', (change) => {
  expect(editEntry(live, change, PRESENT.now).value.origin).toBe('edited');
});

it('keeps the origin when only the note changes', () => {
  expect(editEntry(live, { start: live.start, note: 'Busy' }, PRESENT.now).value.origin).toBe(
    'live',
  );
});

it('keeps the stamp when nothing changes', () => {
  expect(editEntry(live, { start: live.start }, PRESENT.now).value).toBe(live);
});

it('stamps a change later than the last one even on a slow clock', () => {
  expect(editEntry(live, { note: 'Busy' }, live.updatedAt - 5000).value.updatedAt).toBe(
    live.updatedAt + 1,
  );
});

it('refuses a year that a backup could not hold', () => {
  expect(add('0026-10-05T08:00Z', '0026-10-05T16:00Z').refusal).toEqual({
    kind: 'startBeforeEarliestYear',
  });
});

it('refuses to edit a deleted entry', () => {
  expect(editEntry({ ...live, deletedAt: 1 }, { note: 'Busy' }, PRESENT.now).refusal).toEqual({
    kind: 'alreadyDeleted',
  });
});

it('refuses to move the start of running work back past 72 hours', () => {
  const running = anEntry({ start: '2026-10-20T08:00' });

  expect(editEntry(running, { start: at('2026-10-17T11:59') }, PRESENT.now).refusal).toEqual({
    kind: 'tooLong',
  });
});
