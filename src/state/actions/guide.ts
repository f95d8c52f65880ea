import { requestNotificationAccess } from '../store/notifications';
import { tryOrLog, type AppRuntime } from '../store/runtime';
import { showToast } from '../store/toast';

/** If the flag is not saved, the guide's last step merely shows once more. */
export async function finishGuide(runtime: AppRuntime): Promise<void> {
  await tryOrLog(runtime, () => runtime.services.flags.set('onboardingDone'));
  runtime.store.setState({ onboardingDone: true });
}

export async function allowNotificationsAndFinish(runtime: AppRuntime): Promise<void> {
  await requestNotificationAccess(runtime);
  await finishGuide(runtime);
  const { t, notificationAccess } = runtime.store.getState();
  if (notificationAccess !== 'granted') showToast(runtime, { text: t('guide.notificationsOff') });
}
