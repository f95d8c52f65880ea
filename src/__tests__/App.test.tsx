import { screen } from '@testing-library/react-native';

import { NewerDatabaseError } from '@/lib/storage/migrations';
import { SimulatedFailure, takeLoggedFailures } from '@test/failures';
import { aPhone } from '@test/fakes/phone';
import { control, openApp, openAppOn, openTab, tap } from '@test/screens';

const NOW = '2026-10-05T12:00';

async function openWithBrokenDatabase() {
  const phone = await aPhone();
  jest.spyOn(phone.databaseFile, 'open').mockRejectedValueOnce(new SimulatedFailure('Cannot open'));
  await openAppOn(phone, NOW);
}

it('says when the database will not open', async () => {
  await openWithBrokenDatabase();

  expect(screen.getByText('Doba cannot open your data')).toBeOnTheScreen();
});

it('finds the data whole when the database opens on another try', async () => {
  await openWithBrokenDatabase();

  await tap('Try again');

  expect(control('Start Ward A now')).toBeOnTheScreen();
});

it('leaves a database from a newer version untouched, and says so', async () => {
  const phone = await aPhone();
  phone.sqlite.engine.exec('PRAGMA user_version = 99');
  const before = Buffer.from(phone.sqlite.engine.export());

  await openAppOn(phone, NOW);

  expect(screen.getByText('Your data is from a newer Doba')).toBeOnTheScreen();
  expect(before.equals(phone.sqlite.engine.export())).toBe(true);
  expect(takeLoggedFailures()).toEqual([expect.any(NewerDatabaseError)]);
});

it('offers a way back after a render error', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const phone = await openApp(NOW);
  phone.services.Picker = () => {
    throw new Error('Broken picker');
  };

  await openTab('log');
  await tap('Add entry');
  await tap('Back to Home');

  expect(control('Start')).toBeOnTheScreen();
});
