import type { WriteContext } from '@/domain/records';
import { refuse, type Result } from '@/domain/result';
import { isDamageError } from '@/lib/storage/damage';
import type { Repository } from '@/lib/storage/repository';

import { syncNotifications } from './notifications';
import { readOverview } from './overview';
import type { AppRuntime } from './runtime';
import { hideToastWithAction, showError, showToast } from './toast';

/** The database failed. The user has already been told. */
export type NotSaved = { kind: 'notSaved' };

/** Thrown inside a transaction to roll it back. */
class Refused<Refusal> extends Error {
  constructor(readonly refusal: Refusal) {
    super();
  }
}

/**
 * The one way to change stored data: one transaction, then the screens, then the notifications.
 * If `change` refuses or throws, nothing that it saved is kept.
 */
export async function write<Value, Refusal>(
  runtime: AppRuntime,
  change: (repository: Repository, context: WriteContext) => Promise<Result<Value, Refusal>>,
): Promise<Result<Value, Refusal | NotSaved>> {
  const { database, queryClient, services, store } = runtime;
  try {
    const { result, overview } = await database.transaction(async (repository) => {
      const context = { now: services.clock.now(), newId: services.crypto.newId };
      const result = await change(repository, context);
      if (!result.ok) throw new Refused(result.refusal);
      // Read before the commit, so that nothing is ever saved without the screen showing it.
      return { result, overview: await readOverview(repository, services.clock) };
    });
    void queryClient.invalidateQueries();
    store.setState(overview);
    // A toast's button, such as Undo, was made for the data as it was before this write.
    hideToastWithAction(runtime);
    void syncNotifications(runtime);
    return result;
  } catch (error) {
    if (error instanceof Refused) return refuse(error.refusal as Refusal);
    services.logFailure(error);
    const { t } = store.getState();
    if (isDamageError(error)) {
      showToast(runtime, {
        text: t('errors.damagedNotSaved'),
        isError: true,
        staysOnNextScreen: true,
      });
    } else showError(runtime, t('common.notSaved'));
    return refuse({ kind: 'notSaved' });
  }
}
