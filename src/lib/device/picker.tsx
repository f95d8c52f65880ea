import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useRef, type ReactNode } from 'react';
import { Keyboard, Platform, Pressable, StyleSheet, View } from 'react-native';

import { asUtc, readUtc, type WallClock } from '@/domain/time/calendar';
import { palettes, PRESSED_OPACITY, radius, TOUCH_TARGET, type Scheme } from '@/theme';

import { LANGUAGES, type Language } from '../i18n/languages';

export interface PickerProps {
  /** Whether it picks the day or the time. */
  part: keyof WallClock;
  value: WallClock;
  /** Gets the picked day or time. */
  onPick: (picked: string) => void;
  label: string;
  /** The value in words, for a screen reader. */
  text: string;
  isInvalid?: boolean;
  language: Language;
  scheme: Scheme;
  /** What Android shows while the picker is closed. iOS draws its own field. */
  children: ReactNode;
}

const MONDAY = 1;

/**
 * In the phone's zone, a picker would move a missing 02:30 and guess at a repeated one. In UTC it
 * returns exactly what was picked, and the app's own rules turn that into an instant.
 */
function utcPickerProps({ part, value, onPick }: PickerProps) {
  return {
    mode: part === 'day' ? 'date' : 'time',
    timeZoneName: 'UTC',
    value: new Date(asUtc(value)),
    onValueChange: (_: unknown, picked: Date) => onPick(readUtc(picked.getTime())[part]),
  } as const;
}

function AndroidPicker(props: PickerProps) {
  function open() {
    Keyboard.dismiss();
    DateTimePickerAndroid.open({
      ...utcPickerProps(props),
      is24Hour: true,
      firstDayOfWeek: MONDAY,
    });
  }

  return (
    <Pressable
      role="button"
      aria-label={props.label}
      aria-valuetext={props.text}
      onPress={open}
      style={({ pressed }) => pressed && styles.pressed}
    >
      {props.children}
    </Pressable>
  );
}

function IosPicker(props: PickerProps) {
  const { primary, danger } = palettes[props.scheme];
  const utc = utcPickerProps(props);
  const hasChanged = useRef(false);

  function onValueChange(event: unknown, picked: Date) {
    hasChanged.current = true;
    utc.onValueChange(event, picked);
  }

  /** Tapping the value that is already shown sends no change, but the user has still picked it. */
  function onDismiss() {
    if (!hasChanged.current) props.onPick(props.value[props.part]);
    hasChanged.current = false;
  }

  return (
    <View style={[styles.compact, props.isInvalid && { borderColor: danger }]}>
      <DateTimePicker
        {...utc}
        onValueChange={onValueChange}
        onDismiss={onDismiss}
        display="compact"
        accessibilityLabel={props.label}
        locale={LANGUAGES[props.language].pickerLocale}
        themeVariant={props.scheme}
        accentColor={primary}
      />
    </View>
  );
}

export const NativePicker = Platform.OS === 'android' ? AndroidPicker : IosPicker;

const styles = StyleSheet.create({
  pressed: { opacity: PRESSED_OPACITY },
  compact: {
    minHeight: TOUCH_TARGET,
    alignSelf: 'flex-start',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radius.control,
  },
});
