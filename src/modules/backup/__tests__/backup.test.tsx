import { screen } from '@testing-library/react-native';

import { aBackupText, OCTOBER, OCTOBER_TEXT } from '@test/backups';
import { anEntry, WARSAW } from '@test/builders';
import { takeLoggedFailures } from '@test/failures';
import { aPhoneWithPin, PIN } from '@test/pin';
import { control, enterPin, openApp, openAppOn, openTab, tap } from '@test/screens';

const NOW = '2026-11-03T12:00';
const own = anEntry({ start: '2026-10-05T08:00', end: '2026-10-05T09:00' });

async function goToBackup() {
  await tap('Settings');
  await tap('Backup');
}

async function openBackup(contents = { entries: [own] }) {
  const phone = await openApp(NOW, contents);
  await goToBackup();
  return phone;
}

async function previewing(text) {
  const phone = await openBackup();
  phone.files.offer(text);
  await tap('Restore a backup');
  return phone;
}

describe('a backup', () => {
  it('holds every record, tombstones included', async () => {
    const phone = await openBackup(OCTOBER);

    await tap('Save to a folder');

    expect(JSON.parse(phone.files.saved[0].text)).toEqual({
      ...JSON.parse(OCTOBER_TEXT),
      settings: { ...OCTOBER.settings, zone: WARSAW },
      exportedAt: expect.any(String),
    });
  });

  it('says nothing of the PIN', async () => {
    const phone = await openAppOn(await aPhoneWithPin(), NOW);
    await enterPin(PIN);
    await goToBackup();

    await tap('Save to a folder');

    expect(phone.files.saved[0].text).not.toMatch(/pin|salt|hash/i);
  });

  it.each(['Save to a folder', 'Share'])('counts after %s goes through', async (button) => {
    await openBackup();

    await tap(button);

    expect(screen.getByText('Last backup: 3 November 2026')).toBeOnTheScreen();
  });

  it.each(['Save to a folder', 'Share'])('does not count after %s is cancelled', async (button) => {
    const phone = await openBackup();
    phone.files.choosesFolder = phone.saysYes = false;

    await tap(button);

    expect(screen.getByText('No backup yet')).toBeOnTheScreen();
  });

  it('is not offered if it cannot be read back', async () => {
    const phone = await openBackup();
    jest.spyOn(phone.files, 'read').mockResolvedValue(Buffer.from('{"format":'));

    await tap('Share');

    expect(phone.files.shared).toEqual([]);
    expect(takeLoggedFailures()).toHaveLength(1);
  });
});

describe('the banner on Home', () => {
  const banner = () => screen.queryByText('You have not backed up this month.');

  it.each([
    ['2026-11-01T08:59', false],
    ['2026-11-01T09:00', true],
  ])('shows from 09:00 on the 1st: at %s', async (now, isShown) => {
    await openApp(now, { entries: [own] });

    expect(banner() !== null).toBe(isShown);
  });

  it('goes when it is dismissed', async () => {
    await openApp(NOW, { entries: [own] });

    await tap('Dismiss');

    expect(banner()).toBeNull();
  });

  it('goes after a backup', async () => {
    await openApp(NOW, { entries: [own] });

    await tap('Back up');
    await tap('Save to a folder');
    await tap('Back');

    expect(banner()).toBeNull();
  });
});

describe('a restore', () => {
  it('previews a merge before it changes anything', async () => {
    const phone = await previewing(OCTOBER_TEXT);

    expect(control('Merge')).toBeChecked();
    expect(screen.getByLabelText('Entries, Added: 6')).toBeOnTheScreen();
    expect(await phone.entries()).toEqual([own]);
  });

  it('lists what it skipped, with what blocked it', async () => {
    await previewing(OCTOBER_TEXT);

    await tap('Merge with this phone');

    expect(screen.getByText('Ward A, Mon 5 Oct 07:30–15:05')).toBeOnTheScreen();
    expect(screen.getByText('Overlaps Ward A, Mon 5 Oct 08:00–09:00.')).toBeOnTheScreen();
  });

  it('warns what Replace would lose', async () => {
    await previewing(aBackupText());

    await tap('Replace');

    expect(screen.getByRole('alert')).toHaveTextContent(
      '1 entry exists only on this phone and will be lost.',
    );
  });

  it.each(['calendar', 'log', 'reports'])(
    'shows replaced data on the %s tab that was already open',
    async (tab) => {
      const phone = await openApp('2026-10-31T23:00', { entries: [own] });
      phone.files.offer(OCTOBER_TEXT);
      await openTab(tab);
      await openTab('home');
      await goToBackup();

      for (const button of [
        'Restore a backup',
        'Replace',
        'Replace this phone’s data',
        'Done',
        'Back',
        'Back',
      ]) {
        await tap(button);
      }
      await openTab(tab);

      expect(screen.queryAllByLabelText('3 hours')).not.toEqual([]);
    },
  );

  it('names the cause when it refuses a file', async () => {
    await previewing('{"format": "worklog-backup", "version": 2}');

    expect(screen.getByRole('alert')).toHaveTextContent(/newer format \(version 2\)/);
  });

  it('refuses a file over 32 MB without reading it', async () => {
    const phone = await openBackup();
    phone.files.picked = { uri: 'film', name: 'film.mp4', size: 32 * 1024 * 1024 + 1 };
    const read = jest.spyOn(phone.files, 'read');

    await tap('Restore a backup');

    expect(screen.getByRole('alert')).toHaveTextContent(/larger than 32 MB/);
    expect(read).not.toHaveBeenCalled();
  });
});
