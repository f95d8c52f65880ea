import { fireEvent, screen } from '@testing-library/react-native';

import { anEntry, at, aTemplate, aWorkplace, WARD } from '@test/builders';
import {
  control,
  field,
  leaveUntil,
  openApp,
  pressBack,
  reopenApp,
  tap,
  wait,
} from '@test/screens';

const wardDay = anEntry({ start: '2026-10-05T07:30' });
const onWardAt = (time) => openApp(time, { entries: [wardDay] });

it('starts with one tap', async () => {
  await openApp('2026-10-05T07:50');

  await tap('Start Ward A from 07:30');

  expect(screen.getByTestId('elapsed')).toHaveTextContent('20 min');
});

it('offers the end of a night duty that ran past the usual start', async () => {
  await openApp('2026-10-06T07:55', {
    entries: [anEntry({ start: '2026-10-05T15:05', end: '2026-10-06T07:31' })],
  });

  await tap('Start Ward A from 07:31');

  expect(screen.getByTestId('elapsed')).toHaveTextContent('24 min');
});

it('leads from the Start sheet to adding a workplace', async () => {
  await openApp('2026-10-05T07:50');
  await tap('Start');

  await tap('Add a workplace');

  expect(field('Name')).toHaveDisplayValue('');
});

it('offers at most three workplaces for one tap', async () => {
  await openApp('2026-10-05T07:50', {
    workplaces: [WARD, aWorkplace(), aWorkplace(), aWorkplace()],
  });

  expect(screen.getAllByTestId('start-now')).toHaveLength(3);
});

it('offers yesterday evening’s start after midnight', async () => {
  await openApp('2026-10-06T00:20', { templates: [aTemplate({ startTime: '20:00' })] });

  await tap('Start');

  expect(control('Start Ward A from 20:00 yesterday')).toBeOnTheScreen();
});

it('closes the Start sheet with Android’s back button', async () => {
  await openApp('2026-10-05T07:50');
  await tap('Start');

  await pressBack();

  expect(screen.queryByText('Start work')).toBeNull();
});

it('keeps the Start sheet open and says so when the write fails', async () => {
  const phone = await openApp('2026-10-05T07:50');
  await tap('Start');
  phone.sqlite.failNextWrite();

  await tap('Start Clinic now');

  expect(screen.getByText('Start work')).toBeOnTheScreen();
  expect(screen.getByRole('alert')).toHaveTextContent(/Could not save/);
});

it('is still running, with its notification, after the app is killed', async () => {
  const phone = await openApp('2026-10-05T07:30');
  await tap('Start Ward A now');
  phone.notifier.ongoing = null;

  await reopenApp(phone, '2026-10-05T15:05');

  expect(screen.getByTestId('elapsed')).toHaveTextContent('7 h 35 min');
  expect(phone.notifier.ongoing).not.toBeNull();
});

it('reopens the same entry when Stop is undone', async () => {
  const phone = await onWardAt('2026-10-05T15:05');

  await tap('Stop');
  await tap('Undo');

  expect(await phone.entries()).toMatchObject([{ id: wardDay.id, end: null }]);
});

it.each([
  [4900, 1],
  [5100, 0],
])('offers Undo for five seconds: after %i ms', async (milliseconds, buttons) => {
  await onWardAt('2026-10-05T15:05');

  fireEvent.press(control('Stop'));
  await wait(milliseconds);

  expect(screen.queryAllByRole('button', { name: 'Undo' })).toHaveLength(buttons);
});

it('keeps nothing of a Stop within the starting minute, and says why', async () => {
  const phone = await onWardAt('2026-10-05T07:30:40');

  await tap('Stop');

  expect(await phone.entries()).toEqual([]);
  expect(screen.getByRole('alert')).toHaveTextContent(/so nothing was kept/);
});

it('allows a Start from the minute of the last Stop', async () => {
  const phone = await onWardAt('2026-10-05T15:05:20');
  await tap('Stop');

  await leaveUntil(phone, '2026-10-05T15:10');
  await tap('Start Ward A from 15:05');

  expect(screen.getByText(/^since 15:05/)).toBeOnTheScreen();
});

describe('a Start inside an entry that ends in the future', () => {
  async function startInside() {
    await openApp('2026-10-05T12:00', {
      entries: [anEntry({ start: '2026-10-05T08:00', end: '2026-10-05T16:00' })],
    });
    await tap('Start Clinic now');
  }

  it('is refused with that entry’s name', async () => {
    await startInside();

    expect(screen.getByRole('alert')).toHaveTextContent('Overlaps Ward A, Mon 5 Oct 08:00–16:00.');
  });

  it('offers to open that entry', async () => {
    await startInside();

    await tap('Open');

    expect(field('End time')).toHaveDisplayValue('16:00');
  });
});

describe('Switch from 15:05', () => {
  async function switchToDuty() {
    const phone = await onWardAt('2026-10-05T15:20');
    await tap('Switch to…');
    await tap('Switch to Ward A from 15:05');
    return phone;
  }

  it('ends the ward day and starts the duty in two taps', async () => {
    const phone = await switchToDuty();

    expect(await phone.entries()).toMatchObject([
      { end: at('2026-10-05T15:05'), origin: 'live' },
      { start: at('2026-10-05T15:05'), end: null, origin: 'live' },
    ]);
  });

  it('says how long the ward day was', async () => {
    await switchToDuty();

    expect(screen.getByRole('alert')).toHaveTextContent('Switched at 15:05, after 7 h 35 min');
  });

  it('is undone to the ward day as it was', async () => {
    const phone = await switchToDuty();

    await tap('Undo');

    expect(await phone.entries()).toEqual([{ ...wardDay, updatedAt: expect.any(Number) }]);
  });
});
