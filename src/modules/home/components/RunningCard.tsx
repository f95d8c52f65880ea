import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';

import { ClockChangeNotice } from '@/components/ClockChangeNotice';
import { Duration } from '@/components/Duration';
import { Card, IconButton, makeStyles, Row, SplitRow, Text } from '@/components/ui';
import { WorkplaceName } from '@/components/WorkplaceName';
import { countEntry, minutesWorked, workedSpan } from '@/domain/counting';
import { likeliestEnd } from '@/domain/habits/usualEnds';
import { workplaceOf, type Entry } from '@/domain/records';
import { formatDay } from '@/lib/i18n/dates';
import { formatRecentTime } from '@/lib/i18n/work';
import { useHistory, useStoreState, useZonedNow } from '@/state/hooks';
import { spacing } from '@/theme';

import { EndOffers } from './EndOffers';

export function RunningCard({ entry }: { entry: Entry }) {
  const { t } = useStoreState('t');
  const history = useHistory();
  const navigation = useNavigation();
  const styles = useStyles();
  const workplace = workplaceOf(entry, history.workplaces);
  const start = formatRecentTime(t, entry.start, history);
  const usualEnd = likeliestEnd(entry, history);

  return (
    <>
      <Card accentColor={workplace.color} isTinted style={styles.card}>
        <Row style={styles.top}>
          <WorkplaceName workplace={workplace} />
          <IconButton
            icon={Pencil}
            label={t('entries.edit')}
            onPress={() => navigation.navigate('Entry', { entry })}
          />
        </Row>
        <Duration
          testID="elapsed"
          variant="timer"
          minutes={minutesWorked(entry, history.now)}
          numberOfLines={1}
          adjustsFontSizeToFit
        />
        <Text color="muted">
          {usualEnd === undefined
            ? t('work.since', { time: start })
            : t('work.usuallyUntil', { start, end: formatRecentTime(t, usualEnd, history) })}
        </Text>
        <EndOffers entry={entry} />
        <DayTotals entry={entry} />
      </Card>
      <ClockChangeNotice span={workedSpan(entry, history.now)} zone={history.zone} />
    </>
  );
}

/** Past a week the names of the days would repeat, and the Calendar shows them better. */
const MAX_DAYS = 7;

function DayTotals({ entry }: { entry: Entry }) {
  const { t } = useStoreState('t');
  const styles = useStyles();
  const days = countEntry(entry, useZonedNow());
  if (days.length < 2 || days.length > MAX_DAYS) return null;

  return (
    <SplitRow style={styles.days}>
      {days.map(({ day, minutes }) => (
        <Text key={day} variant="small" color="muted">
          {formatDay(t, day, 'weekday')} <Duration variant="label" minutes={minutes} />
        </Text>
      ))}
    </SplitRow>
  );
}

const useStyles = makeStyles((colors) => ({
  card: { gap: spacing.xs, paddingTop: spacing.sm },
  top: { marginRight: -spacing.sm },
  days: {
    marginTop: spacing.sm,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.line,
  },
}));
