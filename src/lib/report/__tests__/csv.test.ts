import { parse } from 'papaparse';

import { OCTOBER } from '@test/backups';
import { aReport } from '@test/reports';

import { translators } from '../../i18n/translate';
import { reportAsCsv } from '../csv';

const csvOf = (request) => reportAsCsv(translators.en, aReport(OCTOBER, request));
const linesOf = (request) => parse(csvOf(request), { delimiter: ';' }).data;

it('starts with a BOM', () => {
  expect(csvOf()[0]).toBe('\uFEFF');
});

it('has the user’s details and the zone in its header', () => {
  expect(linesOf().slice(1, 7)).toEqual([
    ['Full name', 'Test Doctor'],
    ['Licence number', '1234567'],
    ['Month', '2026-10'],
    ['Workplace', 'All workplaces'],
    ['Time zone', 'Europe/Warsaw'],
    ['Exported', '2026-11-03 10:00'],
  ]);
});

it('writes the 25-hour day as one row, with its workplace in one cell', () => {
  expect(linesOf()).toContainEqual([
    '2026-10-25',
    'Łódź; "SOR"',
    '00:00',
    '24:00',
    '1500',
    '25,00',
    'live',
    'continues, clock change +1 h',
  ]);
});

it('totals the month with decimal commas', () => {
  expect(linesOf()).toContainEqual(['Total', '6455', '107,58', '', '19353,29']);
});

it('keeps a name that looks like a formula as text', () => {
  expect(linesOf()).toContainEqual(["'=Clinic <b>", '180', '3,00', '–', '–']);
});

it('keeps a formula with a line break as text', () => {
  expect(linesOf({ profile: { fullName: '=1+\n1', licenseNo: '1' } })).toContainEqual([
    'Full name',
    "'=1+\n1",
  ]);
});

it('leaves notes out', () => {
  expect(csvOf()).not.toContain('Dyżur');
});

it('gives an empty month a total of zero', () => {
  expect(linesOf({ month: '2026-01' })).toContainEqual(['Total', '0', '0,00', '', '–']);
});

it('marks running work', () => {
  const entries = [{ ...OCTOBER.entries[1], end: null }];
  const report = aReport({ ...OCTOBER, entries }, { now: '2026-10-05T10:00' });

  expect(reportAsCsv(translators.en, report)).toContain('07:30;10:00;150;2,50;live;running');
});
