import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui';
import type { FinishedEntry } from '@/domain/records';
import { canResume } from '@/domain/work/ending';
import { useHistory } from '@/state/hooks';
import { spacing } from '@/theme';

import { EntrySummary } from './EntrySummary';
import { ResumeButton } from './ResumeButton';

export function LastEntryCard({ entry }: { entry: FinishedEntry }) {
  const history = useHistory();
  return (
    <Card style={styles.card}>
      <EntrySummary entry={entry} />
      {canResume(entry, history) && <ResumeButton entry={entry} variant="tinted" />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md },
});
