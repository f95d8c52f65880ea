import { screen } from '@testing-library/react-native';

import { anEntry, at, aTemplate, FULL_DUTY, NIGHT_DUTY, WARD_DAY } from '@test/builders';
import { control, enter, enterTimes, openApp, openTab, tap } from '@test/screens';

const duration = () => screen.getByTestId('duration');

async function openLog(contents) {
  const phone = await openApp('2026-11-03T07:25', contents);
  await openTab('log');
  return phone;
}

it('saves a night from its two times alone', async () => {
  const phone = await openLog();
  await tap('Add entry');

  enter('Start time', '22:00');
  enter('End time', '06:00');
  await tap('Save');

  expect(await phone.entries()).toMatchObject([
    { start: at('2026-11-02T22:00'), end: at('2026-11-03T06:00') },
  ]);
});

it('keeps a picked end date when the start date is corrected', async () => {
  await openLog();
  await tap('Add entry');
  enterTimes('2026-09-02T20:00', '2026-09-03T08:00');

  enter('Start date', '2026-09-01');

  expect(duration()).toHaveTextContent('36 h');
});

it('ends yesterday’s running work yesterday', async () => {
  await openLog({ templates: [], entries: [anEntry({ start: '2026-11-02T07:46' })] });
  await tap(/live/);

  await tap('Set an end');
  enter('End time', '15:05');

  expect(duration()).toHaveTextContent('7 h 19 min');
});

it('tells apart two templates that differ only in length', async () => {
  const duties = [1440, 2880].map((durationMin) => aTemplate({ label: 'Duty', durationMin }));
  await openLog({ templates: duties });
  await tap('Add entry');

  await tap('Duty 07:30–07:30, 48 h');

  expect(duration()).toHaveTextContent('48 h');
});

it('opens on the next free template on a day of long ago', async () => {
  await openLog({ templates: [WARD_DAY, FULL_DUTY, NIGHT_DUTY] });
  await openTab('calendar');
  for (let month = 11; month > 8; month -= 1) await tap('Previous month');
  await tap(/Monday 3 August/);
  await tap('Add entry');
  await tap('Save');

  await tap('Add entry');

  expect(control(/^Night duty/)).toBeChecked();
});
