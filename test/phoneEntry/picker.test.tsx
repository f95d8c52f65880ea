import { screen } from '@testing-library/react-native';

import { installAndFinishGuide, openTab, pick, tap } from './user';

async function pickHalfPastTwoUntilSix(day: string) {
  await installAndFinishGuide('2026-10-26T12:00');
  await openTab('log');
  await tap('Add entry');
  await pick('Start date', day);
  await pick('Start time', '02:30');
  await pick('End date', day);
  await pick('End time', '06:00');
}

it('refuses a picked 02:30 on the night that the clocks go forward', async () => {
  await pickHalfPastTwoUntilSix('2026-03-29');

  await tap('Save');

  expect(screen.getByText(/^02:30 does not exist on/)).toBeOnTheScreen();
});

it.each([
  ['02:30 summer time', '4 h 30 min'],
  ['02:30 winter time', '3 h 30 min'],
])('counts from %s as %s on the night that the clocks go back', async (choice, duration) => {
  await pickHalfPastTwoUntilSix('2026-10-25');

  await tap(choice);
  await tap('Save');
  await openTab('home');

  expect(screen.getByText(`${duration} / 320 h`)).toBeOnTheScreen();
});

it('keeps an end date that was picked as the picker already showed it', async () => {
  await pickHalfPastTwoUntilSix('2026-10-20');

  await pick('Start date', '2026-10-19');

  expect(screen.getByText('27 h 30 min')).toBeOnTheScreen();
});
