import type { Polish } from '../textTypes';

export const en = {
  step: 'Step %{step} of %{steps}',
  skip: 'Skip',
  welcome: 'Your own record of every hour you work',
  private: 'Stays on this phone',
  privateHint: 'No account, no ads, nothing is sent.',
  quick: 'One tap to start, one to stop',
  quickHint: 'At every place you work.',
  exact: 'Duties counted exactly',
  exactHint: 'Over midnight, 24 hours and clock changes.',
  getStarted: 'Get started',
  whereWork: 'Where do you work?',
  moreHoursLater: 'You can add more hours later.',
  notificationTitle: 'See that work is running',
  notificationText:
    'A silent notification shows while you work, and you can stop from it. Your phone will ask whether to allow it.',
  example: 'Example of the notification',
  notNow: 'Not now',
} as const;

export const pl: Polish<typeof en> = {
  step: 'Krok %{step} z %{steps}',
  skip: 'Pomiń',
  welcome: 'Twój własny zapis każdej godziny pracy',
  private: 'Zostaje w tym telefonie',
  privateHint: 'Bez konta, bez reklam, nic nie jest wysyłane.',
  quick: 'Start i stop jednym dotknięciem',
  quickHint: 'W każdym miejscu pracy.',
  exact: 'Dyżury liczone dokładnie',
  exactHint: 'Przez północ, ponad dobę i przy zmianie czasu.',
  getStarted: 'Zaczynamy',
  whereWork: 'Gdzie pracujesz?',
  moreHoursLater: 'Kolejne godziny dodasz później.',
  notificationTitle: 'Powiadomienie w czasie pracy',
  notificationText:
    'W czasie pracy widać ciche powiadomienie, z którego możesz ją zakończyć. Telefon zapyta o zgodę.',
  example: 'Przykład powiadomienia',
  notNow: 'Nie teraz',
};
