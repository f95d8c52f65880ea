import { screen } from '@testing-library/react-native';

import { enterPin, openApp, openTab, tap } from '@test/screens';

let phone;

beforeEach(async () => {
  phone = await openApp('2026-11-03T18:00');
});

it('leaves "Entry saved" behind when the next form opens', async () => {
  await openTab('log');
  await tap('Add entry');
  await tap('Save');
  expect(screen.getByText('Entry saved')).toBeOnTheScreen();

  await tap('Add entry');

  expect(screen.queryByText('Entry saved')).toBeNull();
});

it('leaves a failed save’s error behind when the next form opens', async () => {
  await openTab('log');
  await tap('Add entry');
  phone.sqlite.failNextWrite();
  await tap('Save');
  await tap('Back');
  expect(screen.getByRole('alert')).toBeOnTheScreen();

  await tap('Add entry');

  expect(screen.queryByRole('alert')).toBeNull();
});

it('brings no toast to the PIN pad', async () => {
  await tap('Settings');
  await tap('PIN');
  await tap('Set a PIN');
  await enterPin('1357');
  await enterPin('1357');
  expect(screen.getByRole('alert')).toBeOnTheScreen();

  await tap('PIN');
  await tap(/^Change/);

  expect(screen.queryByRole('alert')).toBeNull();
});
