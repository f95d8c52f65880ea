import { FULL_DUTY, NIGHT_DUTY, WARD_DAY, WARSAW } from '@test/builders';

import { asFromTo, asTemplateHours, shiftOn, storedEndHints, withTime } from '../templates';
import { minutesIn } from '../time/instant';

it.each([
  ['2026-10-24', 25],
  ['2026-03-28', 23],
  ['2026-07-04', 24],
])('makes a 24 h duty from %s last %i hours', (day, hours) => {
  expect(minutesIn(shiftOn(day, FULL_DUTY, WARSAW))).toBe(hours * 60);
});

it('keeps the length of a short shift that starts in the missing hour', () => {
  expect(minutesIn(shiftOn('2026-03-29', { startTime: '02:30', durationMin: 45 }, WARSAW))).toBe(
    45,
  );
});

it('reads 08:00 to 08:00 two days later as 2880 minutes', () => {
  expect(asTemplateHours({ from: '08:00', to: '08:00', daysLater: 2 }).durationMin).toBe(2880);
});

it('shows a night duty as ending on the next day', () => {
  expect(asFromTo({ startTime: '15:05', durationMin: 985 })).toEqual({
    from: '15:05',
    to: '07:30',
    daysLater: 1,
  });
});

it.each([
  { template: WARD_DAY, from: '20:00' },
  { template: FULL_DUTY, from: '07:30' },
  { template: NIGHT_DUTY, from: '07:00' },
])('ends $template.label on the next day when it starts at $from', ({ template, from }) => {
  const hours = asFromTo(template);

  expect(withTime(hours, 'from', from, storedEndHints(hours)).daysLater).toBe(1);
});

it('keeps an end day that the user chose', () => {
  expect(
    withTime({ from: '08:00', to: '08:00', daysLater: 2 }, 'to', '01:00', null).daysLater,
  ).toBe(2);
});
