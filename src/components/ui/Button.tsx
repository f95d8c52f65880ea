import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { radius, spacing, TOUCH_TARGET, type ColorName } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { makeStyles, useColors } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

const FOREGROUND = {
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

interface Props extends TouchableProps {
  label: string;
  variant?: keyof typeof FOREGROUND;
  size?: keyof typeof CONTENT;
  icon?: LucideIcon;
  isBusy?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  size = 'regular',
  icon,
  isBusy,
  style,
  ...rest
}: Props) {
  const colors = useColors();
  const variantStyles = useVariantStyles();
  const foreground = FOREGROUND[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      style={[styles.base, styles[size], variantStyles[variant], style]}
      {...rest}
    >
      {isBusy ? (
        <ActivityIndicator color={colors[foreground]} />
      ) : (
        icon && <Icon icon={icon} color={foreground} size={CONTENT[size].icon} />
      )}
      <Text variant={CONTENT[size].text} color={foreground} centered>
        {label}
      </Text>
    </Touchable>
  );
}

export function IconButton({
  icon,
  label,
  style,
  ...rest
}: TouchableProps & { icon: LucideIcon; label: string }) {
  return (
    <Touchable aria-label={label} style={[styles.base, style]} {...rest}>
      <Icon icon={icon} size={24} />
    </Touchable>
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
  huge: { minHeight: 72, paddingHorizontal: spacing.lg, borderRadius: radius.sheet },
});

const useVariantStyles = makeStyles((colors) => ({
  primary: { backgroundColor: colors.primary },
  danger: { backgroundColor: colors.danger },
  tinted: { backgroundColor: colors.tint },
  outline: { borderWidth: 1, borderColor: colors.primary, backgroundColor: colors.card },
  plain: {},
  plainDanger: {},
}));
