import type { Records } from '@/domain/backup/backup';
import { timelineOf } from '@/domain/entries/timeline';
import { historyOf } from '@/domain/habits/history';
import type { Entry } from '@/domain/records';
import { shiftOn } from '@/domain/templates';
import { addDays, weekdayOf } from '@/domain/time/calendar';
import { MINUTE } from '@/domain/time/instant';
import type { StartFacts } from '@/domain/work/startOptions';

import {
  anEntry,
  aTemplate,
  aWorkplace,
  CLINIC,
  inWarsawAt,
  NIGHT_DUTY,
  WARD,
  WARD_DAY,
  WARSAW,
} from './builders';

const EMERGENCY = aWorkplace({ name: 'Emergency dept.', color: '#9333EA', hourlyRate: 200 });
const AFTERNOON = aTemplate({ workplaceId: CLINIC.id, startTime: '16:00', durationMin: 180 });
const WEEKEND = aTemplate({ workplaceId: EMERGENCY.id, startTime: '08:00', durationMin: 1440 });
const WEEK = [
  [WARD_DAY],
  [WARD_DAY, AFTERNOON],
  [WARD_DAY, NIGHT_DUTY],
  [AFTERNOON],
  [WARD_DAY],
  [WEEKEND],
  [],
];

/** A weekly roster that ends on 30 October 2026. A longer history only reaches further back. */
export function aHistoryOf(count: number): Records {
  const newestFirst: Entry[] = [];
  for (let day = '2026-10-30'; newestFirst.length < count; day = addDays(day, -1)) {
    for (const template of [...(WEEK[weekdayOf(day)] ?? [])].reverse()) {
      const { start, end } = shiftOn(day, template, WARSAW);
      const n = newestFirst.length;
      newestFirst.push(
        anEntry({
          workplaceId: template.workplaceId,
          start: start + (n % 11) * MINUTE,
          end: end - (n % 17) * MINUTE,
        }),
      );
    }
  }
  return {
    workplaces: [WARD, CLINIC, EMERGENCY],
    templates: [WARD_DAY, NIGHT_DUTY, AFTERNOON, WEEKEND],
    entries: newestFirst.slice(0, count).reverse(),
  };
}

/** What the rules about habits take, as the store would hold it with these entries. */
export function historyAt(
  now: string,
  { entries = [], ...facts }: Partial<StartFacts & Records> = {},
): StartFacts {
  const records = { workplaces: [WARD, CLINIC], templates: [WARD_DAY], entries };
  const history = historyOf(records, inWarsawAt(now));
  return { ...history, phoneZone: WARSAW, latest: timelineOf(entries).at(-1) ?? null, ...facts };
}
