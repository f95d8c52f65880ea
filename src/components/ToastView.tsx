import { useEffect } from 'react';

import { undoWork } from '@/state/actions/work';
import { useRuntime, useStoreState } from '@/state/hooks';
import { requestScreen } from '@/state/store/pendingScreen';
import type { Toast } from '@/state/store/state';
import { hideToast, millisecondsShown } from '@/state/store/toast';
import { radius, spacing, textScale } from '@/theme';

import { useAnnouncement } from './hooks/useAnnouncement';
import { makeStyles, Row, Text, Touchable, useIsCovered } from './ui';

/** A toast can name a workplace, so it waits behind the lock. */
function useVisibleToast(): Toast | null {
  const { toast, isLocked } = useStoreState('toast', 'isLocked');
  return isLocked ? null : toast;
}

/** Mounted once, at the root, so that a toast's time runs on from screen to screen. */
export function ToastTimer() {
  const runtime = useRuntime();
  const toast = useVisibleToast();
  useAnnouncement(toast?.text);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => hideToast(runtime), millisecondsShown(toast));
    return () => clearTimeout(timer);
  }, [runtime, toast]);

  return null;
}

/** The screen or sheet on top draws the toast, just above its own buttons so that it hides none. */
export function ToastView() {
  const styles = useStyles();
  const toast = useVisibleToast();
  const isCovered = useIsCovered();
  if (!toast || isCovered) return null;

  return (
    <Row style={[styles.toast, toast.isError && styles.error]}>
      <Text
        role="alert"
        maxFontSizeMultiplier={textScale.tight}
        variant="small"
        color={toast.isError ? 'onDanger' : 'onToast'}
        fill
        style={styles.text}
      >
        {toast.text}
      </Text>
      <ToastAction toast={toast} />
    </Row>
  );
}

function ToastAction({ toast: { undo, entry, isError } }: { toast: Toast }) {
  const runtime = useRuntime();
  const styles = useStyles();
  const { t, tapHolds } = useStoreState('t', 'tapHolds');
  if (!undo && !entry) return null;

  function act() {
    if (undo) void undoWork(runtime, undo);
    if (entry) requestScreen(runtime, { screen: 'Entry', entry });
    hideToast(runtime);
  }

  return (
    <Touchable disabled={tapHolds > 0} onPress={act} style={styles.action}>
      <Text
        variant="strong"
        maxFontSizeMultiplier={textScale.tight}
        color={isError ? 'onDanger' : 'toastAction'}
      >
        {t(undo ? 'work.undo' : 'work.open')}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  toast: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    bottom: spacing.sm,
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.toast,
    boxShadow: `0 4px 12px ${colors.shadow}`,
  },
  error: { backgroundColor: colors.danger },
  text: { paddingVertical: spacing.md },
  action: {
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    marginRight: -spacing.lg,
  },
}));
