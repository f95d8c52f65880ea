import type { Instant } from '@/domain/time/instant';

import type { AppRuntime } from './runtime';

export interface ToastAction {
  label: string;
  onPress: () => unknown;
}

export interface Toast {
  text: string;
  isError?: boolean;
  action?: ToastAction;
  /** For a toast that says why the next screen opens. */
  staysOnNextScreen?: boolean;
}

export interface PostedToast extends Toast {
  postedAt: Instant;
}

const TOAST_MS = 5000;
const ERROR_MS = 8000;

/** An error's timer starts when it is shown. Any other toast's starts when it is posted. */
export function millisecondsLeft({ services }: AppRuntime, toast: PostedToast): number {
  return toast.isError ? ERROR_MS : TOAST_MS - Math.abs(services.clock.now() - toast.postedAt);
}

export function showToast(runtime: AppRuntime, toast: Toast): void {
  const postedAt = runtime.services.clock.now();

  runtime.store.setState({ toast: { ...toast, postedAt } });
}

export function showError(runtime: AppRuntime, text: string): void {
  showToast(runtime, { text, isError: true });
}

export function hideToast(runtime: AppRuntime): void {
  runtime.store.setState({ toast: null });
}

export function hideToastWithAction(runtime: AppRuntime): void {
  if (runtime.store.getState().toast?.action) hideToast(runtime);
}

/** For a screen that has just opened. The lock is not one: a toast may wait behind it. */
export function hideToastOnNewScreen(runtime: AppRuntime): void {
  const { toast, isLocked } = runtime.store.getState();
  if (toast && !toast.staysOnNextScreen && !isLocked) hideToast(runtime);
}

/** For a return to the app, because timers pause in the background. */
export function hideToastIfOverdue(runtime: AppRuntime): void {
  const { toast } = runtime.store.getState();
  if (toast && millisecondsLeft(runtime, toast) <= 0) hideToast(runtime);
}
