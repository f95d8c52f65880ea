import type { FieldName, FieldProblem } from '@/domain/forms/parse';
import { LIMITS } from '@/domain/limits';

import type { Translate } from './translate';

const TEXT_FIELDS = ['workplaceName', 'templateLabel', 'note', 'fullName', 'licenseNo'] as const;

export function explainProblem(
  t: Translate,
  problem: FieldProblem | undefined,
): string | undefined {
  if (!problem) return undefined;
  return problem.kind === 'breaksRule'
    ? explainBrokenRule(t, problem.field)
    : t(`fields.${problem.kind}`);
}

/** Typed text can break its rule only by its length, because an empty field is `required`. */
function explainBrokenRule(t: Translate, field: FieldName): string {
  return isTextField(field)
    ? t('fields.tooLong', { max: LIMITS[`${field}Length`] })
    : describeRule(t, field);
}

function isTextField(field: FieldName): field is (typeof TEXT_FIELDS)[number] {
  return TEXT_FIELDS.some((name) => name === field);
}

/** A field's whole rule in words. */
export function describeRule(t: Translate, field: FieldName): string {
  if (isTextField(field)) {
    const max = LIMITS[`${field}Length`];
    return t(field === 'workplaceName' ? 'fields.someText' : 'fields.text', { max });
  }
  switch (field) {
    case 'hourlyRate':
      return t('fields.amount', { max: LIMITS.hourlyRate });
    case 'lat':
      return t('fields.latitude', { max: LIMITS.latitude });
    case 'lon':
      return t('fields.longitude', { max: LIMITS.longitude });
    case 'radiusM':
      return t('fields.wholeMetres', { max: LIMITS.radiusM });
    case 'monthlyLimitH':
      return t('fields.wholeHours', { max: LIMITS.monthlyLimitHours });
    case 'durationMin':
      return t('fields.duration', { hours: LIMITS.templateMinutes / 60 });
    case 'color':
    case 'startTime':
      return t(`fields.${field}`);
  }
}
