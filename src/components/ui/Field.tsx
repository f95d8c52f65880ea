import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { fontFamily, fontSize, radius, spacing, textScale } from '@/theme';

import { Dot } from './Dot';
import { useErrorViewRef } from './errorViews';
import { Icon } from './Icon';
import { Column, Row } from './layout';
import { Text } from './Text';
import { makeStyles, useColors } from './theme';
import { Touchable } from './Touchable';
import { useAnnouncement } from '../hooks/useAnnouncement';

interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

export function Field({ label, hint, error, children }: FieldProps & { children: ReactNode }) {
  useAnnouncement(error);
  const styles = useStyles();
  const ref = useErrorViewRef(error !== undefined);
  const note = error ?? hint;
  return (
    <View ref={ref} collapsable={false} style={styles.field}>
      <Text variant="label">{label}</Text>
      {children}
      {note !== undefined && (
        <Text variant="small" color={error ? 'danger' : 'muted'} role={error ? 'alert' : undefined}>
          {note}
        </Text>
      )}
    </View>
  );
}

export function TextField({ label, hint, error, ...input }: FieldProps & TextInputProps) {
  const colors = useColors();
  const styles = useStyles();
  return (
    <Field label={label} hint={hint} error={error}>
      <TextInput
        aria-label={label}
        autoCorrect={false}
        maxFontSizeMultiplier={textScale.roomy}
        placeholderTextColor={colors.muted}
        cursorColor={colors.primary}
        style={[styles.box, styles.input, error !== undefined && styles.invalid]}
        {...input}
      />
    </Field>
  );
}

/** Looks like a text field, for a value that is picked and not typed. */
export function ValueBox({ text, isInvalid }: { text: string; isInvalid?: boolean }) {
  const styles = useStyles();
  return (
    <Column style={[styles.box, isInvalid && styles.invalid]}>
      <Text tabular>{text}</Text>
    </Column>
  );
}

interface SelectFieldProps {
  label: string;
  text: string;
  color: string;
  onPress: () => void;
}

/** Shows the chosen option. A tap opens the list of options. */
export function SelectField({ label, text, color, onPress }: SelectFieldProps) {
  const styles = useStyles();
  return (
    <Field label={label}>
      <Touchable aria-label={label} aria-valuetext={text} onPress={onPress}>
        <Row style={styles.box}>
          <Dot color={color} />
          <Text fill numberOfLines={1}>
            {text}
          </Text>
          <Icon icon={ChevronDown} />
        </Row>
      </Touchable>
    </Field>
  );
}

const useStyles = makeStyles((colors) => ({
  field: { gap: spacing.sm },
  box: {
    minHeight: 48,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  input: { color: colors.text, fontFamily: fontFamily.regular, fontSize: fontSize.md },
  invalid: { padding: spacing.md - 1, borderWidth: 2, borderColor: colors.danger },
}));
