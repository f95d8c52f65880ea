import type { Polish } from '../textTypes';

export const en = {
  tab: 'Calendar',
  today: 'today',
  noWorkOnDay: 'No work on this day',
  shareOf: 'of %{duration}',
} as const;

export const pl: Polish<typeof en> = {
  tab: 'Kalendarz',
  today: 'dzisiaj',
  noWorkOnDay: 'Brak pracy w tym dniu',
  shareOf: 'z %{duration}',
};
