import { accept, refuse, type Result } from '../result';
import type { Settings } from '../settings';
import { checkField, problemOf, readRequiredText, type FieldProblem } from './parse';

/** The user's details in the header of a report. */
export interface Profile {
  fullName: string;
  licenseNo: string;
}

export type ProfileProblems = Partial<Record<keyof Profile, FieldProblem>>;

export function profileOf({ fullName, licenseNo }: Pick<Settings, keyof Profile>): Profile {
  return { fullName: fullName ?? '', licenseNo: licenseNo ?? '' };
}

export function isComplete({ fullName, licenseNo }: Profile): boolean {
  return fullName !== '' && licenseNo !== '';
}

/** A report needs both fields. In Settings either may be left empty. */
export function readProfileForm(
  form: Profile,
  { required }: { required: boolean },
): Result<Profile, ProfileProblems> {
  const read = required ? readRequiredText : checkField;
  const fullName = read('fullName', form.fullName);
  const licenseNo = read('licenseNo', form.licenseNo);
  return fullName.ok && licenseNo.ok
    ? accept({ fullName: fullName.value, licenseNo: licenseNo.value })
    : refuse({ fullName: problemOf(fullName), licenseNo: problemOf(licenseNo) });
}
