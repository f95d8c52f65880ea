import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { ExportButtons } from '@/components/ExportButtons';
import { MonthHeader } from '@/components/Header';
import { useMonthInView } from '@/components/hooks/useMonthInView';
import { QueryError } from '@/components/QueryError';
import { Screen } from '@/components/Screen';
import { ChoiceField, Field } from '@/components/ui';
import { useWorkplaceFilter, WorkplaceFilter } from '@/components/WorkplaceFilter';
import { isComplete, profileOf } from '@/domain/forms/profileForm';
import { buildReport } from '@/domain/report';
import { spanOfMonth } from '@/domain/time/zone';
import type { ExportMethod } from '@/state/actions/exporting';
import { exportReport, REPORT_FORMATS, type ReportExport } from '@/state/actions/reports';
import { useRuntime, useStoreState, useZonedNow } from '@/state/hooks';
import { useEntriesDuring } from '@/state/queries';

import { ReportTotals } from '../components/ReportTotals';

export function ReportsTab() {
  const runtime = useRuntime();
  const { t, settings } = useStoreState('t', 'settings');
  const zonedNow = useZonedNow();
  const navigation = useNavigation();
  const [month, setMonth] = useMonthInView();
  const [workplace, setWorkplaceId] = useWorkplaceFilter();
  const [format, setFormat] = useState<ReportExport['format']>('pdf');
  const query = useEntriesDuring(spanOfMonth(month, zonedNow.zone));

  const profile = profileOf(settings);
  const scope = { month, workplaceId: workplace?.id ?? null };
  const report = query.data && buildReport({ ...scope, profile }, query.data, zonedNow);

  async function send(method: ExportMethod) {
    const request = { ...scope, format, method };
    if (isComplete(profile)) await exportReport(runtime, request);
    else navigation.navigate('Profile', { thenExport: request });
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
      <QueryError query={query} />
      {report && <ReportTotals report={report} />}
    </Screen>
  );
}
