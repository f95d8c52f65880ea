import { aBackup } from '@test/backups';
import { anEntry, at, CLINIC, WARD } from '@test/builders';

import { tombstone, updateRecord } from '../../records';
import { planRestore } from '../restore';

const LATER = at('2026-10-20T12:00');
const day = anEntry({ start: '2026-10-07T07:30', end: '2026-10-07T15:05' });
const night = anEntry({ start: '2026-10-07T15:05', end: '2026-10-08T07:30' });

const merge = (phone, file) => planRestore(aBackup(phone), aBackup(file), 'merge', LATER);
const replace = (phone, file) => planRestore(aBackup(phone), aBackup(file), 'replace', LATER);
const mergeEntries = (phone, file) => merge({ entries: phone }, { entries: file });

describe('a merge', () => {
  it('takes the newer copy from the file', () => {
    const newer = updateRecord(day, { note: 'Busy' }, LATER);

    expect(mergeEntries([day], [newer]).writes.entries).toEqual([newer]);
  });

  it('keeps the phone’s copy on a tie', () => {
    expect(mergeEntries([day], [{ ...day, note: 'Busy' }]).writes.entries).toEqual([]);
  });

  it('lets an older tombstone beat a newer live copy', () => {
    const deleted = tombstone(day, LATER - 1);

    expect(
      mergeEntries([updateRecord(day, { note: 'Busy' }, LATER)], [deleted]).writes.entries,
    ).toEqual([deleted]);
  });

  it('lands both sides of a moved boundary', () => {
    const boundary = at('2026-10-07T15:30');
    const moved = [
      updateRecord(day, { end: boundary }, LATER),
      updateRecord(night, { start: boundary }, LATER),
    ];

    expect(mergeEntries([day, night], moved).writes.entries).toEqual(moved);
  });

  it('lists a skipped entry with what blocked it', () => {
    const entry = anEntry({ start: '2026-10-07T15:00', end: '2026-10-07T20:00' });

    expect(mergeEntries([day], [entry]).summary.skipped).toEqual([{ entry, blockedBy: day }]);
  });

  it('skips one side of a moved boundary when the other cannot move', () => {
    const morning = anEntry({ start: '2026-10-08T07:30', end: '2026-10-08T12:00' });
    const longerDay = updateRecord(day, { end: at('2026-10-07T15:30') }, LATER);
    const laterNight = updateRecord(
      night,
      { start: longerDay.end, end: at('2026-10-08T08:00') },
      LATER,
    );

    expect(mergeEntries([day, night, morning], [longerDay, laterNight]).summary.skipped).toEqual([
      { entry: longerDay, blockedBy: night },
      { entry: laterNight, blockedBy: morning },
    ]);
  });

  it('does not delete a workplace where work runs', () => {
    const plan = merge(
      { entries: [anEntry({ start: '2026-10-20T08:00' })] },
      { workplaces: [tombstone(WARD, LATER), CLINIC] },
    );

    expect(plan).toMatchObject({ writes: { workplaces: [] }, summary: { notDeleted: [WARD] } });
  });

  it('fills only the empty half of the profile, and no other setting', () => {
    const plan = merge(
      { settings: { fullName: 'On phone' } },
      { settings: { fullName: 'In file', licenseNo: '123', monthlyLimitH: 10 } },
    );

    expect(plan.settings).toEqual({ fullName: 'On phone', licenseNo: '123' });
  });
});

describe('the summary of a merge', () => {
  it('counts new entries, but not their tombstones', () => {
    expect(mergeEntries([], [day, tombstone(night, LATER)]).summary.entries.added).toBe(1);
  });

  it('names a correction on the phone that a later note from the desktop undoes', () => {
    const own = updateRecord(day, { start: at('2026-10-07T06:00') }, LATER - 1);
    const inFile = updateRecord(day, { note: 'Busy' }, LATER);

    expect(mergeEntries([own], [inFile]).summary.entries.changed).toEqual([
      { winner: inFile, loser: own },
    ]);
  });

  it.each([
    ['has the same stamp', { ...day, note: 'Busy' }],
    ['is newer', updateRecord(day, { note: 'Busy' }, LATER)],
    ['is deleted', tombstone(day, LATER)],
  ])('names a different copy that the phone keeps because it %s', (_, own) => {
    expect(mergeEntries([own], [day]).summary.entries.kept).toEqual([{ winner: own, loser: day }]);
  });

  it('says nothing of copies that differ only in their stamps', () => {
    const { summary } = mergeEntries(
      [day, updateRecord(night, {}, LATER)],
      [updateRecord(day, {}, LATER), night],
    );

    expect(summary.entries).toEqual({ added: 0, changed: [], deleted: [], kept: [] });
  });

  it('names both a deleted entry and the skipped one that was to take its place', () => {
    const longer = anEntry({ start: '2026-10-07T07:30', end: '2026-10-07T16:10' });
    const clinic = anEntry({ start: '2026-10-07T16:00', end: '2026-10-07T18:00' });

    expect(mergeEntries([day, clinic], [tombstone(day, LATER), longer]).summary).toMatchObject({
      entries: { added: 0, deleted: [day] },
      skipped: [{ entry: longer, blockedBy: clinic }],
    });
  });

  it('does not list a skipped entry again as kept', () => {
    const longer = updateRecord(day, { end: at('2026-10-07T16:00') }, LATER);

    expect(mergeEntries([day, night], [longer]).summary.entries.kept).toEqual([]);
  });
});

describe('a replace', () => {
  it('counts the entries that exist only on the phone', () => {
    expect(replace({ entries: [day, night] }, { entries: [day] }).summary.entriesOnlyOnPhone).toBe(
      1,
    );
  });

  it('names the entries that it deletes', () => {
    expect(replace({ entries: [day, night] }, { entries: [day] }).summary.entries.deleted).toEqual([
      night,
    ]);
  });

  it('takes the file’s settings', () => {
    expect(replace({}, { settings: { monthlyLimitH: 10 } }).settings.monthlyLimitH).toBe(10);
  });
});

describe('a file that overlaps itself', () => {
  it('loses its forgotten running entry, and not the later work', () => {
    const forgotten = anEntry({ start: '2026-10-01T08:00' });
    const file = { entries: [forgotten, day, night], exportedAt: LATER };

    expect(replace({}, file).writes.entries).toEqual([day, night]);
  });

  it('does not lose an entry to one that is itself skipped', () => {
    const moved = updateRecord(
      day,
      { start: at('2026-10-07T16:00'), end: at('2026-10-07T18:00') },
      LATER,
    );
    const across = anEntry({ start: '2026-10-07T15:00', end: '2026-10-07T17:00' });

    expect(mergeEntries([day], [moved, across]).summary.skipped).toEqual([
      { entry: across, blockedBy: moved },
    ]);
  });
});
