import type { Polish } from '../textTypes';

export const en = {
  tab: 'Home',
  oneTap: 'Start in one tap',
  percentOfLimit: '%{percent}% of your limit',
  near: '%{duration} left until your limit of %{limit}.',
  endedNear: 'The month ended at %{percent}% of your limit of %{limit}.',
  reached: 'You have reached your limit of %{limit}.',
  over: 'You have exceeded your limit of %{limit} by %{duration}.',
  lastTwoWeeks: 'The last 14 days: %{duration}',
  noWorkplace: 'Add a workplace to start logging your hours.',
} as const;

export const pl: Polish<typeof en> = {
  tab: 'Główna',
  oneTap: 'Start jednym dotknięciem',
  percentOfLimit: '%{percent}% Twojego limitu',
  near: 'Do Twojego limitu %{limit} zostało %{duration}.',
  endedNear: 'Miesiąc zakończył się na %{percent}% Twojego limitu %{limit}.',
  reached: 'Twój limit %{limit} został osiągnięty.',
  over: 'Twój limit %{limit} został przekroczony o %{duration}.',
  lastTwoWeeks: 'Ostatnie 14 dni: %{duration}',
  noWorkplace: 'Dodaj miejsce pracy, aby zapisywać godziny.',
};
