import { readBackup } from '@/domain/backup/read';
import { MINUTE } from '@/domain/time/instant';
import { restoreBackup } from '@/state/actions/restore';
import { aBackupText, OCTOBER, OCTOBER_TEXT } from '@test/backups';
import { anEntry, at, inWarsawAt, newId } from '@test/builders';
import { launchAt } from '@test/story';

import { deleteEntry, openCopy, saveEntry, toJsonText } from '../workingCopy';

const PRESENT = inWarsawAt('2026-11-03T12:00');
const BOUNDARY = at('2026-10-07T15:30');
const WARD_ID = OCTOBER.workplaces[0].id;

const open = (text) => openCopy(Buffer.from(text)).value;

it('lets untouched records out exactly as they came in', () => {
  const json = JSON.parse(OCTOBER_TEXT);
  Object.assign(json.entries[0], { startUtc: '2026-09-30T20:00:30+02:00', mood: 'tired' });
  const copy = open(JSON.stringify(json));

  const saved = JSON.parse(toJsonText(deleteEntry(copy, copy.backup.entries[1], PRESENT.now)));

  expect(saved).toEqual({
    ...json,
    entries: json.entries.map((entry, index) => (index === 1 ? expect.anything() : entry)),
  });
});

it('refuses an overlap as the phone does', () => {
  const [day, night] = OCTOBER.entries.slice(3);

  expect(saveEntry(open(OCTOBER_TEXT), { ...day, end: BOUNDARY }, day, PRESENT).refusal).toEqual({
    kind: 'overlap',
    other: night,
  });
});

describe('work that was running in the backup', () => {
  const running = anEntry({ start: '2026-10-01T07:30' });
  const copy = open(aBackupText({ entries: [running], exportedAt: at('2026-10-01T09:00') }));

  it.each([
    ['2026-10-01T08:59', false],
    ['2026-10-01T09:00', true],
    ['2026-10-02T07:30', true],
  ])('blocks only until the backup was made: a new entry from %s', (start, isSaved) => {
    const fields = { ...running, start: at(start), end: at(start) + 60 * MINUTE };

    expect(saveEntry(copy, fields, undefined, PRESENT).ok).toBe(isSaved);
  });
});

it.each([0, 10])(
  'lands corrections made on a clock %i minutes slow, beside the phone’s new work',
  async (minutesSlow) => {
    // The phone changed every entry just before its export, so a slow clock is behind their stamps.
    const copy = open(
      OCTOBER_TEXT.replace(
        /"updatedAt":"[^"]+"/g,
        `"updatedAt":"${new Date(PRESENT.now).toISOString()}"`,
      ),
    );
    const [, monday, , day, night] = copy.backup.entries;
    const computer = { now: PRESENT.now + MINUTE - minutesSlow * MINUTE, newId };
    const added = {
      workplaceId: WARD_ID,
      start: at('2026-10-12T07:30'),
      end: at('2026-10-12T15:05'),
      note: '',
    };
    const newWork = anEntry({ workplaceId: WARD_ID, start: '2026-11-04T07:30' });
    const { runtime, phone } = await launchAt('2026-11-04T12:00', {
      ...copy.backup,
      entries: [...copy.backup.entries, newWork],
    });

    let corrected = saveEntry(copy, { ...night, start: BOUNDARY }, night, computer).value;
    corrected = saveEntry(corrected, { ...day, end: BOUNDARY }, day, computer).value;
    corrected = saveEntry(corrected, added, undefined, computer).value;
    corrected = deleteEntry(corrected, monday, computer.now);
    await restoreBackup(runtime, readBackup(Buffer.from(toJsonText(corrected))).value, 'merge');

    const expected = [
      { id: day.id, end: BOUNDARY },
      { id: night.id, start: BOUNDARY },
      { id: monday.id, deletedAt: expect.any(Number) },
      added,
      newWork,
    ];
    expect((await phone.stored()).entries).toEqual(
      expect.arrayContaining(expected.map((fields) => expect.objectContaining(fields))),
    );
  },
);
