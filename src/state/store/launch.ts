import { isDamageError } from '@/lib/storage/damage';
import { NewerDatabaseError } from '@/lib/storage/migrations';

import { syncNotifications } from './notifications';
import { readOverview } from './overview';
import { tryOrLog, type AppRuntime } from './runtime';
import { applyPinSetting, resetPinIfDue } from '../actions/pin';
import { changeSettings } from '../actions/settings';

export type LaunchFailure = 'unreadable' | 'damaged' | 'fromNewerVersion';
export type LaunchStatus = 'opening' | 'ready' | LaunchFailure;

/** Reads what the first screen needs. A database that will not open is left exactly as it is. */
export async function launch(runtime: AppRuntime): Promise<void> {
  const { database, services, store } = runtime;
  const onboardingDone =
    (await tryOrLog(runtime, () => services.flags.isSet('onboardingDone'))) ?? false;
  try {
    const overview = await database.read((repository) => readOverview(repository, services.clock));
    // The lock arrives together with the data, so no frame of data shows first.
    store.setState({
      ...overview,
      onboardingDone,
      isLocked: overview.settings.pinSet,
      status: 'ready',
    });
  } catch (error) {
    services.logFailure(error);
    store.setState({ status: failureOf(error) });
    return;
  }

  const { settings, phoneZone, isInFront } = store.getState();
  if (settings.zone === null) await changeSettings(runtime, { zone: phoneZone });
  await Promise.all([
    resetPinIfDue(runtime),
    applyPinSetting(runtime),
    // In the background, the button's handler syncs instead. Syncing here could post the running
    // notification again just after Stop removes it.
    isInFront && syncNotifications(runtime),
    tryOrLog(runtime, () => services.files.clearCache()),
  ]);
}

function failureOf(error: unknown): LaunchFailure {
  if (error instanceof NewerDatabaseError) return 'fromNewerVersion';
  return isDamageError(error) ? 'damaged' : 'unreadable';
}
