import type { Polish } from '../textTypes';

export const en = {
  unreadable: 'The file could not be read. Copy it to this device and try again.',
  tooLarge: 'The file is not a Doba backup: it is larger than %{megabytes} MB, the limit for one.',
  notUtf8:
    'The file is not a Doba backup. Look for one named doba-backup, with a date. If this is that file, it is no longer UTF-8 text: save it again as UTF-8.',
  notJson:
    'The file is not a Doba backup. Look for one named doba-backup, with a date. If this is that file, it is no longer valid JSON, and may have been cut short.',
  notBackup: 'The file is not a Doba backup.',
  newerVersion: 'The backup is in a newer format (version %{version}). Update Doba to open it.',
  file: 'The backup',
  workplaces: 'Workplace %{position}',
  templates: 'Template %{position}',
  entries: 'Entry %{position}',
  badField: '%{record} has a missing or wrong “%{field}”.',
  notRecord: '%{record} has no fields.',
  repeatedId: '%{record} repeats the id of an earlier one.',
  unknownWorkplace: '%{record} belongs to a workplace that is not in the file.',
  timestamp: 'It must be a time with its offset, like 2026-10-05T05:30:00Z.',
  end: 'It must be a time with its offset, from 1 min to %{hours} h after the start.',
  oneOf: 'It must be one of: %{choices}.',
  version: 'It must be the number %{version}.',
  earlierRates:
    'Each needs an “untilMonth” of its own, like 2026-10, and an “hourlyRate” that is a number or null.',
} as const;

export const pl: Polish<typeof en> = {
  unreadable: 'Nie udało się odczytać pliku. Skopiuj go na to urządzenie i spróbuj ponownie.',
  tooLarge:
    'Ten plik nie jest kopią zapasową Doby: ma ponad %{megabytes} MB, czyli więcej, niż może mieć kopia.',
  notUtf8:
    'Ten plik nie jest kopią zapasową Doby. Poszukaj pliku o nazwie doba-backup z datą. Jeśli to ten plik, nie jest już tekstem UTF-8: zapisz go ponownie w UTF-8.',
  notJson:
    'Ten plik nie jest kopią zapasową Doby. Poszukaj pliku o nazwie doba-backup z datą. Jeśli to ten plik, nie jest już poprawnym plikiem JSON i może być niepełny.',
  notBackup: 'Ten plik nie jest kopią zapasową Doby.',
  newerVersion: 'Kopia ma nowszy format (wersja %{version}). Zaktualizuj Dobę, aby ją otworzyć.',
  file: 'Kopia zapasowa',
  workplaces: 'Miejsce pracy nr %{position}',
  templates: 'Szablon nr %{position}',
  entries: 'Wpis nr %{position}',
  badField: '%{record} ma brakujące lub błędne pole „%{field}”.',
  notRecord: '%{record} nie ma żadnych pól.',
  repeatedId: '%{record} ma powtórzony identyfikator.',
  unknownWorkplace: '%{record} należy do miejsca pracy, którego nie ma w pliku.',
  timestamp: 'Musi to być czas ze strefą, na przykład 2026-10-05T05:30:00Z.',
  end: 'Musi to być czas ze strefą, od 1 min do %{hours} h po początku.',
  oneOf: 'Dozwolone wartości: %{choices}.',
  version: 'Musi to być liczba %{version}.',
  earlierRates:
    'Każda pozycja musi mieć inny „untilMonth”, na przykład 2026-10, oraz „hourlyRate” będące liczbą lub null.',
};
