import type { Stamper } from '@/domain/records';
import { refuse, type Result } from '@/domain/result';
import type { Repository } from '@/lib/storage/repository';

import { syncNotifications } from './notifications';
import { readOverview } from './overview';
import { attempt, readMoment, type App } from './runtime';
import { showError } from './toast';

/** The database failed. The user has already been told. */
export type NotSaved = { kind: 'notSaved' };

/**
 * The one way to change stored data: one transaction, then the store, then the notifications.
 * A `change` that refuses does so before it saves anything.
 */
export async function write<Value, Refusal>(
  app: App,
  change: (repository: Repository, stamper: Stamper) => Promise<Result<Value, Refusal>>,
): Promise<Result<Value, Refusal | NotSaved>> {
  const outcome = await attempt(app, () =>
    app.database.transaction(async (repository) => {
      const moment = readMoment(app.services);
      const result = await change(repository, {
        now: moment.now,
        newId: app.services.crypto.newId,
      });
      // Read before the commit, so that nothing is ever saved without the screen showing it.
      return { result, state: { ...moment, ...(await readOverview(repository, moment)) } };
    }),
  );

  if (!outcome) {
    showError(app, app.store.getState().t('common.notSaved'));
    return refuse({ kind: 'notSaved' });
  }
  app.store.setState(({ revision }) => ({ ...outcome.state, revision: revision + 1 }));
  void syncNotifications(app);
  return outcome.result;
}
