import { screen } from '@testing-library/react-native';

import { onWard, pressStop } from './onWard';
import {
  control,
  editWardA,
  enter,
  installAndFinishGuide,
  killUntil,
  leaveUntil,
  openApp,
  pressInNotification,
  tap,
} from './user';

it('logs a ward day: the guide, Start, a killed app, and Stop from the notification', async () => {
  const phone = await installAndFinishGuide('2026-10-23T07:30');
  await tap('Start Ward A now');

  await killUntil(phone, '2026-10-23T15:05');
  await pressStop(phone);
  await openApp(phone);

  expect(screen.getByText('7 h 35 min / 320 h')).toBeOnTheScreen();
  expect(control('Start')).toBeOnTheScreen();
  expect(phone.notifications.showing).toEqual([]);
});

describe('the running notification', () => {
  it('says where and since when, with no sound', async () => {
    const { phone } = await onWard();

    expect(phone.notifications.showing).toMatchObject([
      { title: 'Ward A', body: 'since Fri 07:30', makesSound: false },
    ]);
  });

  it('opens Home when it is tapped, and stays', async () => {
    const { phone } = await onWard();
    await tap('Settings');
    await leaveUntil(phone, '2026-10-23T08:05');

    await pressInNotification(phone, 'Ward A');

    expect(control('Stop')).toBeOnTheScreen();
    expect(phone.notifications.titles).toEqual(['Ward A']);
  });

  it('follows a renamed workplace', async () => {
    const { phone } = await onWard();

    await editWardA();
    enter('Name', 'Ward B');
    await tap('Save');

    expect(phone.notifications.titles).toEqual(['Ward B']);
  });
});
