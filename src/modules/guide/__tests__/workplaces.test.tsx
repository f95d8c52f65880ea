import { screen } from '@testing-library/react-native';

import { OCTOBER, OCTOBER_TEXT } from '@test/backups';
import { aNewPhone } from '@test/fakes/phone';
import { control, enter, openAppOn, tap } from '@test/screens';

async function withNameTyped(name) {
  const phone = await openAppOn(await aNewPhone(), '2026-11-03T12:00');
  await tap('Get started');
  enter('Name', name);
  return phone;
}

const namesOn = async (phone) => (await phone.stored()).workplaces.map(({ name }) => name);

it('saves every ticked shift as a template', async () => {
  const phone = await withNameTyped('Ward A');

  for (const name of ['Day', '12 h day', '12 h night', 'Continue']) await tap(name);

  expect((await phone.stored()).templates).toMatchObject([
    { label: '12 h day', startTime: '07:00', durationMin: 720 },
    { label: '12 h night', startTime: '19:00', durationMin: 720 },
  ]);
});

it('ticks a shift whose hours are changed', async () => {
  const phone = await withNameTyped('Ward A');

  await tap(/^Change the hours of Night duty/);
  enter('To', '08:00');
  await tap('Continue');

  expect((await phone.stored()).templates[1]).toMatchObject({
    label: 'Night duty',
    durationMin: 1015,
  });
});

it('takes each further workplace with one tap, in a colour of its own', async () => {
  const phone = await withNameTyped('Ward A');

  for (const name of ['ICU', 'Clinic', 'Hospice', 'Ambulance']) {
    await tap('Add another workplace');
    enter('Name', name);
  }
  await tap('Continue');

  expect(new Set((await phone.stored()).workplaces.map(({ color }) => color)).size).toBe(5);
});

it('goes on past a further workplace that was left empty', async () => {
  await withNameTyped('Ward A');

  await tap('Add another workplace');
  enter('Name', 'I');
  enter('Name', '');
  await tap('Continue');

  expect(screen.getByText('Step 3 of 3')).toBeOnTheScreen();
});

it('goes back to correct an earlier workplace, and keeps the one being typed', async () => {
  const phone = await withNameTyped('Wart A');
  await tap('Add another workplace');
  enter('Name', 'ICU');

  await tap('Wart A');
  enter('Name', 'Ward A');
  await tap('Continue');

  expect(await namesOn(phone)).toEqual(['Ward A', 'ICU']);
});

it.each([[['Skip']], [['Back', 'Skip']]])('keeps a corrected name after %j', async (taps) => {
  const phone = await withNameTyped('Wart A');
  await tap('Continue');
  await tap('Back');

  enter('Name', 'Ward A');
  for (const name of taps) await tap(name);

  expect(control('Start Ward A now')).toBeOnTheScreen();
  expect(await namesOn(phone)).toEqual(['Ward A']);
});

it('does not save what was typed before a restore over a restored workplace', async () => {
  const phone = await withNameTyped('Szp');
  phone.files.offer(OCTOBER_TEXT);

  for (const name of ['Back', 'Restore a backup', 'Back', 'Continue']) await tap(name);

  expect((await phone.stored()).workplaces).toEqual(expect.arrayContaining(OCTOBER.workplaces));
});
