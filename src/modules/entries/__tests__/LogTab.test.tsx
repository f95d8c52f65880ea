import { act, fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { daysFromTo } from '@/domain/time/calendar';
import { anEntry, CLINIC } from '@test/builders';
import { control, field, openApp, openTab, tap, wait } from '@test/screens';

const entries = [
  anEntry({ start: '2026-10-05T07:30', end: '2026-10-05T15:05' }),
  anEntry({ start: '2026-10-06T20:00', end: '2026-10-07T08:00', workplaceId: CLINIC.id }),
];
const hundredDays = daysFromTo('2026-01-01', '2026-04-10').map((day) =>
  anEntry({ start: `${day}T08:00`, end: `${day}T09:00` }),
);

async function openLog(contents) {
  const phone = await openApp('2026-10-23T12:00', contents);
  await openTab('log');
  return phone;
}

const shownTimes = () => screen.getAllByText(/Oct \d\d:\d\d/).map((text) => text.props.children);
const loaded = () => screen.getByTestId('log').props.data.map((row) => row.entry);

it('says what to do when it is empty', async () => {
  await openLog();

  expect(screen.getByText('No entries yet – tap Start')).toBeOnTheScreen();
});

it('lists the newest first', async () => {
  await openLog({ entries });

  expect(shownTimes()).toEqual(['Tue 6 Oct 20:00 – Wed 7 Oct 08:00', 'Mon 5 Oct 07:30–15:05']);
});

it('filters by workplace', async () => {
  await openLog({ entries });

  fireEvent.press(screen.getByRole('radio', { name: 'Ward A' }));
  await wait();

  expect(shownTimes()).toEqual(['Mon 5 Oct 07:30–15:05']);
});

it('shows the entry that it will change when two rows are tapped at once', async () => {
  await openLog({ entries });
  // A tap that was queued behind the first still reaches its row after the editor has opened.
  const queuedTap = control(/Tue 6 Oct/).props.onClick;

  await tap(/Mon 5 Oct/);
  act(() => queuedTap({}));
  await wait();

  expect(field('Start time')).toHaveDisplayValue('20:00');
});

it('reads one page when it opens', async () => {
  await openLog({ entries: hundredDays });

  expect(loaded()).toHaveLength(30);
});

it('adds the next page at the end of the list', async () => {
  await openLog({ entries: hundredDays });

  fireEvent(screen.getByTestId('log'), 'endReached');
  await wait();

  expect(loaded()).toEqual(hundredDays.slice(-60).reverse());
});

it('offers to try again when it cannot read', async () => {
  const phone = await openApp('2026-10-23T12:00', { entries });
  phone.sqlite.failNextRead();

  await openTab('log');
  await tap('Try again');

  expect(shownTimes()).toHaveLength(2);
});

it('returns to the top on a tap on the open tab', async () => {
  await openLog({ entries });
  const scroll = jest.spyOn(FlatList.prototype, 'scrollToOffset');

  await openTab('log');

  expect(scroll).toHaveBeenCalledWith({ offset: 0, animated: true });
});
