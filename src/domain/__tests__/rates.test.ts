import { changeRate, rateIn } from '../rates';

const NONE = { hourlyRate: null, earlierRates: null };
const FIRST = { hourlyRate: 200, earlierRates: null };
const RAISED_IN_OCTOBER = changeRate(FIRST, 220, 'thisMonth', '2026-10');

const septemberToNovember = (rates) =>
  ['2026-09', '2026-10', '2026-11'].map((month) => rateIn(month, rates));

it('lets a first rate hold for all months', () => {
  expect(septemberToNovember(changeRate(NONE, 200, 'thisMonth', '2026-11'))).toEqual([
    200, 200, 200,
  ]);
});

it.each([
  ['thisMonth', [200, 220, 250]],
  ['lastMonth', [200, 250, 250]],
  ['allMonths', [250, 250, 250]],
])('changes a rate in November, from %s', (from, expected) => {
  expect(septemberToNovember(changeRate(RAISED_IN_OCTOBER, 250, from, '2026-11'))).toEqual(
    expected,
  );
});

it('keeps no trace of a mistyped rate that is corrected in the same month', () => {
  const mistyped = changeRate(FIRST, 2200, 'thisMonth', '2026-10');

  expect(changeRate(mistyped, 220, 'thisMonth', '2026-10')).toEqual(RAISED_IN_OCTOBER);
});

it('keeps earlier months’ rates when the rate is removed', () => {
  expect(septemberToNovember(changeRate(RAISED_IN_OCTOBER, null, 'thisMonth', '2026-11'))).toEqual([
    200,
    220,
    null,
  ]);
});

it.each(['2026-10', '2027-03'])('changes nothing when the same rate is saved in %s', (month) => {
  expect(changeRate(RAISED_IN_OCTOBER, 220, 'thisMonth', month)).toEqual(RAISED_IN_OCTOBER);
});
