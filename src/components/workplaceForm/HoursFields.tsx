import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { withoutStoredEnd, type ClockTimes, type EndHints } from '@/domain/entries/endDay';
import { checkField } from '@/domain/forms/parse';
import {
  ANY_DAY,
  asTemplateHours,
  storedEndHints,
  withTime,
  type FromTo,
} from '@/domain/templates';
import type { ClockTime } from '@/domain/time/calendar';
import { formatDuration } from '@/lib/i18n/durations';
import { explainProblem } from '@/lib/i18n/fieldProblems';
import { useStoreState } from '@/state/hooks';

import { PickerField } from '../PickerField';
import { ChoiceField, Column, ErrorNotice, Field, Notice, Row } from '../ui';

const END_DAYS = ['sameDay', 'nextDay', 'dayAfterNext'] as const;

export function HoursFields({
  hours,
  onChange,
}: {
  hours: FromTo;
  onChange: (hours: FromTo) => void;
}) {
  const { t } = useStoreState('t');
  const minutes = checkField('durationMin', asTemplateHours(hours).durationMin);
  const [endHints, setEndHints] = useState<EndHints | null>(() => storedEndHints(hours));

  function pickTime(edge: keyof ClockTimes, time: ClockTime) {
    if (time === hours[edge]) return;
    const hints = endHints && edge === 'to' ? withoutStoredEnd(endHints) : endHints;
    setEndHints(hints);
    onChange(withTime(hours, edge, time, hints));
  }

  function pickEndDay(daysLater: number) {
    setEndHints(null);
    onChange({ ...hours, daysLater });
  }

  return (
    <>
      <Row wrap>
        {(['from', 'to'] as const).map((edge) => (
          <Column key={edge} style={styles.edge}>
            <Field label={t(`templates.${edge}`)}>
              <PickerField
                label={t(`templates.${edge}`)}
                part="time"
                value={{ day: ANY_DAY, time: hours[edge] }}
                onPick={(time) => pickTime(edge, time)}
              />
            </Field>
          </Column>
        ))}
      </Row>
      <ChoiceField
        label={t('templates.ends')}
        options={END_DAYS.map((name, value) => ({ value, label: t(`templates.${name}`) }))}
        value={hours.daysLater}
        onChange={pickEndDay}
      />
      {minutes.ok ? (
        <Notice icon={Clock} text={formatDuration(minutes.value)} />
      ) : (
        <ErrorNotice text={explainProblem(t, minutes.refusal)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  edge: { flexGrow: 1 },
});
