import type { EntryRefusal } from '@/domain/entries/refusal';
import type { Entry } from '@/domain/records';
import type { Result } from '@/domain/result';
import { minutesIn } from '@/domain/time/instant';
import type { EndQuestion } from '@/domain/work/ending';
import type { StartRequest } from '@/domain/work/starting';
import { formatDayAndTime, formatTime } from '@/lib/i18n/dates';
import { formatUnbrokenDuration } from '@/lib/i18n/durations';
import { explainEntryRefusal } from '@/lib/i18n/entryRefusals';

import { requestScreen } from '../store/pendingScreen';
import { tryOrLog, type AppRuntime } from '../store/runtime';
import type { StopRequest, Toast, WorkChange } from '../store/state';
import { showError, showToast } from '../store/toast';
import type { NotSaved } from '../store/write';

// What the user sees and feels after a Start, Stop or Switch.

export type WorkEnded = WorkChange & { wasRunning: Entry };
export type EndRefusal = EndQuestion | EntryRefusal | NotSaved | { kind: 'notRunning' };

export function showStartResult(
  runtime: AppRuntime,
  request: StartRequest,
  result: Result<WorkChange, EntryRefusal | NotSaved>,
): void {
  if (!result.ok) return showRefusal(runtime, result.refusal);

  const { t, zone } = runtime.store.getState();
  const text = t(result.value.wasRunning ? 'work.switched' : 'work.started', {
    time: formatTime(t, request.start, zone),
  });
  showSuccess(runtime, { text, undo: result.value });
}

export function showStopResult(
  runtime: AppRuntime,
  ending: StopRequest,
  result: Result<WorkEnded, EndRefusal>,
): void {
  if (!result.ok) return showStopRefusal(runtime, ending, result.refusal);
  if (ending.next) return showStartResult(runtime, ending.next, result);

  const { t } = runtime.store.getState();
  const minutes = minutesIn({
    start: result.value.wasRunning.start,
    end: ending.end,
  });
  if (minutes === 0) return showSuccess(runtime, { text: t('work.nothingKept') });
  showSuccess(runtime, {
    text: t('work.stopped', { duration: formatUnbrokenDuration(minutes) }),
    undo: result.value,
  });
}

function showSuccess(runtime: AppRuntime, toast: Toast): void {
  runtime.store.setState({ sheet: null });
  showToast(runtime, toast);
  void tryOrLog(runtime, () => runtime.services.haptics.tick());
}

function showStopRefusal(runtime: AppRuntime, ending: StopRequest, refusal: EndRefusal): void {
  const state = runtime.store.getState();
  const { t } = state;
  switch (refusal.kind) {
    case 'notRunning':
      return;
    case 'whenFinished':
      return runtime.store.setState({
        sheet: { kind: 'finish', running: refusal.running, ending },
      });
    case 'clockSetBack':
      requestScreen(runtime, { screen: 'Entry', entry: refusal.running });
      return showError(
        runtime,
        t('work.clockSetBack', { time: formatDayAndTime(t, refusal.running.start, state) }),
      );
    default:
      return showRefusal(runtime, refusal);
  }
}

function showRefusal(runtime: AppRuntime, refusal: EntryRefusal | NotSaved): void {
  if (refusal.kind === 'notSaved') return;
  const state = runtime.store.getState();
  showToast(runtime, {
    text: explainEntryRefusal(state.t, refusal, state),
    isError: true,
    entry: refusal.kind === 'overlap' ? refusal.other : undefined,
  });
}
