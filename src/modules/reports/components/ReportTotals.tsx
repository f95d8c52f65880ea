import { Column, Text } from '@/components/ui';
import { WorkplaceTotals } from '@/components/WorkplaceTotals';
import { withoutDeleted, type Workplace } from '@/domain/records';
import type { Report } from '@/domain/report';
import { formatMoney } from '@/lib/i18n/money';
import { useStoreState } from '@/state/hooks';

interface Props {
  /** The report on all workplaces. */
  report: Report;
  value: Workplace | null;
  onChange: (workplaceId: string | null) => void;
}

export function ReportTotals({ report, ...choice }: Props) {
  const { t, workplaces } = useStoreState('t', 'workplaces');
  const earnings = (grosze: number | null) =>
    grosze === null ? undefined : formatMoney(t, grosze);

  return (
    <Column>
      <WorkplaceTotals
        {...choice}
        sum={{ minutes: report.minutes, detail: earnings(report.grosze) }}
        totals={report.totals.map(({ workplace, minutes, grosze }) => ({
          workplace,
          minutes,
          detail: earnings(grosze),
        }))}
        alwaysListed={withoutDeleted(workplaces)}
      />
      {report.minutes === 0 && (
        <Text variant="small" color="muted">
          {t('report.noWork')}
        </Text>
      )}
      {report.grosze !== null && (
        <Text variant="small" color="muted">
          {t('report.estimate')}
        </Text>
      )}
    </Column>
  );
}
