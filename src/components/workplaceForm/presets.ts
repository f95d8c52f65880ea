import type { TemplateForm } from '@/domain/forms/workplaceForm';
import { asTemplateHours, type FromTo } from '@/domain/templates';
import { minuteOfDay } from '@/domain/time/calendar';
import type { Translate } from '@/lib/i18n/translate';

/** The usual shifts of a Polish hospital, whose working day is 7 h 35 min. */
export const PRESETS = [
  { name: 'day', startTime: '07:30', durationMin: 455 },
  { name: 'nightDuty', startTime: '15:05', durationMin: 985 },
  { name: 'fullDuty', startTime: '08:00', durationMin: 1440 },
  { name: 'day12', startTime: '07:00', durationMin: 720 },
  { name: 'night12', startTime: '19:00', durationMin: 720 },
] as const;

/** The label of a template that the user has not named. */
export function defaultLabel(t: Translate, hours: FromTo): string {
  return t(`templates.${presetLike(hours)?.name ?? 'usualHours'}`);
}

/** A default label follows the hours, so that "Day" never names a night. */
export function withHours(t: Translate, template: TemplateForm, hours: FromTo): TemplateForm {
  const isDefault = template.label === defaultLabel(t, template.hours);
  return { ...template, hours, label: isDefault ? '' : template.label };
}

/** The preset that starts within two hours of these hours, and differs in length by less than one. */
export function presetLike(hours: FromTo) {
  const { startTime, durationMin } = asTemplateHours(hours);
  return PRESETS.find(
    (preset) =>
      Math.abs(minuteOfDay(preset.startTime) - minuteOfDay(startTime)) <= 120 &&
      Math.abs(preset.durationMin - durationMin) < 60,
  );
}
