import { useState } from 'react';

import type { Month } from '@/domain/time/calendar';
import { monthAt } from '@/domain/time/zone';
import { useZonedNow } from '@/state/hooks';

/** Follows the present month, also past its end, unless the user has turned to another. */
export function useMonthInView(): [Month, (month: Month) => void] {
  const { now, zone } = useZonedNow();
  const present = monthAt(now, zone);
  const [chosen, setChosen] = useState<Month | null>(null);
  return [chosen ?? present, (month) => setChosen(month === present ? null : month)];
}
