import type { AppRuntime } from './runtime';
import type { PendingScreen } from './state';

export function requestScreen(runtime: AppRuntime, pendingScreen: PendingScreen): void {
  runtime.store.setState({ pendingScreen, sheet: null });
}

export function clearPendingScreen(runtime: AppRuntime): void {
  runtime.store.setState({ pendingScreen: null });
}
