import { LIMITS } from '@/domain/limits';
import { isFinished, workplaceOf, type Entry, type FinishedEntry } from '@/domain/records';
import type { Result } from '@/domain/result';
import { minutesIn } from '@/domain/time/instant';
import type { StartRequest } from '@/domain/work/starting';
import type { ResultNotification } from '@/lib/device/notifier';
import { formatTime } from '@/lib/i18n/dates';
import { formatDuration } from '@/lib/i18n/durations';
import { explainEntryRefusal } from '@/lib/i18n/entryRefusals';
import { nameEntry } from '@/lib/i18n/names';
import type { Translate } from '@/lib/i18n/translate';
import { explainClockSetBack } from '@/lib/i18n/work';

import type { WorkChange } from './undo';
import type { StopRefusal, StopRequest, WorkRefusal } from './work';
import type { StoreState } from '../store/state';

// The notification that answers a Start or Stop pressed outside the app.

/** Null when the running notification appears, because that is the answer. */
export function startResultNotification(
  state: StoreState,
  request: StartRequest,
  result: Result<WorkChange, WorkRefusal>,
): ResultNotification | null {
  const { t, settings, blockedChannels, workplaces, zone } = state;
  if (!result.ok) return notStarted(t, explainRefusal(state, result.refusal));
  if (settings.notifyRunning && !blockedChannels.includes('running')) return null;

  return {
    title: t('work.started', { time: formatTime(t, request.start, zone) }),
    body: workplaceOf(request, workplaces).name,
    needsAttention: false,
  };
}

export function stopResultNotification(
  state: StoreState,
  request: StopRequest,
  result: Result<WorkChange<Entry>, StopRefusal>,
): ResultNotification {
  const { t, workplaces } = state;
  if (!result.ok) return notStopped(t, explainRefusal(state, result.refusal));

  const entry = { ...result.value.before, end: request.end };
  const { name } = workplaceOf(entry, workplaces);
  const minutes = minutesIn(entry);
  if (minutes === 0) return { title: name, body: t('work.nothingKept'), needsAttention: false };

  return {
    title: t('work.stopped', { duration: formatDuration(minutes) }),
    ...describeStopped(state, entry),
  };
}

/** A killed app takes seconds to answer, so the user may also press Stop on the reminder. */
export function alreadyStopped(state: StoreState): ResultNotification {
  const { t, latest } = state;
  const title = t('notifications.alreadyStopped');
  if (latest && isFinished(latest)) return { title, ...describeStopped(state, latest) };
  return { title, body: t('notifications.outdated'), needsAttention: false };
}

function describeStopped(state: StoreState, entry: FinishedEntry) {
  const { t, settings } = state;
  const isLate = settings.lateStops.includes(entry.end);
  return {
    body: isLate ? t('notifications.muchLonger') : nameEntry(t, entry, state),
    needsAttention: isLate,
  };
}

export function notStarted(t: Translate, reason: string): ResultNotification {
  return { title: t('notifications.notStarted'), body: reason, needsAttention: true };
}

export function notStopped(t: Translate, reason: string): ResultNotification {
  return { title: t('notifications.notStopped'), body: reason, needsAttention: true };
}

function explainRefusal(state: StoreState, refusal: StopRefusal): string {
  const { t } = state;
  switch (refusal.kind) {
    case 'notSaved':
      return t('common.notSaved');
    case 'outdated':
      return t('notifications.outdated');
    case 'whenFinished':
      return t('notifications.whenFinished', { hours: LIMITS.entryHours });
    case 'clockSetBack':
      return explainClockSetBack(t, refusal.running, state);
    default:
      return explainEntryRefusal(t, refusal, state);
  }
}
