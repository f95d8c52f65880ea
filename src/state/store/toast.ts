import type { App } from './runtime';
import type { Toast } from './state';

export function millisecondsShown({ isError }: Toast): number {
  return isError ? 8000 : 5000;
}

export function showToast(app: App, toast: Toast): void {
  app.store.setState({ toast: { ...toast, postedAt: app.services.clock.now() } });
}

export function showError(app: App, text: string): void {
  showToast(app, { text, isError: true });
}

export function hideToast(app: App): void {
  app.store.setState({ toast: null });
}

export function withdrawUndo(app: App): void {
  if (app.store.getState().toast?.undo) hideToast(app);
}

/** Timers pause in the background. A toast that waits behind the lock has not had its time yet. */
export function hideToastIfOverdue(app: App): void {
  const { toast, isLocked } = app.store.getState();
  if (!toast || isLocked) return;
  if (Math.abs(app.services.clock.now() - toast.postedAt) > millisecondsShown(toast)) {
    hideToast(app);
  }
}
