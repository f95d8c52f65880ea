import { secondsUntilNextTry } from '../pin';

it.each([
  [4, 0],
  [5, 30],
  [6, 60],
  [8, 240],
  [9, 300],
  [50, 300],
])('after %i wrong tries the wait is %i s', (pinWrongTries, seconds) => {
  expect(secondsUntilNextTry({ pinWrongTries, pinLastWrongAt: 1000 }, 1000)).toBe(seconds);
});

it('does not stretch the wait when the clock is set back', () => {
  expect(secondsUntilNextTry({ pinWrongTries: 5, pinLastWrongAt: 9e9 }, 1000)).toBe(0);
});
