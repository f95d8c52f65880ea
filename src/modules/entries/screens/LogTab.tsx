import Plus from 'lucide-react-native/icons/plus';
import { ScrollView, StyleSheet } from 'react-native';

import { TabHeader } from '@/components/Header';
import { useAddEntry } from '@/components/hooks/useAddEntry';
import { useWorkplaceFilter } from '@/components/hooks/useWorkplaceFilter';
import { ScreenFrame } from '@/components/Screen';
import { IconButton } from '@/components/ui';
import { nameWorkplaceOrAll } from '@/lib/i18n/names';
import { useStoreState } from '@/state/hooks';
import { spacing } from '@/theme';

import { LogList } from '../components/LogList';
import { WorkplaceFilter } from '../components/WorkplaceFilter';

export function LogTab() {
  const { t } = useStoreState('t');
  const [workplace, setWorkplaceId] = useWorkplaceFilter();
  const add = useAddEntry({ workplaceId: workplace?.id });

  const header = (
    <TabHeader overline={nameWorkplaceOrAll(t, workplace)} title={t('entries.log')}>
      <IconButton icon={Plus} {...add} />
    </TabHeader>
  );

  return (
    <ScreenFrame header={header}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.filter}
        contentContainerStyle={styles.chips}
      >
        <WorkplaceFilter value={workplace} onChange={setWorkplaceId} />
      </ScrollView>
      <LogList key={workplace?.id} workplaceId={workplace?.id ?? null} />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  filter: { flexGrow: 0, flexShrink: 0 },
  chips: { paddingHorizontal: spacing.gutter, paddingTop: spacing.lg, paddingBottom: spacing.sm },
});
