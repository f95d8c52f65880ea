import { profileOf } from '@/domain/forms/profileForm';
import { buildReport } from '@/domain/report';
import type { Month } from '@/domain/time/calendar';
import { spanOfMonth } from '@/domain/time/zone';
import { reportAsCsv } from '@/lib/report/csv';
import { reportFileName } from '@/lib/report/fileName';
import { reportAsHtml } from '@/lib/report/html';

import { exportFile, type ExportMethod } from './exporting';
import { readZonedNow, type AppRuntime } from '../store/runtime';

export const REPORT_FORMATS = ['pdf', 'csv'] as const;

export interface ReportExport {
  month: Month;
  /** Null for all workplaces. */
  workplaceId: string | null;
  format: (typeof REPORT_FORMATS)[number];
  method: ExportMethod;
}

export async function exportReport(
  runtime: AppRuntime,
  { month, workplaceId, format, method }: ReportExport,
): Promise<void> {
  await exportFile(runtime, method, async () => {
    const { t, workplaces, settings } = runtime.store.getState();
    const zonedNow = readZonedNow(runtime);
    const entries = await runtime.database.read((repository) =>
      repository.entries.during(spanOfMonth(month, zonedNow.zone)),
    );
    const report = buildReport(
      { month, workplaceId, profile: profileOf(settings) },
      { workplaces, entries },
      zonedNow,
    );

    const name = `${reportFileName(report)}.${format}`;
    return format === 'pdf'
      ? runtime.services.files.writePdf(name, reportAsHtml(t, report))
      : runtime.services.files.writeText(name, 'text/csv', reportAsCsv(t, report));
  });
}
