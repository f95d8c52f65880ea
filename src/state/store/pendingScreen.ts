import type { App } from './runtime';
import type { Destination } from './state';

export function goTo(app: App, destination: Destination): void {
  app.store.setState({ destination, sheet: null });
}

export function markArrived(app: App): void {
  app.store.setState({ destination: null });
}
