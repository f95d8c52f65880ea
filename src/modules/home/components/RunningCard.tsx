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
import { useApp, useAppState, useMoment, useTranslate } from '@/state/hooks';
import { spacing } from '@/theme';

import { WorkButton } from './WorkButton';

export function RunningCard({ entry }: { entry: Entry }) {
  const { t, workplaces } = useAppState('t', 'workplaces');
  const moment = useMoment();
  const navigation = useNavigation();
  const styles = useStyles();
  const workplace = workplaceOf(entry, workplaces);

  return (
    <>
      <Card edge={workplace.color} isWashed style={styles.card}>
        <Row style={styles.top}>
          <WorkplaceName workplace={workplace} />
          <IconButton
            glyph={Pencil}
            label={t('entries.edit')}
            onPress={() => navigation.navigate('Entry', { entry })}
          />
        </Row>
        <Duration
          testID="elapsed"
          variant="timer"
          minutes={minutesWorked(entry, moment.now)}
          numberOfLines={1}
          adjustsFontSizeToFit
        />
        <Text color="muted">
          {t('work.since', { time: formatDayAndTime(t, entry.start, moment) })}
        </Text>
        <DayShares entry={entry} />
        <EndedAtOffer entry={entry} />
      </Card>
      <ClockChangeNotice span={workedSpan(entry, moment.now)} zone={moment.zone} />
    </>
  );
}

/** Past a week the names of the days would repeat, and the Calendar shows them better. */
const MOST_DAYS = 7;

function DayShares({ entry }: { entry: Entry }) {
  const t = useTranslate();
  const styles = useStyles();
  const days = countEntry(entry, useMoment());
  if (days.length < 2 || days.length > MOST_DAYS) return null;

  return (
    <SplitRow style={styles.shares}>
      {days.map(({ day, minutes }) => (
        <Text key={day} variant="small" color="muted">
          {formatDay(t, day, 'weekday')} <Duration variant="label" minutes={minutes} />
        </Text>
      ))}
    </SplitRow>
  );
}

function EndedAtOffer({ entry }: { entry: Entry }) {
  const app = useApp();
  const { t, templates } = useAppState('t', 'templates');
  const moment = useMoment();
  const styles = useStyles();
  const end = likelyEnd(entry, templates, moment);
  if (end === null) return null;

  const time = formatTime(t, end, moment.zone);
  const day = dayAt(end, moment.zone);
  const label =
    day === dayAt(moment.now, moment.zone)
      ? t('work.endedAt', { time })
      : t('work.endedOn', { time, day: formatNearDay(t, day, moment) });
  return (
    <WorkButton
      variant="outline"
      size="small"
      label={label}
      onPress={() => stopWork(app, end)}
      style={styles.offer}
    />
  );
}

const useStyles = makeStyles((colors) => ({
  card: { gap: spacing.xs, paddingTop: spacing.sm },
  top: { marginRight: -spacing.sm },
  shares: {
    marginTop: spacing.sm,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.line,
  },
  offer: { alignSelf: 'flex-start', marginTop: spacing.sm },
}));
