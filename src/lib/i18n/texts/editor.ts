import type { Polish } from '../textTypes';

export const en = {
  title: 'Doba backup editor',
  welcome: 'Correct a backup on this computer',
  stepExport: 'On your phone, open Settings, then Backup, and bring the file to this computer.',
  stepCorrect: 'Open it here, correct your entries, and save it.',
  stepRestore: 'On your phone, choose Restore a backup, then Merge.',
  open: 'Open a backup',
  openAnother: 'Open another backup',
  orDrop: 'or drop the file on this page',
  private: 'The file stays on this computer. This page cannot use the network.',
  save: 'Save backup',
  unsaved: 'Unsaved changes',
  downloaded:
    'Your browser is saving the corrected backup. On your phone, choose Restore a backup, then Merge.',
  zone: 'Times are in %{zone}',
  keys: 'Arrow keys move between days, and Page Up and Page Down between months.',
  goToDay: 'Go to day',
  edit: 'Edit',
  runningLocked:
    'This work was running when the backup was made, and is counted until then. Change it on your phone.',
  overlapInFile:
    '%{entry}. %{reason} Correct one of them: a phone will skip it, and here both are counted.',
  badDate: 'Enter a whole date.',
  badTime: 'Enter a time from 00:00 to 23:59.',
  report: 'PDF report',
  print: 'Print or save as PDF',
} as const;

export const pl: Polish<typeof en> = {
  title: 'Doba – edytor kopii zapasowych',
  welcome: 'Popraw kopię zapasową na tym komputerze',
  stepExport: 'W telefonie otwórz Ustawienia → Kopia zapasowa i przenieś plik na ten komputer.',
  stepCorrect: 'Otwórz go tutaj, popraw wpisy i zapisz.',
  stepRestore: 'W telefonie wybierz Przywróć kopię, a potem Scal.',
  open: 'Otwórz kopię',
  openAnother: 'Otwórz inną kopię',
  orDrop: 'albo upuść plik na tę stronę',
  private: 'Plik zostaje na tym komputerze. Ta strona nie może korzystać z sieci.',
  save: 'Zapisz kopię',
  unsaved: 'Niezapisane zmiany',
  downloaded:
    'Przeglądarka zapisuje poprawioną kopię. W telefonie wybierz Przywróć kopię, a potem Scal.',
  zone: 'Godziny w strefie %{zone}',
  keys: 'Strzałki zmieniają dzień, a Page Up i Page Down miesiąc.',
  goToDay: 'Przejdź do dnia',
  edit: 'Edytuj',
  runningLocked:
    'Ta praca trwała w chwili tworzenia kopii i jest policzona do tego momentu. Zmień ją w telefonie.',
  overlapInFile:
    '%{entry}. %{reason} Popraw jeden z nich: telefon go pominie, a tutaj liczą się oba.',
  badDate: 'Wpisz pełną datę.',
  badTime: 'Wpisz godzinę od 00:00 do 23:59.',
  report: 'Raport PDF',
  print: 'Drukuj lub zapisz jako PDF',
};
