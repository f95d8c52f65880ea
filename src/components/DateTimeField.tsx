import { StyleSheet, View } from 'react-native';

import { repick, type PickedTime } from '@/domain/entries/draft';
import type { EntryEdge } from '@/domain/entries/refusal';
import { possibleInstants, type Zone } from '@/domain/time/zone';
import { formatTime } from '@/lib/i18n/dates';
import { useStoreState } from '@/state/hooks';

import { PickerField } from './PickerField';
import { Choice, Field, Row } from './ui';

interface Props {
  edge: EntryEdge;
  label?: string;
  value: PickedTime;
  zone: Zone;
  /** `part` is the one that the user picked. */
  onChange: (value: PickedTime, part: keyof PickedTime) => void;
  isInvalid?: boolean;
}

/** The start or the end of an entry. A time that happens twice gets a choice between the two. */
export function DateTimeField({ edge, label, value, zone, onChange, isInvalid }: Props) {
  const { t } = useStoreState('t');
  const instants = possibleInstants(value, zone);
  return (
    <Field label={label ?? t(`entries.${edge}`)}>
      <Row wrap>
        <View style={styles.day}>
          <PickerField
            label={t(`entries.${edge}Date`)}
            part="day"
            value={value}
            onPick={(day) => onChange(repick(value, { day }), 'day')}
          />
        </View>
        <View style={styles.time}>
          <PickerField
            label={t(`entries.${edge}Time`)}
            part="time"
            value={value}
            isInvalid={isInvalid}
            onPick={(time) => onChange(repick(value, { time }), 'time')}
          />
        </View>
      </Row>
      {instants.length > 1 && (
        <Choice
          label={t(`entries.${edge}`)}
          options={instants.map((instant) => ({
            value: instant,
            label: formatTime(t, instant, zone),
          }))}
          value={value.instant}
          onChange={(instant) => onChange({ ...value, instant }, 'instant')}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  day: { flexGrow: 1, minWidth: 168 },
  time: { minWidth: 100 },
});
