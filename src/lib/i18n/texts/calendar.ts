import type { Polish } from '../textTypes';

export const en = {
  tab: 'Calendar',
  today: 'today',
  noWorkOnDay: 'No work on this day',
  shareOf: 'of %{duration}',
  dayToCome: 'You can add an entry here once this day has begun.',
} as const;

export const pl: Polish<typeof en> = {
  tab: 'Kalendarz',
  today: 'dzisiaj',
  noWorkOnDay: 'Brak pracy w tym dniu',
  shareOf: 'z %{duration}',
  dayToCome: 'Wpis dodasz tu dopiero wtedy, gdy ten dzień się zacznie.',
};
