import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';

import { ClockChangeNotice } from '@/components/ClockChangeNotice';
import { Duration } from '@/components/Duration';
import { Card, IconButton, makeStyles, Row, SplitRow, Text } from '@/components/ui';
import { WorkplaceName } from '@/components/WorkplaceName';
import { countEntry, minutesWorked, workedSpan } from '@/domain/counting';
import { workplaceOf, type Entry } from '@/domain/records';
import { dayAt } from '@/domain/time/zone';
import { likelyEnd } from '@/domain/work/forgottenStop';
import { formatDay, formatDayAndTime, formatNearDay, formatTime } from '@/lib/i18n/dates';
import { stopWork } from '@/state/actions/work';
import { useRuntime, useStoreState, useZonedNow } from '@/state/hooks';
import { spacing } from '@/theme';

import { WorkButton } from './WorkButton';

export function RunningCard({ entry }: { entry: Entry }) {
  const { t, workplaces } = useStoreState('t', 'workplaces');
  const zonedNow = useZonedNow();
  const navigation = useNavigation();
  const styles = useStyles();
  const workplace = workplaceOf(entry, workplaces);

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
          minutes={minutesWorked(entry, zonedNow.now)}
          numberOfLines={1}
          adjustsFontSizeToFit
        />
        <Text color="muted">
          {t('work.since', { time: formatDayAndTime(t, entry.start, zonedNow) })}
        </Text>
        <DayTotals entry={entry} />
        <EndedAtOffer entry={entry} />
      </Card>
      <ClockChangeNotice span={workedSpan(entry, zonedNow.now)} zone={zonedNow.zone} />
    </>
  );
}

/** Past a week the names of the days would repeat, and the Calendar shows them better. */
const MOST_DAYS = 7;

function DayTotals({ entry }: { entry: Entry }) {
  const { t } = useStoreState('t');
  const styles = useStyles();
  const days = countEntry(entry, useZonedNow());
  if (days.length < 2 || days.length > MOST_DAYS) return null;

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

function EndedAtOffer({ entry }: { entry: Entry }) {
  const runtime = useRuntime();
  const { t, templates } = useStoreState('t', 'templates');
  const zonedNow = useZonedNow();
  const styles = useStyles();
  const end = likelyEnd(entry, templates, zonedNow);
  if (end === null) return null;

  const time = formatTime(t, end, zonedNow.zone);
  const day = dayAt(end, zonedNow.zone);
  const label =
    day === dayAt(zonedNow.now, zonedNow.zone)
      ? t('work.endedAt', { time })
      : t('work.endedOn', { time, day: formatNearDay(t, day, zonedNow) });
  return (
    <WorkButton
      variant="outline"
      size="small"
      label={label}
      onPress={() => stopWork(runtime, end)}
      style={styles.offer}
    />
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
  offer: { alignSelf: 'flex-start', marginTop: spacing.sm },
}));
