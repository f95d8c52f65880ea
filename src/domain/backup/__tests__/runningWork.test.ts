import { aBackup } from '@test/backups';
import { anEntry, aShift, at } from '@test/builders';

import { updateRecord } from '../../records';
import { planRestore } from '../restore';

const running = anEntry({ start: '2026-10-01T07:30' });
const stopped = updateRecord(running, { end: at('2026-10-01T15:05') }, at('2026-10-01T15:05'));
const endedAtBackup = { ...running, end: at('2026-10-01T09:00') };

function restore(
  mode,
  { own = [], inFile = running, madeAt = '2026-10-01T09:00', now = '2026-10-20T12:00' } = {},
) {
  const file = aBackup({ entries: [inFile], exportedAt: at(madeAt) });
  return planRestore(aBackup({ entries: own }), file, mode, at(now));
}

describe.each(['merge', 'replace'])('in a %s, work that was running in the file', (mode) => {
  it('ends in the minute of the backup, and keeps its stamp', () => {
    expect(restore(mode, { madeAt: '2026-10-01T09:00:45' }).result.entries).toEqual([
      endedAtBackup,
    ]);
  });

  it('is listed for correction', () => {
    expect(restore(mode).summary.ended).toEqual([endedAtBackup]);
  });

  it.each([
    ['2026-10-02T08:59', running],
    ['2026-10-02T09:00', endedAtBackup],
  ])('goes on running only while the file is under 24 h old: at %s', (now, entry) => {
    expect(restore(mode, { now }).result.entries).toEqual([entry]);
  });

  it('goes on running if it also runs on this phone', () => {
    const inFile = updateRecord(running, { note: 'Busy' }, at('2026-10-01T08:00'));

    expect(restore(mode, { own: [running], inFile }).result.entries).toEqual([inFile]);
  });

  it('lasts 72 h if the backup was made four days after its start', () => {
    expect(restore(mode, { madeAt: '2026-10-05T07:30' }).result.entries).toEqual([
      { ...running, end: at('2026-10-04T07:30') },
    ]);
  });

  it.each(['2026-10-01T07:30:40', '2026-10-01T07:00'])(
    'is skipped if a backup made at %s leaves it no minute',
    (madeAt) => {
      expect(restore(mode, { madeAt })).toMatchObject({
        result: { entries: [] },
        summary: { skipped: [{ entry: running, blockedBy: null }], ended: [] },
      });
    },
  );
});

describe('a merge', () => {
  const withNote = updateRecord(running, { note: 'Busy' }, at('2026-10-01T16:00'));
  const madeAt = '2026-10-01T16:10';

  it('brings the true end from a later backup', () => {
    const plan = restore('merge', { own: [endedAtBackup], inFile: stopped, madeAt });

    expect(plan.result.entries).toEqual([stopped]);
  });

  it.each(['2026-10-01T17:00', '2026-10-20T12:00'])(
    'takes a newer running copy’s note, and keeps the phone’s end: at %s',
    (now) => {
      const plan = restore('merge', { own: [stopped], inFile: withNote, madeAt, now });

      expect(plan.result.entries).toEqual([{ ...withNote, end: stopped.end }]);
    },
  );

  it('keeps the marker of an end that was edited on the phone', () => {
    const plan = restore('merge', {
      own: [{ ...stopped, origin: 'edited' }],
      inFile: withNote,
      madeAt,
    });

    expect(plan.result.entries).toMatchObject([{ origin: 'edited' }]);
  });

  it('keeps and names the phone’s copy if the running one starts after its end', () => {
    const inFile = { ...withNote, start: at('2026-10-01T15:30') };

    expect(restore('merge', { own: [stopped], inFile, madeAt })).toMatchObject({
      result: { entries: [stopped] },
      summary: { entries: { kept: [{ winner: stopped, loser: inFile }] } },
    });
  });

  it('lists ended work that overlaps the phone’s only as skipped', () => {
    const own = anEntry({ start: '2026-10-01T08:00', end: '2026-10-01T16:00' });

    expect(restore('merge', { own: [own] }).summary).toMatchObject({
      ended: [],
      skipped: [{ entry: endedAtBackup, blockedBy: own }],
    });
  });
});

it('ends running work at the backup’s time when the desktop has added later work that day', () => {
  const entries = [anEntry({ start: '2026-10-01T07:30' }), aShift('2026-10-01T16:00', 3)];
  const file = { ...aBackup({ entries }), exportedAt: at('2026-10-01T14:00') };

  const { summary } = planRestore(aBackup(), file, 'merge', at('2026-10-01T21:00'));

  expect(summary.ended).toMatchObject([{ end: at('2026-10-01T14:00') }]);
});

it.each([
  ['ends', null, 1],
  ['is deleted, so it does not end', 1, 0],
])('later work on the phone %s the file’s running work', (_, deletedAt, count) => {
  const phone = aBackup({ entries: [{ ...aShift('2026-10-01T16:00', 3), deletedAt }] });
  const entries = [anEntry({ start: '2026-10-01T07:30' })];
  const file = { ...aBackup({ entries }), exportedAt: at('2026-10-01T14:00') };

  expect(planRestore(phone, file, 'merge', at('2026-10-01T21:00')).summary.ended).toHaveLength(
    count,
  );
});
