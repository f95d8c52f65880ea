import type { Report, ReportRow } from '@/domain/report';
import { weeksOf } from '@/domain/time/calendar';
import { dayAt, timeAt, type Zone } from '@/domain/time/zone';

import { reportFileName } from './fileName';
import { markup, type Markup } from './markup';
import { reportStyle } from './style';
import { endTimeOf, footnotes, headerDetails, remarksOn } from './wording';
import { formatDay, formatMonth } from '../i18n/dates';
import { formatDuration } from '../i18n/durations';
import { formatMoney } from '../i18n/money';
import type { Translate } from '../i18n/translate';

export function reportAsHtml(t: Translate, report: Report): string {
  const footer = `${report.profile.fullName}, ${formatMonth(t, report.month)}`;
  // A browser names the printed file after the title.
  return markup`<!doctype html>
<html lang="${t.language}">
<head>
  <meta charset="utf-8">
  <title>${reportFileName(report)}</title>
  <style>${{ source: reportStyle(footer) }}</style>
</head>
<body>
  <h1>${t('report.title')}</h1>
  ${details(t, report)}
  <h2>${t('report.totals')}</h2>
  ${totalsTable(t, report)}
  ${footnotes(t, report).map((note) => markup`<p>${note}</p>`)}
  <h2>${t('report.byDay')}</h2>
  ${report.rows.length === 0 ? markup`<p>${t('report.noWork')}</p>` : weekTables(t, report)}
</body>
</html>`.source;
}

function details(t: Translate, report: Report): Markup {
  const month = formatMonth(t, report.month);
  const madeOn = `${formatDay(t, dayAt(report.madeAt, report.zone), 'date')},`;
  const pairs = headerDetails(t, report, { month, madeOn });
  return markup`<dl>${pairs.map(([name, value]) => markup`<div><dt>${name}</dt><dd>${value}</dd></div>`)}</dl>`;
}

function totalsTable(t: Translate, report: Report): Markup {
  const rows = report.totals.map(({ workplace, minutes, rateInGrosze, grosze }) =>
    cells([
      workplace.name,
      formatDuration(minutes),
      formatMoney(t, rateInGrosze),
      formatMoney(t, grosze),
    ]),
  );
  const total = [
    t('report.total'),
    formatDuration(report.minutes),
    '',
    formatMoney(t, report.grosze),
  ];
  return markup`<table class="totals">
    ${heads([t('entries.workplace'), t('report.hours'), t('report.rate'), t('report.earnings')])}
    <tbody>${rows}</tbody>
    <tfoot>${cells(total)}</tfoot>
  </table>`;
}

/** iOS does not repeat a table's head on a new page. One table a week puts a head on every page. */
function weekTables(t: Translate, { month, rows, zone }: Report): Markup[] {
  const names = [
    t('report.date'),
    t('entries.workplace'),
    t('entries.start'),
    t('entries.end'),
    t('report.hours'),
    t('report.origin'),
    t('report.remarks'),
  ];
  return weeksOf(month)
    .map((week) => rows.filter((row) => week.includes(row.day)).map((row) => dayRow(t, row, zone)))
    .filter((week) => week.length > 0)
    .map((week) => markup`<table class="rows">${heads(names)}<tbody>${week}</tbody></table>`);
}

function dayRow(t: Translate, row: ReportRow, zone: Zone): Markup {
  return cells([
    formatDay(t, row.day, 'short'),
    row.workplace.name,
    timeAt(row.start, zone),
    endTimeOf(row, zone),
    formatDuration(row.minutes),
    t(`entries.${row.origin}`),
    remarksOn(t, row),
  ]);
}

function heads(names: string[]): Markup {
  return markup`<thead><tr>${names.map((name) => markup`<th>${name}</th>`)}</tr></thead>`;
}

function cells(texts: string[]): Markup {
  return markup`<tr>${texts.map((text) => markup`<td>${text}</td>`)}</tr>\n`;
}
