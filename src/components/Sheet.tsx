import X from 'lucide-react-native/icons/x';
import { useEffect, useState, type ReactNode } from 'react';
import { Animated, Easing, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStoreState } from '@/state/hooks';
import { radius, spacing } from '@/theme';

import { DoubleTapShield } from './DoubleTapShield';
import { useBackButton } from './hooks/useBackButton';
import { ToastView } from './ToastView';
import { IconButton, makeStyles, Row, Text } from './ui';

const SLIDE_IN = { duration: 200, easing: Easing.out(Easing.cubic), useNativeDriver: true };
const ROOM_FOR_TOAST = 104;

interface Props {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** Drawn in the app's own tree, because a native modal would show above the lock. */
export function Sheet({ title, onClose, children }: Props) {
  const { t } = useStoreState('t');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [shown] = useState(() => new Animated.Value(0));
  const translateY = shown.interpolate({ inputRange: [0, 1], outputRange: [80, 0] });

  useBackButton(onClose);
  useEffect(() => Animated.timing(shown, { ...SLIDE_IN, toValue: 1 }).start(), [shown]);

  return (
    <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, { opacity: shown }]}>
      <View style={[styles.outside, { minHeight: insets.top + ROOM_FOR_TOAST }]}>
        <Pressable aria-hidden onPress={onClose} style={styles.outside} />
        <ToastView isFloating />
      </View>
      <Animated.View
        role="dialog"
        onAccessibilityEscape={onClose}
        style={[styles.panel, { paddingBottom: insets.bottom, transform: [{ translateY }] }]}
      >
        <Row style={styles.head}>
          <Text role="heading" variant="heading" fill>
            {title}
          </Text>
          <IconButton icon={X} label={t('common.close')} onPress={onClose} />
        </Row>
        <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
      </Animated.View>
      <DoubleTapShield />
    </Animated.View>
  );
}

const useStyles = makeStyles((colors) => ({
  scrim: { overflow: 'hidden', backgroundColor: colors.scrim },
  outside: { flexGrow: 1 },
  panel: {
    flexShrink: 1,
    minHeight: 320,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  head: { paddingLeft: spacing.gutter, paddingRight: spacing.sm, paddingVertical: spacing.sm },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.gutter,
  },
}));
