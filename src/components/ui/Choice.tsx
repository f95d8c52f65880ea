import { radius, spacing, TOUCH_TARGET } from '@/theme';

import { Dot } from './Dot';
import { Field } from './Field';
import { Row } from './layout';
import { Text } from './Text';
import { makeStyles } from './theme';
import { Touchable } from './Touchable';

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
}

/** Chips of which one is chosen. A thicker edge marks it, so that colour is not the only signal. */
export function Choice<Value extends string | number | null>({
  label,
  options,
  value,
  onChange,
  fill,
}: Props<Value>) {
  const styles = useStyles();
  return (
    <Row wrap role="radiogroup" aria-label={label}>
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChange(option.value)}
            style={[styles.chip, fill && styles.fill, isChosen && styles.chosen]}
          >
            {option.color !== undefined && <Dot color={option.color} />}
            <Text variant="label" color={isChosen ? 'primary' : 'text'}>
              {option.label}
            </Text>
          </Touchable>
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

const useStyles = makeStyles((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  fill: { flex: 1 },
  chosen: {
    paddingHorizontal: spacing.md - 1,
    paddingVertical: spacing.xs - 1,
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: colors.tint,
  },
}));
