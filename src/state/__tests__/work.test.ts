import { minutesWorked } from '@/domain/counting';
import { aBackup } from '@test/backups';
import { anEntry, at, CLINIC, WARD } from '@test/builders';
import { launchAt, setClock } from '@test/story';

import { saveEntry } from '../actions/entries';
import { restoreBackup } from '../actions/restore';
import { changeSettings } from '../actions/settings';
import { requestStop, startWork, stopWork, switchWork } from '../actions/work';
import { deleteWorkplace } from '../actions/workplaces';

const wardDay = anEntry({ start: '2026-10-05T07:30' });
const onWardAt = (time) => launchAt(time, { entries: [wardDay] });

async function undo({ state }) {
  await state().toast.action.onPress();
}

describe('Start', () => {
  it('is floored to the minute', async () => {
    const { runtime, phone } = await launchAt('2026-10-05T07:30:59');

    await startWork(runtime, WARD.id);

    expect(await phone.entries()).toMatchObject([{ start: at('2026-10-05T07:30') }]);
  });

  it('stays in the second 02:30 of the autumn night', async () => {
    const { runtime, phone } = await launchAt('2026-10-25T02:30:20+01:00');

    await startWork(runtime, WARD.id);

    expect(await phone.entries()).toMatchObject([{ start: at('2026-10-25T02:30+01:00') }]);
  });

  it('leaves a tombstone when it is undone', async () => {
    const story = await launchAt('2026-10-05T07:30');
    await startWork(story.runtime, WARD.id);

    await undo(story);

    expect((await story.phone.stored()).entries).toMatchObject([{ deletedAt: expect.any(Number) }]);
  });

  it('gives a haptic tick', async () => {
    const { runtime, phone } = await launchAt('2026-10-05T07:30');

    await startWork(runtime, WARD.id);

    expect(phone.hapticTicks).toBe(1);
  });
});

describe('Stop', () => {
  it('keeps the entry live', async () => {
    const { runtime, phone } = await onWardAt('2026-10-05T15:05:20');

    await stopWork(runtime);

    expect(await phone.entries()).toMatchObject([{ end: at('2026-10-05T15:05'), origin: 'live' }]);
  });

  it('at an earlier time is undone back to the entry’s own origin', async () => {
    const story = await onWardAt('2026-10-06T06:00');
    await stopWork(story.runtime, at('2026-10-05T15:05'));

    await undo(story);

    expect(await story.phone.entries()).toMatchObject([
      { id: wardDay.id, end: null, origin: 'live' },
    ]);
  });

  it.each([
    ['an edit', (runtime) => saveEntry(runtime, { ...wardDay, note: 'Busy' }, wardDay)],
    ['a changed setting', (runtime) => changeSettings(runtime, { theme: 'dark' })],
    ['a restore', (runtime) => restoreBackup(runtime, aBackup(), 'merge')],
    ['deleting the workplace', (runtime) => deleteWorkplace(runtime, WARD.id)],
  ])('loses its Undo to %s', async (_, write) => {
    const { runtime, state } = await onWardAt('2026-10-05T15:05');
    await stopWork(runtime);

    await write(runtime);

    expect(state().toast?.action).toBeUndefined();
  });

  it('is not undone by a tap that was queued behind a later write', async () => {
    const { runtime, phone, state } = await onWardAt('2026-10-05T15:05');
    await stopWork(runtime);

    await Promise.all([
      saveEntry(runtime, { ...wardDay, note: 'Busy' }, wardDay),
      state().toast.action.onPress(),
    ]);

    expect(await phone.entries()).toMatchObject([{ note: 'Busy', end: at('2026-10-05T15:05') }]);
  });

  it('asks nothing at exactly 72 hours', async () => {
    const { runtime, state } = await onWardAt('2026-10-08T07:30:59');

    await stopWork(runtime);

    expect(state()).toMatchObject({ running: null, sheet: null });
  });
});

describe('Switch', () => {
  it('now leaves the ended entry live', async () => {
    const { runtime, phone } = await onWardAt('2026-10-05T15:20');

    await switchWork(runtime, CLINIC.id);

    expect(await phone.entries()).toMatchObject([
      { end: at('2026-10-05T15:20'), origin: 'live' },
      { start: at('2026-10-05T15:20'), end: null, workplaceId: CLINIC.id },
    ]);
  });

  it('within the starting minute keeps only the new work', async () => {
    const { runtime, phone } = await onWardAt('2026-10-05T07:30:40');

    await switchWork(runtime, CLINIC.id);

    expect(await phone.entries()).toMatchObject([{ start: wardDay.start, workplaceId: CLINIC.id }]);
  });

  it('writes nothing while the clock is behind the start', async () => {
    const { runtime, phone } = await onWardAt('2026-10-05T06:00');

    await switchWork(runtime, CLINIC.id);

    expect(await phone.entries()).toEqual([wardDay]);
  });

  it('after 96 hours keeps them all and starts the next when it was tapped', async () => {
    const { runtime, phone, state } = await onWardAt('2026-10-09T07:30');
    await switchWork(runtime, CLINIC.id);

    await setClock('2026-10-09T07:35');
    await requestStop(runtime, { ...state().sheet.request, isConfirmed: true });

    const minutes = (await phone.entries()).map((entry) => minutesWorked(entry, Date.now()));
    expect(minutes).toEqual([72 * 60, 24 * 60, 5]);
  });
});
