import type { EntryRefusal } from '@/domain/entries/refusal';
import type { Entry } from '@/domain/records';
import type { Result } from '@/domain/result';
import { minutesIn } from '@/domain/time/instant';
import type { EndQuestion } from '@/domain/work/ending';
import type { StartRequest } from '@/domain/work/starting';
import { formatDayAndTime, formatTime } from '@/lib/i18n/dates';
import { formatUnbrokenDuration } from '@/lib/i18n/durations';
import { explainEntryRefusal } from '@/lib/i18n/entryRefusals';

import { goTo } from '../store/pendingScreen';
import { attempt, type App } from '../store/runtime';
import type { Ending, Toast, WorkChange } from '../store/state';
import { showError, showToast } from '../store/toast';
import type { NotSaved } from '../store/write';

// What the user sees and feels after a Start, Stop or Switch.

export type WorkEnded = WorkChange & { wasRunning: Entry };
export type EndRefusal = EndQuestion | EntryRefusal | NotSaved | { kind: 'notRunning' };

export function announceStart(
  app: App,
  request: StartRequest,
  result: Result<WorkChange, EntryRefusal | NotSaved>,
): void {
  if (!result.ok) return announceRefusal(app, result.refusal);

  const { t, zone } = app.store.getState();
  const text = t(result.value.wasRunning ? 'work.switched' : 'work.started', {
    time: formatTime(t, request.start, zone),
  });
  announceDone(app, { text, undo: result.value });
}

export function announceEnd(app: App, ending: Ending, result: Result<WorkEnded, EndRefusal>): void {
  if (!result.ok) return announceEndRefusal(app, ending, result.refusal);
  if (ending.next) return announceStart(app, ending.next, result);

  const { t } = app.store.getState();
  const minutes = minutesIn({
    start: result.value.wasRunning.start,
    end: ending.end,
  });
  if (minutes === 0) return announceDone(app, { text: t('work.nothingKept') });
  announceDone(app, {
    text: t('work.stopped', { duration: formatUnbrokenDuration(minutes) }),
    undo: result.value,
  });
}

function announceDone(app: App, toast: Toast): void {
  app.store.setState({ sheet: null });
  showToast(app, toast);
  void attempt(app, () => app.services.haptics.tick());
}

function announceEndRefusal(app: App, ending: Ending, refusal: EndRefusal): void {
  const state = app.store.getState();
  const { t } = state;
  switch (refusal.kind) {
    case 'notRunning':
      return;
    case 'whenFinished':
      return app.store.setState({ sheet: { kind: 'finish', running: refusal.running, ending } });
    case 'clockSetBack':
      goTo(app, { screen: 'Entry', entry: refusal.running });
      return showError(
        app,
        t('work.clockSetBack', { time: formatDayAndTime(t, refusal.running.start, state) }),
      );
    default:
      return announceRefusal(app, refusal);
  }
}

function announceRefusal(app: App, refusal: EntryRefusal | NotSaved): void {
  if (refusal.kind === 'notSaved') return;
  const state = app.store.getState();
  showToast(app, {
    text: explainEntryRefusal(state.t, refusal, state),
    isError: true,
    entry: refusal.kind === 'overlap' ? refusal.other : undefined,
  });
}
