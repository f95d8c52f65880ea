import { View } from 'react-native';

import { makeStyles, Text } from '@/components/ui';
import { countDays, totalMinutes, totalsByWorkplace } from '@/domain/counting';
import { workplaceOf } from '@/domain/records';
import { addDays, dayOfMonth, daysFromTo } from '@/domain/time/calendar';
import { dayAt } from '@/domain/time/zone';
import { speakDuration } from '@/lib/i18n/durations';
import { useStoreState, useZonedNow } from '@/state/hooks';
import { spacing } from '@/theme';

const DAYS_BEFORE_TODAY = 13;
const TALLEST_BAR = 56;
/** With the days' numbers and the space above. */
export const CHART_HEIGHT = TALLEST_BAR + 36;
/** Keeps a first short shift from filling the whole height. */
const MIN_SCALE_MINUTES = 12 * 60;

export function TwoWeekBars() {
  const { t, recent, workplaces } = useStoreState('t', 'recent', 'workplaces');
  const zonedNow = useZonedNow();
  const styles = useStyles();

  const today = dayAt(zonedNow.now, zonedNow.zone);
  const days = countDays(recent, daysFromTo(addDays(today, -DAYS_BEFORE_TODAY), today), zonedNow);
  const fullMinutes = Math.max(MIN_SCALE_MINUTES, ...days.map(({ minutes }) => minutes));

  return (
    <View
      accessible
      role="img"
      aria-label={t('home.lastTwoWeeks', { duration: speakDuration(t, totalMinutes(days)) })}
      style={styles.chart}
    >
      {days.map(({ day, segments }) => (
        <View key={day} style={styles.day}>
          <View style={styles.bar}>
            {segments.length === 0 && <View style={styles.block} />}
            {totalsByWorkplace(segments).map((workplaceTotal) => (
              <View
                key={workplaceTotal.workplaceId}
                style={[
                  styles.block,
                  {
                    height: (workplaceTotal.minutes / fullMinutes) * TALLEST_BAR,
                    backgroundColor: workplaceOf(workplaceTotal, workplaces).color,
                  },
                ]}
              />
            ))}
          </View>
          <Text
            variant={day === today ? 'figure' : 'caption'}
            color={day === today ? 'text' : 'muted'}
            maxFontSizeMultiplier={1}
            style={styles.number}
          >
            {dayOfMonth(day)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  chart: { flexDirection: 'row', marginTop: spacing.sm, marginHorizontal: -spacing.xs },
  day: { flex: 1, alignItems: 'center', gap: spacing.xs },
  bar: { flexDirection: 'column-reverse', gap: 1, width: '60%', height: TALLEST_BAR },
  block: { minHeight: 2, borderRadius: 3, backgroundColor: colors.line },
  number: { letterSpacing: -0.5 },
}));
