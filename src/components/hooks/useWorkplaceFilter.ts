import { useState } from 'react';

import { isDeleted, type Workplace } from '@/domain/records';
import { useStoreState } from '@/state/hooks';

/** Falls back to all workplaces when the chosen one is no longer listed. */
export function useWorkplaceFilter(): [Workplace | null, (workplaceId: string | null) => void] {
  const [chosenId, setChosenId] = useState<string | null>(null);
  return [useFilterableWorkplaces().find(({ id }) => id === chosenId) ?? null, setChosenId];
}

/** A deleted workplace stays listed for as long as it has entries. */
export function useFilterableWorkplaces(): Workplace[] {
  const { workplaces, lastEntries } = useStoreState('workplaces', 'lastEntries');
  return workplaces.filter((workplace) => !isDeleted(workplace) || lastEntries.has(workplace.id));
}
