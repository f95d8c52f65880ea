import { screen } from '@testing-library/react-native';

import { isDamageError } from '@/lib/storage/damage';
import { OCTOBER_TEXT } from '@test/backups';
import { at } from '@test/builders';
import { SimulatedFailure, takeLoggedFailures } from '@test/failures';
import { aPhone } from '@test/fakes/phone';
import { openMemorySqlite } from '@test/fakes/sqlite';
import { aHistoryOf } from '@test/history';
import { aPhoneWithPin, PIN } from '@test/pin';
import { control, enter, enterPin, leaveUntil, openAppOn, tap } from '@test/screens';

const NOW = '2026-11-03T12:00';
const HISTORY = aHistoryOf(200);

// Queries that find a page of the file.
const rootOf = (name) => `SELECT rootpage FROM sqlite_master WHERE name = '${name}'`;
const HEADER = 'SELECT 1';
const SETTINGS = rootOf('settings');
const INDEX_THAT_LAUNCH_READS = rootOf('entriesByStart');
const INDEX_THAT_WRITES_NEED = rootOf('sqlite_autoindex_entries_1');

const damageNotice = () => screen.queryByText('Doba’s data file is damaged');
const savedEntries = (phone) => JSON.parse(phone.files.saved[0].text).entries;

async function openWithPageZeroed(phone, page) {
  phone.databaseFile.sqlite = await openMemorySqlite(phone.sqlite.withPageZeroed(page));
  phone.files.offer(OCTOBER_TEXT);
  // As on a phone, renaming the file takes long enough for React to render meanwhile.
  const setAside = phone.databaseFile.setAside.bind(phone.databaseFile);
  phone.databaseFile.setAside = () => new Promise((done) => setTimeout(done, 1)).then(setAside);
  return openAppOn(phone, NOW);
}

async function openWithDamaged(pageQuery, makePhone = aPhone) {
  const phone = await makePhone(HISTORY);
  return openWithPageZeroed(phone, phone.sqlite.engine.exec(pageQuery)[0].values[0][0]);
}

