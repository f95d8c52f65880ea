import { useState } from 'react';

import type { MonthCount } from '@/domain/counting';
import { workplaceOf } from '@/domain/records';
import { formatMonthName } from '@/lib/i18n/dates';
import { formatDuration } from '@/lib/i18n/durations';
import { nameWorkplace } from '@/lib/i18n/names';

import { t } from '../browser/locale';
import type { WorkingCopyProps } from '../workingCopy';
import { Dot } from './controls';
import { ReportDialog } from './ReportDialog';

interface Props extends WorkingCopyProps {
  count: MonthCount;
  /** False while the month's entries overlap, because the report would count hours twice. */
  canReport: boolean;
}

export function MonthTotals({ count, canReport, copy, onChange }: Props) {
  const [isReporting, setIsReporting] = useState(false);
  return (
    <section className="card">
      <div className="row">
        <h3 className="fill">{formatMonthName(t, count.month)}</h3>
        <strong data-testid="month-total">{formatDuration(count.minutes)}</strong>
      </div>
      {count.workplaceTotals.map((workplaceTotal) => {
        const workplace = workplaceOf(workplaceTotal, copy.backup.workplaces);
        return (
          <p key={workplace.id} className="row">
            <Dot color={workplace.color} />
            <span className="fill">{nameWorkplace(t, workplace)}</span>
            {formatDuration(workplaceTotal.minutes)}
          </p>
        );
      })}
      <button className="tinted" disabled={!canReport} onClick={() => setIsReporting(true)}>
        {t('editor.report')}
      </button>
      {isReporting && (
        <ReportDialog
          month={count.month}
          copy={copy}
          onChange={onChange}
          onClose={() => setIsReporting(false)}
        />
      )}
    </section>
  );
}
