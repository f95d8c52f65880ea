import type { Polish } from '../textTypes';

export const en = {
  usualHours: 'Usual hours',
  day: 'Day',
  nightDuty: 'Night duty',
  fullDuty: '24 h duty',
  from: 'From',
  to: 'To',
  ends: 'Ends',
  sameDay: 'Same day',
  nextDay: 'Next day',
  dayAfterNext: 'Two days later',
  add: 'Add a template',
  label: 'Template name',
  done: 'Done',
  delete: 'Delete template',
  hint: 'Templates are your usual hours. They let you backdate a late Start and fill in an entry.',
} as const;

export const pl: Polish<typeof en> = {
  usualHours: 'Stałe godziny',
  day: 'Dzień',
  nightDuty: 'Dyżur nocny',
  fullDuty: 'Dyżur 24 h',
  from: 'Od',
  to: 'Do',
  ends: 'Koniec',
  sameDay: 'Tego samego dnia',
  nextDay: 'Następnego dnia',
  dayAfterNext: 'Dwa dni później',
  add: 'Dodaj szablon',
  label: 'Nazwa szablonu',
  done: 'Gotowe',
  delete: 'Usuń szablon',
  hint: 'Szablony to Twoje stałe godziny pracy. Pozwalają zacząć od wcześniejszej godziny i szybko wypełnić wpis.',
};
