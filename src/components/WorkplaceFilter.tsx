import { useState } from 'react';

import { isDeleted, type Workplace } from '@/domain/records';
import { nameWorkplace } from '@/lib/i18n/names';
import type { Translate } from '@/lib/i18n/translate';
import { useStoreState } from '@/state/hooks';

import { Choice, type Option } from './ui';

export function workplaceOption(t: Translate, workplace: Workplace): Option<string> {
  return { value: workplace.id, label: nameWorkplace(t, workplace), color: workplace.color };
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

/** Falls back to all workplaces when the chosen one is no longer on offer. */
export function useWorkplaceFilter(): [Workplace | null, Props['onChange']] {
  const [chosenId, choose] = useState<string | null>(null);
  return [useFilterableWorkplaces().find(({ id }) => id === chosenId) ?? null, choose];
}

/** A deleted workplace stays on offer for as long as it has entries. */
function useFilterableWorkplaces(): Workplace[] {
  const { workplaces, lastEntries } = useStoreState('workplaces', 'lastEntries');
  return workplaces.filter((workplace) => !isDeleted(workplace) || lastEntries.has(workplace.id));
}
