import { fireEvent, screen } from '@testing-library/react-native';

import { anEntry, at, aTemplate, CLINIC, FULL_DUTY, WARD } from '@test/builders';
import {
  control,
  enter,
  enterTimes,
  field,
  openApp,
  openTab,
  pressBack,
  tap,
  wait,
} from '@test/screens';

const NOW = '2026-11-03T12:00';
const monday = anEntry({ start: '2026-10-05T08:00', end: '2026-10-05T16:00' });

async function adding(contents) {
  const phone = await openApp(NOW, contents);
  await openTab('log');
  await tap('Add entry');
  return phone;
}

async function editing(entry, now = NOW, contents = {}) {
  const phone = await openApp(now, { entries: [entry], ...contents });
  await openTab('log');
  await tap(/live/);
  return phone;
}

const duration = () => screen.getByTestId('duration');

it.each([
  ['2026-10-24', '25 h', /Clocks went back at 03:00/],
  ['2026-03-28', '23 h', /Clocks went forward at 02:00/],
])('fills a 24 h duty on %s, and shows %s with the reason', async (day, hours, reason) => {
  await adding({ templates: [FULL_DUTY] });
  enterTimes(`${day}T12:00`, `${day}T13:00`);

  await tap('24 h duty 08:00–08:00, 24 h');

  expect(field('End time')).toHaveDisplayValue('08:00');
  expect(duration()).toHaveTextContent(hours);
  expect(screen.getByText(reason)).toBeOnTheScreen();
});

it.each([
  ['first', '+02:00', '4 h 30 min'],
  ['second', '+01:00', '3 h 30 min'],
])('keeps a start in the %s 02:30 when the end changes', async (_, offset, expected) => {
  await editing(anEntry({ start: `2026-10-25T02:30${offset}`, end: '2026-10-25T05:00' }));

  enter('End time', '06:00');
  await tap('Save');

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it('does not save a repeated time until the user says which', async () => {
  const phone = await adding();

  enterTimes('2026-10-25T02:30', '2026-10-25T06:00');
  await tap('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(/02:30 happens twice/);
  expect(await phone.entries()).toEqual([]);
});

it('counts from the 02:30 that the user chooses', async () => {
  await adding();

  enterTimes('2026-10-25T02:30', '2026-10-25T06:00');
  await tap('02:30 winter time');

  expect(duration()).toHaveTextContent('3 h 30 min');
});

it('refuses the missing hour with the reason', async () => {
  await adding();

  enterTimes('2026-03-29T02:30', '2026-03-29T06:00');
  await tap('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(
    '02:30 does not exist on Sun 29 Mar: the clocks go forward that night.',
  );
});

it('leaves a winter start alone when its end is changed in summer', async () => {
  const phone = await editing(
    anEntry({ start: '2026-03-01T15:00', end: '2026-03-01T16:00' }),
    '2026-07-10T12:00',
  );

  enter('End time', '17:00');
  await tap('Save');

  expect(await phone.entries()).toMatchObject([
    { start: at('2026-03-01T15:00+01:00'), end: at('2026-03-01T17:00+01:00') },
  ]);
});

it('keeps the origin and both instants when only the note changes', async () => {
  const entry = anEntry({ start: '2026-10-25T02:40+02:00', end: '2026-10-25T02:10+01:00' });
  const phone = await editing(entry);

  enter('Note', 'Busy');
  await tap('Save');

  expect(await phone.entries()).toEqual([
    { ...entry, note: 'Busy', updatedAt: expect.any(Number) },
  ]);
});

it('says that an entry ending in the future counts in full', async () => {
  await adding();

  enterTimes('2026-11-03T08:00', '2026-11-03T20:00');

  expect(screen.getByText('This entry ends in the future. It counts in full.')).toBeOnTheScreen();
});

it.each([0, 50, 300])('saves once for two taps %i ms apart', async (gap) => {
  const phone = await adding();
  const statements = phone.sqlite.recordStatements();
  // A slow disk keeps the editor on screen for the second tap.
  const { runAsync } = phone.sqlite.connection;
  phone.sqlite.connection.runAsync = (...args) =>
    new Promise((resolve) => setTimeout(() => resolve(runAsync(...args)), 400));

  fireEvent.press(control('Save'));
  await wait(gap);
  await tap('Save');

  expect(statements.filter(({ sql }) => sql === 'COMMIT')).toHaveLength(1);
});

it('keeps what was typed when the write fails', async () => {
  const phone = await editing(monday);
  enter('Note', 'Busy');
  phone.sqlite.failNextWrite();

  await tap('Save');

  expect(field('Note')).toHaveDisplayValue('Busy');
});

it('edits a running entry without stopping it', async () => {
  const phone = await editing(anEntry({ start: '2026-11-03T08:00' }));

  await tap('Workplace');
  await tap('Clinic');
  await tap('Save');

  expect(await phone.entries()).toMatchObject([
    { workplaceId: CLINIC.id, end: null, origin: 'edited' },
  ]);
});

it('gives a running entry an end', async () => {
  const phone = await editing(anEntry({ start: '2026-11-03T08:00' }));

  await tap('Set an end');
  enter('End time', '10:00');
  await tap('Save');

  expect(await phone.entries()).toMatchObject([{ end: at('2026-11-03T10:00') }]);
});

it('proposes the template’s end for work that was left running overnight', async () => {
  await editing(anEntry({ start: '2026-11-02T07:30' }));

  await tap('Set an end');

  expect(duration()).toHaveTextContent('7 h 35 min');
});

it('gives a new entry the usual hours of the workplace that is chosen', async () => {
  await adding({ templates: [FULL_DUTY, aTemplate({ workplaceId: CLINIC.id, durationMin: 180 })] });

  await tap('Workplace');
  await tap('Clinic');

  expect(duration()).toHaveTextContent('3 h');
});

it('keeps picked times when another workplace is chosen', async () => {
  await adding();
  enter('End time', '12:30');

  await tap('Workplace');
  await tap('Clinic');

  expect(duration()).toHaveTextContent('5 h');
});

it('keeps an entry at its deleted workplace', async () => {
  await editing(monday, NOW, { workplaces: [{ ...WARD, deletedAt: 1 }, CLINIC] });

  await tap('Workplace');

  expect(control('Ward A (deleted)')).toBeChecked();
});

it('deletes nothing when the user says no', async () => {
  const phone = await editing(monday);
  phone.saysYes = false;

  await tap('Delete entry');

  expect(await phone.entries()).toEqual([monday]);
});

it('stays when the user will not discard their changes', async () => {
  const phone = await editing(monday);
  phone.saysYes = false;
  enter('Note', 'Busy');

  await pressBack();

  expect(phone.questions).toMatchObject([{ title: 'Discard your changes?' }]);
  expect(field('Note')).toHaveDisplayValue('Busy');
});

it('asks nothing on leaving without changes', async () => {
  const phone = await editing(monday);

  await tap('Back');

  expect(phone.questions).toEqual([]);
  expect(screen.queryByText('Edit entry')).toBeNull();
});
