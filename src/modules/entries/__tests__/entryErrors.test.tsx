import { screen } from '@testing-library/react-native';

import { aShift } from '@test/builders';
import { enter, enterTimes, openApp, openTab, tap, wait } from '@test/screens';

let phone;

beforeEach(async () => {
  phone = await openApp('2026-11-03T18:00', { entries: [aShift('2026-03-02T08:00', 8)] });
  await openTab('log');
  await tap('Add entry');
});

it('shows an overlap before Save, also with an entry of long ago', async () => {
  enterTimes('2026-03-02T15:00', '2026-03-02T20:00');
  await wait();

  expect(screen.getByRole('alert')).toHaveTextContent('Overlaps Ward A, Mon 2 Mar 08:00–16:00.');
});

it('takes a refused overlap away once the entries only touch', async () => {
  enterTimes('2026-03-02T15:00', '2026-03-02T20:00');
  await tap('Save');

  enter('Start time', '16:00');

  expect(screen.queryByRole('alert')).toBeNull();
});

it('never tells a screen reader that a saved entry overlaps itself', async () => {
  const announce = jest.spyOn(phone.services.display, 'announce');

  await tap('Save');

  expect(announce.mock.calls).toEqual([['Entry saved']]);
});

it('says how far to shorten a long note', () => {
  enter('Note', 'x'.repeat(512));

  expect(screen.getByRole('alert')).toHaveTextContent(
    'The note is too long. Shorten it from 512 to 500 characters.',
  );
});
