import type { AppRuntime } from './runtime';
import type { Toast } from './state';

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

export function withdrawUndo(runtime: AppRuntime): void {
  if (runtime.store.getState().toast?.undo) hideToast(runtime);
}

/** Timers pause in the background. A toast that waits behind the lock has not had its time yet. */
export function hideToastIfOverdue(runtime: AppRuntime): void {
  const { toast, isLocked } = runtime.store.getState();
  if (!toast || isLocked) return;
  if (Math.abs(runtime.services.clock.now() - toast.postedAt) > millisecondsShown(toast)) {
    hideToast(runtime);
  }
}
