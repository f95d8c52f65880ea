import { wasAwayTooLong } from '@/domain/pin';
import { MINUTE, type Instant } from '@/domain/time/instant';
import { dayAt } from '@/domain/time/zone';
import { chooseLanguage } from '@/lib/i18n/languages';
import { createTranslate } from '@/lib/i18n/translate';

import { launch } from './launch';
import { syncNotifications } from './notifications';
import { readOverview } from './overview';
import { readZonedNow, tryOrLog, type AppRuntime } from './runtime';
import { hideToastIfOverdue, showError } from './toast';
import { withdrawSalvage } from '../actions/damagedDatabase';
import { handleNotificationResponse } from '../actions/notifications';
import { resetPinIfDue, syncAppSwitcherPreview } from '../actions/pin';
import { closeSheet } from '../actions/sheets';

/**
 * Launches the app and keeps it in step with the clock and the phone. An entry calls it outside
 * React, because a notification's button can start the app with no screen. Returns a cleanup function.
 */
export function startLifecycle(runtime: AppRuntime): () => void {
  const { clock, notifier, presence } = runtime.services;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let leftAt: Instant | null = null;

  function tickOnTheMinute() {
    clearTimeout(timer);
    timer = setTimeout(
      () => {
        tickOnTheMinute();
        void updateClock(runtime);
      },
      MINUTE - (clock.now() % MINUTE),
    );
  }

  function onLeave() {
    clearTimeout(timer);
    leftAt ??= clock.now();
    runtime.store.setState({ isInFront: false });
  }

  function onReturn() {
    tickOnTheMinute();
    void returnToApp(runtime, leftAt !== null && wasAwayTooLong(leftAt, clock.now()));
    leftAt = null;
  }

  void launch(runtime);
  tickOnTheMinute();
  const stopPresence = presence.subscribe((isInFront) => (isInFront ? onReturn() : onLeave()));
  const stopResponses = notifier.onResponse((response) =>
    handleNotificationResponse(runtime, response),
  );

  return () => {
    clearTimeout(timer);
    stopPresence();
    stopResponses();
  };
}

async function returnToApp(runtime: AppRuntime, isLongAbsence: boolean): Promise<void> {
  hideToastIfOverdue(runtime);
  const language = chooseLanguage(runtime.services.languageTags());
  runtime.store.setState(({ isLocked, settings, t }) => ({
    isInFront: true,
    isLocked: isLocked || (settings.pinSet && isLongAbsence),
    phoneZone: runtime.services.clock.zone(),
    t: language === t.language ? t : createTranslate(language),
  }));
  const { status, isLocked, sheet } = runtime.store.getState();

  // The sheet's order and its "You are here" were for the time when it was opened.
  if (isLongAbsence && sheet?.kind !== 'finish') closeSheet(runtime);
  // A share sheet that was left open stays above the lock.
  if (isLocked) void tryOrLog(runtime, () => runtime.services.files.withdrawShared());
  if (status === 'damaged' && isLongAbsence) void tryOrLog(runtime, () => withdrawSalvage(runtime));
  if (status !== 'ready') return;

  await Promise.all([updateClock(runtime), syncAppSwitcherPreview(runtime)]);
  await syncNotifications(runtime);
}

/** Within one day this only moves `now`. A new day needs other entries, so it reads them. */
async function updateClock(runtime: AppRuntime): Promise<void> {
  const shown = runtime.store.getState();
  if (shown.status !== 'ready') return;

  const zonedNow = readZonedNow(runtime);
  if (dayAt(zonedNow.now, zonedNow.zone) === dayAt(shown.now, shown.zone)) {
    runtime.store.setState(zonedNow);
  } else {
    const overview = await tryOrLog(runtime, () =>
      runtime.database.read((repository) => readOverview(repository, runtime.services.clock)),
    );
    if (overview) runtime.store.setState(overview);
    else showError(runtime, shown.t('common.notRead'));
  }
  await resetPinIfDue(runtime);
}
