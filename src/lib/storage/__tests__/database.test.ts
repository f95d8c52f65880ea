import { readFileSync } from 'node:fs';

import { OCTOBER } from '@test/backups';
import { anEntry, at } from '@test/builders';
import { aPhone, FakePhone } from '@test/fakes/phone';
import { openMemorySqlite } from '@test/fakes/sqlite';

const save = (phone, ...entries) =>
  phone.database.transaction((repository) => repository.entries.saveUnchecked(entries));

it('opens a version 1 database whole', async () => {
  const file = readFileSync('test/fixtures/database-v1.sqlite');

  expect(await new FakePhone(await openMemorySqlite(file)).stored()).toMatchObject(OCTOBER);
});

it('leaves nothing of a migration that fails at its last step', async () => {
  const phone = new FakePhone(await openMemorySqlite());
  phone.sqlite.onStatement = (sql) => {
    if (sql === 'COMMIT') throw new Error('disk full');
  };

  await expect(phone.stored()).rejects.toThrow('disk full');

  expect(phone.sqlite.engine.exec('SELECT name FROM sqlite_master')).toEqual([]);
});

it('refuses a second running entry', async () => {
  const phone = await aPhone({ entries: [anEntry({ start: '2026-10-05T07:30' })] });

  await expect(save(phone, anEntry({ start: '2026-10-06T07:30' }))).rejects.toThrow('UNIQUE');
});

it('refuses an entry at an unknown workplace', async () => {
  await expect(
    save(await aPhone(), anEntry({ start: '2026-10-06T07:30', workplaceId: 'none' })),
  ).rejects.toThrow('FOREIGN KEY');
});

it('keeps a read out of a transaction that later fails', async () => {
  const { database } = await aPhone();

  const failing = database.transaction(async ({ entries }) => {
    await entries.save([anEntry({ start: '2026-10-05T07:30' })]);
    await new Promise((resolve) => setImmediate(resolve));
    throw new Error('Late failure');
  });
  const [, read] = await Promise.allSettled([
    failing,
    database.read(({ entries }) => entries.all()),
  ]);

  expect(read.value).toEqual([]);
});

it('stores SQL in a note as text', async () => {
  const entry = anEntry({ start: '2026-10-05T07:30', note: "'); DROP TABLE entries; --" });

  expect(await (await aPhone({ entries: [entry] })).entries()).toEqual([entry]);
});

it('finds running work that began weeks before a span', async () => {
  const running = anEntry({ start: '2026-08-05T07:30' });
  const { database } = await aPhone({ entries: [running] });

  expect(
    await database.read(({ entries }) =>
      entries.during({ start: at('2026-10-01T00:00'), end: at('2026-11-01T00:00') }),
    ),
  ).toEqual([running]);
});

describe('after a write and its rollback have both failed', () => {
  const entry = anEntry({ start: '2026-10-05T07:30' });

  async function halfWiped() {
    const { database, sqlite } = await aPhone({ entries: [entry] });
    sqlite.onStatement = (sql) => {
      if (sql === 'COMMIT' || sql === 'ROLLBACK') throw new Error('disk I/O error');
    };
    await expect(database.transaction(({ wipeRecords }) => wipeRecords())).rejects.toThrow();
    return { database, sqlite };
  }

  it('reads nothing while the rollback goes on failing', async () => {
    const { database } = await halfWiped();

    await expect(database.read(({ entries }) => entries.all())).rejects.toThrow('disk I/O error');
  });

  it('reads the data as it was once the rollback works', async () => {
    const { database, sqlite } = await halfWiped();

    sqlite.onStatement = undefined;

    expect(await database.read(({ entries }) => entries.all())).toEqual([entry]);
  });
});

it('gives a new file its settings even if it opens only on a second try', async () => {
  const phone = await aPhone();
  const { database } = phone;
  const readSettings = () => database.read(({ settings }) => settings.read());
  await database.replaceFile(() => phone.databaseFile.setAside(), { pinSet: true });
  phone.sqlite.failNextWrite();

  await expect(readSettings()).rejects.toThrow();

  expect(await readSettings()).toMatchObject({ pinSet: true });
});
