import { refuse } from '@/domain/result';
import { aBackup, OCTOBER } from '@test/backups';
import { anEntry, at, CLINIC, WARD } from '@test/builders';
import { SimulatedFailure } from '@test/failures';
import { launchAt } from '@test/story';

import { saveEntry } from '../actions/entries';
import { restoreBackup } from '../actions/restore';
import { startWork, stopWork, switchWork } from '../actions/work';
import { write } from '../store/write';

const NOW = '2026-11-05T15:20';
const running = anEntry({ start: '2026-11-05T07:30' });
const missed = {
  workplaceId: WARD.id,
  start: at('2026-11-04T08:00'),
  end: at('2026-11-04T16:00'),
  note: '',
};

async function countStatements(entries, act) {
  const { runtime, phone } = await launchAt(NOW, { entries });
  const statements = phone.sqlite.recordStatements();
  await act(runtime);
  return statements.length;
}

it.each([
  ['Start', [], (runtime) => startWork(runtime, WARD.id)],
  ['Stop', [running], (runtime) => stopWork(runtime)],
  ['Switch', [running], (runtime) => switchWork(runtime, CLINIC.id)],
  ['Save', [running], (runtime) => saveEntry(runtime, missed)],
  ['a merge', [running], (runtime) => restoreBackup(runtime, aBackup(OCTOBER), 'merge')],
  ['a replace', [running], (runtime) => restoreBackup(runtime, aBackup(OCTOBER), 'replace')],
])('changes nothing and says so when any statement of %s fails', async (_, entries, act) => {
  const count = await countStatements(entries, act);
  expect(count).toBeGreaterThan(3);

  for (let index = 0; index < count; index += 1) {
    const { runtime, phone, state } = await launchAt(NOW, { entries });
    const before = { stored: await phone.stored(), shown: state().recent };
    let seen = 0;
    phone.sqlite.onStatement = () => {
      if (seen++ === index) throw new SimulatedFailure('disk I/O error');
    };

    await act(runtime);

    expect({ stored: await phone.stored(), shown: state().recent }).toEqual(before);
    expect(state().toast.text).toBe('Could not save. Nothing was changed. Try again.');
  }
});

it('works on the next try after a failure', async () => {
  const { runtime, phone, state } = await launchAt(NOW, { entries: [running] });
  phone.sqlite.failNextWrite();
  await stopWork(runtime);

  await stopWork(runtime);

  expect(state().running).toBeNull();
});

it('keeps nothing of a change that saves and then refuses', async () => {
  const { runtime, phone } = await launchAt(NOW);

  const result = await write(runtime, async (repository) => {
    await repository.entries.save([running]);
    return refuse('no');
  });

  expect(result).toEqual(refuse('no'));
  expect(await phone.entries()).toEqual([]);
});
