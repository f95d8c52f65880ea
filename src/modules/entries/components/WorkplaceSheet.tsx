import { StyleSheet } from 'react-native';

import { Sheet } from '@/components/Sheet';
import { Chip, Column } from '@/components/ui';
import { WorkplaceName } from '@/components/WorkplaceName';
import type { Workplace } from '@/domain/records';
import { useStoreState } from '@/state/hooks';
import { spacing } from '@/theme';

interface Props {
  workplaces: Workplace[];
  value: string;
  onChange: (workplaceId: string) => void;
  onClose: () => void;
}

export function WorkplaceSheet({ workplaces, value, onChange, onClose }: Props) {
  const { t } = useStoreState('t');

  function choose(workplaceId: string) {
    onChange(workplaceId);
    onClose();
  }

  return (
    <Sheet title={t('entries.workplace')} onClose={onClose}>
      <Column role="radiogroup" aria-label={t('entries.workplace')}>
        {workplaces.map((workplace) => (
          <Chip
            key={workplace.id}
            isChosen={workplace.id === value}
            onPress={() => choose(workplace.id)}
            style={styles.option}
          >
            <WorkplaceName workplace={workplace} style={styles.name} />
          </Chip>
        ))}
      </Column>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  option: { flexDirection: 'row', minHeight: 52 },
  name: { paddingVertical: spacing.sm },
});
