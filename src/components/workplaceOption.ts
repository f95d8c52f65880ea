import type { Workplace } from '@/domain/records';
import { nameWorkplace } from '@/lib/i18n/names';
import type { Translate } from '@/lib/i18n/translate';

import type { Option } from './ui';

export function workplaceOption(t: Translate, workplace: Workplace): Option<string> {
  return { value: workplace.id, label: nameWorkplace(t, workplace), color: workplace.color };
}
