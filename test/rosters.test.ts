import { likeliestWorkplaces } from '@/domain/habits/usualStarts';
import { planNotifications } from '@/domain/notifications';
import { HOUR } from '@/domain/time/instant';
import { passedEnds } from '@/domain/work/forgottenStop';

import { replay, ROSTERS } from './rosters';

const shifts = [];

beforeAll(async () => {
  for (const roster of ROSTERS) shifts.push(...(await replay(roster, { remindStop: true })));
});

it('puts the right workplace first at 143 or more of the 153 Starts', () => {
  const starts = shifts.filter(({ before }) => !before.running);
  const right = starts.filter(
    ({ before, workplaceId }) => likeliestWorkplaces(before)[0].id === workplaceId,
  );

  expect(starts).toHaveLength(153);
  expect(right.length).toBeGreaterThanOrEqual(143);
});

it('offers the rostered end three hours after every shift', () => {
  const missed = shifts.filter(
    ({ after, end }) => !passedEnds(after.running, { ...after, now: end + 3 * HOUR }).includes(end),
  );

  expect(missed.map(({ start }) => new Date(start))).toEqual([]);
});

it('calls no rostered shift much longer than usual', () => {
  expect(shifts.flatMap(({ after }) => after.settings.lateStops)).toEqual([]);
});

it('sets a stop reminder for every shift, and none before its rostered end', () => {
  const early = shifts.filter(({ after, end }) => {
    const reminder = planNotifications(after).reminders.find(({ kind }) => kind === 'stop');
    return reminder.at < end;
  });

  expect(early.map(({ start }) => new Date(start))).toEqual([]);
});
