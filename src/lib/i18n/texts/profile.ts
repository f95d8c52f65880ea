import type { Polish } from '../textTypes';

export const en = {
  title: 'Profile',
  fullName: 'Full name',
  licenseNo: 'Licence number',
  hint: 'Your name and professional licence number appear in the header of your reports.',
  notSet: 'Name and licence number',
  saveAndExport: 'Save and export',
} as const;

export const pl: Polish<typeof en> = {
  title: 'Twoje dane',
  fullName: 'Imię i nazwisko',
  licenseNo: 'Numer PWZ',
  hint: 'Imię, nazwisko i numer prawa wykonywania zawodu pojawiają się w nagłówku raportów.',
  notSet: 'Imię, nazwisko i numer PWZ',
  saveAndExport: 'Zapisz i eksportuj',
};
