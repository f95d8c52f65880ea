import type { FieldName, FieldProblem } from '@/domain/forms/parse';
import { LIMITS } from '@/domain/limits';

import type { Translate } from './translate';

export function explainProblem(
  t: Translate,
  problem: FieldProblem | undefined,
): string | undefined {
  if (!problem) return undefined;
  return problem.kind === 'breaksRule'
    ? describeRule(t, problem.field)
    : t(`fields.${problem.kind}`);
}

/** A field's rule in words, for a form and for a refused backup alike. */
export function describeRule(t: Translate, field: FieldName): string {
  switch (field) {
    case 'workplaceName':
      return t('fields.someText', { max: LIMITS.workplaceNameLength });
    case 'templateLabel':
    case 'note':
    case 'fullName':
    case 'licenseNo':
      return t('fields.text', { max: LIMITS[`${field}Length`] });
    case 'hourlyRate':
      return t('fields.amount', { max: LIMITS.hourlyRate });
    case 'lat':
      return t('fields.latitude', { max: LIMITS.latitude });
    case 'lon':
      return t('fields.longitude', { max: LIMITS.longitude });
    case 'radiusM':
      return t('fields.wholeNumber', { max: LIMITS.radiusM });
    case 'monthlyLimitH':
      return t('fields.wholeNumber', { max: LIMITS.monthlyLimitHours });
    case 'durationMin':
      return t('fields.duration', { hours: LIMITS.templateMinutes / 60 });
    case 'color':
    case 'startTime':
      return t(`fields.${field}`);
  }
}
