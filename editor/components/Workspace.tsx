import { use, useMemo, useState } from 'react';

import type { BackupFile } from '@/domain/backup/read';
import { countMonth } from '@/domain/counting';
import { blockedSpan } from '@/domain/entries/overlap';
import { firstOverlap } from '@/domain/entries/timeline';
import { withoutDeleted, type Entry } from '@/domain/records';
import { dayOfMonth, monthOf, type Day, type Month } from '@/domain/time/calendar';
import { overlaps } from '@/domain/time/instant';
import { dayAt, monthAt, spanOfMonth, type Zone } from '@/domain/time/zone';
import { explainEntryRefusal } from '@/lib/i18n/entryRefusals';
import { limitWarning } from '@/lib/i18n/limit';
import { nameEntry } from '@/lib/i18n/names';

import { t, ZoneContext } from '../browser/locale';
import { blockingEntries, type WorkingCopyProps } from '../workingCopy';
import { Calendar } from './Calendar';
import { Notice } from './controls';
import { DayPanel } from './DayPanel';
import { MonthTotals } from './MonthTotals';

export function Workspace({ copy, onChange }: WorkingCopyProps) {
  const zone = use(ZoneContext);
  const { backup } = copy;
  const [day, setDay] = useState(() => lastDayWorked(backup, zone));
  const month = monthOf(day);
  const entries = useMemo(
    () => entriesIn(month, backup.entries, zone),
    [month, backup.entries, zone],
  );

  // The file knows nothing after its export, so running work is counted until then.
  const context = { now: backup.exportedAt, zone, workplaces: backup.workplaces };
  const count = countMonth(entries, month, context);
  const dayCount = count.days[dayOfMonth(day) - 1];
  const warning = limitWarning(t, count.minutes, backup.settings.monthlyLimitH, {
    isMonthOver: month < monthAt(backup.exportedAt, zone),
  });
  const overlap = firstOverlap(blockingEntries({ entries, exportedAt: backup.exportedAt }));

  return (
    <>
      {overlap && (
        <Notice
          variant="danger"
          text={t('editor.overlapInFile', {
            entry: nameEntry(t, overlap.entry, context),
            reason: explainEntryRefusal(t, { kind: 'overlap', other: overlap.other }, context),
          })}
        />
      )}
      <div className="workspace">
        <Calendar count={count} workplaces={backup.workplaces} day={day} onChoose={setDay} />
        <aside>
          {dayCount && <DayPanel count={dayCount} copy={copy} onChange={onChange} />}
          {warning && <Notice {...warning} />}
          <MonthTotals count={count} canReport={!overlap} copy={copy} onChange={onChange} />
        </aside>
      </div>
    </>
  );
}

function lastDayWorked({ entries, exportedAt }: BackupFile, zone: Zone): Day {
  const lastStart = withoutDeleted(entries).reduce(
    (last, { start }) => Math.max(last, start),
    -Infinity,
  );
  return dayAt(Number.isFinite(lastStart) ? lastStart : exportedAt, zone);
}

function entriesIn(month: Month, entries: Entry[], zone: Zone): Entry[] {
  const span = spanOfMonth(month, zone);
  return entries.filter((entry) => overlaps(blockedSpan(entry), span));
}
