import { getCalendars } from 'expo-localization';

import type { Instant } from '@/domain/time/instant';
import type { Zone } from '@/domain/time/zone';

export interface Clock {
  now(): Instant;
  zone(): Zone;
}

export const deviceClock: Clock = {
  now: () => Date.now(),
  // Asked of the system each time, because Hermes keeps the zone that it started with.
  zone: () => getCalendars()[0].timeZone ?? Intl.DateTimeFormat().resolvedOptions().timeZone,
};
