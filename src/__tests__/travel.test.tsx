import { screen } from '@testing-library/react-native';

import { MINUTE } from '@/domain/time/instant';
import { anEntry, at, WARSAW } from '@test/builders';
import { PROFILE } from '@test/reports';
import { addEntry, leaveUntil, openApp, openTab, reopenApp, tap, wait } from '@test/screens';

const duty = anEntry({ start: '2026-10-31T08:00', end: '2026-11-01T08:00' });
const banner = () => screen.queryByText('Times are in Warsaw time');
const zoneOn = async (phone) => (await phone.stored()).settings.zone;

async function flyTo(zone) {
  const phone = await openApp('2026-11-01T12:00', { entries: [duty], settings: PROFILE });
  phone.zone = zone;
  await leaveUntil(phone, '2026-11-16T08:00');
  return phone;
}

describe('in Bangkok', () => {
  it.each(['home', 'calendar', 'log', 'reports'])(
    'the %s tab says whose time it shows',
    async (tab) => {
      await flyTo('Asia/Bangkok');

      await openTab(tab);

      expect(banner()).toBeOnTheScreen();
    },
  );

  it('Home has the same total as in Warsaw', async () => {
    await flyTo('Asia/Bangkok');

    expect(screen.getByTestId('month-total')).toHaveTextContent('8 h / 320 h');
  });

  it('October’s report has the same row as in Warsaw', async () => {
    const phone = await flyTo('Asia/Bangkok');

    await openTab('reports');
    for (const name of ['Previous month', 'CSV', 'Share']) await tap(name);

    expect(phone.files.shared[0].text).toContain('2026-10-31;Ward A;08:00;24:00;960;');
  });

  it('a ward day is added in Warsaw’s time', async () => {
    const phone = await flyTo('Asia/Bangkok');

    await addEntry('2026-10-30T07:30', '2026-10-30T15:05');

    expect((await phone.entries())[0]).toMatchObject({
      start: at('2026-10-30T07:30'),
      end: at('2026-10-30T15:05'),
    });
  });

  it.each([[['Stop']], [['Edit entry', 'Delete entry']]])(
    'a Start that is discarded by %j leaves Warsaw’s zone',
    async (taps) => {
      const phone = await flyTo('Asia/Bangkok');
      await tap('Start Ward A now');

      for (const name of taps) await tap(name);

      expect(await zoneOn(phone)).toBe(WARSAW);
    },
  );

  it('deleting a mistaken Start’s entry after it was stopped leaves Warsaw’s zone', async () => {
    const phone = await flyTo('Asia/Bangkok');
    await tap('Start Ward A now');
    await wait(MINUTE);

    for (const name of ['Stop', /Today/, 'Delete entry']) await tap(name);

    expect(await zoneOn(phone)).toBe(WARSAW);
  });

  it('one tap takes the phone’s zone', async () => {
    await flyTo('Asia/Bangkok');

    await tap('Use Bangkok time');

    expect(screen.getByTestId('month-total')).toHaveTextContent('14 h / 320 h');
  });

  it.each(['Use Bangkok time', 'Start Ward A now'])(
    'Undo of “%s” brings Warsaw’s zone back',
    async (name) => {
      const phone = await flyTo('Asia/Bangkok');
      await tap(name);

      await tap('Undo');

      expect(await zoneOn(phone)).toBe(WARSAW);
    },
  );
});

it('says nothing in Berlin, whose clocks are the same', async () => {
  await flyTo('Europe/Berlin');

  expect(banner()).toBeNull();
});

it('takes London’s zone with a Start there', async () => {
  const phone = await flyTo('Europe/London');

  await tap('Start Ward A now');

  expect(await zoneOn(phone)).toBe('Europe/London');
});

it('takes the phone’s zone with a Switch', async () => {
  const entries = [anEntry({ start: '2026-11-16T07:30' })];
  const phone = await openApp('2026-11-16T12:00', { entries, settings: { zone: 'Europe/London' } });

  await tap('Switch to…');
  await tap('Switch to Clinic now');

  expect(await zoneOn(phone)).toBe(WARSAW);
});

it('takes Warsaw’s zone again with the next Start at home', async () => {
  const phone = await openApp('2026-11-16T08:00', { settings: { zone: 'Europe/London' } });

  await tap('Start Ward A now');

  expect(await zoneOn(phone)).toBe(WARSAW);
});

it('keeps the zone of the first launch until work starts', async () => {
  const phone = await openApp('2026-11-01T12:00', { settings: { zone: null } });

  phone.zone = 'Asia/Bangkok';
  await reopenApp(phone, '2026-11-16T08:00');

  expect(banner()).toBeOnTheScreen();
});
