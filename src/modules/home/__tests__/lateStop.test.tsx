import { screen } from '@testing-library/react-native';

import { anEntry, aShift, at } from '@test/builders';
import { control, enter, leaveUntil, openApp, reopenApp, tap } from '@test/screens';

const earlierDays = [aShift('2026-10-14T07:30', 8), aShift('2026-10-15T07:30', 8)];
const friday = anEntry({ start: '2026-10-16T07:30' });
const warning = () => screen.queryByText('That is much longer than usual.');

async function onMondayAfter(...taps) {
  const phone = await openApp('2026-10-19T07:25', { entries: [...earlierDays, friday] });
  for (const name of taps) await tap(name);
  return phone;
}

describe.each([
  ['Stop', ['Stop']],
  ['Stop and the next Start', ['Stop', 'Start Clinic now']],
  ['Switch', ['Switch to…', 'Switch to Clinic now']],
])('Friday’s ward day, after Monday’s %s,', (_, taps) => {
  it('is still called much longer than usual after a restart', async () => {
    const phone = await onMondayAfter(...taps);

    await reopenApp(phone, '2026-10-19T12:00');

    expect(warning()).toBeOnTheScreen();
  });

  it('becomes 7 h 35 min in one tap', async () => {
    const phone = await onMondayAfter(...taps);

    await tap('Ended at 15:05 on Fri?');

    expect((await phone.entries())[2]).toMatchObject({
      end: at('2026-10-16T15:05'),
      origin: 'edited',
    });
  });
});

it.each(['Ended at 15:05 on Fri?', 'It is right', 'Undo'])(
  'drops the warning after “%s”',
  async (answer) => {
    await onMondayAfter('Stop', answer);

    expect(warning()).toBeNull();
  },
);

it('changes no hours when the user says that it is right', async () => {
  const phone = await onMondayAfter('Stop', 'It is right');

  expect((await phone.entries())[2]).toMatchObject({ end: at('2026-10-19T07:25'), origin: 'live' });
});

it('drops the warning when the entry is corrected in the editor', async () => {
  await onMondayAfter('Stop', /Fri 07:30 – Mon 07:25/);

  enter('End date', '2026-10-17');
  await tap('Save');

  expect(warning()).toBeNull();
});

it('keeps the warning when only the start is corrected', async () => {
  await onMondayAfter('Stop', /Fri 07:30 – Mon 07:25/);

  enter('Start time', '07:40');
  await tap('Save');

  expect(warning()).toBeOnTheScreen();
});

it('warns about a second forgotten weekend while the first is unanswered', async () => {
  const phone = await onMondayAfter('Stop');
  await leaveUntil(phone, '2026-10-30T07:30');
  await tap('Start Ward A now');

  await leaveUntil(phone, '2026-11-02T07:20');
  await tap('Stop');

  expect(control('Ended at 15:05 on Fri?')).toBeOnTheScreen();
});

it('warns again when the correction is undone', async () => {
  await onMondayAfter('Stop', 'Ended at 15:05 on Fri?', 'Undo');

  expect(warning()).toBeOnTheScreen();
});

describe('with two such entries', () => {
  async function forgetTwice() {
    const phone = await onMondayAfter('Stop', 'Start Ward A now');
    await leaveUntil(phone, '2026-10-20T07:00');
    await tap('Stop');
  }

  it('shows only the latest', async () => {
    await forgetTwice();

    expect(control(/^Ended at/)).toHaveAccessibleName('Ended at 15:05 on Mon?');
  });

  it('shows the earlier one once the latest is settled', async () => {
    await forgetTwice();

    await tap('It is right');

    expect(control('Ended at 15:05 on Fri?')).toBeOnTheScreen();
  });
});
