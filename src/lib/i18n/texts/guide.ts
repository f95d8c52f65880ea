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
  notificationTitle: 'See that work is running',
  notificationText:
    'A silent notification shows while you work. Its Stop button ends the work without opening Doba.',
  example: 'Example of the notification',
  notNow: 'Not now',
  addAnother: 'Add another workplace',
  whereElse: 'Where else do you work?',
  added: 'Added so far',
  notificationTextIos: 'A silent notification shows while you work. Touch and hold it to stop.',
  notificationsOff: 'Notifications are off. You can turn them on in Settings.',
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
  notificationTitle: 'Powiadomienie w czasie pracy',
  notificationText:
    'W czasie pracy widać ciche powiadomienie. Przycisk Stop kończy pracę bez otwierania Doby.',
  example: 'Przykład powiadomienia',
  notNow: 'Nie teraz',
  addAnother: 'Dodaj kolejne miejsce pracy',
  whereElse: 'Gdzie jeszcze pracujesz?',
  added: 'Już dodane',
  notificationTextIos:
    'W czasie pracy widać ciche powiadomienie. Dotknij go i przytrzymaj, aby zakończyć pracę.',
  notificationsOff: 'Powiadomienia są wyłączone. Możesz je włączyć w Ustawieniach.',
};
