import { View } from 'react-native';

import { Duration } from '@/components/Duration';
import { Card, Field, makeStyles, SplitRow, Text } from '@/components/ui';
import { WorkplaceName } from '@/components/WorkplaceName';
import type { Report } from '@/domain/report';
import { formatMoney } from '@/lib/i18n/money';
import { useStoreState } from '@/state/hooks';
import { spacing } from '@/theme';

export function ReportTotals({ report }: { report: Report }) {
  const { t } = useStoreState('t');
  const styles = useStyles();
  const hasEarnings = report.grosze !== null;

  const figures = ({ minutes, grosze }: Pick<Report, 'minutes' | 'grosze'>) => (
    <View style={styles.figures}>
      <Duration minutes={minutes} />
      {hasEarnings && (
        <Text variant="small" color="muted" tabular>
          {formatMoney(t, grosze)}
        </Text>
      )}
    </View>
  );

  return (
    <Field label={t('report.totals')} hint={hasEarnings ? t('report.estimate') : undefined}>
      <Card>
        {report.totals.length === 0 && <Text color="muted">{t('report.noWork')}</Text>}
        {report.totals.map((total) => (
          <SplitRow key={total.workplace.id} accessible>
            <WorkplaceName workplace={total.workplace} variant="body" />
            {figures(total)}
          </SplitRow>
        ))}
        <SplitRow testID="report-total" accessible style={styles.sum}>
          <Text variant="strong">{t('report.total')}</Text>
          {figures(report)}
        </SplitRow>
      </Card>
    </Field>
  );
}

const useStyles = makeStyles((colors) => ({
  figures: { alignItems: 'flex-end', marginLeft: 'auto' },
  sum: { paddingTop: spacing.sm, borderTopWidth: 1, borderTopColor: colors.line },
}));
