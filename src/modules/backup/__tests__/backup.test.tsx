import { screen } from '@testing-library/react-native';

import { OCTOBER, OCTOBER_TEXT } from '@test/backups';
import { anEntry, WARSAW } from '@test/builders';
import { takeLoggedFailures } from '@test/failures';
import { aPhoneWithPin, PIN } from '@test/pin';
import { enterPin, openApp, openAppOn, tap } from '@test/screens';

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

describe('a backup', () => {
  it('holds every record, tombstones included', async () => {
    const phone = await openBackup(OCTOBER);

    await tap('Back up to a folder');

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

    await tap('Back up to a folder');

    expect(phone.files.saved[0].text).not.toMatch(/pin|salt|hash/i);
  });

  it.each(['Back up to a folder', 'Back up and share'])(
    'counts after %s goes through',
    async (button) => {
      await openBackup();

      await tap(button);

      expect(screen.getByText('Last backup: 3 November 2026')).toBeOnTheScreen();
    },
  );

  it.each(['Back up to a folder', 'Back up and share'])(
    'does not count after %s is cancelled',
    async (button) => {
      const phone = await openBackup();
      phone.files.choosesFolder = phone.saysYes = false;

      await tap(button);

      expect(screen.getByText('No backup yet')).toBeOnTheScreen();
    },
  );

  it('is not offered if it cannot be read back', async () => {
    const phone = await openBackup();
    jest.spyOn(phone.files, 'read').mockResolvedValue(Buffer.from('{"format":'));

    await tap('Back up and share');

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
    await tap('Back up to a folder');
    await tap('Back');

    expect(banner()).toBeNull();
  });
});
