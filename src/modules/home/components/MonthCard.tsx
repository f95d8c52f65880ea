import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card, makeStyles, SplitRow, Text } from '@/components/ui';
import type { MonthCount } from '@/domain/counting';
import { limitStatus } from '@/domain/monthlyLimit';
import { workplaceOf } from '@/domain/records';
import { formatMonthName } from '@/lib/i18n/dates';
import { formatDuration, speakDuration } from '@/lib/i18n/durations';
import { useStoreState } from '@/state/hooks';
import { radius, spacing, textScale } from '@/theme';

export function MonthCard({ count, children }: { count: MonthCount; children: ReactNode }) {
  const { t, settings, workplaces } = useStoreState('t', 'settings', 'workplaces');
  const styles = useStyles();
  const limit = settings.monthlyLimitH * 60;
  const { percent } = limitStatus(count.minutes, settings.monthlyLimitH);

  return (
    <Card>
      <SplitRow>
        <Text variant="strong">{formatMonthName(t, count.month)}</Text>
        <Text variant="small" color="muted">
          {t('home.percentOfLimit', { percent })}
        </Text>
      </SplitRow>
      <Text
        testID="month-total"
        variant="title"
        tabular
        aria-label={`${speakDuration(t, count.minutes)} / ${speakDuration(t, limit)}`}
      >
        {formatDuration(count.minutes)}
        <Text
          color="muted"
          maxFontSizeMultiplier={textScale.tight}
          style={styles.inline}
        >{` / ${formatDuration(limit)}`}</Text>
      </Text>
      <View style={styles.track}>
        {count.workplaceTotals.map((workplaceTotal) => (
          <View
            key={workplaceTotal.workplaceId}
            style={{
              flex: workplaceTotal.minutes,
              backgroundColor: workplaceOf(workplaceTotal, workplaces).color,
            }}
          />
        ))}
        <View style={{ flex: Math.max(0, limit - count.minutes) }} />
      </View>
      {children}
    </Card>
  );
}

const useStyles = makeStyles((colors) => ({
  // On a phone, a smaller line height inside the total would clip its figures.
  inline: { lineHeight: undefined },
  track: {
    flexDirection: 'row',
    height: spacing.sm,
    overflow: 'hidden',
    borderRadius: radius.round,
    backgroundColor: colors.line,
  },
}));
