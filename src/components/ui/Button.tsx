import { ActivityIndicator, StyleSheet } from 'react-native';

import { radius, spacing, TOUCH_TARGET, type ColorName } from '@/theme';

import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { makeStyles, useColors } from './theme';
import { Tappable, type TappableProps } from './Touchable';

const INK = {
  primary: 'onPrimary',
  danger: 'onDanger',
  tinted: 'primary',
  outline: 'primary',
  plain: 'primary',
  plainDanger: 'danger',
} satisfies Record<string, ColorName>;

const CONTENT = {
  small: { text: 'label', icon: 16 },
  regular: { text: 'strong', icon: 20 },
  huge: { text: 'title', icon: 24 },
} as const;

interface Props extends TappableProps {
  label: string;
  variant?: keyof typeof INK;
  size?: keyof typeof CONTENT;
  glyph?: Glyph;
  isBusy?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  size = 'regular',
  glyph,
  isBusy,
  style,
  ...rest
}: Props) {
  const colors = useColors();
  const looks = useLooks();
  const ink = INK[variant];
  return (
    <Tappable
      aria-label={label}
      aria-busy={isBusy}
      style={[styles.base, styles[size], looks[variant], style]}
      {...rest}
    >
      {isBusy ? (
        <ActivityIndicator color={colors[ink]} />
      ) : (
        glyph && <Icon glyph={glyph} color={ink} size={CONTENT[size].icon} />
      )}
      <Text variant={CONTENT[size].text} color={ink} centered>
        {label}
      </Text>
    </Tappable>
  );
}

export function IconButton({
  glyph,
  label,
  style,
  ...rest
}: TappableProps & { glyph: Glyph; label: string }) {
  return (
    <Tappable aria-label={label} style={[styles.base, style]} {...rest}>
      <Icon glyph={glyph} size={24} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  base: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
  },
  small: {
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
  },
  regular: {
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
  },
  huge: { minHeight: 80, paddingHorizontal: spacing.lg, borderRadius: radius.sheet },
});

const useLooks = makeStyles((colors) => ({
  primary: { backgroundColor: colors.primary },
  danger: { backgroundColor: colors.danger },
  tinted: { backgroundColor: colors.tint },
  outline: { borderWidth: 1, borderColor: colors.primary },
  plain: {},
  plainDanger: {},
}));
