import { MINUTE } from '@/domain/time/instant';
import { startWork, stopWork, switchWork } from '@/state/actions/work';

import { at, aTemplate, aWorkplace } from './builders';
import rosters from './fixtures/rosters.json';
import { launchAt, wait } from './story';

// Three made-up rosters of twelve weeks from Monday 7 September 2026. In the file, a template is
// its start and minutes. A shift is its workplace, start and end, and how late Start and Stop were tapped.

export const ROSTERS = rosters;
const THIRD_WEEK = at('2026-09-21T00:00');

/**
 * Works a roster through the real actions. For each shift from the third week on, it returns the
 * store as it was just before work started, and just after.
 */
export async function replay(roster, settings = {}) {
  const workplaces = Object.keys(roster.templates).map((name) => aWorkplace({ id: name, name }));
  const templates = workplaces.flatMap(({ id }) =>
    roster.templates[id].map(([startTime, durationMin]) =>
      aTemplate({ workplaceId: id, startTime, durationMin }),
    ),
  );
  const { runtime, phone, state, kill } = await launchAt('2026-09-07T00:00', {
    workplaces,
    templates,
    settings,
  });

  async function openAppAt(time, minutesLate) {
    phone.setAppInFront(false);
    jest.setSystemTime(at(time) + minutesLate * MINUTE);
    phone.setAppInFront(true);
    await wait();
  }

  const shifts = [];
  for (const [index, [workplaceId, start, end, startLate, stopLate]] of roster.shifts.entries()) {
    await openAppAt(start, startLate);
    const before = state();
    await (before.running ? switchWork : startWork)(runtime, workplaceId);
    shifts.push({ workplaceId, start: at(start), end: at(end), before, after: state() });

    const nextStart = roster.shifts[index + 1]?.[1];
    if (nextStart === end) continue;
    await openAppAt(end, stopLate);
    await stopWork(runtime);
  }
  kill();
  return shifts.filter(({ start }) => start >= THIRD_WEEK);
}
