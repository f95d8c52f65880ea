import * as fc from 'fast-check';

import { readBackup } from '@/domain/backup/read';
import { findOverlap } from '@/domain/entries/overlap';
import { isDeleted, isFinished, isRunning } from '@/domain/records';
import { HOUR } from '@/domain/time/instant';
import { aBackup } from '@test/backups';
import { anEntry, at } from '@test/builders';
import { launchAt } from '@test/story';

import { exportBackup } from '../actions/backup';
import { restoreBackup } from '../actions/restore';

const NOW = '2026-10-20T12:00';

// Few ids, stamps and hours, so that records meet, tie and overlap often.
const anyEntry = fc
  .record({ id: fc.nat(9), hour: fc.nat(24), hours: fc.nat(7), stamp: fc.nat(2), fate: fc.nat(5) })
  .map(({ id, hour, hours, stamp, fate }) => {
    const start = at('2026-10-05T00:00') + hour * HOUR;
    const end = hours === 0 ? undefined : start + hours * HOUR;
    return anEntry({
      id: `entry-${id}`,
      start,
      end,
      updatedAt: stamp,
      deletedAt: fate === 5 ? stamp : null,
    });
  });
const fileEntries = fc.uniqueArray(anyEntry, {
  selector: ({ id }) => id,
  maxLength: 10,
  size: 'max',
});
const phoneEntries = fileEntries.map((entries) =>
  entries.filter((entry, index) => !findOverlap(entry, entries.slice(0, index))),
);

// Running work ends when an old file is restored, and goes on when the file is from today.
const anyFile = fc.record({
  entries: fileEntries,
  exportedAt: fc.constantFrom(at('2026-10-05T20:00'), at(NOW)),
});

const byId = (entries) => Object.fromEntries(entries.map((entry) => [entry.id, entry]));

async function afterMerging(own, ...files) {
  const { runtime, phone, kill } = await launchAt(NOW, { entries: own });
  for (const file of files) {
    expect((await restoreBackup(runtime, aBackup(file), 'merge')).ok).toBe(true);
  }
  kill();
  return (await phone.stored()).entries;
}

const forAnyMerge = (check) => fc.assert(fc.asyncProperty(phoneEntries, anyFile, check));

it('leaves no overlap', () =>
  forAnyMerge(async (own, file) => {
    const merged = await afterMerging(own, file);

    expect(merged.filter((entry) => findOverlap(entry, merged))).toEqual([]);
  }));

it('does not depend on the order of records', () =>
  forAnyMerge(async (own, file) => {
    const reversed = { ...file, entries: [...file.entries].reverse() };

    expect(byId(await afterMerging([...own].reverse(), reversed))).toEqual(
      byId(await afterMerging(own, file)),
    );
  }));

it('changes nothing the second time', () =>
  forAnyMerge(async (own, file) => {
    expect(await afterMerging(own, file, file)).toEqual(await afterMerging(own, file));
  }));

it('never brings back a deleted entry', () =>
  forAnyMerge(async (own, file) => {
    const merged = byId(await afterMerging(own, file));

    expect(
      [...own, ...file.entries].filter((entry) => isDeleted(entry) && !isDeleted(merged[entry.id])),
    ).toEqual([]);
  }));

it('never takes away an end that the phone has', () =>
  forAnyMerge(async (own, file) => {
    const merged = byId(await afterMerging(own, file));

    expect(own.filter((entry) => isFinished(entry) && isRunning(merged[entry.id]))).toEqual([]);
  }));

it('gives the same data after export and replace on another phone', () =>
  fc.assert(
    fc.asyncProperty(phoneEntries, phoneEntries, async (own, other) => {
      const first = await launchAt(NOW, { entries: own });
      const second = await launchAt(NOW, { entries: other, templates: [] });

      await exportBackup(first.runtime, 'save');
      await restoreBackup(
        second.runtime,
        readBackup(Buffer.from(first.phone.files.saved[0].text)).value,
        'replace',
      );

      const { workplaces, templates, entries } = await first.phone.stored();
      expect(await second.phone.stored()).toMatchObject({ workplaces, templates, entries });
    }),
    { numRuns: 40 },
  ));
