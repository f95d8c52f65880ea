import { accept, refuse } from '@/domain/result';
import type { BackButton } from '@/lib/device/backButton';
import type { Clock } from '@/lib/device/clock';
import type { Dialogs } from '@/lib/device/dialogs';
import type { Locator } from '@/lib/device/locator';
import type { PinSecret, PinVault } from '@/lib/device/pinVault';

export const PREVIEW_POSITION = { lat: 52.2297, lon: 21.0122 };

export const browserClock: Clock = {
  now: () => Date.now(),
  zone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
};

export const browserDialogs: Dialogs = {
  confirm: ({ title, message }) => Promise.resolve(window.confirm(`${title}\n\n${message}`)),
};

export const escapeKey: BackButton = {
  intercept(listener) {
    const onKey = ({ key }: KeyboardEvent) => key === 'Escape' && listener();
    window.addEventListener('keydown', onKey);
    return () => window.removeEventListener('keydown', onKey);
  },
  leaveApp() {},
};

/** A browser has no geocoder, so the preview finds no address. */
export const fixedLocator: Locator = {
  currentPosition: () => Promise.resolve(accept(PREVIEW_POSITION)),
  findAddress: () => Promise.resolve(refuse('notFound')),
};

// The plain preview and the demo each have a database, and so each has a PIN.
const PIN_KEY = new URLSearchParams(location.search).has('demo') ? 'pin?demo' : 'pin';

export const localPinVault: PinVault = {
  read: () =>
    Promise.resolve(JSON.parse(localStorage.getItem(PIN_KEY) ?? 'null') as PinSecret | null),
  write: (secret) => Promise.resolve(localStorage.setItem(PIN_KEY, JSON.stringify(secret))),
  clear: () => Promise.resolve(localStorage.removeItem(PIN_KEY)),
};
