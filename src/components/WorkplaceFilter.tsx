import { useState } from 'react';

import { isDeleted, type Workplace } from '@/domain/records';
import { nameWorkplace } from '@/lib/i18n/names';
import type { Translate } from '@/lib/i18n/translate';
import { useStoreState } from '@/state/hooks';

import { Choice, type Option } from './ui';

export function workplaceOption(t: Translate, workplace: Workplace): Option<string> {
  return { value: workplace.id, label: nameWorkplace(t, workplace), color: workplace.color };
}

/** The chosen workplace's name, or "All workplaces". */
export function nameFilter(t: Translate, workplace: Workplace | null): string {
  return workplace ? nameWorkplace(t, workplace) : t('common.allWorkplaces');
}

interface Props {
  /** Null for all workplaces. */
  value: Workplace | null;
  onChange: (workplaceId: string | null) => void;
}

export function WorkplaceFilter({ value, onChange }: Props) {
  const { t } = useStoreState('t');
  const options = useFilterableWorkplaces().map((workplace) => workplaceOption(t, workplace));
  return (
    <Choice
      label={t('entries.workplace')}
      options={[{ value: null, label: t('entries.all') }, ...options]}
      value={value?.id ?? null}
      onChange={onChange}
    />
  );
}

/** Falls back to all workplaces when the chosen one is no longer listed. */
export function useWorkplaceFilter(): [Workplace | null, Props['onChange']] {
  const [chosenId, setChosenId] = useState<string | null>(null);
  return [useFilterableWorkplaces().find(({ id }) => id === chosenId) ?? null, setChosenId];
}

/** A deleted workplace stays listed for as long as it has entries. */
function useFilterableWorkplaces(): Workplace[] {
  const { workplaces, lastEntries } = useStoreState('workplaces', 'lastEntries');
  return workplaces.filter((workplace) => !isDeleted(workplace) || lastEntries.has(workplace.id));
}
