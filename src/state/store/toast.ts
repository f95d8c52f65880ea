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
}

export interface PostedToast extends Toast {
  postedAt: Instant;
}

const TOAST_MS = 5000;
const ERROR_MS = 8000;

/** An error gets its time once it can be seen. Any other toast's time runs from when it was posted. */
export function millisecondsLeft({ services }: AppRuntime, toast: PostedToast): number {
  return toast.isError ? ERROR_MS : TOAST_MS - Math.abs(services.clock.now() - toast.postedAt);
}

export function showToast(runtime: AppRuntime, toast: Toast): void {
  runtime.store.setState({ toast: { ...toast, postedAt: runtime.services.clock.now() } });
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

/** For a return to the app, because timers pause in the background. */
export function hideToastIfOverdue(runtime: AppRuntime): void {
  const { toast } = runtime.store.getState();
  if (toast && millisecondsLeft(runtime, toast) <= 0) hideToast(runtime);
}
