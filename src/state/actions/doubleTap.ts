import type { AppRuntime } from '../store/runtime';

// Stop appears where Start was, and a sheet's options where its button was. So for a moment after
// each, taps are taken for the second half of a double tap.

const AFTER_WORK_MS = 600;
export const DOUBLE_TAP_MS = 400;

export async function onWorkTap(runtime: AppRuntime, action: () => Promise<void>): Promise<void> {
  if (!isHeld(runtime)) await holdingTaps(runtime, action);
}

export async function holdingTaps(runtime: AppRuntime, action: () => Promise<void>): Promise<void> {
  changeHolds(runtime, +1);
  try {
    await action();
  } finally {
    setTimeout(() => changeHolds(runtime, -1), AFTER_WORK_MS);
  }
}

export function onSheetTap(runtime: AppRuntime, open: () => void): void {
  if (isHeld(runtime)) return;
  changeHolds(runtime, +1);
  setTimeout(() => changeHolds(runtime, -1), DOUBLE_TAP_MS);
  open();
}

function isHeld(runtime: AppRuntime): boolean {
  return runtime.store.getState().tapHolds > 0;
}

function changeHolds(runtime: AppRuntime, by: number): void {
  runtime.store.setState(({ tapHolds }) => ({ tapHolds: tapHolds + by }));
}
