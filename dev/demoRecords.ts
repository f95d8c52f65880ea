import type { Records } from '@/domain/backup/backup';
import { newEntry } from '@/domain/entries/editing';
import {
  DEFAULT_RADIUS_M,
  type Template,
  type Workplace,
  type WriteContext,
} from '@/domain/records';
import { shiftOn } from '@/domain/templates';
import { addDays, daysFromTo, weekdayOf } from '@/domain/time/calendar';
import { dayAt, type ZonedNow } from '@/domain/time/zone';
import { addWorkplace } from '@/domain/workplaces';
import { workplaceColors } from '@/theme';

import { PREVIEW_POSITION } from './standIns/basics';

/** Ten weeks of a made-up roster at three workplaces, up to now. */
export function demoRecords(present: ZonedNow & WriteContext): Records {
  const { now, zone, newId } = present;
  const workplace = (name: string, color: string, hourlyRate: number | null) =>
    addWorkplace(
      { name, color, hourlyRate, lat: null, lon: null, radiusM: DEFAULT_RADIUS_M },
      present,
    );
  const template = (
    { id }: Workplace,
    label: string,
    startTime: string,
    durationMin: number,
  ): Template => ({
    id: newId(),
    workplaceId: id,
    label,
    startTime,
    durationMin,
    updatedAt: now,
    deletedAt: null,
  });

  const ward = { ...workplace('Ward A', workplaceColors.blue, 150.5), ...PREVIEW_POSITION };
  const clinic = workplace('Lipowa Clinic', workplaceColors.orange, null);
  const emergency = workplace('Emergency dept.', workplaceColors.purple, 200);
  const wardDay = template(ward, 'Day', '07:30', 455);
  const nightDuty = template(ward, 'Night duty', '15:05', 985);
  const afternoon = template(clinic, 'Afternoon', '16:00', 180);
  const fullDuty = template(emergency, '24 h duty', '08:00', 1440);
  const week = [
    [wardDay],
    [wardDay, afternoon],
    [wardDay, nightDuty],
    [afternoon],
    [wardDay],
    [fullDuty],
    [],
  ];

  const today = dayAt(now, zone);
  const entries = daysFromTo(addDays(today, -70), today)
    .flatMap((day) =>
      (week[weekdayOf(day)] ?? []).map((hours) => ({
        workplaceId: hours.workplaceId,
        ...shiftOn(day, hours, zone),
      })),
    )
    .filter((shift) => shift.end <= now)
    .map((shift) =>
      newEntry(
        { ...shift, origin: shift.workplaceId === clinic.id ? 'manual' : 'live', note: '' },
        present,
      ),
    );

  return {
    workplaces: [ward, clinic, emergency],
    templates: [wardDay, nightDuty, afternoon, fullDuty],
    entries,
  };
}
