import type { ReactNode } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { fontFamily, fontSize, radius, spacing, textScale } from '@/theme';

import { Column } from './layout';
import { Text } from './Text';
import { makeStyles, useColors } from './theme';
import { useAnnouncement } from '../hooks/useAnnouncement';

interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

export function Field({ label, hint, error, children }: FieldProps & { children: ReactNode }) {
  useAnnouncement(error);
  const note = error ?? hint;
  return (
    <Column>
      <Text variant="label">{label}</Text>
      {children}
      {note !== undefined && (
        <Text variant="small" color={error ? 'danger' : 'muted'} role={error ? 'alert' : undefined}>
          {note}
        </Text>
      )}
    </Column>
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

const useStyles = makeStyles((colors) => ({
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
