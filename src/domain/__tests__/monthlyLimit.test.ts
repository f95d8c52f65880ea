import { limitStatus } from '../monthlyLimit';

it.each([
  [539, 'below'],
  [540, 'near'],
  [599, 'near'],
  [600, 'reached'],
  [601, 'over'],
])('finds %i minutes %s a limit of 10 h', (minutes, level) => {
  expect(limitStatus(minutes, 10).level).toBe(level);
});
