import { screen } from '@testing-library/react-native';

import { aBackupText } from './backups';
import { anEntry, at } from './builders';
import { aNewPhone } from './fakes/phone';
import { aPhoneWithPin } from './pin';
import { addEntry, control, enter, leaveUntil, openApp, openAppOn, openTab, tap } from './screens';

const NOON = '2026-10-23T12:00';
const monday = anEntry({ start: '2026-10-05T08:00', end: '2026-10-05T16:00' });

it('1. a fresh install ends on Home, with Start and 0 h / 320 h', async () => {
  const phone = await openAppOn(await aNewPhone(), NOON);

  await tap('Get started');
  enter('Name', 'Ward A');
  await tap('Continue');
  await tap('Allow notifications');

  expect((await phone.stored()).templates).toMatchObject([
    { startTime: '07:30', durationMin: 455 },
  ]);
  expect(control('Start')).toBeOnTheScreen();
  expect(screen.getByText('0 h / 320 h')).toBeOnTheScreen();
});

it('2. a backdated Start makes a live entry from 07:30 and shows the notification', async () => {
  const phone = await openApp('2026-10-23T07:50');

  await tap('Start');
  await tap('Start Ward A from 07:30');

  expect(await phone.entries()).toMatchObject([
    { start: at('2026-10-23T07:30'), end: null, origin: 'live' },
  ]);
  expect(phone.notifier.ongoing).toMatchObject({ title: 'Ward A', body: 'since Fri 07:30' });
});

it('3. a manual entry that overlaps is refused with a message', async () => {
  const phone = await openApp(NOON, { entries: [monday] });

  await addEntry('2026-10-05T15:00', '2026-10-05T20:00');

  expect(screen.getByRole('alert')).toHaveTextContent('Overlaps Ward A, Mon 5 Oct 08:00–16:00.');
  expect(await phone.entries()).toEqual([monday]);
});

it('4. a shift over two midnights is 36 h, in cells of 4 h, 24 h and 8 h', async () => {
  await openApp(NOON);

  await addEntry('2026-10-01T20:00', '2026-10-03T08:00');
  await openTab('calendar');

  expect(control('All workplaces, 36 hours, of 320 h')).toBeOnTheScreen();
  expect(screen.getByTestId('hours-2026-10-01')).toHaveTextContent('4 h');
  expect(screen.getByTestId('hours-2026-10-02')).toHaveTextContent('24 h');
  expect(screen.getByTestId('hours-2026-10-03')).toHaveTextContent('8 h');
});

it('5. 00:00 to 06:00 on the spring-forward night is 5 h', async () => {
  await openApp(NOON);

  await addEntry('2026-03-29T00:00', '2026-03-29T06:00');

  expect(screen.getByText('5 h')).toBeOnTheScreen();
});

it('6. changing the end of a live entry marks it as edited', async () => {
  await openApp(NOON, { entries: [monday] });

  await openTab('log');
  await tap(/Mon 5 Oct/);
  enter('End time', '17:00');
  await tap('Save');

  expect(screen.getByText('edited')).toBeOnTheScreen();
});

it.each(['home', 'calendar'])(
  '7. 11 h against a limit of 10 h shows the banner on %s',
  async (tab) => {
    await openApp(NOON);
    await tap('Settings');
    await tap('Monthly limit');
    enter('Hours a month', '10');
    await tap('Save');
    await tap('Back');

    await addEntry('2026-10-05T08:00', '2026-10-05T19:00');
    await openTab(tab);

    expect(screen.getByText('You have exceeded your limit of 10 h by 1 h.')).toBeOnTheScreen();
  },
);

it('8. the first report asks for the profile, and then shows it in the PDF’s header', async () => {
  const phone = await openApp(NOON);

  await openTab('reports');
  await tap('Share');
  enter('Full name', 'Test Doctor');
  enter('Licence number', '1234567');
  await tap('Save and export');

  expect(phone.files.shared).toEqual([
    { name: 'doba-2026-10.pdf', text: expect.stringMatching(/<dd>Test Doctor<.*<dd>1234567</) },
  ]);
});

it('9. an entry deleted on the phone stays deleted after a merge', async () => {
  const phone = await openApp(NOON, { entries: [monday] });
  phone.files.offer(aBackupText({ entries: [monday] }));
  await openTab('log');
  await tap(/Mon 5 Oct/);
  await tap('Delete entry');

  await openTab('home');
  await tap('Settings');
  await tap('Backup');
  await tap('Restore a backup');
  await tap('Merge with this phone');

  expect(screen.getByText('The backup has been restored.')).toBeOnTheScreen();
  expect(await phone.entries()).toEqual([]);
});

it('10. a day after a PIN reset is requested, the app opens with its entries intact', async () => {
  const phone = await openAppOn(await aPhoneWithPin({ entries: [monday] }), NOON);

  await tap('Forgot PIN');
  await tap('Reset in 24 hours');
  await leaveUntil(phone, '2026-10-24T12:00:01');

  expect(screen.getByText('8 h / 320 h')).toBeOnTheScreen();
  expect(await phone.entries()).toEqual([monday]);
});

it('11. with location denied, Start lists the workplaces with a hint and no suggestion', async () => {
  await openApp(NOON, { settings: { locationEnabled: true } });

  await tap('Start');

  expect(control('Start Ward A now')).toBeOnTheScreen();
  expect(screen.getByText(/Doba may not use your location/)).toBeOnTheScreen();
  expect(screen.queryByText('You are here')).toBeNull();
});
