import * as fc from 'fast-check';

import { anEntry, aShift, at, FULL_DUTY, WARD_DAY, WARSAW } from '@test/builders';
import { historyAt } from '@test/history';

import { HOUR } from '../../time/instant';
import { draftOf, draftsDiffer, repick, resolveDraft } from '../draft';
import { withEnd, withFilledEnd, withStart, withTemplate } from '../draftChanges';
import { newDraft } from '../newDraft';

const fresh = (template, day = '2026-11-05') =>
  newDraft({ day }, historyAt('2026-11-20T12:00', { templates: [template] }), []);
const stored = (start, hours) => draftOf(aShift(start, hours), WARSAW);

/** Each step is an edge and a date or a time, such as `start 22:00` or `end 2026-11-06`. */
function pick(first, ...steps) {
  return steps.reduce((draft, step) => {
    const [edge, value] = step.split(' ');
    const part = value.includes(':') ? 'time' : 'day';
    const picked = repick(draft[edge], { [part]: value });
    return edge === 'start'
      ? withStart(draft, picked, WARSAW)
      : withEnd(draft, picked, part, WARSAW);
  }, first);
}

function hoursOf(draft) {
  const { start, end } = resolveDraft(draft, WARSAW).value;
  return (end - start) / HOUR;
}

describe('a new entry', () => {
  it.each([
    { template: FULL_DUTY, steps: ['start 16:00', 'end 19:00'], hours: 3 },
    { template: FULL_DUTY, steps: ['start 09:00', 'end 12:00'], hours: 3 },
    { template: FULL_DUTY, steps: ['start 07:30'], hours: 24.5 },
    { template: FULL_DUTY, steps: ['end 10:00'], hours: 26 },
    { template: FULL_DUTY, steps: ['end 10:15'], hours: 2.25 },
    { template: WARD_DAY, steps: ['start 22:00', 'end 06:00'], hours: 8 },
    { template: WARD_DAY, steps: ['end 06:00', 'start 22:00'], hours: 8 },
    { template: WARD_DAY, steps: ['start 18:00', 'end 00:00'], hours: 6 },
    { template: WARD_DAY, steps: ['start 18:00', 'end 24:00'], hours: 6 },
    { template: WARD_DAY, steps: ['start 00:00', 'end 24:00'], hours: 24 },
    { template: WARD_DAY, steps: ['end 08:00', 'start 08:00'], hours: 24 },
  ])('on $template.label is $hours h after $steps', ({ template, steps, hours }) => {
    expect(hoursOf(pick(fresh(template), ...steps))).toBe(hours);
  });

  it('expects the length of a tapped template', () => {
    const duty = withTemplate(fresh(WARD_DAY), FULL_DUTY, WARSAW);

    expect(hoursOf(pick(duty, 'end 08:30'))).toBe(24.5);
  });

  it('carries its end along to the night that the clocks go back', () => {
    expect(hoursOf(pick(fresh(FULL_DUTY), 'end 10:00', 'start 2026-10-24'))).toBe(27);
  });

  it('is unchanged by a tap on the template that it opened with', () => {
    expect(draftsDiffer(withTemplate(fresh(WARD_DAY), WARD_DAY, WARSAW), fresh(WARD_DAY))).toBe(
      false,
    );
  });
});

describe('a picked end date', () => {
  it('stays when the start date changes, even if it was already shown', () => {
    const night = pick(fresh(WARD_DAY, '2026-09-02'), 'start 20:00', 'end 2026-09-03', 'end 08:00');

    expect(hoursOf(pick(night, 'start 2026-09-01'))).toBe(36);
  });

  it('stays when the start passes the end, which is then refused', () => {
    const draft = pick(fresh(WARD_DAY), 'end 2026-11-05', 'start 22:00');

    expect(resolveDraft(draft, WARSAW).refusal).toEqual({ kind: 'endNotAfterStart' });
  });

  it('runs to its own end with 24:00', () => {
    expect(hoursOf(pick(fresh(WARD_DAY), 'end 2026-11-05', 'start 18:00', 'end 24:00'))).toBe(6);
  });
});

describe('a stored entry', () => {
  it.each([
    { start: '10:00', was: 3, steps: ['start 2026-11-04'], hours: 3 },
    { start: '08:00', was: 24, steps: ['end 08:30'], hours: 24.5 },
    { start: '22:00', was: 2.5, steps: ['end 23:45'], hours: 1.75 },
    { start: '20:00', was: 36, steps: ['end 09:00'], hours: 37 },
    { start: '20:00', was: 36, steps: ['start 2026-11-06'], hours: 36 },
    { start: '16:30', was: 3.5, steps: ['end 13:00', 'start 09:00'], hours: 4 },
    { start: '00:30', was: 7.5, steps: ['start 2026-11-04', 'start 20:00'], hours: 12 },
    { start: '00:30', was: 7.5, steps: ['start 20:00', 'start 2026-11-04'], hours: 12 },
    { start: '23:30', was: 8.5, steps: ['start 2026-11-06', 'start 00:30'], hours: 7.5 },
    { start: '23:30', was: 8.5, steps: ['start 00:30', 'start 2026-11-06'], hours: 7.5 },
    { start: '08:00', was: 24, steps: ['start 05:00'], hours: 27 },
    { start: '08:00', was: 24, steps: ['start 05:00', 'end 08:00'], hours: 27 },
    { start: '08:00', was: 24, steps: ['start 05:00', 'start 2026-11-02'], hours: 27 },
    { start: '10:00', was: 3, steps: ['start 14:00', 'start 11:00'], hours: 2 },
  ])(
    'of $was h from $start on 5 November is $hours h after $steps',
    ({ start, was, steps, hours }) => {
      expect(hoursOf(pick(stored(`2026-11-05T${start}`, was), ...steps))).toBe(hours);
    },
  );

  it('keeps an end in the second 02:10 after a start in the first 02:25', () => {
    const draft = pick(stored('2026-10-25T02:40+02:00', 0.5), 'start 02:25');

    expect(draft.end.instant).toBe(at('2026-10-25T02:10+01:00'));
  });

  it('does not depend on the times that a picker’s wheel passes on its way', () => {
    const time = fc
      .nat(1439)
      .map((minute) => new Date(minute * 60_000).toISOString().slice(11, 16));
    const step = fc.tuple(fc.constantFrom('start', 'end'), time).map((parts) => parts.join(' '));
    const length = fc.integer({ min: 1, max: 72 });

    fc.assert(
      fc.property(length, fc.array(step), time, time, (hours, passed, from, to) => {
        const draft = stored('2026-11-05T08:00', hours);
        const last = [`start ${from}`, `end ${to}`];
        fc.pre(to !== draft.end.time);

        expect(pick(draft, ...passed, ...last).end.day).toBe(pick(draft, ...last).end.day);
      }),
      { seed: 1 },
    );
  });
});

it.each([
  ['15:05', '2026-11-05T15:05'],
  ['08:00', '2026-11-06T08:00'],
])('takes %s as %s for work that has run since 07:46 yesterday', (time, end) => {
  const running = draftOf(anEntry({ start: '2026-11-05T07:46' }), WARSAW);
  const ended = withFilledEnd(running, at('2026-11-06T07:25'), WARSAW);

  expect(resolveDraft(pick(ended, `end ${time}`), WARSAW).value.end).toBe(at(end));
});
