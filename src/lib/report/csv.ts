import { unparse } from 'papaparse';

import type { Report } from '@/domain/report';
import { dayAt, timeAt } from '@/domain/time/zone';

import { endTimeOf, footnotes, headerDetails, namedTotals, remarksOn } from './wording';
import { NO_AMOUNT } from '../i18n/money';
import { nameWorkplace } from '../i18n/names';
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
    nameWorkplace(t, row.workplace),
    timeAt(row.start, zone),
    endTimeOf(row, zone),
    row.minutes,
    hours(row.minutes),
    t(`entries.${row.origin}`),
    remarksOn(t, row, zone),
  ]);
  return [heads, ...cells];
}

/** The blanks keep the workplace, minutes and hours in their columns, and money in its own. */
function totalLines(t: Translate, report: Report) {
  const heads = [
    t('report.totals'),
    t('entries.workplace'),
    '',
    '',
    t('report.minutes'),
    t('report.hours'),
    '',
    '',
    `${t('report.rate')} (PLN)`,
    `${t('report.earnings')} (PLN)`,
  ];
  const cells = namedTotals(t, report).map(({ name, minutes, rateInGrosze, grosze }) => {
    const money = [amount(rateInGrosze), amount(grosze)];
    return ['', name, '', '', minutes, hours(minutes), '', '', ...money];
  });
  return [heads, ...cells];
}

/** With four decimals, a month's rows add up to within seconds of its total. */
function hours(minutes: number): string {
  return withDecimalComma(minutes / 60, 4);
}

function amount(grosze: number | null): string {
  return grosze === null ? NO_AMOUNT : withDecimalComma(grosze / 100, 2);
}

/** A spreadsheet that splits on semicolons expects a comma, whatever the language. */
function withDecimalComma(value: number, decimals: number): string {
  return value.toFixed(decimals).replace('.', ',');
}
