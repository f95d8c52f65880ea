import { MINUTE } from '@/domain/time/instant';
import { anEntry, at } from '@test/builders';
import { aPhone } from '@test/fakes/phone';
import { launchAt, launchOn, wait } from '@test/story';

const entries = [anEntry({ start: '2026-10-05T07:30' })];

it('ticks as the minute turns', async () => {
  const { state } = await launchAt('2026-10-05T08:00:45', { entries });

  await wait(15_000);

  expect(state().now).toBe(at('2026-10-05T08:01'));
});

it('reads nothing from the database on the minute’s tick', async () => {
  const { phone } = await launchAt('2026-10-05T08:00', { entries });
  const statements = phone.sqlite.recordStatements();

  await wait(10 * MINUTE);

  expect(statements).toEqual([]);
});

it('has no timer in the background', async () => {
  const { phone } = await launchAt('2026-10-05T08:00', { entries });

  phone.setAppInFront(false);

  expect(jest.getTimerCount()).toBe(0);
});

it('clears exported files at launch', async () => {
  const phone = await aPhone();
  await phone.files.writeText('doba-2026-09.csv', 'text/csv', '');

  await launchOn(phone, '2026-10-05T08:00');

  expect(phone.files.cache.size).toBe(0);
});

it('deletes a PIN that an earlier install left in secure storage', async () => {
  const phone = await aPhone();
  phone.pinSecret = { salt: 'old', hash: 'old' };

  await launchOn(phone, '2026-10-05T08:00');

  expect(phone.pinSecret).toBeNull();
});
