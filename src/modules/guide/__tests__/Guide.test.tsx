import { screen } from '@testing-library/react-native';

import { aNewPhone } from '@test/fakes/phone';
import { control, enter, field, openAppOn, pressBack, reopenApp, tap } from '@test/screens';

const NOW = '2026-11-03T12:00';

async function onStep(step) {
  const phone = await openAppOn(await aNewPhone(), NOW);
  if (step >= 2) await tap('Get started');
  if (step >= 2) enter('Name', 'Ward A');
  if (step >= 3) await tap('Continue');
  return phone;
}

it('cannot be skipped before a workplace exists', async () => {
  await onStep(2);

  expect(screen.queryByRole('button', { name: 'Skip' })).toBeNull();
});

it('leads to Home after Not now', async () => {
  await onStep(3);

  await tap('Not now');

  expect(control('Start')).toBeOnTheScreen();
});

it('asks for a name', async () => {
  await onStep(2);

  enter('Name', '   ');
  await tap('Continue');

  expect(screen.getByText('Fill in this field.')).toBeOnTheScreen();
});

it('steps back with Android’s back button', async () => {
  await onStep(2);

  await pressBack();

  expect(screen.getByText('Step 1 of 3')).toBeOnTheScreen();
});

it('keeps the typed name over a step back', async () => {
  await onStep(2);

  await tap('Back');
  await tap('Get started');

  expect(field('Name')).toHaveDisplayValue('Ward A');
});

it('changes the workplace after a step back, and adds no second one', async () => {
  const phone = await onStep(3);

  await tap('Back');
  enter('Name', 'Ward B');
  await tap(/^Change the hours of Day/);
  enter('From', '15:05');
  enter('To', '07:30');
  await tap('Continue');

  expect(await phone.stored()).toMatchObject({
    workplaces: [{ name: 'Ward B' }],
    templates: [{ label: 'Night duty', startTime: '15:05', durationMin: 985 }],
  });
});

it('resumes at the last step after the app is killed', async () => {
  const phone = await onStep(3);

  await reopenApp(phone, NOW);

  expect(screen.getByText('Step 3 of 3')).toBeOnTheScreen();
});

it('shows the duration of hours that end two days later', async () => {
  await onStep(2);

  await tap(/^Change the hours of 24 h duty/);
  await tap('Two days later');

  expect(screen.getByText('48 h')).toBeOnTheScreen();
});

it('does not save hours of more than 48 h', async () => {
  const phone = await onStep(2);

  await tap(/^Change the hours of Day/);
  await tap('Two days later');
  await tap('Continue');

  expect(screen.getByText('The work must last from 1 min to 48 h.')).toBeOnTheScreen();
  expect((await phone.stored()).workplaces).toEqual([]);
});

it('explains the notification before the system asks', async () => {
  const phone = await onStep(3);

  expect(screen.getByText(/A silent notification shows while you work/)).toBeOnTheScreen();
  expect(phone.notifier.permission).toBe('askable');
});

it('leads to Home when notifications are refused', async () => {
  const phone = await onStep(3);
  phone.notifier.answer = 'blocked';

  await tap('Allow notifications');

  expect(control('Start')).toBeOnTheScreen();
});

it('says that notifications are off when they are refused', async () => {
  const phone = await onStep(3);
  phone.notifier.answer = 'blocked';

  await tap('Allow notifications');

  expect(screen.getByRole('alert')).toHaveTextContent(/Notifications are off/);
});

it('leads to the system settings when notifications are already blocked', async () => {
  const phone = await onStep(2);
  phone.notifier.permission = 'blocked';
  await tap('Continue');

  await tap('Open system settings');

  expect(phone.notifier.hasOpenedSettings).toBe(true);
});

it('turns a reminder on', async () => {
  const phone = await onStep(3);

  await tap('Reminder to stop');

  expect((await phone.stored()).settings).toMatchObject({ remindStart: false, remindStop: true });
});
