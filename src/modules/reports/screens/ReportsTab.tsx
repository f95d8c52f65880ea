import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { ExportButtons } from '@/components/ExportButtons';
import { MonthHeader } from '@/components/Header';
import { useMonthInView } from '@/components/hooks/useMonthInView';
import { useWorkplaceFilter } from '@/components/hooks/useWorkplaceFilter';
import { QueryError } from '@/components/QueryError';
import { Screen } from '@/components/Screen';
import { Choice } from '@/components/ui';
import { isComplete, profileOf } from '@/domain/forms/profileForm';
import { buildReport, monthToReport } from '@/domain/report';
import { spanOfMonth } from '@/domain/time/zone';
import type { ExportMethod } from '@/state/actions/exporting';
import { exportReport, REPORT_FORMATS, type ReportExport } from '@/state/actions/reports';
import { useRuntime, useStoreState, useZonedNow } from '@/state/hooks';
import { useEntriesDuring } from '@/state/queries';

import { ReportTotals } from '../components/ReportTotals';

export function ReportsTab() {
  const runtime = useRuntime();
  const { t, settings, recent } = useStoreState('t', 'settings', 'recent');
  const zonedNow = useZonedNow();
  const navigation = useNavigation();
  const [month, setMonth] = useMonthInView(monthToReport(recent, zonedNow));
  const [workplace, setWorkplaceId] = useWorkplaceFilter();
  const [format, setFormat] = useState<ReportExport['format']>('pdf');
  const query = useEntriesDuring(spanOfMonth(month, zonedNow.zone));

  const profile = profileOf(settings);
  const report =
    query.data && buildReport({ month, workplaceId: null, profile }, query.data, zonedNow);

  async function send(method: ExportMethod) {
    const request = { month, workplaceId: workplace?.id ?? null, format, method };
    if (isComplete(profile)) await exportReport(runtime, request);
    else navigation.navigate('Profile', { thenExport: request });
  }

  const footer = (
    <>
      <Choice
        fill
        label={t('report.format')}
        options={REPORT_FORMATS.map((value) => ({ value, label: value.toUpperCase() }))}
        value={format}
        onChange={setFormat}
      />
      <ExportButtons onExport={send} />
    </>
  );

  return (
    <Screen
      header={<MonthHeader overline={t('report.tab')} month={month} onChange={setMonth} />}
      footer={footer}
    >
      <QueryError query={query} />
      {report && <ReportTotals report={report} value={workplace} onChange={setWorkplaceId} />}
    </Screen>
  );
}
