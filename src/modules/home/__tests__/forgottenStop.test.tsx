import { screen } from '@testing-library/react-native';

import { anEntry, at } from '@test/builders';
import { enter, field, openApp, tap } from '@test/screens';

const wardDay = anEntry({ start: '2026-10-05T07:30' });
const onWardAt = (time) => openApp(time, { entries: [wardDay] });

it('offers the template’s end, and marks the entry as edited', async () => {
  const phone = await onWardAt('2026-10-05T18:00');

  await tap('Ended at 15:05?');

  expect(await phone.entries()).toMatchObject([{ end: at('2026-10-05T15:05'), origin: 'edited' }]);
});

describe('Stop after 96 hours', () => {
  async function stopLate() {
    const phone = await onWardAt('2026-10-09T07:30');
    await tap('Stop');
    return phone;
  }

  it('asks before it writes anything', async () => {
    const phone = await stopLate();

    expect(screen.getByText('When did you finish?')).toBeOnTheScreen();
    expect(await phone.entries()).toEqual([wardDay]);
  });

  it('keeps all 96 hours as touching entries', async () => {
    const phone = await stopLate();

    await tap('I worked all of it');

    expect(await phone.entries()).toMatchObject([
      { start: at('2026-10-05T07:30'), end: at('2026-10-08T07:30'), origin: 'live' },
      { start: at('2026-10-08T07:30'), end: at('2026-10-09T07:30'), origin: 'live' },
    ]);
  });

  it('takes a template’s end', async () => {
    await stopLate();

    await tap('Tue 07:30 (24 h)');

    expect(screen.getByTestId('month-total')).toHaveTextContent('24 h / 320 h');
  });

  it('takes a picked end, also one past 72 hours', async () => {
    await stopLate();

    enter('End date', '2026-10-08');
    enter('End time', '15:30');
    await tap(/Finish at this time/);

    expect(screen.getByTestId('month-total')).toHaveTextContent('80 h / 320 h');
  });

  it('refuses a picked end in the future', async () => {
    await stopLate();

    enter('End date', '2026-10-10');

    expect(screen.getByRole('alert')).toHaveTextContent('The end cannot be later than Fri 07:30.');
  });
});

describe('with the clock set back to before the start', () => {
  it('shows 0 h', async () => {
    await onWardAt('2026-10-05T05:30');

    expect(screen.getByTestId('elapsed')).toHaveTextContent('0 h');
  });

  it('Stop explains and opens the entry', async () => {
    await onWardAt('2026-10-05T05:30');

    await tap('Stop');

    expect(screen.getByRole('alert')).toHaveTextContent(/clock is earlier than this work’s start/);
    expect(field('Start time')).toHaveDisplayValue('07:30');
  });

  it('Stop discards nothing', async () => {
    const phone = await onWardAt('2026-10-05T05:30');

    await tap('Stop');

    expect(await phone.entries()).toEqual([wardDay]);
  });
});
