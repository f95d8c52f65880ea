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
  /** It was posted together with a request to open an entry, and says why that opens. */
  explainsEditor: boolean;
}

const TOAST_MS = 5000;
const ERROR_MS = 8000;

/** An error's timer starts when it is shown. Any other toast's starts when it is posted. */
export function millisecondsLeft({ services }: AppRuntime, toast: PostedToast): number {
  return toast.isError ? ERROR_MS : TOAST_MS - Math.abs(services.clock.now() - toast.postedAt);
}

export function showToast(runtime: AppRuntime, toast: Toast): void {
  const postedAt = runtime.services.clock.now();
  const explainsEditor = runtime.store.getState().pendingScreen?.screen === 'Entry';
  runtime.store.setState({ toast: { ...toast, postedAt, explainsEditor } });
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
export function hideSuccessToast(runtime: AppRuntime): void {
  const { toast, isLocked } = runtime.store.getState();
  if (toast && !toast.isError && !isLocked) hideToast(runtime);
}

/** For a form that has just opened, where an earlier error would seem to be about the form. */
export function hideUnrelatedToast(runtime: AppRuntime): void {
  if (!runtime.store.getState().toast?.explainsEditor) hideToast(runtime);
}

/** For a return to the app, because timers pause in the background. */
export function hideToastIfOverdue(runtime: AppRuntime): void {
  const { toast } = runtime.store.getState();
  if (toast && millisecondsLeft(runtime, toast) <= 0) hideToast(runtime);
}
