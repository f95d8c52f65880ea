import type { EntryRefusal } from '@/domain/entries/refusal';
import {
  isDeleted,
  isRunning,
  withRecords,
  type Entry,
  type FinishedEntry,
} from '@/domain/records';
import { accept, refuse } from '@/domain/result';
import { floorToMinute, type Instant } from '@/domain/time/instant';
import { endWork, type EndQuestion, type EndRequest } from '@/domain/work/ending';
import { lateStoppedEntries } from '@/domain/work/lateStop';
import { newRunningEntry, type StartRequest } from '@/domain/work/starting';
import type { Repository } from '@/lib/storage/repository';

import type { WorkChange } from './undo';
import { showStartResult, showStopResult } from './workResults';
import { restoreZoneBefore, takePhoneZone } from './zone';
import type { Overview } from '../store/overview';
import type { AppRuntime } from '../store/runtime';
import { write, type NotSaved } from '../store/write';

/** A request to end one running entry, and for a Switch, to start the next. */
export interface StopRequest extends EndRequest {
  entryId: string;
  next?: StartRequest;
}

/** `outdated` means that the entry has changed since the tap, so there is nothing left to do. */
export type WorkRefusal = EntryRefusal | NotSaved | { kind: 'outdated' };
export type StopRefusal = WorkRefusal | EndQuestion;

/** Starts now, or `from` an earlier minute. */
export async function startWork(
  runtime: AppRuntime,
  workplaceId: string,
  from?: Instant,
): Promise<void> {
  const request = { workplaceId, start: from ?? thisMinute(runtime) };
  const result = await saveStart(runtime, request);
  showStartResult(runtime, request, result);
}

export function saveStart(runtime: AppRuntime, request: StartRequest) {
  const { zone } = runtime.store.getState();
  return write<WorkChange, WorkRefusal>(runtime, async (repository, context) => {
    const entry = newRunningEntry(request, context);
    if (!entry.ok) return entry;

    await takePhoneZone(runtime, repository, entry.value);
    const saved = await repository.entries.save([entry.value]);
    return saved.ok ? accept({ before: null, saved: saved.value, zone }) : saved;
  });
}

/** Stops now, or `at` an earlier minute. */
export async function stopWork(runtime: AppRuntime, at?: Instant): Promise<void> {
  const { running } = runtime.store.getState();
  if (!running) return;
  const askedAt = thisMinute(runtime);
  await requestStop(runtime, { entryId: running.id, end: at ?? askedAt, askedAt });
}

/** Ends the running work and starts the next at the same instant. */
export async function switchWork(
  runtime: AppRuntime,
  workplaceId: string,
  from?: Instant,
): Promise<void> {
  const { running } = runtime.store.getState();
  if (!running) return;
  const askedAt = thisMinute(runtime);
  const next = { workplaceId, start: from ?? askedAt };
  await requestStop(runtime, { entryId: running.id, end: next.start, askedAt, next });
}

export async function requestStop(runtime: AppRuntime, request: StopRequest): Promise<void> {
  const result = await saveStop(runtime, request);
  showStopResult(runtime, request, result);
}

export function saveStop(runtime: AppRuntime, request: StopRequest) {
  const state = runtime.store.getState();
  return write<WorkChange<Entry>, StopRefusal>(runtime, async (repository, context) => {
    const running = await repository.entries.byId(request.entryId);
    if (!running || !isRunning(running)) return refuse({ kind: 'outdated' });

    const ended = endWork(running, request, context);
    if (!ended.ok) return ended;
    const entries = ended.value;

    if (!request.isConfirmed) {
      await rememberIfLate(repository, { ...running, end: request.end }, state);
    }

    if (request.next) {
      const next = newRunningEntry(request.next, context);
      if (!next.ok) return next;
      entries.push(next.value);
      await takePhoneZone(runtime, repository, next.value);
    } else if (entries.every(isDeleted)) {
      await restoreZoneBefore(repository, running.id);
    }

    const saved = await repository.entries.save(entries);
    return saved.ok ? accept({ before: running, saved: saved.value, zone: state.zone }) : saved;
  });
}

/** Home then asks about the entry. */
async function rememberIfLate(
  repository: Repository,
  stopped: FinishedEntry,
  overview: Overview,
): Promise<void> {
  const history = { ...overview, recent: withRecords<Entry>(overview.recent, [stopped]) };
  const late = lateStoppedEntries([...overview.settings.lateStops, stopped.end], history);
  if (late.includes(stopped)) {
    await repository.settings.change({ lateStops: late.map(({ end }) => end) });
  }
}

export function thisMinute(runtime: AppRuntime): Instant {
  return floorToMinute(runtime.services.clock.now());
}
