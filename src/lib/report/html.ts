import type { Report, ReportRow } from '@/domain/report';
import { dayAt, timeAt, type Zone } from '@/domain/time/zone';

import { reportFileName } from './fileName';
import { markup, type Markup } from './markup';
import { paginate, rowHeight } from './pages';
import { reportStyle } from './style';
import {
  endTimeOf,
  footnotes,
  headerDetails,
  namedTotals,
  remarksOn,
  type NamedTotal,
} from './wording';
import { formatDay, formatMonth } from '../i18n/dates';
import { formatDuration } from '../i18n/durations';
import { formatMoney } from '../i18n/money';
import { nameWorkplace } from '../i18n/names';
import type { Translate } from '../i18n/translate';

interface Column<Row> {
  /** The CSS class of its cells. */
  name: string;
  head: string;
  text: (row: Row) => string;
}

export function reportAsHtml(t: Translate, report: Report): string {
  const totals = namedTotals(t, report);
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
  ${totalsTable(t, totals)}
  <h2>${t('report.byDay')}</h2>
  ${report.rows.length === 0 ? markup`<p>${t('report.noWork')}</p>` : dayTables(t, report, totals)}
  <footer>${footnotes(t, report).join(' ')}</footer>
</body>
</html>`.source;
}

function details(t: Translate, report: Report): Markup {
  const month = formatMonth(t, report.month);
  const madeOn = `${formatDay(t, dayAt(report.madeAt, report.zone), 'date')},`;
  const pairs = headerDetails(t, report, { month, madeOn });
  return markup`<dl>${pairs.map(([name, value]) => markup`<div><dt>${name}</dt><dd>${value}</dd></div>`)}</dl>`;
}

function totalsTable(t: Translate, totals: NamedTotal[]): Markup {
  const columns: Column<NamedTotal>[] = [
    { name: 'workplace', head: t('entries.workplace'), text: (total) => total.name },
    { name: 'hours', head: t('report.hours'), text: (total) => formatDuration(total.minutes) },
    { name: 'money', head: t('report.rate'), text: (total) => formatMoney(t, total.rateInGrosze) },
    { name: 'money', head: t('report.earnings'), text: (total) => formatMoney(t, total.grosze) },
  ];
  const rows = totals.map((total) => markup`<tr>${cells(columns, total)}</tr>\n`);
  return table('totals', columns, rows);
}

function dayTables(t: Translate, report: Report, totals: NamedTotal[]): Markup[] {
  // A single workplace is already named above the rows.
  const showsWorkplace = report.totals.length > 1;
  const columns = dayColumns(t, report.zone).filter(
    ({ name }) => showsWorkplace || name !== 'workplace',
  );
  const rows = report.rows.map((row) => {
    const height = rowHeight(showsWorkplace ? nameWorkplace(t, row.workplace) : '');
    return {
      height,
      html: markup`<tr style="height: ${String(height)}pt">${cells(columns, row)}</tr>\n`,
    };
  });
  const totalNames = totals.map(({ name }) => name);
  const pages = paginate(rows, totalNames).map((page) => page.map(({ html }) => html));
  return pages.map((page) => table('days', columns, page));
}

function dayColumns(t: Translate, zone: Zone): Column<ReportRow>[] {
  return [
    { name: 'date', head: t('report.date'), text: (row) => formatDay(t, row.day, 'short') },
    {
      name: 'workplace',
      head: t('entries.workplace'),
      text: (row) => nameWorkplace(t, row.workplace),
    },
    { name: 'start', head: t('entries.start'), text: (row) => timeAt(row.start, zone) },
    { name: 'end', head: t('entries.end'), text: (row) => endTimeOf(row, zone) },
    { name: 'hours', head: t('report.hours'), text: (row) => formatDuration(row.minutes) },
    { name: 'origin', head: t('report.origin'), text: (row) => t(`entries.${row.origin}`) },
    { name: 'remarks', head: t('report.remarks'), text: (row) => remarksOn(t, row, zone) },
  ];
}

function table<Row>(className: string, columns: Column<Row>[], rows: Markup[]): Markup {
  const heads = columns.map(({ name, head }) => markup`<th class="${name}">${head}</th>`);
  return markup`<table class="${className}"><thead><tr>${heads}</tr></thead><tbody>${rows}</tbody></table>`;
}

function cells<Row>(columns: Column<Row>[], row: Row): Markup[] {
  return columns.map(({ name, text }) => markup`<td class="${name}">${text(row)}</td>`);
}
