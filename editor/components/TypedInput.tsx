import { useState } from 'react';

import type { EntryEdge } from '@/domain/entries/refusal';
import { readClockTime, readEndTime } from '@/domain/forms/parse';

import { t } from '../browser/locale';

interface Props {
  label: string;
  value: string;
  onChange: (value: string) => void;
}

/** While a year is being typed, the browser reports years such as 0020. */
const readDay = (text: string) => (/^[12]\d{3}-/.test(text) ? text : null);

export function DayInput(props: Props) {
  return <TypedInput {...props} type="date" read={readDay} problem={t('editor.badDate')} />;
}

/** A text field, because the browser's own time field shows a 12-hour clock in some locales. */
export function TimeInput({ edge, ...props }: Props & { edge: EntryEdge }) {
  const read = edge === 'end' ? readEndTime : readClockTime;
  return <TypedInput {...props} type="text" read={read} problem={t('editor.badTime')} />;
}

interface TypedInputProps extends Props {
  type: string;
  read: (text: string) => string | null;
  problem: string;
}

/** Calls `onChange` only with valid values. While the text is invalid, the form cannot be submitted. */
function TypedInput({ label, value, onChange, type, read, problem }: TypedInputProps) {
  const [typed, setTyped] = useState<{ text: string; value: string }>();
  const text = typed?.value === value ? typed.text : value;
  const isValid = read(text) !== null;

  function change(newText: string) {
    const newValue = read(newText);
    setTyped({ text: newText, value: newValue ?? value });
    if (newValue !== null) onChange(newValue);
  }

  return (
    <input
      ref={(input) => input?.setCustomValidity(isValid ? '' : problem)}
      type={type}
      size={5}
      aria-label={label}
      value={text}
      onInput={({ currentTarget }) => change(currentTarget.value)}
      onBlur={() => isValid && setTyped(undefined)}
    />
  );
}
