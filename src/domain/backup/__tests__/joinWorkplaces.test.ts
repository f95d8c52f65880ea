import { aBackup } from '@test/backups';
import { aShift, at, aTemplate, aWorkplace, WARD, WARD_DAY } from '@test/builders';

import { tombstone, withoutDeleted } from '../../records';
import { planRestore } from '../restore';

const NOW = at('2026-10-20T16:00');
const oldWard = { ...WARD, hourlyRate: 150 };
const newWard = aWorkplace({ name: 'ward a' });
const oldShift = aShift('2026-10-05T07:30', 8, oldWard);
const newShift = aShift('2026-10-20T07:30', 8, newWard);

function merge(phone = {}, file = {}) {
  return planRestore(
    aBackup({ workplaces: [newWard], entries: [newShift], ...phone }),
    aBackup({ workplaces: [oldWard], entries: [oldShift], ...file }),
    'merge',
    NOW,
  );
}

const workplacesInUse = (plan) => withoutDeleted(plan.result.workplaces);

it('leaves one workplace, with the file’s id and rate', () => {
  expect(workplacesInUse(merge({ workplaces: [{ ...newWard, hourlyRate: 99 }] }))).toEqual([
    oldWard,
  ]);
});

it('moves the phone’s entries with their markers unchanged', () => {
  expect(merge().writes.entries).toEqual([
    oldShift,
    { ...newShift, workplaceId: oldWard.id, updatedAt: NOW },
  ]);
});

it('moves only the templates whose hours the file lacks', () => {
  const same = aTemplate({ workplaceId: newWard.id });
  const late = aTemplate({ workplaceId: newWard.id, startTime: '12:00' });

  const plan = merge({ templates: [same, late] }, { templates: [WARD_DAY] });

  expect(withoutDeleted(plan.result.templates)).toEqual([
    { ...late, workplaceId: oldWard.id, updatedAt: NOW },
    WARD_DAY,
  ]);
});

it('keeps the phone’s rate and location where the file has none', () => {
  const details = { hourlyRate: 99, lat: 52.2, lon: 21 };

  const plan = merge({ workplaces: [{ ...newWard, ...details }] }, { workplaces: [WARD] });

  expect(workplacesInUse(plan)).toMatchObject([{ id: WARD.id, ...details }]);
});

it('tells of the join, and not of a new workplace or changed entries', () => {
  expect(merge().summary).toMatchObject({
    joined: [{ winner: oldWard }],
    workplaces: { added: 0, deleted: [] },
    entries: { added: 1, changed: [] },
  });
});

it('writes nothing when the file is merged again', () => {
  expect(merge(merge().result).writes).toEqual({ workplaces: [], templates: [], entries: [] });
});

it('picks the same one of two namesakes in the file, whatever their order', () => {
  const namesake = aWorkplace();

  expect(merge({}, { workplaces: [oldWard, namesake] }).summary.joined).toEqual(
    merge({}, { workplaces: [namesake, oldWard] }).summary.joined,
  );
});

it.each([
  ['the phone’s is deleted', [tombstone(newWard, NOW)], [oldWard]],
  ['the file’s is deleted', [newWard], [tombstone(oldWard, NOW)]],
  ['the phone has both', [newWard, oldWard], [oldWard]],
  ['the file has both', [newWard], [newWard, oldWard]],
])('joins nothing when %s', (_, own, inFile) => {
  expect(merge({ workplaces: own }, { workplaces: inFile }).summary.joined).toEqual([]);
});
