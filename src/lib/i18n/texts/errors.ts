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
};
