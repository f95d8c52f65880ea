import type { Polish } from '../textTypes';

export const en = {
  unreadableTitle: 'Doba cannot open your data',
  unreadableText:
    'Nothing has been deleted. Check that the phone has free space, and try again. Do not uninstall Doba: that would delete your hours.',
  fromNewerVersionTitle: 'Your data is from a newer Doba',
  fromNewerVersionText: 'Update Doba to open it. Nothing has been changed or deleted.',
  crashTitle: 'Something went wrong',
  crashText:
    'This screen could not be shown. Your saved hours are safe, and running work is still counted.',
  backHome: 'Back to Home',
  damagedTitle: 'Doba’s data file is damaged',
  damagedNotSaved: 'Could not save, because the data file is damaged. Nothing was changed.',
  backUpFirst: 'Back up first',
  allReadable: 'All your entries can still be read. Back them up now, and you will lose none.',
  partlyReadable:
    'Some of your data can no longer be read. Back up the rest now. After you restore it, merge an earlier backup to fill the gaps.',
  needsScreenLock: 'A PIN is set, so this backup needs the phone’s screen lock.',
  newFile: 'Start with a new file',
  newFileText:
    'The damaged file stays on this phone, but Doba stops using it. You can then restore a backup or start empty.',
  setAside: 'Set the file aside',
  setAsideTitle: 'Set the damaged file aside?',
  setAsideMessage:
    'Doba will be empty, and only a backup can bring your entries back. If you have a PIN, it stays.',
  notSetAside: 'Could not set the file aside. Try again.',
  notNow: 'Not now',
} as const;

export const pl: Polish<typeof en> = {
  unreadableTitle: 'Doba nie może otworzyć Twoich danych',
  unreadableText:
    'Nic nie zostało usunięte. Sprawdź, czy w telefonie jest wolne miejsce, i spróbuj ponownie. Nie odinstalowuj Doby: to usunęłoby Twoje godziny.',
  fromNewerVersionTitle: 'Dane pochodzą z nowszej wersji aplikacji',
  fromNewerVersionText:
    'Zaktualizuj Dobę, aby je otworzyć. Nic nie zostało zmienione ani usunięte.',
  crashTitle: 'Coś poszło nie tak',
  crashText:
    'Nie udało się wyświetlić tego ekranu. Zapisane godziny są bezpieczne, a trwająca praca nadal się liczy.',
  backHome: 'Wróć na ekran główny',
  damagedTitle: 'Plik z danymi Doby jest uszkodzony',
  damagedNotSaved: 'Nie udało się zapisać, bo plik z danymi jest uszkodzony. Nic nie zmieniono.',
  backUpFirst: 'Najpierw zrób kopię',
  allReadable: 'Wszystkie wpisy nadal da się odczytać. Zrób teraz kopię, a żadnego nie stracisz.',
  partlyReadable:
    'Części danych nie da się już odczytać. Zrób teraz kopię pozostałych. Po jej przywróceniu scal wcześniejszą kopię, aby uzupełnić braki.',
  needsScreenLock: 'Ustawiono PIN, więc ta kopia wymaga potwierdzenia blokadą ekranu.',
  newFile: 'Zacznij z nowym plikiem',
  newFileText:
    'Uszkodzony plik zostanie w telefonie, ale Doba przestanie go używać. Potem możesz przywrócić kopię lub zacząć od zera.',
  setAside: 'Odłóż plik',
  setAsideTitle: 'Odłożyć uszkodzony plik?',
  setAsideMessage:
    'Doba będzie pusta, a wpisy da się odzyskać tylko z kopii zapasowej. Jeśli masz PIN, zostanie zachowany.',
  notSetAside: 'Nie udało się odłożyć pliku. Spróbuj ponownie.',
  notNow: 'Nie teraz',
};
