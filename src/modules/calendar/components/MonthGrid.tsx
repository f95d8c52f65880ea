import { useWindowDimensions, View } from 'react-native';

import { Card, Dot, makeStyles, Text, Touchable } from '@/components/ui';
import { totalsByWorkplace, type DayCount } from '@/domain/counting';
import { workplaceOf, type Workplace } from '@/domain/records';
import { dayOfMonth, weeksOf, type Day, type Month } from '@/domain/time/calendar';
import { dayAt } from '@/domain/time/zone';
import { formatDay, weekdayNames } from '@/lib/i18n/dates';
import { formatShortDuration, speakDuration } from '@/lib/i18n/durations';
import { useStoreState } from '@/state/hooks';
import { radius, spacing, textScale } from '@/theme';

/** Seven columns leave no room to grow, so large text shrinks to fit and Sunday stays on screen. */
const ONE_LINE = {
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
  maxFontSizeMultiplier: textScale.tight,
  centered: true,
};

interface Props {
  month: Month;
  days: DayCount[];
  workplaces: Workplace[];
  onOpenDay: (day: Day) => void;
}

export function MonthGrid({ month, days, workplaces, onOpenDay }: Props) {
  const { t, now, zone } = useStoreState('t', 'now', 'zone');
  const styles = useStyles();
  const isNarrow = useWindowDimensions().width < 360;
  const today = dayAt(now, zone);

  return (
    <View style={isNarrow ? styles.widest : styles.wide}>
      <Card style={styles.grid}>
        <View aria-hidden style={[styles.week, styles.weekdays]}>
          {weekdayNames(t).map((name) => (
            <Text key={name} variant="caption" color="muted" fill {...ONE_LINE}>
              {name}
            </Text>
          ))}
        </View>
        {weeksOf(month).map((week, row) => (
          <View key={row} style={styles.week}>
            {week.map((day, column) => (
              <View key={column} style={styles.cell}>
                {day !== null && (
                  <GridDay
                    day={day}
                    count={days[dayOfMonth(day) - 1]}
                    workplaces={workplaces}
                    isToday={day === today}
                    onPress={() => onOpenDay(day)}
                  />
                )}
              </View>
            ))}
          </View>
        ))}
      </Card>
    </View>
  );
}

function GridDay({
  day,
  count,
  workplaces,
  isToday,
  onPress,
}: {
  day: Day;
  count: DayCount | undefined;
  workplaces: Workplace[];
  isToday: boolean;
  onPress: () => void;
}) {
  const { t } = useStoreState('t');
  const styles = useStyles();
  const spoken = [
    formatDay(t, day, 'long'),
    isToday && t('calendar.today'),
    count && speakDuration(t, count.minutes),
  ];

  return (
    <Touchable
      aria-label={spoken.filter(Boolean).join(', ')}
      onPress={onPress}
      style={[styles.day, isToday && styles.today]}
    >
      <Text
        variant={isToday ? 'label' : 'small'}
        color={isToday ? 'primary' : 'muted'}
        {...ONE_LINE}
      >
        {dayOfMonth(day)}
      </Text>
      {count !== undefined && count.minutes > 0 && (
        <>
          <Text testID={`hours-${day}`} variant="figure" {...ONE_LINE}>
            {formatShortDuration(count.minutes)}
          </Text>
          <View testID={`dots-${day}`} style={styles.dots}>
            {totalsByWorkplace(count.segments).map((workplaceTotal) => (
              <Dot
                key={workplaceTotal.workplaceId}
                color={workplaceOf(workplaceTotal, workplaces).color}
                size={6}
              />
            ))}
          </View>
        </>
      )}
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  // Negative margins make a day 44 px wide on a 320 px phone.
  widest: { marginHorizontal: -spacing.lg },
  wide: { marginHorizontal: -spacing.sm },
  grid: { gap: 0, padding: 2 },
  weekdays: { paddingVertical: spacing.md },
  week: { flexDirection: 'row' },
  cell: { flex: 1 },
  day: {
    flexGrow: 1,
    gap: 2,
    minHeight: 64,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
  },
  today: { backgroundColor: colors.tint },
  dots: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 2 },
}));
