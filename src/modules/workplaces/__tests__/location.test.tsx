import { screen } from '@testing-library/react-native';

import { accept } from '@/domain/result';
import { CLINIC, WARD } from '@test/builders';
import { control, enter, openApp, tap } from '@test/screens';

async function editingWard(contents) {
  const phone = await openApp('2026-10-05T12:00', contents);
  await tap('Settings');
  await tap('Workplaces');
  await tap('Ward A');
  await tap('Location');
  return phone;
}

const CENTRE = { lat: 52.2297, lon: 21.0122 };

it.each([
  ['the current position', () => tap('Use current position')],
  ['an address', () => tap('Search')],
  ['pasted coordinates', () => enter('Latitude, longitude', '52.2297, 21.0122')],
])('is set from %s', async (_, setIt) => {
  const phone = await editingWard();
  phone.position = phone.address = accept(CENTRE);
  enter('Address', 'Marszałkowska 100');

  await setIt();
  await tap('Save');

  expect((await phone.stored()).workplaces[0]).toMatchObject(CENTRE);
});

it('says when an address is not found', async () => {
  await editingWard();

  enter('Address', 'Nowhere');
  await tap('Search');

  expect(screen.getByRole('alert')).toHaveTextContent(/^Address not found/);
});

it('can be cleared', async () => {
  const phone = await editingWard({ workplaces: [{ ...WARD, ...CENTRE }] });

  await tap('Clear location');
  await tap('Save');

  expect((await phone.stored()).workplaces[0]).toMatchObject({ lat: null, lon: null });
});

it('is not lost by Save before Search', async () => {
  await editingWard();

  enter('Address', 'Marszałkowska 100');
  await tap('Save');

  expect(screen.getByText('Tap Search to find this address, or clear it.')).toBeOnTheScreen();
});

it('is not lost by Save while the position is being found', async () => {
  const phone = await editingWard();
  phone.position = new Promise(() => {});

  await tap('Use current position');
  await tap('Save');

  expect(screen.getByText(/still finding the location/)).toBeOnTheScreen();
});

it('leads to the system settings when permission is refused', async () => {
  const phone = await editingWard();
  await tap('Use current position');

  await tap('Open system settings');

  expect(phone.notifier.hasOpenedSettings).toBe(true);
});

it('shows in the list of workplaces', async () => {
  await editingWard({ workplaces: [{ ...WARD, ...CENTRE }, CLINIC] });

  await tap('Back');

  expect(control(/location set/)).toHaveTextContent(/Ward A/);
});
