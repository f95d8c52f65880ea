import { screen } from '@testing-library/react-native';

import { accept, refuse } from '@/domain/result';
import { MINUTE } from '@/domain/time/instant';
import { CLINIC, WARD } from '@test/builders';
import { leaveUntil, openApp, tap, wait } from '@test/screens';

const NEAR_CLINIC = { lat: 52.229812, lon: 21.012345 };

async function openAt(position, locationEnabled = true) {
  const workplaces = [WARD, { ...CLINIC, lat: 52.2297, lon: 21.0122 }];
  const phone = await openApp('2026-10-05T07:50', { workplaces, settings: { locationEnabled } });
  phone.position = position;
  return phone;
}

it('suggests the workplace where the user is', async () => {
  await openAt(accept(NEAR_CLINIC));

  await tap('Start');

  expect(screen.getByTestId('suggested-workplace')).toHaveTextContent(/Clinic.*You are here/);
});

it.each([
  [refuse('noFix'), 'Your position could not be found.'],
  [accept({ lat: 50, lon: 20 }), 'None of your saved workplaces is nearby.'],
])('gives a hint for %j', async (position, hint) => {
  await openAt(position);

  await tap('Start');

  expect(screen.getByText(hint)).toBeOnTheScreen();
});

it('starts work without waiting for the position', async () => {
  const phone = await openAt(new Promise(() => {}));

  await tap('Start');
  await tap('Start Ward A now');

  expect(await phone.entries()).toHaveLength(1);
});

it('suggests the likelier of two wards in one building', async () => {
  const workplaces = [
    { ...CLINIC, ...NEAR_CLINIC },
    { ...WARD, lat: 52.2303, lon: 21.0122 },
  ];
  const phone = await openApp('2026-10-05T07:50', {
    workplaces,
    settings: { locationEnabled: true },
  });
  phone.position = accept(NEAR_CLINIC);

  await tap('Start');

  expect(screen.getByTestId('suggested-workplace')).toHaveTextContent(/Ward A/);
});

it('closes the sheet when the app has been away for 30 s', async () => {
  const phone = await openAt(accept(NEAR_CLINIC));
  await tap('Start');

  await leaveUntil(phone, '2026-10-05T07:50:31');

  expect(screen.queryByText('Start work')).toBeNull();
});

it('takes one fix however long the sheet is open', async () => {
  const phone = await openAt(accept(NEAR_CLINIC));

  await tap('Start');
  await wait(40 * MINUTE);

  expect(phone.positionReads).toBe(1);
});

it('does not read the position for a one-tap Start or a Stop', async () => {
  const phone = await openAt(accept(NEAR_CLINIC));

  await tap('Start Ward A from 07:30');
  await tap('Stop');

  expect(phone.positionReads).toBe(0);
});

it('does not read the position with recognition off', async () => {
  const phone = await openAt(accept(NEAR_CLINIC), false);

  await tap('Start');

  expect(phone.positionReads).toBe(0);
});

it('writes the fix nowhere', async () => {
  const phone = await openAt(accept(NEAR_CLINIC));
  const statements = phone.sqlite.recordStatements();

  await tap('Start');
  await tap('Start Ward A now');

  const written = [
    statements,
    [...phone.flags],
    [...phone.files.cache],
    phone.pinSecret,
    phone.notifier.ongoing,
  ];
  expect(JSON.stringify(written)).not.toMatch(/52\.2298|21\.0123/);
});
