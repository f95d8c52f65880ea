import { screen } from '@testing-library/react-native';

import { control, editWardA, enter, field, installAndFinishGuide, tap } from './user';

async function openLocationFields() {
  const phone = await installAndFinishGuide('2026-10-23T07:30');
  await editWardA();
  await tap(/^Location/);
  return phone;
}

it('lists the workplaces with a hint when location is refused', async () => {
  const phone = await installAndFinishGuide('2026-10-23T07:30');
  phone.location.answer = 'refuse';
  await tap('Settings');
  await tap(/^Workplace recognition/);
  await tap('Back');

  await tap('Start');

  expect(screen.getByText(/Doba may not use your location/)).toBeOnTheScreen();
  expect(control('Start Ward A now')).toBeOnTheScreen();
});

it('takes the current position as the workplace’s', async () => {
  await openLocationFields();

  await tap('Use current position');

  expect(field('Latitude, longitude')).toHaveDisplayValue('52.2297, 21.0122');
});

it('refuses an approximate position, and leads to the system settings', async () => {
  const phone = await openLocationFields();
  phone.location.answer = 'approximate';

  await tap('Use current position');

  expect(field('Latitude, longitude')).toHaveDisplayValue('');
  expect(screen.getByRole('alert')).toHaveTextContent(/Turn on precise location/);
  expect(control('Open system settings')).toBeOnTheScreen();
});

it('finds an address', async () => {
  await openLocationFields();

  enter('Address', 'Banacha 1a, Warszawa');
  await tap('Search');

  expect(field('Latitude, longitude')).toHaveDisplayValue('52.2297, 21.0122');
});

it('says that address search needs a connection', async () => {
  const phone = await openLocationFields();
  phone.location.isOnline = false;

  enter('Address', 'Banacha 1a, Warszawa');
  await tap('Search');

  expect(screen.getByText(/^Address not found\..*internet connection/)).toBeOnTheScreen();
});
