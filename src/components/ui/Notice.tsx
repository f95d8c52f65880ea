import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '@/theme';

import { Icon, type Glyph } from './Icon';
import { Row } from './layout';
import { Text } from './Text';
import { useColors } from './theme';
import { useAnnouncement } from '../hooks/useAnnouncement';

const VARIANTS = {
  info: { ink: 'primary', ground: 'tint', glyph: Info },
  warning: { ink: 'warning', ground: 'warningTint', glyph: TriangleAlert },
  danger: { ink: 'danger', ground: 'dangerTint', glyph: CircleAlert },
} as const;

interface Props {
  text: string;
  variant?: keyof typeof VARIANTS;
  glyph?: Glyph;
  /** Small buttons, shown under the text. */
  children?: ReactNode;
}

export function Notice({ text, variant = 'info', glyph, children }: Props) {
  const colors = useColors();
  const look = VARIANTS[variant];
  return (
    <View style={[styles.notice, { backgroundColor: colors[look.ground] }]}>
      <Row accessible role={variant === 'info' ? undefined : 'alert'}>
        <Icon glyph={glyph ?? look.glyph} color={look.ink} />
        <Text variant="small" color={look.ink} fill>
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
