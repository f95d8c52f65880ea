import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import {
  use,
  useEffect,
  useImperativeHandle,
  useLayoutEffect,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useRuntime, useStoreState } from '@/state/hooks';
import { hideToastOnNewScreen } from '@/state/store/toast';
import { spacing } from '@/theme';

import { DoubleTapShield } from './DoubleTapShield';
import { useScrollToError } from './hooks/useScrollToError';
import { ToastView } from './ToastView';
import { ErrorViewsContext, makeStyles } from './ui';

interface Props {
  header?: ReactNode;
  /** The main actions. They stay under the thumb, and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A screen whose content scrolls by itself, such as a list. */
export function ScreenFrame({ header, footer, children }: Props) {
  const runtime = useRuntime();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;
  const safeArea = {
    paddingTop: header ? 0 : insets.top,
    paddingBottom: hasTabBar ? 0 : insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  useLayoutEffect(() => {
    if (!hasTabBar) hideToastOnNewScreen(runtime);
  }, [hasTabBar, runtime]);

  return (
    <View style={[styles.screen, safeArea]}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {header}
        <View style={styles.fill}>
          {children}
          <ToastView isFloating={hasTabBar} />
        </View>
        {Boolean(footer) && <View style={styles.footer}>{footer}</View>}
      </KeyboardAvoidingView>
      {!hasTabBar && <DoubleTapShield />}
    </View>
  );
}

export interface ScreenHandle {
  scrollToError: () => Promise<void>;
}

export function Screen({ children, ref, ...frame }: Props & { ref?: Ref<ScreenHandle> }) {
  const styles = useStyles();
  const { toast } = useStoreState('toast');
  const { errorViews, scrollRef, contentRef, scrollToError } = useScrollToError();
  const [viewHeight, setViewHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const runsUnderFooter = Boolean(frame.footer) && contentHeight > viewHeight + spacing.lg;

  useImperativeHandle(ref, () => ({ scrollToError }));
  useEffect(() => {
    if (toast?.isError) void scrollToError();
  }, [scrollToError, toast]);

  return (
    <ScreenFrame {...frame}>
      <ScrollView
        ref={scrollRef}
        style={runsUnderFooter && styles.divided}
        onLayout={({ nativeEvent }) => setViewHeight(nativeEvent.layout.height)}
        onContentSizeChange={(_, height) => setContentHeight(height)}
        contentContainerStyle={styles.grow}
        keyboardShouldPersistTaps="handled"
      >
        <View ref={contentRef} collapsable={false} style={styles.content}>
          <ErrorViewsContext value={errorViews}>{children}</ErrorViewsContext>
        </View>
      </ScrollView>
    </ScreenFrame>
  );
}

const useStyles = makeStyles((colors) => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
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
