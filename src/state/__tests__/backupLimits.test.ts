import { readBackup } from '@/domain/backup/read';
import { LIMITS } from '@/domain/limits';
import { aBackup, aBackupText, OCTOBER_TEXT } from '@test/backups';
import { aHistoryOf } from '@test/history';
import { launchAt } from '@test/story';

import { exportBackup } from '../actions/backup';
import { deleteEntry } from '../actions/entries';
import { restoreBackup } from '../actions/restore';

// Whatever Doba restores, it can back up again.

const NOW = '2026-11-05T12:00';

const read = (text) => readBackup(Buffer.from(text));

async function afterRestoring(text) {
  const story = await launchAt(NOW);
  expect((await restoreBackup(story.runtime, read(text).value, 'replace')).ok).toBe(true);
  return story;
}

async function nextBackup({ runtime, phone }) {
  await exportBackup(runtime, 'save');
  return read(phone.files.saved[0].text).value;
}

function withFirst(list, fields) {
  const json = JSON.parse(OCTOBER_TEXT);
  Object.assign(json[list][0], fields);
  return JSON.stringify(json);
}

it.each(['2999-12-31T23:59:59-05:00', '1000-01-01T00:00:00+05:00'])(
  'backs up a stamp of %s',
  async (updatedAt) => {
    const story = await afterRestoring(withFirst('entries', { updatedAt }));

    expect((await nextBackup(story)).entries[0].updatedAt).toBe(Date.parse(updatedAt));
  },
);

it('backs up a change to an entry that had the last possible stamp', async () => {
  const story = await afterRestoring(
    withFirst('entries', { id: 'last', updatedAt: '9999-12-31T23:59:59.999Z' }),
  );

  await deleteEntry(story.runtime, 'last');

  expect((await nextBackup(story)).entries[0].deletedAt).not.toBeNull();
});

it.each([
  ['a NUL', '\0Ward', '\uFFFDWard'],
  ['halves of surrogate pairs', '\uDC00'.repeat(60), '\uFFFD'.repeat(60)],
  ['an emoji', 'Ward 🏥', 'Ward 🏥'],
])('backs up a name with %s', async (_, name, stored) => {
  const story = await afterRestoring(withFirst('workplaces', { name }));

  expect((await nextBackup(story)).workplaces[0].name).toBe(stored);
});

describe('at the size limit', () => {
  const compact = JSON.stringify(JSON.parse(aBackupText(aHistoryOf(100))));

  // A smaller limit stands in for 32 MB, so that these tests are quick.
  beforeEach(() => void jest.replaceProperty(LIMITS, 'backupBytes', compact.length + 100));
  afterEach(() => jest.restoreAllMocks());

  it('backs up a compact file that would be too large if it were indented', async () => {
    expect((await nextBackup(await afterRestoring(compact))).entries).toHaveLength(100);
  });

  it('refuses a merge whose result could not be backed up', async () => {
    const { runtime, phone, state } = await afterRestoring(compact);
    const oneMore = aHistoryOf(101).entries.slice(0, 1);

    await restoreBackup(runtime, aBackup({ entries: oneMore }), 'merge');

    expect(await phone.entries()).toHaveLength(100);
    expect(state().toast.text).toMatch(/Nothing was restored.* over 32 MB/);
  });

  it('names the limit when the data has grown past it', async () => {
    const { runtime, state } = await launchAt(NOW, aHistoryOf(101));

    await exportBackup(runtime, 'save');

    expect(state().toast.text).toMatch(/No backup was made.* over 32 MB/);
  });
});
