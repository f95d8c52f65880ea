import type { App } from '../store/runtime';

// Stop appears where Start was, and a sheet's options where its button was. So for a moment after
// each, taps are taken for the second half of a double tap.

const AFTER_WORK_MS = 600;
export const DOUBLE_TAP_MS = 400;

export async function onWorkTap(app: App, action: () => Promise<void>): Promise<void> {
  if (!isHeld(app)) await holdingTaps(app, action);
}

export async function holdingTaps(app: App, action: () => Promise<void>): Promise<void> {
  changeHolds(app, +1);
  try {
    await action();
  } finally {
    setTimeout(() => changeHolds(app, -1), AFTER_WORK_MS);
  }
}

export function onSheetTap(app: App, open: () => void): void {
  if (isHeld(app)) return;
  changeHolds(app, +1);
  setTimeout(() => changeHolds(app, -1), DOUBLE_TAP_MS);
  open();
}

function isHeld(app: App): boolean {
  return app.store.getState().tapHolds > 0;
}

function changeHolds(app: App, by: number): void {
  app.store.setState(({ tapHolds }) => ({ tapHolds: tapHolds + by }));
}
