import type { Services } from '@/lib/device/services';
import { createDatabase } from '@/lib/storage/database';

import { demoRecords } from './demoRecords';
import { browserDatabaseFile } from './standIns/databaseFile';

/** The demo has a database of its own, filled on its first use, and skips the guide. */
export function withDemoData(services: Services): Services {
  const demoFile = browserDatabaseFile('demo.db');

  async function open() {
    const connection = await demoFile.open();
    await createDatabase(() => Promise.resolve(connection)).transaction(async (repository) => {
      if ((await repository.workplaces.all()).length > 0) return;
      await repository.saveRecords(
        demoRecords({
          now: services.clock.now(),
          zone: services.clock.zone(),
          newId: services.crypto.newId,
        }),
      );
    });
    return connection;
  }

  return {
    ...services,
    databaseFile: { ...demoFile, open },
    flags: {
      ...services.flags,
      isSet: async (flag) => flag === 'onboardingDone' || services.flags.isSet(flag),
    },
  };
}
