import { unparse } from 'papaparse';

import type { Report } from '@/domain/report';
import { dayAt, timeAt } from '@/domain/time/zone';

import { endTimeOf, footnotes, headerDetails, remarksOn } from './wording';
import { NO_AMOUNT } from '../i18n/money';
import type { Translate } from '../i18n/translate';

/** Without it, Excel does not read the file as UTF-8. */
const BOM = '\uFEFF';
/** papaparse's own pattern misses a formula that has a line break in it. */
const LOOKS_LIKE_FORMULA = /^[=+\-@\t\r]/;

export function reportAsCsv(t: Translate, report: Report): string {
  const lines = [
    [t('report.title')],
    ...headerDetails(t, report, { month: report.month, madeOn: dayAt(report.madeAt, report.zone) }),
    [],
    ...rowLines(t, report),
    [],
    ...totalLines(t, report),
    [],
    ...footnotes(t, report).map((note) => [note]),
  ];
  return `${BOM}${unparse(lines, { delimiter: ';', escapeFormulae: LOOKS_LIKE_FORMULA })}\r\n`;
}

function rowLines(t: Translate, { rows, zone }: Report) {
  const heads = [
    t('report.date'),
    t('entries.workplace'),
    t('entries.start'),
    t('entries.end'),
    t('report.minutes'),
    t('report.hours'),
    t('report.origin'),
    t('report.remarks'),
  ];
  const cells = rows.map((row) => [
    row.day,
    row.workplace.name,
    timeAt(row.start, zone),
    endTimeOf(row, zone),
    row.minutes,
    hours(row.minutes),
    t(`entries.${row.origin}`),
    remarksOn(t, row),
  ]);
  return [heads, ...cells];
}

function totalLines(t: Translate, report: Report) {
  const heads = [
    t('entries.workplace'),
    t('report.minutes'),
    t('report.hours'),
    `${t('report.rate')} (PLN)`,
    `${t('report.earnings')} (PLN)`,
  ];
  const cells = report.totals.map(({ workplace, minutes, rateInGrosze, grosze }) => [
    workplace.name,
    minutes,
    hours(minutes),
    amount(rateInGrosze),
    amount(grosze),
  ]);
  return [
    heads,
    ...cells,
    [t('report.total'), report.minutes, hours(report.minutes), '', amount(report.grosze)],
  ];
}

function hours(minutes: number): string {
  return withDecimalComma(minutes / 60);
}

function amount(grosze: number | null): string {
  return grosze === null ? NO_AMOUNT : withDecimalComma(grosze / 100);
}

/** A spreadsheet that splits on semicolons expects a comma, whatever the language. */
function withDecimalComma(value: number): string {
  return value.toFixed(2).replace('.', ',');
}
