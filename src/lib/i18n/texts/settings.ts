import type { Polish } from '../textTypes';

export const en = {
  title: 'Settings',
  work: 'Work',
  limit: 'Monthly limit',
  limitHours: 'Hours a month',
  limitHint:
    'Doba warns you at 90% of your limit, and again when you reach it. It never stops you logging.',
  theme: 'Theme',
  light: 'Light',
  dark: 'Dark',
  system: 'System',
  privacy: 'Data and privacy',
  version: 'Version %{version}',
} as const;

export const pl: Polish<typeof en> = {
  title: 'Ustawienia',
  work: 'Praca',
  limit: 'Limit miesięczny',
  limitHours: 'Liczba godzin w miesiącu',
  limitHint:
    'Doba ostrzega przy 90% Twojego limitu i ponownie po jego osiągnięciu. Nigdy nie blokuje zapisu.',
  theme: 'Motyw',
  light: 'Jasny',
  dark: 'Ciemny',
  system: 'Systemowy',
  privacy: 'Dane i prywatność',
  version: 'Wersja %{version}',
};
