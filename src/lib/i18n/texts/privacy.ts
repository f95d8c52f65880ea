import type { Polish } from '../textTypes';

export const en = {
  title: 'Privacy',
  summary:
    'Doba collects nothing about you. It has no account, server, ads or analytics, and its makers cannot see your data.',
  storedTitle: 'What is stored',
  stored:
    'Your workplaces, entries, notes, name, licence number and settings are stored only on this phone. They are left out of its cloud backup.',
  sharedTitle: 'What leaves the phone',
  shared:
    'A report or a backup leaves Doba only when you save or share it. These files are not encrypted. If you search for an address, your phone’s maps service receives what you typed.',
  locationTitle: 'Location',
  location:
    'Your position is read only when you ask, and never in the background. It is never sent. It is stored only if you choose it as a workplace’s location.',
  pinTitle: 'PIN and notifications',
  pin: 'A PIN keeps other people out of the app, but does not encrypt your data. Notifications can show a workplace and its hours on the lock screen, and their Start and Stop need no PIN. You can turn them off in Settings.',
  deletingTitle: 'Deleting your data',
  deleting:
    'An entry or workplace that you delete stays on the phone and in backups, marked as deleted, so that a restore cannot bring it back. Uninstalling Doba erases all your records, except the files that you saved or shared.',
} as const;

export const pl: Polish<typeof en> = {
  title: 'Prywatność',
  summary:
    'Doba nie zbiera o Tobie żadnych danych. Nie ma konta, serwera, reklam ani analityki, a jej twórcy nie widzą Twoich danych.',
  storedTitle: 'Co jest zapisywane',
  stored:
    'Miejsca pracy, wpisy, notatki, imię i nazwisko, numer PWZ oraz ustawienia są zapisane tylko w tym telefonie. Nie trafiają do jego kopii w chmurze.',
  sharedTitle: 'Co opuszcza telefon',
  shared:
    'Raport lub kopia zapasowa opuszcza Dobę tylko wtedy, gdy je zapiszesz lub udostępnisz. Te pliki nie są szyfrowane. Gdy szukasz adresu, wpisany tekst trafia do usługi map telefonu.',
  locationTitle: 'Lokalizacja',
  location:
    'Lokalizacja jest odczytywana tylko na Twoje polecenie, nigdy w tle. Nie jest nigdzie wysyłana. Zostaje zapisana tylko wtedy, gdy wybierzesz ją jako lokalizację miejsca pracy.',
  pinTitle: 'PIN i powiadomienia',
  pin: 'PIN chroni aplikację przed innymi osobami, ale nie szyfruje danych. Powiadomienia mogą pokazywać miejsce i godziny pracy na ekranie blokady, a ich przyciski Start i Stop nie wymagają kodu PIN. Możesz je wyłączyć w Ustawieniach.',
  deletingTitle: 'Usuwanie danych',
  deleting:
    'Usunięte wpisy i miejsca pracy pozostają w telefonie i w kopiach, oznaczone jako usunięte, aby nie wróciły po przywróceniu kopii. Odinstalowanie Doby kasuje całą ewidencję poza plikami, które zostały zapisane lub udostępnione.',
};
