import { View } from 'react-native';

import type { PickerProps } from '@/lib/device/picker';

/** The browser's own date or time input lies unseen over the field that Android shows. */
export function BrowserPicker({ part, value, label, onPick, children }: PickerProps) {
  return (
    <View>
      {children}
      <input
        type={part === 'day' ? 'date' : 'time'}
        aria-label={label}
        value={value[part]}
        min={part === 'day' ? '1900-01-01' : undefined}
        max={part === 'day' ? '2100-12-31' : undefined}
        required
        onClick={({ currentTarget }) => currentTarget.showPicker()}
        onInput={({ currentTarget }) => currentTarget.validity.valid && onPick(currentTarget.value)}
        style={{
          position: 'absolute',
          inset: 0,
          width: '100%',
          boxSizing: 'border-box',
          opacity: 0,
        }}
      />
    </View>
  );
}
