import Clock from 'lucide-react-native/icons/clock';
import { StyleSheet } from 'react-native';

import { checkField } from '@/domain/forms/parse';
import { ANY_DAY, asTemplateHours, withTime, type FromTo } from '@/domain/templates';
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
                onPick={(time) => onChange(withTime(hours, edge, time))}
              />
            </Field>
          </Column>
        ))}
      </Row>
      <ChoiceField
        label={t('templates.ends')}
        options={END_DAYS.map((name, value) => ({ value, label: t(`templates.${name}`) }))}
        value={hours.daysLater}
        onChange={(daysLater) => onChange({ ...hours, daysLater })}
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
