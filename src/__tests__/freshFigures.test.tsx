import { fireEvent, screen } from '@testing-library/react-native';

import { MINUTE } from '@/domain/time/instant';
import { OCTOBER_TEXT } from '@test/backups';
import { anEntry } from '@test/builders';
import { enter, openApp, openTab, tap, wait } from '@test/screens';

const NOW = '2026-10-23T12:00';
const monday = anEntry({ start: '2026-10-05T08:00', end: '2026-10-05T09:11' });

describe.each(['calendar', 'log', 'reports'])('the %s tab', (tab) => {
  async function replaceBehindTab() {
    const phone = await openApp(NOW, { entries: [monday] });
    phone.files.offer(OCTOBER_TEXT);
    await openTab(tab);
    await openTab('home');
    for (const name of [
      'Settings',
      'Backup',
      'Restore a backup',
      'Replace',
      /^Replace ./,
      'Done',
      'Back',
      'Back',
    ]) {
      await tap(name);
    }
  }

  it('shows no figure from before a Replace, even in its first frame', async () => {
    await replaceBehindTab();

    fireEvent.press(screen.getByTestId(`tab-${tab}`));

    expect(screen.queryAllByText('1 h 11 min')).toEqual([]);
    await wait();
  });

  it('shows the workplaces from after a Replace', async () => {
    await replaceBehindTab();

    await openTab(tab);

    expect(screen.queryAllByText('Łódź; "SOR"')).not.toEqual([]);
  });

  it('is not drawn by the minute’s tick while it is hidden', async () => {
    await openApp(NOW, { entries: [anEntry({ start: '2026-10-23T11:00' })] });
    await openTab(tab);
    await openTab('home');

    await wait(MINUTE);

    expect(screen.getAllByText('1 h 1 min', { includeHiddenElements: true })).toEqual([
      screen.getByTestId('elapsed'),
    ]);
  });
});

it('keeps the Calendar’s month when a workplace is added', async () => {
  await openApp(NOW);
  await openTab('calendar');
  await tap('Previous month');

  await openTab('home');
  for (const name of ['Settings', 'Workplaces', 'Add a workplace']) await tap(name);
  enter('Name', 'ICU');
  for (const name of ['Save', 'Back', 'Back']) await tap(name);
  await openTab('calendar');

  expect(screen.getByText('September 2026')).toBeOnTheScreen();
});
