import { anEntry, at } from '@test/builders';
import { launchAt } from '@test/story';

import { saveEntry } from '../actions/entries';
import { stopWork } from '../actions/work';

const day = anEntry({ start: '2026-10-05T07:30', end: '2026-10-05T15:05' });
const duty = anEntry({ start: '2026-10-05T15:05' });
const onDuty = () => launchAt('2026-10-05T20:00', { entries: [day, duty] });

it('refuses to lengthen an entry into the next one', async () => {
  const { runtime } = await onDuty();

  const result = await saveEntry(runtime, { ...day, end: at('2026-10-05T15:06') }, day);

  expect(result.refusal).toEqual({ kind: 'overlap', other: duty });
});

it('does not restart work that was stopped while its editor was open', async () => {
  const { runtime, phone } = await onDuty();
  await stopWork(runtime);

  await saveEntry(runtime, { ...duty, note: 'Busy' }, duty);

  expect((await phone.entries())[1]).toMatchObject({ note: 'Busy', end: at('2026-10-05T20:00') });
});
