import { daysFromTo } from '@/domain/time/calendar';
import { OCTOBER } from '@test/backups';
import { aShift, aWorkplace } from '@test/builders';
import { aReport } from '@test/reports';

import { createTranslate } from '../../i18n/translate';
import { reportAsHtml } from '../html';

const htmlOf = (request) => reportAsHtml(createTranslate('en'), aReport(OCTOBER, request));
const rowsOf = (request) =>
  htmlOf(request)
    .split('</tr>')
    .map((row) => row.match(/[^>]+(?=<\/td>)/g));

it('prints a workplace’s hours, rate and earnings', () => {
  expect(rowsOf()).toContainEqual(['Ward A', '31 h 35 min', '150.50 PLN', '4,753.29 PLN']);
});

it('prints the month’s total', () => {
  expect(rowsOf()).toContainEqual(['Total', '107 h 35 min', '–', '19,353.29 PLN']);
});

it('keeps a name that looks like HTML as text', () => {
  expect(rowsOf()).toContainEqual(['=Clinic &lt;b&gt; (deleted)', '3 h', '–', '–']);
});

it('keeps a name as text in the page footer’s CSS', () => {
  const html = htmlOf({ profile: { fullName: '"</style>', licenseNo: '1' } });

  expect(html).toContain(String.raw`content: "\22 \3c \2f style\3e `);
});

it('says that earnings are an estimate', () => {
  expect(htmlOf()).toContain('Earnings are an estimate at the month’s hourly rate.');
});

it('leaves notes out', () => {
  expect(htmlOf()).not.toContain('Dyżur');
});

it('gives an empty month a total of zero', () => {
  expect(rowsOf({ month: '2026-01' })).toContainEqual(['Total', '0 h', '–', '–']);
});

it('ends with the disclaimer', () => {
  expect(htmlOf()).toMatch(/for personal checking only.<\/footer>\s*<\/body>/);
});

it('writes złoty as zł in Polish', () => {
  expect(reportAsHtml(createTranslate('pl'), aReport(OCTOBER))).toContain('150,50 zł');
});

it('marks a deleted workplace wherever it names it', () => {
  expect(htmlOf()).not.toMatch(/=Clinic &lt;b&gt;(?! \(deleted\))/);
});

it('names the workplace only once in a report on it alone', () => {
  expect(htmlOf({ workplaceId: OCTOBER.workplaces[0].id }).match(/Ward A/g)).toHaveLength(1);
});

describe('the days’ tables, one for each page', () => {
  function rowsPerPage(names, lastDay) {
    const workplaces = names.map((name) => aWorkplace({ name }));
    const entries = daysFromTo('2026-10-01', lastDay).map((day, index) =>
      aShift(`${day}T08:00`, 8, workplaces[index % workplaces.length]),
    );
    const html = reportAsHtml(createTranslate('en'), aReport({ workplaces, entries }));
    const [, ...tables] = html.split('<table class="days"><thead>');
    return tables.map((table) => table.match(/08:00/g).length);
  }

  it('put 25 rows of short names under one head', () => {
    expect(rowsPerPage(['Ward A', 'Clinic'], '2026-10-25')).toEqual([25]);
  });

  it('fit a month of 60-character names on two pages', () => {
    expect(rowsPerPage(['a'.repeat(60), 'b'.repeat(60)], '2026-10-31')).toEqual([15, 16]);
  });
});
