import type { WallClock } from '@/domain/time/calendar';
import { formatNearDay } from '@/lib/i18n/dates';
import { useRuntime, useStoreState, useZonedNow } from '@/state/hooks';

import { useScheme, ValueBox } from './ui';

interface Props {
  label: string;
  part: keyof WallClock;
  value: WallClock;
  onPick: (picked: string) => void;
  isInvalid?: boolean;
}

/** A date or a time that opens the phone's own picker. */
export function PickerField(picker: Props) {
  const { Picker } = useRuntime().services;
  const { t } = useStoreState('t');
  const zonedNow = useZonedNow();
  const scheme = useScheme();
  const text =
    picker.part === 'day' ? formatNearDay(t, picker.value.day, zonedNow) : picker.value.time;
  return (
    <Picker {...picker} text={text} language={t.language} scheme={scheme}>
      <ValueBox text={text} isInvalid={picker.isInvalid} />
    </Picker>
  );
}
