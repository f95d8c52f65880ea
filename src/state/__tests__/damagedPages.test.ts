import { isDamageError } from '@/lib/storage/damage';
import { aBackup, OCTOBER } from '@test/backups';
import { takeLoggedFailures } from '@test/failures';
import { aPhone, FakePhone } from '@test/fakes/phone';
import { openMemorySqlite } from '@test/fakes/sqlite';
import { aHistoryOf } from '@test/history';
import { launchOn } from '@test/story';

import { setDatabaseAside } from '../actions/damagedDatabase';
import { restoreBackup } from '../actions/restore';

const HISTORY = aHistoryOf(300);

describe('a damaged database', () => {
  afterEach(() =>
    expect(takeLoggedFailures().filter((error) => !isDamageError(error))).toEqual([]),
  );

  it('can be set aside for a backup, whichever page is zeroed', async () => {
    const { sqlite } = await aPhone(HISTORY);
    const [[pageCount]] = sqlite.engine.exec('PRAGMA page_count')[0].values;

    for (let page = 1; page <= pageCount; page += 1) {
      const phone = new FakePhone(await openMemorySqlite(sqlite.withPageZeroed(page)));
      const { runtime, state, kill } = await launchOn(phone, '2026-11-03T12:00');
      expect(['ready', 'damaged']).toContain(state().status);

      await setDatabaseAside(runtime);
      await restoreBackup(runtime, aBackup(OCTOBER), 'replace');

      expect(await phone.entries()).toHaveLength(7);
      kill();
    }
  });
});
