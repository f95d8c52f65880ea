import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';

import { workedSpan } from '@/domain/counting';
import type { Entry, Workplace } from '@/domain/records';
import { minutesIn } from '@/domain/time/instant';
import { clockChangeIn } from '@/domain/time/zone';
import { formatEntryTimes } from '@/lib/i18n/dates';
import { formatDuration, labelClockChange } from '@/lib/i18n/durations';
import { nameWorkplace } from '@/lib/i18n/names';
import { useStoreState, useZonedNow } from '@/state/hooks';
import { radius, spacing } from '@/theme';

import { Duration } from './Duration';
import { Card, makeStyles, Row, SplitRow, Text, Touchable } from './ui';

interface Props {
  entry: Entry;
  workplace: Workplace;
  /** The entry's minutes on the day in view. */
  minutesOnDay?: number;
}

export const EntryCard = memo(function EntryCard({ entry, workplace, minutesOnDay }: Props) {
  const { t } = useStoreState('t');
  const zonedNow = useZonedNow();
  const navigation = useNavigation();
  const styles = useStyles();

  const span = workedSpan(entry, zonedNow.now);
  const minutes = minutesIn(span);
  const clockChange = clockChangeIn(span, zonedNow.zone);

  return (
    <Touchable onPress={() => navigation.navigate('Entry', { entry })}>
      <Card accentColor={workplace.color} style={styles.card}>
        <SplitRow>
          <Text variant="strong">{nameWorkplace(t, workplace)}</Text>
          <Row gap="xs" wrap>
            <Duration minutes={minutesOnDay ?? minutes} />
            {minutesOnDay !== undefined && minutesOnDay < minutes && (
              <Text variant="small" color="muted">
                {t('calendar.outOf', { duration: formatDuration(minutes) })}
              </Text>
            )}
          </Row>
        </SplitRow>
        <SplitRow style={styles.times}>
          <Text variant="small" color="muted">
            {formatEntryTimes(t, entry, zonedNow)}
          </Text>
          <View style={styles.marker}>
            <Text variant="caption" color="muted">
              {t(`entries.${entry.origin}`)}
            </Text>
          </View>
        </SplitRow>
        {clockChange && (
          <Text variant="small" color="primary">
            {labelClockChange(t, clockChange)}
          </Text>
        )}
        {entry.note !== '' && (
          <Text variant="small" numberOfLines={1}>
            {entry.note}
          </Text>
        )}
      </Card>
    </Touchable>
  );
});

const useStyles = makeStyles((colors) => ({
  card: { gap: spacing.xs, paddingVertical: spacing.md },
  times: { columnGap: spacing.xs },
  marker: {
    marginLeft: 'auto',
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.round,
  },
}));
