import { AFTER_EVERYTHING } from '@/lib/storage/entryTable';
import { anEntry, aShift, aWorkplace, WARD } from '@test/builders';
import { aPhone } from '@test/fakes/phone';
import { launchAt, launchOn, setClock, wait } from '@test/story';

import { startWork, stopWork } from '../actions/work';

it('never scans the entries to launch, start, stop or page through the Log', async () => {
  const entries = [anEntry({ start: '2026-09-28T07:30', end: '2026-09-28T15:05' })];
  const phone = await aPhone({ entries, settings: { remindStart: true, remindStop: true } });
  const statements = phone.sqlite.recordStatements();

  const { runtime } = await launchOn(phone, '2026-10-05T07:30');
  await startWork(runtime, WARD.id);
  await setClock('2026-10-05T15:05');
  await stopWork(runtime);
  for (const workplaceId of [null, WARD.id]) {
    await runtime.database.read(({ entries }) =>
      entries.page({ before: AFTER_EVERYTHING, limit: 30 }, workplaceId),
    );
  }
  await wait();

  const plans = statements
    .filter(({ sql }) => sql.includes('FROM entries'))
    .flatMap(
      ({ sql, values }) => phone.sqlite.engine.exec(`EXPLAIN QUERY PLAN ${sql}`, values)[0].values,
    )
    .join('\n');
  expect(plans).toContain('SEARCH entries');
  expect(plans).not.toContain('SCAN entries');
});

it.each([
  ['Start', [], (runtime) => startWork(runtime, WARD.id)],
  ['Stop', [anEntry({ start: '2026-10-05T07:30' })], (runtime) => stopWork(runtime)],
])('runs at most 13 statements for %s with ten workplaces', async (_, running, act) => {
  const others = Array.from({ length: 9 }, () => aWorkplace());
  const earlier = others.map((workplace, index) => aShift(`2026-09-1${index}T07:30`, 8, workplace));
  const { runtime, phone } = await launchAt('2026-10-05T15:05', {
    workplaces: [WARD, ...others],
    entries: [...earlier, ...running],
    settings: { remindStart: true, remindStop: true },
  });
  const statements = phone.sqlite.recordStatements();

  await act(runtime);
  await wait();

  expect(statements.length).toBeLessThanOrEqual(13);
});
