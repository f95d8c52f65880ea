import { useFilterableWorkplaces } from '@/components/hooks/useWorkplaceFilter';
import { Choice } from '@/components/ui';
import { workplaceOption } from '@/components/workplaceOption';
import type { Workplace } from '@/domain/records';
import { useStoreState } from '@/state/hooks';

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
      isOneLine
      label={t('entries.workplace')}
      options={[{ value: null, label: t('entries.all') }, ...options]}
      value={value?.id ?? null}
      onChange={onChange}
    />
  );
}
