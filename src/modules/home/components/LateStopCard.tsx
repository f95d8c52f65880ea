import { Card, makeStyles, Row, Text } from '@/components/ui';
import type { FinishedEntry } from '@/domain/records';
import { canResume } from '@/domain/work/ending';
import { passedEnds } from '@/domain/work/forgottenStop';
import { askEndedAt } from '@/lib/i18n/work';
import { confirmLateStop, correctLateStop } from '@/state/actions/corrections';
import { useHistory, useRuntime, useStoreState } from '@/state/hooks';
import { spacing } from '@/theme';

import { EntrySummary } from './EntrySummary';
import { ResumeButton } from './ResumeButton';
import { WorkButton } from './WorkButton';

/** Stays on Home until the entry is corrected, or the user says that it is right. */
export function LateStopCard({ entry }: { entry: FinishedEntry }) {
  const runtime = useRuntime();
  const { t } = useStoreState('t');
  const history = useHistory();
  const styles = useStyles();

  return (
    <Card style={styles.card}>
      <EntrySummary entry={entry} />
      <Text variant="small" color="warning">
        {t('work.muchLonger')}
      </Text>
      <Row wrap>
        {passedEnds(entry, history).map((end) => (
          <WorkButton
            key={end}
            variant="outline"
            size="small"
            label={askEndedAt(t, end, history)}
            onPress={() => correctLateStop(runtime, entry, end)}
            style={styles.answer}
          />
        ))}
        <WorkButton
          variant="plain"
          size="small"
          label={t('work.itIsRight')}
          onPress={() => confirmLateStop(runtime, entry)}
          style={styles.answer}
        />
        {canResume(entry, history) && (
          <ResumeButton entry={entry} variant="plain" style={styles.answer} />
        )}
      </Row>
    </Card>
  );
}

const useStyles = makeStyles((colors) => ({
  card: { paddingVertical: spacing.md, backgroundColor: colors.warningTint },
  answer: { flexGrow: 1 },
}));
