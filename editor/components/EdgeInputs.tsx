import { use } from 'react';

import { repick, type PickedTime } from '@/domain/entries/draft';
import type { EntryEdge } from '@/domain/entries/refusal';
import { possibleInstants } from '@/domain/time/zone';
import { formatTime } from '@/lib/i18n/dates';

import { DayInput, TimeInput } from './TypedInput';
import { t, ZoneContext } from '../browser/locale';

interface Props {
  edge: EntryEdge;
  value: PickedTime;
  onChange: (value: PickedTime, part: keyof PickedTime) => void;
}

export function EdgeInputs({ edge, value, onChange }: Props) {
  const zone = use(ZoneContext);
  const instants = possibleInstants(value, zone);
  return (
    <fieldset>
      <legend>{t(`entries.${edge}`)}</legend>
      <DayInput
        label={t(`entries.${edge}Date`)}
        value={value.day}
        onChange={(day) => onChange(repick(value, { day }), 'day')}
      />
      <TimeInput
        edge={edge}
        label={t(`entries.${edge}Time`)}
        value={value.time}
        onChange={(time) => onChange(repick(value, { time }), 'time')}
      />
      {instants.length > 1 &&
        instants.map((instant) => (
          <label key={instant} className="row">
            <input
              type="radio"
              name={edge}
              checked={value.instant === instant}
              onChange={() => onChange({ ...value, instant }, 'instant')}
            />
            {formatTime(t, instant, zone)}
          </label>
        ))}
    </fieldset>
  );
}
