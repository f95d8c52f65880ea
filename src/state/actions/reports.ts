import { profileOf } from '@/domain/forms/profileForm';
import { buildReport } from '@/domain/report';
import type { Month } from '@/domain/time/calendar';
import { spanOfMonth } from '@/domain/time/zone';
import { reportAsCsv } from '@/lib/report/csv';
import { reportFileName } from '@/lib/report/fileName';
import { reportAsHtml } from '@/lib/report/html';

import { exportFile } from './exporting';
import { readMoment, type App } from '../store/runtime';
import type { Delivery } from '../store/state';

export const REPORT_FORMATS = ['pdf', 'csv'] as const;

export interface ReportOrder {
  month: Month;
  /** Null for all workplaces. */
  workplaceId: string | null;
  format: (typeof REPORT_FORMATS)[number];
  delivery: Delivery;
}

export async function exportReport(
  app: App,
  { month, workplaceId, format, delivery }: ReportOrder,
): Promise<void> {
  await exportFile(app, delivery, async () => {
    const { t, workplaces, settings } = app.store.getState();
    const moment = readMoment(app.services);
    const entries = await app.database.read((repository) =>
      repository.entries.during(spanOfMonth(month, moment.zone)),
    );
    const report = buildReport(
      { month, workplaceId, profile: profileOf(settings) },
      { workplaces, entries },
      moment,
    );

    const name = `${reportFileName(report)}.${format}`;
    return format === 'pdf'
      ? app.services.files.writePdf(name, reportAsHtml(t, report))
      : app.services.files.writeText(name, 'text/csv', reportAsCsv(t, report));
  });
}
