import type { Entry } from '@/domain/records';

import type { StopRequest } from './work';
import type { AppRuntime } from '../store/runtime';

export type WorkSheet =
  { kind: 'start' } | { kind: 'switch' } | { kind: 'finish'; running: Entry; request: StopRequest };

export function openSheet(runtime: AppRuntime, sheet: WorkSheet): void {
  runtime.store.setState({ sheet });
}

export function closeSheet(runtime: AppRuntime): void {
  runtime.store.setState({ sheet: null });
}
