import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, useState, type ReactNode, type Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/theme';

import { DoubleTapShield } from './DoubleTapShield';
import { ToastView } from './ToastView';
import { makeStyles } from './ui';

interface Props {
  header?: ReactNode;
  /** The main actions. They stay under the thumb, and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A screen whose content scrolls by itself, such as a list. */
export function ScreenFrame({ header, footer, children }: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;
  const safeArea = {
    paddingTop: header ? 0 : insets.top,
    paddingBottom: hasTabBar ? 0 : insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <View style={[styles.screen, safeArea]}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {header}
        <View style={styles.fill}>
          {children}
          <ToastView />
        </View>
        {Boolean(footer) && <View style={styles.footer}>{footer}</View>}
      </KeyboardAvoidingView>
      {!hasTabBar && <DoubleTapShield />}
    </View>
  );
}

export function Screen({ children, scrollRef, ...frame }: Props & { scrollRef?: Ref<ScrollView> }) {
  const styles = useStyles();
  const [viewHeight, setViewHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const runsUnderFooter = Boolean(frame.footer) && contentHeight > viewHeight + spacing.lg;

  return (
    <ScreenFrame {...frame}>
      <ScrollView
        ref={scrollRef}
        style={runsUnderFooter && styles.divided}
        onLayout={({ nativeEvent }) => setViewHeight(nativeEvent.layout.height)}
        onContentSizeChange={(_, height) => setContentHeight(height)}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
      >
        {children}
      </ScrollView>
    </ScreenFrame>
  );
}

const useStyles = makeStyles((colors) => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
  fill: { flex: 1 },
  divided: { borderBottomWidth: 1, borderBottomColor: colors.line },
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.lg,
  },
  footer: {
    maxHeight: '60%',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
  },
}));
