import { median, mostFrequent } from '../statistics';

it('finds the most frequent value', () => {
  expect(mostFrequent(['07:00', '07:15', '07:15'])).toBe('07:15');
});

it('finds the first of equally frequent values', () => {
  expect(mostFrequent(['07:00', '07:15', '07:15', '07:00'])).toBe('07:00');
});

it.each([
  [[], undefined],
  [[8, 2, 24], 8],
  [[8, 2, 24, 7], 7.5],
  [[8, 8, 8, 2, 24, 24], 8],
])('takes the median of %j', (values, expected) => {
  expect(median(values)).toBe(expected);
});
