import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { spacing } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { useColors } from './theme';
import { Touchable } from './Touchable';

interface Wording {
  label: string;
  detail?: string;
}

export function LinkRow({
  leading,
  onPress,
  ...wording
}: Wording & { leading?: ReactNode; onPress: () => void }) {
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {leading}
      <RowText {...wording} />
      <Icon icon={ChevronRight} />
    </Touchable>
  );
}

interface SwitchRowProps extends Wording {
  isOn: boolean;
  onChange: (isOn: boolean) => Promise<unknown>;
}

/** The whole row is the control. The switch moves at once, and moves back if the change fails. */
export function SwitchRow({ isOn, onChange, ...wording }: SwitchRowProps) {
  const colors = useColors();
  const [pending, setPending] = useState<boolean | null>(null);
  const shown = pending ?? isOn;

  async function toggle() {
    setPending(!shown);
    await onChange(!shown);
    setPending(null);
  }

  return (
    <Touchable
      role="switch"
      aria-checked={shown}
      aria-label={wording.label}
      accessibilityHint={wording.detail}
      onPress={toggle}
      style={styles.row}
    >
      <RowText {...wording} />
      <View aria-hidden style={styles.inert}>
        <Switch
          value={shown}
          thumbColor={colors.onColor}
          trackColor={{ false: colors.outline, true: colors.primary }}
        />
      </View>
    </Touchable>
  );
}

function RowText({ label, detail }: Wording) {
  return (
    <View style={styles.text}>
      <Text>{label}</Text>
      {Boolean(detail) && (
        <Text variant="small" color="muted">
          {detail}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
  inert: { pointerEvents: 'none' },
});
