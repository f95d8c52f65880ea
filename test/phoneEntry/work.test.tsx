import { screen } from '@testing-library/react-native';

import {
  control,
  installAndFinishGuide,
  openApp,
  pressInNotification,
  setClock,
  tap,
} from './user';

it('logs a ward day: the guide, Start, a killed app, and Stop from the notification', async () => {
  const phone = await installAndFinishGuide('2026-10-23T07:30');
  await tap('Start Ward A now');
  phone.app.kill();

  await setClock(phone, '2026-10-23T15:05');
  await pressInNotification(phone, 'Ward A', 'Stop');
  await openApp(phone);

  expect(screen.getByText('7 h 35 min / 320 h')).toBeOnTheScreen();
  expect(control('Start')).toBeOnTheScreen();
  expect(phone.notifications.showing).toEqual([]);
});
