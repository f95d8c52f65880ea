import { aBackup } from '@test/backups';
import { anEntry, at, CLINIC, WARD } from '@test/builders';
import { aPhone } from '@test/fakes/phone';
import { launchAt, launchOn, setClock, wait } from '@test/story';

import { deleteEntry, saveEntry } from '../actions/entries';
import { restoreBackup } from '../actions/restore';
import { changeSettings } from '../actions/settings';
import { startWork, stopWork, switchWork, undoWork } from '../actions/work';

const running = anEntry({ start: '2026-10-05T07:30' });
const onWard = (settings) => launchAt('2026-10-05T15:05', { entries: [running], settings });
const showing = (title, body) => expect.objectContaining({ title, body });
const stopActionOn = (phone) => ({ kind: 'stop', key: phone.notifier.ongoing.key });

async function stopAndUndo(app) {
  await stopWork(app);
  await wait(1000);
  await undoWork(app, app.store.getState().toast.undo);
}

describe('the running notification', () => {
  it.each([
    ['Stop', (app) => stopWork(app), null],
    ['Undo', stopAndUndo, showing('Ward A', 'since Mon 07:30')],
    ['Switch', (app) => switchWork(app, CLINIC.id), showing('Clinic', 'since Mon 15:05')],
    [
      'an edit',
      (app) => saveEntry(app, { ...running, start: at('2026-10-05T07:00') }, running),
      showing('Ward A', 'since Mon 07:00'),
    ],
    ['a deletion', (app) => deleteEntry(app, running.id), null],
    ['a restore', (app) => restoreBackup(app, aBackup(), 'replace'), null],
    ['its switch is turned off', (app) => changeSettings(app, { notifyRunning: false }), null],
  ])('is true after %s', async (_, act, expected) => {
    const { app, phone } = await onWard();

    await act(app);
    await wait();

    expect(phone.notifier.ongoing).toEqual(expected);
  });

  it('is posted even when the permission cannot be read', async () => {
    const phone = await aPhone({ entries: [running] });
    jest.spyOn(phone.notifier, 'access').mockRejectedValue(new Error('No'));

    await launchOn(phone, '2026-10-05T12:00');

    expect(phone.notifier.ongoing).not.toBeNull();
  });

  it('is not left behind when Stop overtakes a slow post', async () => {
    const { app, phone } = await launchAt('2026-10-05T07:30');
    jest.spyOn(phone.notifier, 'showOngoing').mockImplementation(async (entry) => {
      await new Promise((resolve) => setTimeout(resolve, 2000));
      phone.notifier.ongoing = entry;
    });

    await startWork(app, WARD.id);
    await wait(700);
    await stopWork(app);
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
    const { app, phone, state } = await onWard();
    const earlierAction = stopActionOn(phone);
    await switchWork(app, CLINIC.id);

    await setClock('2026-10-05T18:00');
    phone.notifier.respond(earlierAction);
    await wait();

    expect(state().running).toMatchObject({ workplaceId: CLINIC.id });
  });

  it('ignores a Start that follows as closely as a double tap', async () => {
    const { app, phone, state } = await onWard();

    phone.notifier.respond(stopActionOn(phone));
    await wait(300);
    await startWork(app, WARD.id);

    expect(state().running).toBeNull();
  });

  it('stops its entry when it launches the app', async () => {
    const { phone, kill } = await onWard();
    kill();

    phone.notifier.respond(stopActionOn(phone));
    await launchOn(phone, '2026-10-05T16:00');

    expect(await phone.entries()).toMatchObject([{ end: at('2026-10-05T16:00'), origin: 'live' }]);
  });

  it('does not stop again when it is handed over a second time after Undo', async () => {
    const { app, phone, state } = await onWard();
    const action = stopActionOn(phone);
    await stopAndUndo(app);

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
        jest.spyOn(notifier, method).mockRejectedValue(new Error('No')),
      ),
  ],
])('starts and stops work with notifications %s', async (_, spoil) => {
  const phone = await aPhone();
  spoil(phone.notifier);
  const { app } = await launchOn(phone, '2026-10-05T07:30');

  await startWork(app, WARD.id);
  await setClock('2026-10-05T15:05');
  await stopWork(app);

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
    const { app, phone } = await beforeWork();

    await startWork(app, WARD.id);
    await wait();

    expect(phone.notifier.timesOf('Starting work?')).toEqual([]);
  });

  it('to stop follow the workplace’s median length', async () => {
    const { app, phone } = await beforeWork();

    await startWork(app, WARD.id);
    await wait();

    expect(phone.notifier.timesOf('Still working?')).toEqual([at('2026-10-05T13:30')]);
  });

  it('to stop are cancelled by Stop', async () => {
    const { app, phone } = await beforeWork();
    await startWork(app, WARD.id);

    await setClock('2026-10-05T12:00');
    await stopWork(app);
    await wait();

    expect(phone.notifier.timesOf('Still working?')).toEqual([]);
  });
});
