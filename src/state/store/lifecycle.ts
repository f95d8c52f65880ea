import { wasAwayTooLong } from '@/domain/pin';
import { MINUTE, type Instant } from '@/domain/time/instant';
import { dayAt } from '@/domain/time/zone';

import { launch } from './launch';
import { syncNotifications } from './notifications';
import { readOverview } from './overview';
import { attempt, readLanguage, readMoment, type App } from './runtime';
import { hideToastIfOverdue, showError } from './toast';
import { handleNotificationResponse } from '../actions/notifications';
import { coverAppSwitcher, resetPinIfDue } from '../actions/pin';

/** Launches the app and keeps it in step with the clock and the phone. The result stops that. */
export function runApp(app: App): () => void {
  const { clock, notifier, presence } = app.services;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let leftAt: Instant | null = null;

  function tickOnTheMinute() {
    clearTimeout(timer);
    timer = setTimeout(
      () => {
        tickOnTheMinute();
        void followClock(app);
      },
      MINUTE - (clock.now() % MINUTE),
    );
  }

  function onLeave() {
    clearTimeout(timer);
    leftAt ??= clock.now();
    app.store.setState({ isInFront: false });
  }

  function onReturn() {
    tickOnTheMinute();
    void resume(app, leftAt !== null && wasAwayTooLong(leftAt, clock.now()));
    leftAt = null;
  }

  void launch(app);
  tickOnTheMinute();
  const stopPresence = presence.subscribe((isInFront) => (isInFront ? onReturn() : onLeave()));
  const stopResponses = notifier.onResponse(
    (response) => void handleNotificationResponse(app, response),
  );

  return () => {
    clearTimeout(timer);
    stopPresence();
    stopResponses();
  };
}

async function resume(app: App, isLongAbsence: boolean): Promise<void> {
  hideToastIfOverdue(app);
  app.store.setState(({ isLocked, settings }) => ({
    isInFront: true,
    isLocked: isLocked || (settings.pinSet && isLongAbsence),
    t: readLanguage(app.services),
  }));
  const { status, isLocked } = app.store.getState();
  if (status !== 'ready') return;

  // A share sheet that was left open stays above the lock.
  if (isLocked) void attempt(app, () => app.services.files.withdrawShared());
  await Promise.all([followClock(app), coverAppSwitcher(app)]);
  await syncNotifications(app);
}

/** Within one day this only moves `now`. A new day or zone needs other entries, so it reads them. */
async function followClock(app: App): Promise<void> {
  const shown = app.store.getState();
  if (shown.status !== 'ready') return;

  const moment = readMoment(app.services);
  if (
    moment.zone === shown.zone &&
    dayAt(moment.now, moment.zone) === dayAt(shown.now, shown.zone)
  ) {
    app.store.setState(moment);
  } else {
    const overview = await attempt(app, () =>
      app.database.read((repository) => readOverview(repository, moment)),
    );
    if (overview) app.store.setState({ ...moment, ...overview });
    else showError(app, shown.t('common.notRead'));
  }
  await resetPinIfDue(app);
}
