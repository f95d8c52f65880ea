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

import { earlierStarts, oneTapStart } from '../startOptions';

const startsAt = (now, facts) => earlierStarts(WARD.id, historyAt(now, facts));
const oneTapAt = (now, facts) => oneTapStart(WARD.id, historyAt(now, facts));

describe('the Start sheet', () => {
  it('lists template times before the suggestion from history', () => {
    const entries = [aShift('2026-09-28T07:45', 8)];

    expect(startsAt('2026-10-05T07:50', { entries })).toEqual([
      at('2026-10-05T07:30'),
      at('2026-10-05T07:45'),
    ]);
  });

  it('lists a time once when a template and history agree', () => {
    const entries = [aShift('2026-09-28T07:30', 8)];

    expect(startsAt('2026-10-05T07:50', { entries })).toEqual([at('2026-10-05T07:30')]);
  });

  it.each([
    ['2026-10-05T07:29', 0],
    ['2026-10-05T19:30', 1],
    ['2026-10-05T19:31', 0],
  ])('at %s offers %i starts from 07:30', (now, count) => {
    expect(startsAt(now)).toHaveLength(count);
  });

  it('measures the twelve hours as they elapsed when the clocks go back', () => {
    expect(
      startsAt('2026-10-25T07:30', { templates: [aTemplate({ startTime: '20:00' })] }),
    ).toEqual([]);
  });

  it.each([
    ['07:31', [at('2026-10-05T07:31')]],
    ['08:30', [at('2026-10-05T08:30')]],
    ['08:31', []],
  ])('offers the end of work that ran up to an hour past 07:30: until %s', (end, expected) => {
    const duty = anEntry({
      workplaceId: CLINIC.id,
      start: '2026-10-04T15:05',
      end: `2026-10-05T${end}`,
    });

    expect(startsAt('2026-10-05T09:00', { entries: [duty] })).toEqual(expected);
  });

  it.each([
    ['Europe/London', 0],
    ['Europe/Berlin', 1],
  ])('offers earlier times only where the clocks are the same: in %s', (phoneZone, count) => {
    expect(startsAt('2026-10-05T09:00', { phoneZone })).toHaveLength(count);
  });
});

describe('the one-tap start', () => {
  it.each([
    ['2026-10-05T09:30', at('2026-10-05T07:30')],
    ['2026-10-05T09:31', undefined],
  ])('stays for two hours: at %s', (now, expected) => {
    expect(oneTapAt(now)).toBe(expected);
  });

  it('is the latest template time when there is no history', () => {
    expect(oneTapAt('2026-10-05T08:10', { templates: [WARD_DAY, FULL_DUTY] })).toBe(
      at('2026-10-05T08:00'),
    );
  });

  it('is the template time nearest to this weekday’s habit', () => {
    const facts = { templates: [WARD_DAY, FULL_DUTY], entries: [aShift('2026-09-28T07:36', 8)] };

    expect(oneTapAt('2026-10-05T08:10', facts)).toBe(at('2026-10-05T07:30'));
  });

  it('comes from history when there is no template', () => {
    const facts = { templates: [], entries: [aShift('2026-09-28T07:36', 8)] };

    expect(oneTapAt('2026-10-05T08:10', facts)).toBe(at('2026-10-05T07:36'));
  });
});

describe('a Switch from work that began at 07:30', () => {
  const facts = {
    templates: [WARD_DAY, NIGHT_DUTY, FULL_DUTY],
    entries: [anEntry({ start: '2026-10-05T07:30' })],
  };

  it('offers only times after that start', () => {
    expect(startsAt('2026-10-05T08:20', facts)).toEqual([at('2026-10-05T08:00')]);
  });

  it('does not offer 08:00 at 15:20', () => {
    expect(startsAt('2026-10-05T15:20', facts)).toEqual([at('2026-10-05T15:05')]);
  });

  it.each(['2026-10-06T07:20', '2026-10-08T07:20'])('still offers its usual end at %s', (now) => {
    expect(startsAt(now, facts)).toContain(at('2026-10-05T15:05'));
  });
});