describe('a damaged database', () => {
  afterEach(() =>
    expect(takeLoggedFailures().filter((error) => !isDamageError(error))).toEqual([]),
  );

  it('is kept when it is set aside', async () => {
    const phone = await openWithDamaged(HEADER);
    const damaged = phone.sqlite;

    await tap('Set the file aside');

    expect(phone.databaseFile.setAsideFiles[0]).toBe(damaged);
  });

  it('stays in place if the user says no', async () => {
    const phone = await openWithDamaged(HEADER);
    phone.saysYes = false;

    await tap('Set the file aside');

    expect(phone.databaseFile.setAsideFiles).toEqual([]);
  });

  it('says so if it cannot be set aside', async () => {
    const phone = await openWithDamaged(HEADER);
    jest.spyOn(phone.databaseFile, 'setAside').mockRejectedValue(new SimulatedFailure());

    await tap('Set the file aside');

    expect(screen.getByRole('alert')).toHaveTextContent(/Could not set the file aside/);
  });

  it('makes way for a backup', async () => {
    const phone = await openWithDamaged(HEADER);

    await tap('Set the file aside');
    await tap('Restore a backup');

    expect(await phone.entries()).toHaveLength(7);
  });

  it('makes way for an empty start', async () => {
    await openWithDamaged(HEADER);

    await tap('Set the file aside');
    await tap('Get started');
    enter('Name', 'Ward B');
    await tap('Continue');
    await tap('Not now');

    expect(control('Start Ward B now')).toBeOnTheScreen();
  });

  it('can be set aside when it opens but Replace fails on it', async () => {
    const phone = await openWithDamaged(INDEX_THAT_WRITES_NEED);
    for (const button of ['Back up', 'Restore a backup', 'Replace', 'Replace this phone’s data']) {
      await tap(button);
    }

    await tap('Set the file aside');
    await tap('Restore a backup');

    expect(await phone.entries()).toHaveLength(7);
  });

  it('can be used for now if it opens', async () => {
    await openWithDamaged(INDEX_THAT_WRITES_NEED);
    await tap('Start Ward A now');

    await tap('Not now');

    expect(control('Start Ward A now')).toBeOnTheScreen();
  });

  it('is backed up whole if only an index is damaged', async () => {
    const phone = await openWithDamaged(INDEX_THAT_LAUNCH_READS);

    await tap('Back up to a folder');

    expect(savedEntries(phone)).toHaveLength(200);
  });

  it('is backed up without a damaged page of entries, in a file that says so', async () => {
    const history = aHistoryOf(1500);
    history.entries[200].note = 'Lost';
    const phone = await aPhone(history);
    await openWithPageZeroed(phone, phone.sqlite.lastPageWith('Lost'));
    await tap('Back up');
    await tap('Back up to a folder');

    await tap('Back up to a folder');

    expect(phone.files.saved[0].name).toBe('doba-backup-2026-11-03-incomplete.json');
    expect(savedEntries(phone).length).toBeGreaterThan(1450);
  });

  it.each([
    ['an index', INDEX_THAT_LAUNCH_READS],
    ['the settings', SETTINGS],
  ])('leaves the PIN set when the damage is in %s', async (_, page) => {
    await openWithDamaged(page, aPhoneWithPin);

    await tap('Set the file aside');
    await enterPin(PIN);

    expect(control('Get started')).toBeOnTheScreen();
  });

  it.each([
    ['passes', 1],
    ['refuses', 0],
    ['none', 0],
  ])(
    'needs the screen lock for a backup if the PIN lock cannot open: %s',
    async (screenLock, files) => {
      const phone = await openWithDamaged(SETTINGS, aPhoneWithPin);
      phone.deviceAuth.screenLock = screenLock;

      await tap('Back up to a folder');

      expect(phone.files.saved).toHaveLength(files);
    },
  );

  it('says that a Start was not saved', async () => {
    await openWithDamaged(INDEX_THAT_WRITES_NEED);

    await tap('Start Ward A now');

    expect(screen.getByRole('alert')).toHaveTextContent(/Could not save/);
  });

  it.each([
    ['with a PIN', aPhoneWithPin, 0],
    ['without one', aPhone, 1],
  ])(
    'withdraws a backup left in the share sheet only with a PIN: %s',
    async (_, makePhone, files) => {
      const phone = await openWithDamaged(SETTINGS, makePhone);
      phone.deviceAuth.screenLock = 'passes';
      await tap('Back up and share');

      await leaveUntil(phone, '2026-11-03T15:00');

      expect(phone.files.cache.size).toBe(files);
    },
  );

  it('asks for the screen lock again if the folder picker was left open', async () => {
    const phone = await openWithDamaged(SETTINGS, aPhoneWithPin);
    phone.deviceAuth.screenLock = 'passes';
    const saveToFolder = phone.files.saveToFolder.bind(phone.files);
    phone.files.saveToFolder = (...args) => {
      jest.setSystemTime(at('2026-11-03T15:00'));
      phone.deviceAuth.screenLock = 'none';
      return saveToFolder(...args);
    };

    await tap('Back up to a folder');

    expect(phone.files.saved).toEqual([]);
  });
});

describe('a full disk is not taken for damage', () => {
  function fillDisk({ sqlite }) {
    sqlite.onStatement = () => {
      throw new SimulatedFailure('database or disk is full');
    };
  }

  it('at launch', async () => {
    const phone = await aPhone();
    fillDisk(phone);

    await openAppOn(phone, NOW);

    expect(screen.getAllByRole('button')).toEqual([control('Try again')]);
  });

  it('in a write', async () => {
    fillDisk(await openAppOn(await aPhone(), NOW));

    await tap('Start Ward A now');

    expect(damageNotice()).toBeNull();
  });
});
