import type { Records } from '@/domain/backup/backup';
import {
  emptyWorkplaceForm,
  workplaceFormOf,
  type TemplateForm,
  type WorkplaceForm,
} from '@/domain/forms/workplaceForm';
import { withoutDeleted, type Workplace } from '@/domain/records';
import { ANY_DAY, asFromTo, asTemplateHours, type FromTo } from '@/domain/templates';
import { asUtc, type ClockTime } from '@/domain/time/calendar';
import { HOUR } from '@/domain/time/instant';
import type { Translate } from '@/lib/i18n/translate';
import { workplaceColors } from '@/theme';

/** The usual shifts of a Polish hospital, whose working day is 7 h 35 min. */
const PRESETS = [
  { name: 'day', startTime: '07:30', durationMin: 455 },
  { name: 'nightDuty', startTime: '15:05', durationMin: 985 },
  { name: 'fullDuty', startTime: '08:00', durationMin: 1440 },
  { name: 'day12', startTime: '07:00', durationMin: 720 },
  { name: 'night12', startTime: '19:00', durationMin: 720 },
] as const;

/** The form as it opens. A new workplace gets the colour that is used least, and has Day ticked. */
export function initialForm(
  t: Translate,
  stored: Workplace | undefined,
  { workplaces, templates }: Pick<Records, 'workplaces' | 'templates'>,
): WorkplaceForm {
  const form = stored
    ? workplaceFormOf(stored, templates, t('fields.decimalMark'))
    : emptyWorkplaceForm(leastUsedColor(workplaces));
  const unused = PRESETS.filter(
    (preset) => !form.templates.some(({ hours }) => presetLike(hours) === preset),
  );
  const presets = unused.map((preset) => ({
    id: null,
    label: '',
    hours: asFromTo(preset),
    isTicked: !stored && preset.name === 'day',
  }));
  return { ...form, templates: [...form.templates, ...presets] };
}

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
function presetLike(hours: FromTo) {
  const { startTime, durationMin } = asTemplateHours(hours);
  const instantOf = (time: ClockTime) => asUtc({ day: ANY_DAY, time });
  return PRESETS.find(
    (preset) =>
      Math.abs(instantOf(preset.startTime) - instantOf(startTime)) <= 2 * HOUR &&
      Math.abs(preset.durationMin - durationMin) < 60,
  );
}

function leastUsedColor(workplaces: Workplace[]): string {
  const uses = (color: string) =>
    withoutDeleted(workplaces).filter((each) => each.color === color).length;
  return Object.values(workplaceColors).reduce((best, color) =>
    uses(color) < uses(best) ? color : best,
  );
}
