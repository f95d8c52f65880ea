import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { ExportButtons } from '@/components/ExportButtons';
import { MonthHeader } from '@/components/Header';
import { useEntriesDuring } from '@/components/hooks/useEntriesDuring';
import { useMonthInView } from '@/components/hooks/useMonthInView';
import { ReadFailure } from '@/components/QueryError';
import { Screen } from '@/components/Screen';
import { ChoiceField, Field } from '@/components/ui';
import { useWorkplaceFilter, WorkplaceFilter } from '@/components/WorkplaceFilter';
import { isComplete, profileOf } from '@/domain/forms/profileForm';
import { buildReport } from '@/domain/report';
import { spanOfMonth } from '@/domain/time/zone';
import { exportReport, REPORT_FORMATS, type ReportOrder } from '@/state/actions/reports';
import { useApp, useAppState, useMoment } from '@/state/hooks';
import type { Delivery } from '@/state/store/state';

import { ReportTotals } from '../components/ReportTotals';

export function ReportsTab() {
  const app = useApp();
  const { t, settings, workplaces } = useAppState('t', 'settings', 'workplaces');
  const moment = useMoment();
  const navigation = useNavigation();
  const [month, setMonth] = useMonthInView();
  const [workplace, setWorkplaceId] = useWorkplaceFilter();
  const [format, setFormat] = useState<ReportOrder['format']>('pdf');
  const query = useEntriesDuring(spanOfMonth(month, moment.zone));

  const profile = profileOf(settings);
  const scope = { month, workplaceId: workplace?.id ?? null };
  const report =
    query.data && buildReport({ ...scope, profile }, { workplaces, entries: query.data }, moment);

  async function send(delivery: Delivery) {
    const order = { ...scope, format, delivery };
    if (isComplete(profile)) await exportReport(app, order);
    else navigation.navigate('Profile', { thenExport: order });
  }

  return (
    <Screen
      header={<MonthHeader overline={t('report.tab')} month={month} onChange={setMonth} />}
      footer={<ExportButtons onExport={send} />}
    >
      <Field label={t('entries.workplace')}>
        <WorkplaceFilter value={workplace} onChange={setWorkplaceId} />
      </Field>
      <ChoiceField
        label={t('report.format')}
        options={REPORT_FORMATS.map((value) => ({ value, label: value.toUpperCase() }))}
        value={format}
        onChange={setFormat}
      />
      <ReadFailure query={query} />
      {report && <ReportTotals report={report} />}
    </Screen>
  );
}
