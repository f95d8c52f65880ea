import { screen } from '@testing-library/react-native';

import { control, enter, field, installAndFinishGuide, tap } from './user';

async function editWardA() {
  const phone = await installAndFinishGuide('2026-10-23T07:30');
  await tap('Settings');
  await tap(/^Workplaces/);
  await tap(/^Ward A/);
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
  await editWardA();

  await tap('Use current position');

  expect(field('Latitude, longitude')).toHaveDisplayValue('52.2297, 21.0122');
});

it('finds an address', async () => {
  await editWardA();

  enter('Address', 'Banacha 1a, Warszawa');
  await tap('Search');

  expect(field('Latitude, longitude')).toHaveDisplayValue('52.2297, 21.0122');
});
