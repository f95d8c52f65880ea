import type { Workplace } from './records';
import { addMonths, type Month } from './time/calendar';

export type Rates = Pick<Workplace, 'hourlyRate' | 'earlierRates'>;

export const RATE_FROM_CHOICES = ['thisMonth', 'lastMonth', 'allMonths'] as const;
export type RateFrom = (typeof RATE_FROM_CHOICES)[number];

export function rateIn(month: Month, rates: Rates): number | null {
  const earlier = rates.earlierRates?.find(({ untilMonth }) => month <= untilMonth);
  return (earlier ?? rates).hourlyRate;
}

export function hasEverHadRate({ hourlyRate, earlierRates }: Rates): boolean {
  return hourlyRate !== null || Boolean(earlierRates?.length);
}

/** Sets the rate from a month on. A workplace's first rate holds for all months. */
export function changeRate(
  rates: Rates,
  hourlyRate: number | null,
  from: RateFrom,
  thisMonth: Month,
): Rates {
  const isUnchanged = hourlyRate === rates.hourlyRate && rates.earlierRates === null;
  if (isUnchanged || !hasEverHadRate(rates)) {
    return { hourlyRate, earlierRates: rates.earlierRates };
  }
  if (from === 'allMonths') return { hourlyRate, earlierRates: [] };

  const untilMonth = addMonths(thisMonth, from === 'thisMonth' ? -1 : -2);
  const earlierRates = (rates.earlierRates ?? []).filter((rate) => rate.untilMonth < untilMonth);
  const oldRate = rateIn(untilMonth, rates);
  if (oldRate !== hourlyRate) earlierRates.push({ untilMonth, hourlyRate: oldRate });
  return { hourlyRate, earlierRates };
}

/** Hundredths of a złoty. */
export function toGrosze(rate: number | null): number | null {
  return rate === null ? null : Math.round(rate * 100);
}
