import { OCTOBER } from '@test/backups';
import { anEntry, at, CLINIC, WARD } from '@test/builders';
import { launchAt, wait } from '@test/story';

import { saveEntry } from '../actions/entries';
import { restoreBackup } from '../actions/restore';
import { startWork, stopWork, switchWork } from '../actions/work';

const NOW = '2026-11-05T15:20';
const running = anEntry({ start: '2026-11-05T07:30' });
const missed = {
  workplaceId: WARD.id,
  start: at('2026-11-04T08:00'),
  end: at('2026-11-04T16:00'),
  note: '',
};

async function countStatements(entries, act) {
  const { app, phone } = await launchAt(NOW, { entries });
  const statements = phone.sqlite.recordStatements();
  await act(app);
  return statements.length;
}

it.each([
  ['Start', [], (app) => startWork(app, WARD.id)],
  ['Stop', [running], (app) => stopWork(app)],
  ['Switch', [running], (app) => switchWork(app, CLINIC.id)],
  ['Save', [running], (app) => saveEntry(app, missed)],
  ['a merge', [running], (app) => restoreBackup(app, OCTOBER, 'merge')],
  ['a replace', [running], (app) => restoreBackup(app, OCTOBER, 'replace')],
])('changes nothing and says so when any statement of %s fails', async (_, entries, act) => {
  const count = await countStatements(entries, act);
  expect(count).toBeGreaterThan(3);

  for (let index = 0; index < count; index += 1) {
    const { app, phone, state } = await launchAt(NOW, { entries });
    const before = { stored: await phone.stored(), shown: state().recent };
    phone.sqlite.failStatement(index);

    await act(app);

    expect({ stored: await phone.stored(), shown: state().recent }).toEqual(before);
    expect(state().toast.text).toBe('Could not save. Nothing was changed. Try again.');
  }
});

it('works on the next try after a failure', async () => {
  const { app, phone, state } = await launchAt(NOW, { entries: [running] });
  phone.sqlite.failStatement(3);
  await stopWork(app);

  await wait(1000);
  await stopWork(app);

  expect(state().running).toBeNull();
});
