import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import {
  enter,
  finishGuide,
  installAndFinishGuide,
  openTab,
  restartApp,
  setClock,
  tap,
} from './user';

async function logAWardDay() {
  const phone = await installAndFinishGuide('2026-10-23T07:30');
  await tap('Start Ward A now');
  await setClock(phone, '2026-10-23T15:05');
  await tap('Stop');
  return phone;
}

async function openBackupScreen() {
  await tap('Settings');
  await tap(/^Backup/);
}

async function shareReport() {
  await openTab('reports');
  await tap('Share');
  enter('Full name', 'Test Doctor');
  enter('Licence number', '1234567');
  await tap('Save and export');
}

it('saves a backup to a folder, and restores it after a reinstall', async () => {
  const phone = await logAWardDay();
  await openBackupScreen();
  await tap(/to a folder$/);

  await phone.reinstallApp();
  await finishGuide(phone);
  await openBackupScreen();
  await tap('Restore a backup');
  await tap('Merge with this phone');
  await restartApp(phone);

  expect(screen.getByText('7 h 35 min / 320 h')).toBeOnTheScreen();
  expect(phone.files.inUsersFolder).toEqual([expect.stringMatching(/^doba-.*\.json$/)]);
});

it('says where to save only on Android, whose folder picker refuses Downloads', async () => {
  await installAndFinishGuide('2026-10-23T07:30');

  await openBackupScreen();

  expect(screen.queryByText(/^Save in Documents/) !== null).toBe(Platform.OS === 'android');
});

it('shares the month as an A4 PDF with its own name', async () => {
  const phone = await logAWardDay();

  await shareReport();

  expect(phone.files.printed).toMatchObject([{ width: 595, height: 842 }]);
  expect(phone.files.shared).toEqual([
    {
      name: 'doba-2026-10.pdf',
      mimeType: 'application/pdf',
      text: expect.stringMatching(/Test Doctor.*7\sh\s35\smin/s),
    },
  ]);
});

it('removes a shared report from the cache at the next launch', async () => {
  const phone = await logAWardDay();
  await shareReport();
  expect(phone.files.inCache).not.toEqual([]);

  await restartApp(phone);

  expect(phone.files.inCache).toEqual([]);
});
