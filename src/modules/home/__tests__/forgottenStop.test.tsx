import { screen } from '@testing-library/react-native';

import { anEntry, at } from '@test/builders';
import { control, enter, field, openApp, tap } from '@test/screens';

const wardDay = anEntry({ start: '2026-10-05T07:30' });
const onWardAt = (time) => openApp(time, { entries: [wardDay] });

it('says since when work runs, and until when it usually does', async () => {
  await onWardAt('2026-10-05T12:00');

  expect(screen.getByText('since 07:30, usually until 15:05')).toBeOnTheScreen();
});

it.each([
  ['2026-10-05T15:06', 'Ended at 15:05?', 'live'],
  ['2026-10-06T03:05', 'Ended at 15:05 on Mon?', 'live'],
  ['2026-10-06T03:06', 'Ended at 15:05 on Mon?', 'edited'],
])('at %s, “%s” ends the entry there as %s', async (now, offer, origin) => {
  const phone = await onWardAt(now);

  await tap(offer);

  expect(await phone.entries()).toMatchObject([{ end: at('2026-10-05T15:05'), origin }]);
});

it.each([
  ['2026-10-05T15:45', 'Night duty from 15:05?', 'live'],
  ['2026-10-06T07:25', 'Night duty from 15:05 yesterday?', 'edited'],
])('at %s, “%s” switches in one tap', async (now, offer, origin) => {
  const phone = await onWardAt(now);

  await tap(offer);

  expect(await phone.entries()).toMatchObject([
    { end: at('2026-10-05T15:05'), origin },
    { start: at('2026-10-05T15:05'), end: null },
  ]);
});

it('proposes the next morning as the finish of a night duty that began at 15:00', async () => {
  await openApp('2026-10-09T12:00', { entries: [anEntry({ start: '2026-10-05T15:00' })] });

  await tap('Stop');

  expect(control('Finish at this time (16 h 30 min)')).toBeOnTheScreen();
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

    await tap('Mon 15:05 (7 h 35 min)');

    expect(screen.getByTestId('month-total')).toHaveTextContent('7 h 35 min / 320 h');
  });

  it('takes a picked end, also one past 72 hours', async () => {
    await stopLate();

    enter('End date', '2026-10-08');
    enter('End time', '15:30');
    await tap(/Finish at this time/);

    expect(screen.getByTestId('month-total')).toHaveTextContent('80 h / 320 h');
  });

  it('marks a picked end as edited, however recent it is', async () => {
    const phone = await stopLate();

    enter('End date', '2026-10-09');
    enter('End time', '07:00');
    await tap(/Finish at this time/);

    expect(await phone.entries()).toMatchObject([{ origin: 'edited' }, { origin: 'edited' }]);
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
