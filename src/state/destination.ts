import type { App } from './app';
import type { Destination } from './appState';

export function goTo(app: App, destination: Destination): void {
  app.store.setState({ destination, sheet: null });
}

export function markArrived(app: App): void {
  app.store.setState({ destination: null });
}
