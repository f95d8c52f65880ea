import { NewerDatabaseError } from '@/lib/storage/migrations';

import { syncNotifications } from './notifications';
import { readOverview } from './overview';
import { attempt, readMoment, type App } from './runtime';
import { followPinSetting, resetPinIfDue } from '../actions/pin';

/** Reads what the first screen needs. A database that will not open is left exactly as it is. */
export async function launch(app: App): Promise<void> {
  const { database, services, store } = app;
  const onboardingDone =
    (await attempt(app, () => services.flags.isSet('onboardingDone'))) ?? false;
  try {
    const moment = readMoment(services);
    const overview = await database.read((repository) => readOverview(repository, moment));
    // The lock arrives together with the data, so no frame of data shows first.
    store.setState({
      ...moment,
      ...overview,
      onboardingDone,
      isLocked: overview.settings.pinSet,
      status: 'ready',
    });
  } catch (error) {
    services.logFailure(error);
    store.setState({
      status: error instanceof NewerDatabaseError ? 'fromNewerVersion' : 'unreadable',
    });
    return;
  }

  await Promise.all([
    resetPinIfDue(app),
    followPinSetting(app),
    syncNotifications(app),
    attempt(app, () => services.files.clearCache()),
  ]);
}
