import { screen } from '@testing-library/react-native';

import { aShift, WARD } from '@test/builders';
import { aReport } from '@test/reports';
import { enter, openApp, tap } from '@test/screens';

const ward = { ...WARD, hourlyRate: 220 };
const entries = [
  aShift('2026-10-05T08:00', 50),
  aShift('2026-10-12T08:00', 50),
  aShift('2026-11-01T08:00', 10),
];

async function changeRateOn2November(...choices) {
  const phone = await openApp('2026-11-02T12:00', { workplaces: [ward], entries });
  for (const name of ['Settings', 'Workplaces', 'Ward A']) await tap(name);
  enter('Hourly rate in PLN', '250');
  for (const name of [...choices, 'Save']) await tap(name);
  return phone;
}

async function earnings(phone) {
  const stored = await phone.stored();
  return ['2026-10', '2026-11'].map((month) => aReport(stored, { month }).grosze / 100);
}

it('leaves October at the old rate', async () => {
  expect(await earnings(await changeRateOn2November())).toEqual([22_000, 2500]);
});

it.each(['October 2026', 'All months'])('corrects October too from “%s”', async (choice) => {
  expect(await earnings(await changeRateOn2November(choice))).toEqual([25_000, 2500]);
});

it('shows the earlier rate in the form', async () => {
  await changeRateOn2November();

  await tap('Ward A');

  expect(screen.getByText('October 2026 and before: 220.00 PLN')).toBeOnTheScreen();
});

it('can move a saved raise back a month', async () => {
  const phone = await changeRateOn2November();

  for (const name of ['Ward A', 'October 2026', 'Save']) await tap(name);

  expect(await earnings(phone)).toEqual([25_000, 2500]);
});
