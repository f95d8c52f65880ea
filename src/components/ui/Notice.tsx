import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '@/theme';

import { Icon } from './Icon';
import { Row } from './layout';
import { Text } from './Text';
import { useColors } from './theme';
import { useAnnouncement } from '../hooks/useAnnouncement';

const VARIANTS = {
  info: { foreground: 'primary', background: 'tint', icon: Info },
  warning: { foreground: 'warning', background: 'warningTint', icon: TriangleAlert },
  danger: { foreground: 'danger', background: 'dangerTint', icon: CircleAlert },
} as const;

interface Props {
  text: string;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  /** Small buttons, shown under the text. */
  children?: ReactNode;
}

export function Notice({ text, variant = 'info', icon, children }: Props) {
  const colors = useColors();
  const look = VARIANTS[variant];
  return (
    <View style={[styles.notice, { backgroundColor: colors[look.background] }]}>
      <Row accessible role={variant === 'info' ? undefined : 'alert'}>
        <Icon icon={icon ?? look.icon} color={look.foreground} />
        <Text variant="small" color={look.foreground} fill>
          {text}
        </Text>
      </Row>
      {children !== undefined && (
        <Row wrap style={styles.buttons}>
          {children}
        </Row>
      )}
    </View>
  );
}

/** Says why a tap did not work, to a screen reader too. It shows nothing while there is no text. */
export function ErrorNotice({ text }: { text: string | undefined }) {
  useAnnouncement(text);
  return text === undefined ? null : <Notice variant="danger" text={text} />;
}

const styles = StyleSheet.create({
  notice: { padding: spacing.md, borderRadius: radius.control },
  buttons: { justifyContent: 'flex-end', marginBottom: -spacing.sm },
});
