import {
  anEntry,
  aShift,
  at,
  aTemplate,
  CLINIC,
  FULL_DUTY,
  NIGHT_DUTY,
  WARD,
  WARD_DAY,
} from '@test/builders';
import { historyAt } from '@test/history';

import { likelyNextShift, passedEnds } from '../forgottenStop';

describe('the ends on offer', () => {
  const endsAt = (now, start, templates = [WARD_DAY]) =>
    passedEnds(anEntry({ start }), historyAt(now, { templates }));

  it.each([
    ['2026-10-05T15:05', []],
    ['2026-10-05T15:06', ['2026-10-05T15:05']],
    ['2026-10-06T08:01', ['2026-10-05T15:05', '2026-10-06T08:00']],
  ])('are those of every nearby template that have passed: at %s', (now, ends) => {
    expect(endsAt(now, '2026-10-05T07:50', [WARD_DAY, FULL_DUTY])).toEqual(ends.map(at));
  });

  it('include the shorter of two templates that start together', () => {
    const templates = [aTemplate({ startTime: '08:00', durationMin: 720 }), FULL_DUTY];

    expect(endsAt('2026-10-05T21:00', '2026-10-05T08:00', templates)).toEqual([
      at('2026-10-05T20:00'),
    ]);
  });

  it('are none when no template starts within an hour', () => {
    expect(endsAt('2026-10-05T20:00', '2026-10-05T08:31')).toEqual([]);
  });

  it('match a start after midnight to the evening before', () => {
    const lateNight = aTemplate({ startTime: '23:30', durationMin: 480 });

    expect(endsAt('2026-10-06T09:00', '2026-10-06T00:10', [lateNight])).toEqual([
      at('2026-10-06T07:30'),
    ]);
  });
});

describe('the Switch on the running card', () => {
  const running = anEntry({ start: '2026-10-05T07:30' });
  const wardDay = anEntry({ start: '2026-09-28T07:30', end: '2026-09-28T15:05' });
  const clinicNight = { ...NIGHT_DUTY, id: 'clinic night', workplaceId: CLINIC.id };
  const templates = [WARD_DAY, NIGHT_DUTY, clinicNight];
  const offered = (facts, now = '2026-10-05T15:45') =>
    likelyNextShift(running, historyAt(now, { templates, ...facts }))?.template;

  it('is not offered before the usual end has passed', () => {
    expect(offered({}, '2026-10-05T15:00')).toBeUndefined();
  });

  it('is the workplace’s own template before any work has followed', () => {
    expect(offered({ entries: [wardDay] })).toBe(NIGHT_DUTY);
  });

  it('is the template that has directly followed', () => {
    expect(offered({ entries: [wardDay, aShift('2026-09-28T15:10', 16, CLINIC)] })).toBe(
      clinicNight,
    );
  });

  it('takes no notice of work that came after a break', () => {
    expect(offered({ entries: [wardDay, aShift('2026-09-28T16:00', 3, CLINIC)] })).toBe(NIGHT_DUTY);
  });

  it('is not offered while the phone is in another zone', () => {
    expect(offered({ phoneZone: 'Asia/Bangkok' })).toBeUndefined();
  });

  it('is never to a deleted workplace', () => {
    const entries = [wardDay, aShift('2026-09-28T15:10', 16, CLINIC)];

    expect(offered({ entries, workplaces: [WARD, { ...CLINIC, deletedAt: 1 }] })).toBeUndefined();
  });
});
