import type { TemplateForm } from '@/domain/forms/workplaceForm';
import type { FromTo } from '@/domain/templates';
import type { Translate } from '@/lib/i18n/translate';

/** The usual shifts of a Polish hospital, whose working day is 7 h 35 min. */
export const PRESETS = {
  day: { from: '07:30', to: '15:05', daysLater: 0 },
  nightDuty: { from: '15:05', to: '07:30', daysLater: 1 },
  fullDuty: { from: '08:00', to: '08:00', daysLater: 1 },
} satisfies Record<string, FromTo>;

type PresetName = keyof typeof PRESETS;

export const PRESET_NAMES = Object.keys(PRESETS) as PresetName[];

export function presetMatching({ from, to, daysLater }: FromTo): PresetName | undefined {
  return PRESET_NAMES.find((name) => {
    const preset = PRESETS[name];
    return preset.from === from && preset.to === to && preset.daysLater === daysLater;
  });
}

/** The label of a template that the user has not named. */
export function defaultLabel(t: Translate, hours: FromTo): string {
  return t(`templates.${presetMatching(hours) ?? 'usualHours'}`);
}

/** A label that came from the old hours goes with them, so that "Day" never names a night. */
export function withHours(t: Translate, template: TemplateForm, hours: FromTo): TemplateForm {
  const isDefault = template.label === defaultLabel(t, template.hours);
  return { ...template, hours, label: isDefault ? '' : template.label };
}
