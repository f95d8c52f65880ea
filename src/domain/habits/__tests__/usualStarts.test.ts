import { aShift, aTemplate, CLINIC, NIGHT_DUTY, WARD, WARD_DAY } from '@test/builders';
import { historyAt } from '@test/history';

import { likeliestWorkplaces } from '../usualStarts';

const WEDNESDAY = '2026-10-07T07:55';
const templates = [WARD_DAY, aTemplate({ workplaceId: CLINIC.id })];
const likeliest = (facts, now = WEDNESDAY) =>
  likeliestWorkplaces(historyAt(now, { templates, ...facts }))[0];
const mornings = (workplace, ...days) => days.map((day) => aShift(`${day}T07:30`, 8, workplace));

describe('the likeliest workplace', () => {
  it('is the one worked on this weekday, although another is used more and later', () => {
    const entries = [
      ...mornings(CLINIC, '2026-09-30'),
      ...mornings(WARD, '2026-10-05', '2026-10-06'),
    ];

    expect(likeliest({ entries })).toBe(CLINIC);
  });

  it('follows a new roster, because only three weeks count', () => {
    const entries = [
      ...mornings(WARD, '2026-09-02', '2026-09-09'),
      ...mornings(CLINIC, '2026-09-16'),
    ];

    expect(likeliest({ entries })).toBe(CLINIC);
  });

  it('is otherwise the one worked most at this time of day', () => {
    const entries = [
      ...mornings(CLINIC, '2026-10-01', '2026-10-02'),
      ...mornings(WARD, '2026-10-06'),
    ];

    expect(likeliest({ entries })).toBe(CLINIC);
  });

  it('is otherwise the one whose usual start is nearest, also one still to come', () => {
    const afternoons = [NIGHT_DUTY, aTemplate({ workplaceId: CLINIC.id, startTime: '16:00' })];

    expect(likeliest({ templates: afternoons }, '2026-10-05T15:50')).toBe(CLINIC);
  });

  it('is otherwise the most recently used', () => {
    const entries = [...mornings(WARD, '2026-05-01'), ...mornings(CLINIC, '2026-06-01')];

    expect(likeliest({ entries })).toBe(CLINIC);
  });
});
