import { toGrosze, type Rates } from '@/domain/rates';

import { formatMonth } from './dates';
import type { Translate } from './translate';

export const NO_AMOUNT = '–';

/** "4,753.29 PLN" or "4753,29 zł", or a dash where there is no rate. */
export function formatMoney(t: Translate, grosze: number | null): string {
  if (grosze === null) return NO_AMOUNT;
  const digits = { minimumFractionDigits: 2, maximumFractionDigits: 2 };
  return `${(grosze / 100).toLocaleString(t.language, digits)} ${t('common.currency')}`;
}

/** "October 2026 and before: 220.00 PLN" for each earlier rate. */
export function describeEarlierRates(t: Translate, { earlierRates }: Rates): string[] {
  return (earlierRates ?? []).map(({ untilMonth, hourlyRate }) =>
    t('workplaces.earlierRate', {
      month: formatMonth(t, untilMonth),
      amount: formatRate(t, hourlyRate),
    }),
  );
}

/** "220.00 PLN", or "none". */
export function formatRate(t: Translate, rate: number | null): string {
  return rate === null ? t('restore.none') : formatMoney(t, toGrosze(rate));
}
