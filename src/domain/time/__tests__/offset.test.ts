import { tzOffset } from '@date-fns/tz/tzOffset';

import { anEntry, at } from '@test/builders';

import { countMonth } from '../../counting';
import { HOUR, MINUTE } from '../instant';
import { offsetAt } from '../offset';

jest.mock('@date-fns/tz/tzOffset', () => ({
  tzOffset: jest.fn(jest.requireActual('@date-fns/tz/tzOffset').tzOffset),
}));

it('counts a month of 700 entries with at most 130 zone look-ups', () => {
  const first = at('2026-10-01T00:00Z');
  const entries = Array.from({ length: 700 }, (_, n) =>
    anEntry({ start: first + n * HOUR, end: first + (n + 1) * HOUR }),
  );
  tzOffset.mockClear();

  countMonth(entries, '2026-10', { now: first, zone: 'Europe/Warsaw' });

  expect(tzOffset.mock.calls.length).toBeGreaterThan(0);
  expect(tzOffset.mock.calls.length).toBeLessThanOrEqual(130);
});

it('uses the engine’s own zone where Intl cannot give an offset', () => {
  const instant = at('2026-07-01T12:00Z');

  expect(offsetAt(instant, 'Not/Known')).toBe(-new Date(instant).getTimezoneOffset() * MINUTE);
});
