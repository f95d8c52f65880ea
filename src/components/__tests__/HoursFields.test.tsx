import { FULL_DUTY } from '@test/builders';
import { enter, openApp, tap } from '@test/screens';

let phone;

beforeEach(async () => {
  phone = await openApp('2026-11-03T18:00', { templates: [FULL_DUTY] });
  for (const name of ['Settings', 'Workplaces', 'Ward A', /hours of 24 h duty/]) await tap(name);
});

async function savedHours() {
  await tap('Save');
  return (await phone.stored()).templates[0].durationMin / 60;
}

it('makes a 24 h template longer when it starts earlier', async () => {
  enter('From', '07:30');

  expect(await savedHours()).toBe(24.5);
});

it('turns a 24 h template into an afternoon', async () => {
  enter('From', '16:00');
  enter('To', '19:00');

  expect(await savedHours()).toBe(3);
});

it('keeps an end day that was tapped', async () => {
  await tap('Next day');
  enter('To', '15:00');

  expect(await savedHours()).toBe(31);
});
