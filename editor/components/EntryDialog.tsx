import { Fragment, use, useDeferredValue, useMemo, useState } from 'react';

import { minutesWorked, workedSpan } from '@/domain/counting';
import { selectableWorkplaces } from '@/domain/entries/draft';
import { matchesTemplate, withEnd, withStart, withTemplate } from '@/domain/entries/draftChanges';
import { endsInFuture, type EntryFields } from '@/domain/entries/editing';
import type { Entry, Template } from '@/domain/records';
import { templatesAt } from '@/domain/templates';
import type { Day } from '@/domain/time/calendar';
import type { Instant } from '@/domain/time/instant';
import { clockChangeIn } from '@/domain/time/zone';
import { explainClockChange, formatDuration } from '@/lib/i18n/durations';
import { explainEntryRefusal } from '@/lib/i18n/entryRefusals';
import { describeHours } from '@/lib/i18n/names';

import { t, ZoneContext } from '../browser/locale';
import { useDiscardGuard } from '../hooks/useDiscardGuard';
import { saveEntry, type WorkingCopyProps } from '../workingCopy';
import { Notice } from './controls';
import { EdgeInputs } from './EdgeInputs';
import { FormDialog } from './FormDialog';
import { WorkplaceSelect } from './WorkplaceSelect';
import { writeContext } from '../browser/writeContext';
import { useEntryDraft } from '../hooks/useEntryDraft';

interface Props extends WorkingCopyProps {
  /** Left out for a new entry. */
  entry?: Entry;
  /** The day on which a new entry starts. */
  day: Day;
  onClose: () => void;
}

export function EntryDialog({ entry, day, copy, onChange, onClose }: Props) {
  const zone = use(ZoneContext);
  const { workplaces, templates } = copy.backup;
  const { draft, fields, hasChanges, setDraft, setWorkplace } = useEntryDraft(copy, entry, day);
  const mayDiscard = useDiscardGuard(hasChanges);
  const [context, setContext] = useState(writeContext);
  const { now } = context;
  // A new key resets the time inputs, so that a template also replaces half-typed text.
  const [inputsKey, setInputsKey] = useState(0);
  // The dry run goes through the whole file, so typing does not wait for it.
  const deferredFields = useDeferredValue(fields);
  const dryRun = useMemo(
    () =>
      deferredFields.ok ? saveEntry(copy, deferredFields.value, entry, context) : deferredFields,
    [context, copy, entry, deferredFields],
  );

  function fillFrom(template: Template) {
    setDraft(withTemplate(draft, template, zone));
    setInputsKey(inputsKey + 1);
  }

  function save() {
    const current = writeContext();
    const saved = fields.ok ? saveEntry(copy, fields.value, entry, current) : fields;
    // Repeats the dry run at the current time, so that the dialog shows this refusal.
    if (!saved.ok) return setContext(current);
    onChange(saved.value);
    onClose();
  }

  return (
    <FormDialog
      title={t(entry ? 'entries.edit' : 'entries.add')}
      submitLabel={t('common.save')}
      onSubmit={save}
      onCancel={() => mayDiscard() && onClose()}
    >
      <WorkplaceSelect
        workplaces={selectableWorkplaces(entry, workplaces)}
        value={draft.workplaceId}
        onChange={setWorkplace}
      />
      <div className="row wrap" role="group" aria-label={t('entries.templates')}>
        {templatesAt(draft.workplaceId, templates).map((template) => (
          <button
            key={template.id}
            type="button"
            className="template"
            aria-pressed={matchesTemplate(draft, template, zone)}
            onClick={() => fillFrom(template)}
          >
            {template.label} <small>{describeHours(template)}</small>
          </button>
        ))}
      </div>
      <Fragment key={inputsKey}>
        <EdgeInputs
          edge="start"
          value={draft.start}
          onChange={(start) => setDraft(withStart(draft, start, zone))}
        />
        {draft.end && (
          <EdgeInputs
            edge="end"
            value={draft.end}
            onChange={(end, part) => setDraft(withEnd(draft, end, part, zone))}
          />
        )}
      </Fragment>
      {!dryRun.ok && (
        <Notice
          variant="danger"
          text={explainEntryRefusal(t, dryRun.refusal, { now, zone, workplaces })}
        />
      )}
      {fields.ok && <TimeNotices fields={fields.value} now={now} />}
      <label>
        {t('entries.note')}
        <textarea
          value={draft.note}
          placeholder={t('common.optional')}
          onChange={({ target }) => setDraft({ ...draft, note: target.value })}
        />
      </label>
      <p className="row duration">
        <span className="muted">{t('entries.duration')}</span>
        <strong data-testid="duration">
          {fields.ok ? formatDuration(minutesWorked(fields.value, now)) : '–'}
        </strong>
      </p>
    </FormDialog>
  );
}

function TimeNotices({ fields, now }: { fields: EntryFields; now: Instant }) {
  const zone = use(ZoneContext);
  const clockChange = clockChangeIn(workedSpan(fields, now), zone);
  return (
    <>
      {clockChange && <Notice text={explainClockChange(t, clockChange)} />}
      {endsInFuture(fields, now) && <Notice text={t('entries.endsInFuture')} />}
    </>
  );
}
