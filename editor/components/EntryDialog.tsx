import { use, useState } from 'react';

import { minutesWorked, workedSpan } from '@/domain/counting';
import {
  followsTemplate,
  resolveDraft,
  selectableWorkplaces,
  withStart,
  withTemplate,
  withWorkplace,
  type EntryDraft,
} from '@/domain/entries/draft';
import { endsInFuture, type EntryFields } from '@/domain/entries/editing';
import type { EntryRefusal } from '@/domain/entries/refusal';
import type { Entry } from '@/domain/records';
import { templatesAt } from '@/domain/templates';
import type { Instant } from '@/domain/time/instant';
import { clockChangeIn } from '@/domain/time/zone';
import { explainClockChange, formatDuration } from '@/lib/i18n/durations';
import { explainEntryRefusal } from '@/lib/i18n/entryRefusals';
import { nameTemplate } from '@/lib/i18n/names';

import { t, writeContext, ZoneContext } from '../browser/locale';
import { useDiscardGuard } from '../browser/unsaved';
import { saveEntry, type CopyProps } from '../workingCopy';
import { Notice } from './controls';
import { EdgeInputs } from './EdgeInputs';
import { FormDialog } from './FormDialog';
import { WorkplaceSelect } from './WorkplaceSelect';

interface Props extends CopyProps {
  /** Left out for a new entry. */
  entry?: Entry;
  initial: EntryDraft;
  onClose: () => void;
}

export function EntryDialog({ entry, initial, copy, onChange, onClose }: Props) {
  const zone = use(ZoneContext);
  const { workplaces, templates } = copy.backup;
  const [{ now }] = useState(writeContext);
  const [draft, setDraft] = useState(initial);
  const [refused, setRefused] = useState<{ draft: EntryDraft; refusal: EntryRefusal }>();
  const mayDiscard = useDiscardGuard(draft !== initial);
  const fields = resolveDraft(draft, zone);
  const refusalOfSave = refused?.draft === draft ? refused.refusal : undefined;
  const refusal = fields.ok ? refusalOfSave : fields.refusal;

  function save() {
    const saved = fields.ok ? saveEntry(copy, fields.value, entry, writeContext()) : fields;
    if (!saved.ok) return setRefused({ draft, refusal: saved.refusal });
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
        onChange={(workplaceId) =>
          setDraft(withWorkplace(draft, workplaceId, entry, templates, zone))
        }
      />
      <div className="row wrap" role="group" aria-label={t('entries.templates')}>
        {templatesAt(draft.workplaceId, templates).map((template) => (
          <button
            key={template.id}
            type="button"
            aria-pressed={followsTemplate(draft, template, zone)}
            onClick={() => setDraft(withTemplate(draft, template, zone))}
          >
            {nameTemplate(template)}
          </button>
        ))}
      </div>
      <EdgeInputs
        edge="start"
        value={draft.start}
        onChange={(start) => setDraft(withStart(draft, start, entry))}
      />
      {draft.end && (
        <EdgeInputs edge="end" value={draft.end} onChange={(end) => setDraft({ ...draft, end })} />
      )}
      <label>
        {t('entries.note')}
        <textarea
          value={draft.note}
          placeholder={t('common.optional')}
          onChange={({ target }) => setDraft({ ...draft, note: target.value })}
        />
      </label>
      {fields.ok && <Outcome fields={fields.value} now={now} />}
      {refusal && (
        <Notice
          variant="danger"
          text={explainEntryRefusal(t, refusal, { now, zone, workplaces })}
        />
      )}
    </FormDialog>
  );
}

function Outcome({ fields, now }: { fields: EntryFields; now: Instant }) {
  const zone = use(ZoneContext);
  const clockChange = clockChangeIn(workedSpan(fields, now), zone);
  return (
    <>
      <p className="row">
        <span className="muted fill">{t('entries.duration')}</span>
        <strong data-testid="duration">{formatDuration(minutesWorked(fields, now))}</strong>
      </p>
      {clockChange && <Notice text={explainClockChange(t, clockChange)} />}
      {endsInFuture(fields, now) && <Notice text={t('entries.endsInFuture')} />}
    </>
  );
}
