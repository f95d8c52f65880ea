import type { Entry } from '@/domain/records';

import type { AppRuntime } from './runtime';

export type PendingScreen = { screen: 'Home' } | { screen: 'Entry'; entry: Entry };

export function requestScreen(runtime: AppRuntime, pendingScreen: PendingScreen): void {
  runtime.store.setState({ pendingScreen, sheet: null });
}

export function clearPendingScreen(runtime: AppRuntime): void {
  runtime.store.setState({ pendingScreen: null });
}
