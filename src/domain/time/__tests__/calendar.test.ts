import { addMonths, daysOf, weeksOf } from '../calendar';

it('starts weeks on Monday', () => {
  expect(weeksOf('2026-11')[0]).toEqual([null, null, null, null, null, null, '2026-11-01']);
});

it('knows a leap year’s February', () => {
  expect(daysOf('2028-02').at(-1)).toBe('2028-02-29');
});

it('steps back over New Year', () => {
  expect(addMonths('2027-01', -1)).toBe('2026-12');
});
