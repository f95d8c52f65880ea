import { aBackup } from '@test/backups';
import { anEntry, at, CLINIC, WARD } from '@test/builders';
import { SimulatedFailure } from '@test/failures';
import { aPhone } from '@test/fakes/phone';
import { launchAt, launchOn, setClock, wait } from '@test/story';

import { deleteEntry, saveEntry } from '../actions/entries';
import { restoreBackup } from '../actions/restore';
import { changeSettings } from '../actions/settings';
import { startWork, stopWork, switchWork } from '../actions/work';

const running = anEntry({ start: '2026-10-05T07:30' });
const onWard = (settings) => launchAt('2026-10-05T15:05', { entries: [running], settings });
const showing = (title, body) => expect.objectContaining({ title, body });
const stopActionOn = (phone) => ({ kind: 'stop', key: phone.notifier.ongoing.key });

async function stopAndUndo(runtime) {
  await stopWork(runtime);
  await runtime.store.getState().toast.action.onPress();
}

describe('the running notification', () => {
  it.each([
    ['Stop', (runtime) => stopWork(runtime), null],
    ['Undo', stopAndUndo, showing('Ward A', 'since Mon 07:30')],
    ['Switch', (runtime) => switchWork(runtime, CLINIC.id), showing('Clinic', 'since Mon 15:05')],
    [
      'an edit',
      (runtime) => saveEntry(runtime, { ...running, start: at('2026-10-05T07:00') }, running),
      showing('Ward A', 'since Mon 07:00'),
    ],
    ['a deletion', (runtime) => deleteEntry(runtime, running.id), null],
    ['a restore', (runtime) => restoreBackup(runtime, aBackup(), 'replace'), null],
    [
      'its switch is turned off',
      (runtime) => changeSettings(runtime, { notifyRunning: false }),
      null,
    ],
  ])('is true after %s', async (_, act, expected) => {
    const { runtime, phone } = await onWard();

    await act(runtime);
    await wait();

    expect(phone.notifier.ongoing).toEqual(expected);
  });

  it('is posted even when the permission cannot be read', async () => {
    const phone = await aPhone({ entries: [running] });
    jest.spyOn(phone.notifier, 'access').mockRejectedValue(new SimulatedFailure('No'));

    await launchOn(phone, '2026-10-05T12:00');

    expect(phone.notifier.ongoing).not.toBeNull();
  });

  it('is not left behind when Stop overtakes a slow post', async () => {
    const { runtime, phone } = await launchAt('2026-10-05T07:30');
    jest.spyOn(phone.notifier, 'showOngoing').mockImplementation(async (entry) => {
      await new Promise((resolve) => setTimeout(resolve, 2000));
      phone.notifier.ongoing = entry;
    });

    await startWork(runtime, WARD.id);
    await wait(700);
    await stopWork(runtime);
    await wait(5000);

    expect(phone.notifier.ongoing).toBeNull();
  });

  it.each([
    ['a tap', (phone) => phone.notifier.respond({ kind: 'tap' })],
    ['a return to the app', (phone) => phone.setAppInFront(true)],
  ])('comes back after %s if the system removed it', async (_, event) => {
    const { phone } = await onWard();
    phone.notifier.ongoing = null;

    event(phone);
    await wait();

    expect(phone.notifier.ongoing).toEqual(showing('Ward A', 'since Mon 07:30'));
  });
});

describe('its Stop action', () => {
  it('does not stop later work', async () => {
    const { runtime, phone, state } = await onWard();
    const earlierAction = stopActionOn(phone);
    await switchWork(runtime, CLINIC.id);

    await setClock('2026-10-05T18:00');
    phone.notifier.respond(earlierAction);
    await wait();

    expect(state().running).toMatchObject({ workplaceId: CLINIC.id });
  });

  it('stops its entry when it launches the app', async () => {
    const { phone, kill } = await onWard();
    kill();

    phone.notifier.respond(stopActionOn(phone));
    await launchOn(phone, '2026-10-05T16:00');

    expect(await phone.entries()).toMatchObject([{ end: at('2026-10-05T16:00'), origin: 'live' }]);
  });

  it('does not stop again when it is handed over a second time after Undo', async () => {
    const { runtime, phone, state } = await onWard();
    const action = stopActionOn(phone);
    await stopAndUndo(runtime);

    phone.notifier.respond(action);
    await wait();

    expect(state().running).toMatchObject({ id: running.id });
  });
});

it.each([
  ['denied', (notifier) => (notifier.permission = 'blocked')],
  [
    'throwing',
    (notifier) =>
      ['prepare', 'showOngoing', 'clearOngoing', 'reminderIds'].forEach((method) =>
        jest.spyOn(notifier, method).mockRejectedValue(new SimulatedFailure('No')),
      ),
  ],
])('starts and stops work with notifications %s', async (_, causeFailure) => {
  const phone = await aPhone();
  causeFailure(phone.notifier);
  const { runtime } = await launchOn(phone, '2026-10-05T07:30');

  await startWork(runtime, WARD.id);
  await setClock('2026-10-05T15:05');
  await stopWork(runtime);

  expect(await phone.entries()).toMatchObject([
    { start: at('2026-10-05T07:30'), end: at('2026-10-05T15:05') },
  ]);
});

describe('reminders', () => {
  const lastMonday = anEntry({ start: '2026-09-28T07:30', end: '2026-09-28T13:30' });
  const beforeWork = () =>
    launchAt('2026-10-05T07:00', {
      entries: [lastMonday],
      settings: { remindStart: true, remindStop: true },
    });

  it('to start come from the stored history', async () => {
    const { phone } = await beforeWork();

    expect(phone.notifier.timesOf('Starting work?')).toEqual([
      at('2026-10-05T07:30'),
      at('2026-10-12T07:30'),
    ]);
  });

  it('to start are cancelled by Start', async () => {
    const { runtime, phone } = await beforeWork();

    await startWork(runtime, WARD.id);
    await wait();

    expect(phone.notifier.timesOf('Starting work?')).toEqual([]);
  });

  it('to stop follow the usual length', async () => {
    const { runtime, phone } = await beforeWork();

    await startWork(runtime, WARD.id);
    await wait();

    expect(phone.notifier.timesOf('Still working?')).toEqual([at('2026-10-05T13:30')]);
  });

  it('do not ring for a time that has passed', async () => {
    const { phone } = await launchAt('2026-10-05T18:00', {
      entries: [running],
      settings: { remindStop: true },
    });

    expect(phone.notifier.timesOf('Still working?')).toEqual([]);
  });

  it('to stop are cancelled by Stop', async () => {
    const { runtime, phone } = await beforeWork();
    await startWork(runtime, WARD.id);

    await setClock('2026-10-05T12:00');
    await stopWork(runtime);
    await wait();

    expect(phone.notifier.timesOf('Still working?')).toEqual([]);
  });
});
