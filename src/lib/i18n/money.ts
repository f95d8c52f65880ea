import type { Translate } from './translate';

export const NO_AMOUNT = '–';

/** "4,753.29 PLN" or "4753,29 zł", or a dash where there is no rate. */
export function formatMoney(t: Translate, grosze: number | null): string {
  if (grosze === null) return NO_AMOUNT;
  const digits = { minimumFractionDigits: 2, maximumFractionDigits: 2 };
  return `${(grosze / 100).toLocaleString(t.language, digits)} ${t('common.currency')}`;
}
