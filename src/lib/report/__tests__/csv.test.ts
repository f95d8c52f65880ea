import { parse } from 'papaparse';

import { daysFromTo } from '@/domain/time/calendar';
import { OCTOBER } from '@test/backups';
import { anEntry, WARD } from '@test/builders';
import { aReport } from '@test/reports';

import { createTranslate } from '../../i18n/translate';
import { reportAsCsv } from '../csv';

const csvOf = (request) => reportAsCsv(createTranslate('en'), aReport(OCTOBER, request));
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
    '25,0000',
    'live',
    'continues, clock change +1 h',
  ]);
});

it('totals the month with decimal commas', () => {
  expect(csvOf()).toContain(';Total;;;6455;107,5833;;;–;19353,29');
});

it('gives each kind of figure a column of its own', () => {
  const heads = linesOf().filter((line) => line.includes('Minutes'));

  expect(heads.map((line) => line.slice(4))).toEqual([
    ['Minutes', 'Hours', 'Recorded', 'Remarks'],
    ['Minutes', 'Hours', '', '', 'Hourly rate (PLN)', 'Earnings (PLN)'],
  ]);
});

it('has 22 ward days add up to their total of 166,83 hours', () => {
  const entries = daysFromTo('2026-10-01', '2026-10-22').map((day) =>
    anEntry({ start: `${day}T07:30`, end: `${day}T15:05` }),
  );
  const csv = reportAsCsv(createTranslate('en'), aReport({ workplaces: [WARD], entries }));

  const rows = parse(csv, { delimiter: ';' }).data.filter(([date]) => date.startsWith('2026-10-'));
  const sum = rows.reduce((hours, row) => hours + Number(row[5].replace(',', '.')), 0);

  expect(sum).toBeCloseTo(166.83, 2);
});

it('keeps a name that looks like a formula as text', () => {
  expect(linesOf().flat()).toContain("'=Clinic <b> (deleted)");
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
  expect(csvOf({ month: '2026-01' })).toContain(';Total;;;0;0,0000;');
});

it('marks running work', () => {
  const entries = [{ ...OCTOBER.entries[1], end: null }];
  const report = aReport({ ...OCTOBER, entries }, { now: '2026-10-05T10:00' });

  expect(reportAsCsv(createTranslate('en'), report)).toContain(
    '07:30;10:00;150;2,5000;live;running',
  );
});

it('says which of the two 02:30s a row means', () => {
  const entries = [anEntry({ start: '2026-10-25T02:30+01:00', end: '2026-10-25T07:00' })];

  expect(reportAsCsv(createTranslate('en'), aReport({ workplaces: [WARD], entries }))).toContain(
    '02:30 winter time',
  );
});
