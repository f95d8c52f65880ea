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
  usualHours: 'Zwykłe godziny',
  day: 'Dzień',
  nightDuty: 'Dyżur nocny',
  fullDuty: 'Dyżur 24 h',
  from: 'Od',
  to: 'Do',
  ends: 'Koniec',
  sameDay: 'Tego dnia',
  nextDay: 'Nazajutrz',
  dayAfterNext: 'Dwa dni później',
  add: 'Dodaj szablon',
  label: 'Nazwa szablonu',
  done: 'Gotowe',
  delete: 'Usuń szablon',
  hint: 'Szablony to Twoje zwykłe godziny. Pozwalają cofnąć spóźniony Start i wypełnić wpis.',
};
