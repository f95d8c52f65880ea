import Delete from 'lucide-react-native/icons/delete';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '@/components/hooks/useAnnouncement';
import { useAsyncTask } from '@/components/hooks/useAsyncTask';
import { Button, Column, IconButton, makeStyles, Row, Text, Touchable } from '@/components/ui';
import { PIN_LENGTH } from '@/domain/pin';
import { useStoreState } from '@/state/hooks';
import { radius, spacing } from '@/theme';

const DIGIT_ROWS = ['123', '456', '789'];

interface Props {
  prompt: string;
  /** Shown until the user starts to type again. */
  error?: string;
  /** While this shows, the keys are disabled. */
  waitText?: string;
  onSubmit: (pin: string) => Promise<void> | void;
  children?: ReactNode;
}

export function PinPad({ prompt, error, waitText, onSubmit, children }: Props) {
  const { t, isInFront } = useStoreState('t', 'isInFront');
  const styles = useStyles();
  const [typed, setTyped] = useState('');
  const { run, isBusy } = useAsyncTask();
  const pin = typed.slice(0, PIN_LENGTH.max);
  const isWaiting = waitText !== undefined;
  const isTooLong = typed.length > PIN_LENGTH.max;
  const canSubmit = pin.length >= PIN_LENGTH.min && !isTooLong;
  const submitError = pin === '' ? error : undefined;
  const shownError = isTooLong ? t('pin.tooLong') : submitError;
  useAnnouncement(shownError);

  // Otherwise whoever opens the app next would only have to tap OK.
  if (!isInFront && typed !== '') setTyped('');

  const submit = () =>
    run(async () => {
      await onSubmit(pin);
      setTyped('');
    });

  const digitKey = (digit: string) => (
    <Touchable
      key={digit}
      disabled={isWaiting || isBusy}
      onPress={() => setTyped((digits) => digits + digit)}
      style={[styles.key, styles.digit, isWaiting && styles.disabled]}
    >
      <Text variant="title">{digit}</Text>
    </Touchable>
  );

  return (
    <>
      <Column gap="lg" style={styles.top}>
        <Text role="heading" variant="heading" centered>
          {prompt}
        </Text>
        <Row
          gap="lg"
          accessible
          role="img"
          aria-label={t('pin.digitsEntered', { count: pin.length })}
        >
          {Array.from({ length: Math.max(PIN_LENGTH.min, pin.length) }, (_, index) => (
            <View key={index} style={[styles.dot, index < pin.length && styles.filled]} />
          ))}
        </Row>
        <Text variant="small" color="danger" centered style={styles.message}>
          {waitText ?? shownError}
        </Text>
        {children}
      </Column>
      <Column>
        {DIGIT_ROWS.map((digits) => (
          <Row key={digits}>{[...digits].map(digitKey)}</Row>
        ))}
        <Row>
          <IconButton
            icon={Delete}
            label={t('pin.erase')}
            onPress={() => setTyped(isTooLong ? pin : pin.slice(0, -1))}
            style={styles.key}
          />
          {digitKey('0')}
          <Button
            label={t('pin.ok')}
            disabled={!canSubmit}
            onPress={submit}
            style={[styles.key, !canSubmit && styles.disabled]}
          />
        </Row>
      </Column>
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  top: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  dot: {
    width: spacing.lg,
    height: spacing.lg,
    borderWidth: 2,
    borderColor: colors.outline,
    borderRadius: radius.round,
  },
  filled: { borderColor: colors.primary, backgroundColor: colors.primary },
  message: { minHeight: 20 },
  // Yoga adds `minWidth` to a key's share of the row, which would make the keys unequal.
  key: { flex: 1, minWidth: 0, minHeight: 60, paddingHorizontal: 0 },
  digit: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    backgroundColor: colors.card,
    boxShadow: `0 1px 3px ${colors.shadow}`,
  },
  disabled: { opacity: 0.4 },
}));
