import { use, useState } from 'react';

import type { BackupFile } from '@/domain/backup/read';
import { minutesWorked, workedSpan, type DayCount, type EntrySegment } from '@/domain/counting';
import { isRunning, withoutDeleted, workplaceOf, type Entry } from '@/domain/records';
import { clockChangeIn } from '@/domain/time/zone';
import { capitalize, formatDay, formatEntryTimes } from '@/lib/i18n/dates';
import { formatDuration, labelClockChange } from '@/lib/i18n/durations';
import { nameWorkplace } from '@/lib/i18n/names';

import { t, ZoneContext } from '../browser/locale';
import { deleteEntry, type WorkingCopyProps } from '../workingCopy';
import { EntryDialog } from './EntryDialog';
import { writeContext } from '../browser/writeContext';

export function DayPanel({
  count: { day, minutes, segments },
  copy,
  onChange,
}: WorkingCopyProps & { count: DayCount }) {
  const { backup } = copy;
  const [editing, setEditing] = useState<{ entry?: Entry }>();
  const hasWorkplace = withoutDeleted(backup.workplaces).length > 0;

  function remove(entry: Entry) {
    const isSure = confirm(`${t('entries.deleteTitle')}\n\n${t('entries.deleteMessage')}`);
    if (isSure) onChange(deleteEntry(copy, entry, writeContext().now));
  }

  return (
    <section className="card">
      <div className="row">
        <h3 className="fill">{capitalize(formatDay(t, day, 'long'))}</h3>
        <strong>{formatDuration(minutes)}</strong>
      </div>
      {segments.length === 0 && <p className="muted">{t('calendar.noWorkOnDay')}</p>}
      {segments.map((segment) => (
        <EntryItem
          key={segment.entry.id}
          segment={segment}
          backup={backup}
          onEdit={() => setEditing({ entry: segment.entry })}
          onDelete={() => remove(segment.entry)}
        />
      ))}
      {hasWorkplace ? (
        <button className="tinted" onClick={() => setEditing({})}>
          {t('entries.add')}
        </button>
      ) : (
        <p className="muted">{t('home.noWorkplace')}</p>
      )}
      {editing && (
        <EntryDialog
          entry={editing.entry}
          day={day}
          copy={copy}
          onChange={onChange}
          onClose={() => setEditing(undefined)}
        />
      )}
    </section>
  );
}

interface ItemProps {
  segment: EntrySegment;
  backup: BackupFile;
  onEdit: () => void;
  onDelete: () => void;
}

function EntryItem({
  segment: { entry, minutes },
  backup: { workplaces, exportedAt },
  onEdit,
  onDelete,
}: ItemProps) {
  const zone = use(ZoneContext);
  const workplace = workplaceOf(entry, workplaces);
  const name = nameWorkplace(t, workplace);
  const whole = minutesWorked(entry, exportedAt);
  const clockChange = clockChangeIn(workedSpan(entry, exportedAt), zone);
  const times = formatEntryTimes(t, entry, { now: exportedAt, zone });

  return (
    <article
      className="entry"
      aria-label={`${name}, ${times}`}
      style={{ borderColor: workplace.color }}
    >
      <div className="row">
        <strong className="fill">{name}</strong>
        <strong>{formatDuration(minutes)}</strong>
        {minutes < whole && (
          <span className="muted">{t('calendar.outOf', { duration: formatDuration(whole) })}</span>
        )}
      </div>
      <p className="muted">
        {clockChange ? `${times}, ${labelClockChange(t, clockChange)}` : times}
      </p>
      {entry.note !== '' && <p className="note">{entry.note}</p>}
      {isRunning(entry) ? (
        <p className="muted">{t('editor.runningLocked')}</p>
      ) : (
        <div className="row">
          <span className="marker">{t(`entries.${entry.origin}`)}</span>
          <button className="plain" onClick={onEdit}>
            {t('editor.edit')}
          </button>
          <button className="plain destructive" onClick={onDelete}>
            {t('common.delete')}
          </button>
        </div>
      )}
    </article>
  );
}
