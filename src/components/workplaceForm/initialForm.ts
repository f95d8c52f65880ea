import type { Records } from '@/domain/backup/backup';
import {
  emptyWorkplaceForm,
  workplaceFormOf,
  type WorkplaceForm,
} from '@/domain/forms/workplaceForm';
import { withoutDeleted, type Workplace } from '@/domain/records';
import { asFromTo } from '@/domain/templates';
import type { Translate } from '@/lib/i18n/translate';
import { workplaceColors } from '@/theme';

import { presetLike, PRESETS } from './presets';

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

function leastUsedColor(workplaces: Workplace[]): string {
  const uses = (color: string) =>
    withoutDeleted(workplaces).filter((each) => each.color === color).length;
  return Object.values(workplaceColors).reduce((best, color) =>
    uses(color) < uses(best) ? color : best,
  );
}
