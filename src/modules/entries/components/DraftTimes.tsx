import { DateTimeField } from '@/components/DateTimeField';
import { Button, ChoiceField, Field, SplitRow, Text } from '@/components/ui';
import {
  followsTemplate,
  invalidEdge,
  pickedAt,
  withStart,
  withTemplate,
  type EntryDraft,
} from '@/domain/entries/draft';
import type { EntryRefusal } from '@/domain/entries/refusal';
import type { Entry } from '@/domain/records';
import { templatesAt } from '@/domain/templates';
import { floorToMinute } from '@/domain/time/instant';
import type { Zone } from '@/domain/time/zone';
import { passedEnds } from '@/domain/work/forgottenStop';
import { nameTemplate } from '@/lib/i18n/names';
import { useHistory, useStoreState } from '@/state/hooks';

interface DraftProps {
  draft: EntryDraft;
  zone: Zone;
  onChange: (draft: EntryDraft) => void;
}

interface Props extends DraftProps {
  /** The stored entry, unless this is a new one. */
  entry: Entry | undefined;
  refusal: EntryRefusal | undefined;
}

export function DraftTimes({ draft, entry, zone, refusal, onChange }: Props) {
  const { t } = useStoreState('t');
  const history = useHistory();
  const invalid = refusal && invalidEdge(refusal, draft, zone);
  const setEnd = (end: EntryDraft['end']) => onChange({ ...draft, end });

  function proposeEnd() {
    const usualEnd = entry && passedEnds(entry, history)[0];
    setEnd(pickedAt(usualEnd ?? floorToMinute(history.now), zone));
  }

  return (
    <>
      <TemplateChips draft={draft} zone={zone} onChange={onChange} />
      <DateTimeField
        edge="start"
        value={draft.start}
        zone={zone}
        isInvalid={invalid === 'start'}
        onChange={(start) => onChange(withStart(draft, start, entry))}
      />
      {draft.end ? (
        <DateTimeField
          edge="end"
          value={draft.end}
          zone={zone}
          isInvalid={invalid === 'end'}
          onChange={setEnd}
        />
      ) : (
        <Field label={t('entries.end')}>
          <SplitRow>
            <Text color="muted">{t('entries.stillRunning')}</Text>
            <Button
              variant="tinted"
              size="small"
              label={t('entries.setEnd')}
              onPress={proposeEnd}
            />
          </SplitRow>
        </Field>
      )}
      {draft.end && entry?.end === null && (
        <Button
          variant="plain"
          size="small"
          label={t('entries.keepRunning')}
          onPress={() => setEnd(null)}
        />
      )}
    </>
  );
}

function TemplateChips({ draft, zone, onChange }: DraftProps) {
  const { t, templates } = useStoreState('t', 'templates');
  const own = templatesAt(draft.workplaceId, templates);
  if (own.length === 0) return null;

  function fillFrom(templateId: string) {
    const template = own.find(({ id }) => id === templateId);
    if (template) onChange(withTemplate(draft, template, zone));
  }

  return (
    <ChoiceField
      label={t('entries.templates')}
      options={own.map((template) => ({ value: template.id, label: nameTemplate(template) }))}
      value={own.find((template) => followsTemplate(draft, template, zone))?.id}
      onChange={fillFrom}
    />
  );
}
