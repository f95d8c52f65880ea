import type { Polish } from '../textTypes';

export const en = {
  title: 'Backup',
  never: 'No backup yet',
  last: 'Last backup: %{date}',
  why: 'Your hours are only on this phone, and not in its cloud backup. Keep the file somewhere else, so that it survives a lost phone.',
  contents:
    'The file holds your workplaces, entries, notes and profile. Your PIN and the switches for notifications and workplace recognition are left out. Anyone who has the file can read it.',
  sentTitle: 'Did you save or send it?',
  sentMessage: 'Doba cannot tell what happened in the share sheet.',
  sentYes: 'Yes',
  sentNo: 'No',
  due: 'You have not backed up this month.',
  backUp: 'Back up',
  dismiss: 'Dismiss',
  share: 'Back up and share',
  tooLarge: 'No backup was made. Your data is over %{megabytes} MB, the limit for a backup.',
  save: 'Back up to a folder',
} as const;

export const pl: Polish<typeof en> = {
  title: 'Kopia zapasowa',
  never: 'Nie ma jeszcze kopii',
  last: 'Ostatnia kopia: %{date}',
  why: 'Twoje godziny są tylko w tym telefonie i nie trafiają do jego kopii w chmurze. Trzymaj plik w innym miejscu, aby przetrwał utratę telefonu.',
  contents:
    'Plik zawiera miejsca pracy, wpisy, notatki i Twoje dane. Nie ma w nim PIN-u ani przełączników powiadomień i rozpoznawania miejsca pracy. Może go odczytać każdy, kto go ma.',
  sentTitle: 'Czy plik został zapisany lub wysłany?',
  sentMessage: 'Doba nie wie, co stało się w oknie udostępniania.',
  sentYes: 'Tak',
  sentNo: 'Nie',
  due: 'W tym miesiącu nie ma jeszcze kopii zapasowej.',
  backUp: 'Zrób kopię',
  dismiss: 'Ukryj',
  share: 'Zrób kopię i udostępnij',
  tooLarge:
    'Nie utworzono kopii. Dane mają ponad %{megabytes} MB, czyli więcej, niż mieści kopia zapasowa.',
  save: 'Zapisz kopię w folderze',
};
