import { screen } from '@testing-library/react-native';

import { palettes } from '@/theme';
import { control, enter, leaveUntil, openApp, tap } from '@test/screens';

import { version } from '../../../../package.json';

const NOW = '2026-10-05T12:00';

async function openSettings(settings) {
  const phone = await openApp(NOW, { settings });
  await tap('Settings');
  return phone;
}

async function changePermission(phone, permission) {
  phone.notifier.permission = permission;
  await leaveUntil(phone, NOW);
}

it('turns the app and the system’s own parts dark', async () => {
  const phone = await openSettings();

  await tap('Dark');

  expect(screen.getByText('Settings')).toHaveStyle({ color: palettes.dark.text });
  expect(phone.theme).toBe('dark');
});

it('explains a limit that is out of range', async () => {
  await openSettings();

  await tap('Monthly limit');
  enter('Hours a month', '745');
  await tap('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'It must be a whole number of hours, from 1 to 744.',
  );
});

it('lets the profile be emptied', async () => {
  const phone = await openSettings({ fullName: 'Test Doctor' });

  await tap('Profile');
  enter('Full name', '');
  await tap('Save');

  expect((await phone.stored()).settings.fullName).toBeNull();
});

it('shows the version', async () => {
  await openSettings();

  expect(screen.getByText(`Version ${version}`)).toBeOnTheScreen();
});

it('opens the privacy policy', async () => {
  await openSettings();

  await tap('Privacy');

  expect(screen.getByRole('heading', { name: 'What leaves the phone' })).toBeOnTheScreen();
});

describe('when notification permission is withdrawn', () => {
  it('every switch shows off', async () => {
    const phone = await openSettings({ remindStart: true, remindStop: true });

    await changePermission(phone, 'blocked');

    expect(screen.queryAllByRole('switch', { checked: true })).toEqual([]);
  });

  it('a hint opens system settings', async () => {
    const phone = await openSettings();
    await changePermission(phone, 'blocked');

    await tap('Open system settings');

    expect(phone.notifier.hasOpenedSettings).toBe(true);
  });

  it('the choices come back with it', async () => {
    const phone = await openSettings({ remindStart: true });

    await changePermission(phone, 'blocked');
    await changePermission(phone, 'granted');

    expect(control('Reminder to start')).toBeChecked();
  });
});
