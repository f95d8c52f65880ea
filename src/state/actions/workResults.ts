import type { Entry } from '@/domain/records';
import type { Result } from '@/domain/result';
import { minutesIn } from '@/domain/time/instant';
import type { StartRequest } from '@/domain/work/starting';
import { formatTime } from '@/lib/i18n/dates';
import { formatUnbrokenDuration } from '@/lib/i18n/durations';
import { explainEntryRefusal } from '@/lib/i18n/entryRefusals';
import { explainClockSetBack } from '@/lib/i18n/work';

import { closeSheet, openSheet } from './sheets';
import { undoWork, type WorkChange } from './undo';
import type { StopRefusal, StopRequest, WorkRefusal } from './work';
import { requestScreen } from '../store/pendingScreen';
import { tryOrLog, type AppRuntime } from '../store/runtime';
import { showError, showToast } from '../store/toast';

// The toast, the haptic tick or the question that follows a Start, Stop or Switch.

export function showStartResult(
  runtime: AppRuntime,
  request: StartRequest,
  result: Result<WorkChange, WorkRefusal>,
): void {
  const { t, zone } = runtime.store.getState();
  const time = formatTime(t, request.start, zone);
  showResult(runtime, result, t('work.started', { time }));
}

export function showStopResult(
  runtime: AppRuntime,
  request: StopRequest,
  result: Result<WorkChange<Entry>, StopRefusal>,
): void {
  if (!result.ok) return showStopRefusal(runtime, request, result.refusal);

  const { t, zone } = runtime.store.getState();
  const minutes = minutesIn({ start: result.value.before.start, end: request.end });
  const duration = formatUnbrokenDuration(minutes);
  if (request.next) {
    const time = formatTime(t, request.next.start, zone);
    showSuccess(runtime, t('work.switched', { time, duration }), result.value);
  } else if (minutes === 0) {
    showSuccess(runtime, t('work.nothingKept'));
  } else {
    showSuccess(runtime, t('work.stopped', { duration }), result.value);
  }
}

export function showResult(
  runtime: AppRuntime,
  result: Result<WorkChange, WorkRefusal>,
  successText: string,
): void {
  if (result.ok) showSuccess(runtime, successText, result.value);
  else showRefusal(runtime, result.refusal);
}

/** With a `change`, the toast offers to undo it. */
function showSuccess(runtime: AppRuntime, text: string, change?: WorkChange): void {
  const { t } = runtime.store.getState();
  const action = change && { label: t('work.undo'), onPress: () => undoWork(runtime, change) };
  closeSheet(runtime);
  showToast(runtime, { text, action });
  void tryOrLog(runtime, () => runtime.services.haptics.tick());
}

function showStopRefusal(runtime: AppRuntime, request: StopRequest, refusal: StopRefusal): void {
  const state = runtime.store.getState();
  const { t } = state;
  switch (refusal.kind) {
    case 'whenFinished':
      return openSheet(runtime, { kind: 'finish', running: refusal.running, request });
    case 'clockSetBack':
      requestScreen(runtime, { screen: 'Entry', entry: refusal.running });
      return showToast(runtime, {
        text: explainClockSetBack(t, refusal.running, state),
        isError: true,
        staysOnNextScreen: true,
      });
    default:
      return showRefusal(runtime, refusal);
  }
}

function showRefusal(runtime: AppRuntime, refusal: WorkRefusal): void {
  if (refusal.kind === 'notSaved' || refusal.kind === 'outdated') return;
  const state = runtime.store.getState();
  const text = explainEntryRefusal(state.t, refusal, state);
  if (refusal.kind !== 'overlap') return showError(runtime, text);

  const onPress = () => requestScreen(runtime, { screen: 'Entry', entry: refusal.other });
  showToast(runtime, { text, isError: true, action: { label: state.t('work.open'), onPress } });
}
