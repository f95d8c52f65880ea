import type { Polish } from '../textTypes';

export const en = {
  tab: 'Calendar',
  today: 'today',
  noWorkOnDay: 'No entries on this day',
  shareOf: 'of %{duration}',
  futureDay: 'You can add an entry here once this day has begun.',
} as const;

export const pl: Polish<typeof en> = {
  tab: 'Kalendarz',
  today: 'dzisiaj',
  noWorkOnDay: 'Brak wpisów w tym dniu',
  shareOf: 'z %{duration}',
  futureDay: 'Wpis dodasz tu dopiero wtedy, gdy ten dzień się zacznie.',
};
