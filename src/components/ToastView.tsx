import { useEffect } from 'react';

import { useRuntime, useStoreState } from '@/state/hooks';
import { hideToast, millisecondsLeft, type Toast, type ToastAction } from '@/state/store/toast';
import { radius, spacing, textScale, type ColorName } from '@/theme';

import { useAnnouncement } from './hooks/useAnnouncement';
import { useAreTapsPaused } from './TapPause';
import { makeStyles, Row, Text, Touchable, useIsCovered } from './ui';

/** A toast can name a workplace, so the lock hides it. */
function useVisibleToast(): Toast | null {
  const { toast, isLocked } = useStoreState('toast', 'isLocked');
  return isLocked ? null : toast;
}

/** Mounted once, at the root, so that changing screens does not restart a toast's timer. */
export function ToastTimer() {
  const runtime = useRuntime();
  const { toast, isLocked } = useStoreState('toast', 'isLocked');
  useAnnouncement(useVisibleToast()?.text);

  useEffect(() => {
    if (!toast || (toast.isError && isLocked)) return;
    const timer = setTimeout(() => hideToast(runtime), millisecondsLeft(runtime, toast));
    return () => clearTimeout(timer);
  }, [isLocked, runtime, toast]);

  return null;
}

/**
 * The screen or sheet on top draws the toast, just above its own buttons. Unless it floats, it takes
 * its own room, so that it covers no field and no key.
 */
export function ToastView({ isFloating }: { isFloating: boolean }) {
  const styles = useStyles();
  const toast = useVisibleToast();
  const isCovered = useIsCovered();
  if (!toast || isCovered) return null;

  return (
    <Row style={[styles.toast, isFloating && styles.floating, toast.isError && styles.error]}>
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
      {toast.action && (
        <ToastButton {...toast.action} color={toast.isError ? 'onDanger' : 'toastAction'} />
      )}
    </Row>
  );
}

function ToastButton({ label, onPress, color }: ToastAction & { color: ColorName }) {
  const runtime = useRuntime();
  const styles = useStyles();

  function press() {
    hideToast(runtime);
    onPress();
  }

  return (
    <Touchable disabled={useAreTapsPaused()} onPress={press} style={styles.action}>
      <Text variant="strong" maxFontSizeMultiplier={textScale.tight} color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  toast: {
    marginHorizontal: spacing.gutter,
    marginVertical: spacing.sm,
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.toast,
  },
  floating: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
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
