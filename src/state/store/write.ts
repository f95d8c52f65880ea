import type { WriteContext } from '@/domain/records';
import { refuse, type Result } from '@/domain/result';
import type { Repository } from '@/lib/storage/repository';

import { syncNotifications } from './notifications';
import { readOverview } from './overview';
import { readZonedNow, tryOrLog, type AppRuntime } from './runtime';
import { showError } from './toast';

/** The database failed. The user has already been told. */
export type NotSaved = { kind: 'notSaved' };

/**
 * The one way to change stored data: one transaction, then the store, then the notifications.
 * A `change` that refuses does so before it saves anything.
 */
export async function write<Value, Refusal>(
  runtime: AppRuntime,
  change: (repository: Repository, context: WriteContext) => Promise<Result<Value, Refusal>>,
): Promise<Result<Value, Refusal | NotSaved>> {
  const outcome = await tryOrLog(runtime, () =>
    runtime.database.transaction(async (repository) => {
      const zonedNow = readZonedNow(runtime.services);
      const result = await change(repository, {
        now: zonedNow.now,
        newId: runtime.services.crypto.newId,
      });
      // Read before the commit, so that nothing is ever saved without the screen showing it.
      return { result, state: { ...zonedNow, ...(await readOverview(repository, zonedNow)) } };
    }),
  );

  if (!outcome) {
    showError(runtime, runtime.store.getState().t('common.notSaved'));
    return refuse({ kind: 'notSaved' });
  }
  runtime.store.setState(({ revision }) => ({ ...outcome.state, revision: revision + 1 }));
  void syncNotifications(runtime);
  return outcome.result;
}
