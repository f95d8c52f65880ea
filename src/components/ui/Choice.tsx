import { StyleSheet } from 'react-native';

import { spacing, TOUCH_TARGET } from '@/theme';

import { Chip } from './Chip';
import { Dot } from './Dot';
import { Field } from './Field';
import { Row } from './layout';
import { Text } from './Text';

export interface Option<Value> {
  value: Value;
  label: string;
  color?: string;
}

interface Props<Value> {
  label: string;
  options: Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  /** The chips share the full width equally. */
  fill?: boolean;
  /** For use in a horizontal ScrollView. Long labels are shortened in the middle. */
  isOneLine?: boolean;
}

/** Chips of which one is chosen. */
export function Choice<Value extends string | number | null>({
  label,
  options,
  value,
  onChange,
  fill,
  isOneLine,
}: Props<Value>) {
  return (
    <Row wrap={!isOneLine} role="radiogroup" aria-label={label}>
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Chip
            key={String(option.value)}
            isChosen={isChosen}
            onPress={() => onChange(option.value)}
            style={[styles.chip, fill && styles.fill, isOneLine && styles.short]}
          >
            {option.color !== undefined && <Dot color={option.color} />}
            <Text
              numberOfLines={isOneLine ? 1 : undefined}
              ellipsizeMode="middle"
              variant="label"
              color={isChosen ? 'primary' : 'text'}
            >
              {option.label}
            </Text>
          </Chip>
        );
      })}
    </Row>
  );
}

/** A choice under its own label. */
export function ChoiceField<Value extends string | number | null>({
  hint,
  ...choice
}: Props<Value> & { hint?: string }) {
  return (
    <Field label={choice.label} hint={hint}>
      <Choice {...choice} />
    </Field>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
  },
  fill: { flex: 1 },
  short: { maxWidth: 200 },
});
