import { OCTOBER } from '@test/backups';
import { anEntry, aShift, inWarsawAt, WARD } from '@test/builders';
import { aReport } from '@test/reports';

import { monthToReport } from '../report';
import { daysFromTo } from '../time/calendar';

it('totals each workplace of the sample October, the deleted one too', () => {
  const totals = aReport(OCTOBER).totals.map(({ workplace, minutes, grosze }) => [
    workplace.name,
    minutes,
    grosze,
  ]);

  expect(totals).toEqual([
    ['Łódź; "SOR"', 73 * 60, 1_460_000],
    ['Ward A', 31 * 60 + 35, 475_329],
    ['=Clinic <b>', 3 * 60, null],
  ]);
});

it('rounds money once, after summing the minutes', () => {
  const entries = daysFromTo('2026-10-01', '2026-10-20').map((day) =>
    anEntry({ start: `${day}T07:30`, end: `${day}T15:05` }),
  );

  expect(aReport({ workplaces: [{ ...WARD, hourlyRate: 150.5 }], entries }).grosze).toBe(2_282_583);
});

it('makes twenty ward days at 150 PLN 151 h 40 min and 22,750.00 PLN', () => {
  const entries = daysFromTo('2026-10-01', '2026-10-20').map((day) =>
    anEntry({ start: `${day}T07:30`, end: `${day}T15:05` }),
  );

  expect(aReport({ workplaces: [{ ...WARD, hourlyRate: 150 }], entries })).toMatchObject({
    minutes: 151 * 60 + 40,
    grosze: 2_275_000,
  });
});

it('covers only the chosen workplace', () => {
  expect(aReport(OCTOBER, { workplaceId: OCTOBER.workplaces[0].id }).minutes).toBe(31 * 60 + 35);
});

it('counts running work up to the moment of export', () => {
  const report = aReport(
    { workplaces: [WARD], entries: [anEntry({ start: '2026-10-05T07:30' })] },
    { now: '2026-10-05T10:00' },
  );

  expect(report.rows).toMatchObject([{ minutes: 150, isRunning: true }]);
});

it('does not say that work continues when it ended at midnight', () => {
  const entries = [anEntry({ start: '2026-10-05T22:00', end: '2026-10-06T00:00' })];

  expect(aReport({ workplaces: [WARD], entries }).rows).toMatchObject([
    { endsAtMidnight: true, continues: false },
  ]);
});

it.each([
  ['rounds half a grosz up', 150.5, '08:03', 753],
  ['loses no grosz of a rate to floating point', 128.45, '09:00', 12_845],
])('%s', (_, hourlyRate, end, grosze) => {
  const entries = [anEntry({ start: '2026-10-05T08:00', end: `2026-10-05T${end}` })];

  expect(aReport({ workplaces: [{ ...WARD, hourlyRate }], entries }).grosze).toBe(grosze);
});

it.each([
  ['2026-11-01T00:00', '2026-10-20T08:00', '2026-10'],
  ['2026-11-10T23:59', '2026-10-20T08:00', '2026-10'],
  ['2026-11-11T00:00', '2026-10-20T08:00', '2026-11'],
  ['2026-11-03T12:00', '2026-11-01T00:00', '2026-11'],
  ['2027-01-02T12:00', '2026-12-31T20:00', '2026-12'],
])('at %s, after a shift from %s, the month to report is %s', (now, start, month) => {
  expect(monthToReport([aShift(start, 8)], inWarsawAt(now))).toBe(month);
});
