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

export function millisecondsShown({ isError }: Toast): number {
  return isError ? 8000 : 5000;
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

/** Timers pause in the background. A toast that waits behind the lock has not had its time yet. */
export function hideToastIfOverdue(runtime: AppRuntime): void {
  const { toast, isLocked } = runtime.store.getState();
  if (!toast || isLocked) return;
  if (Math.abs(runtime.services.clock.now() - toast.postedAt) > millisecondsShown(toast)) {
    hideToast(runtime);
  }
}
