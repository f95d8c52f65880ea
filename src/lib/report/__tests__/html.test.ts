import { OCTOBER } from '@test/backups';
import { aWorkplace } from '@test/builders';
import { aReport } from '@test/reports';

import { translators } from '../../i18n/translate';
import { reportFileName } from '../fileName';
import { reportAsHtml } from '../html';

const htmlOf = (request) => reportAsHtml(translators.en, aReport(OCTOBER, request));
const cells = (...texts) => texts.map((text) => `<td>${text}</td>`).join('');

it('prints a workplace’s hours, rate and earnings', () => {
  expect(htmlOf()).toContain(cells('Ward A', '31 h 35 min', '150.50 PLN', '4,753.29 PLN'));
});

it('prints the month’s total', () => {
  expect(htmlOf()).toContain(cells('Total', '107 h 35 min', '', '19,353.29 PLN'));
});

it('keeps a name that looks like HTML as text', () => {
  expect(htmlOf()).toContain(cells('=Clinic &lt;b&gt;', '3 h', '–', '–'));
});

it('keeps a name as text in the page footer’s CSS', () => {
  const html = htmlOf({ profile: { fullName: '"</style>', licenseNo: '1' } });

  expect(html).toContain(String.raw`content: "\22 \3c \2f style\3e `);
});

it('says that earnings are an estimate', () => {
  expect(htmlOf()).toContain('Earnings are an estimate at today’s hourly rate.');
});

it('leaves notes out', () => {
  expect(htmlOf()).not.toContain('Dyżur');
});

it('gives an empty month a total of zero', () => {
  expect(htmlOf({ month: '2026-01' })).toContain(cells('Total', '0 h'));
});

it.each([
  ['Ward A', 'doba-2026-10-ward-a'],
  ['Łódź; "SOR"', 'doba-2026-10-lodz-sor'],
  ['../../etc', 'doba-2026-10-etc'],
  ['🏥', 'doba-2026-10'],
])('names the report of %s %s', (name, fileName) => {
  expect(reportFileName({ month: '2026-10', workplace: aWorkplace({ name }) })).toBe(fileName);
});
