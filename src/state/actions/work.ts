import { isRunning, tombstone } from '@/domain/records';
import { accept, refuse, type Result } from '@/domain/result';
import { floorToMinute, type Instant } from '@/domain/time/instant';
import { endWork, reopenWork } from '@/domain/work/ending';
import { beginWork } from '@/domain/work/starting';

import { onSheetTap, onWorkTap } from './doubleTap';
import { showStartResult, showStopResult, type EndRefusal, type WorkEnded } from './workResults';
import type { AppRuntime } from '../store/runtime';
import type { StopRequest, WorkChange } from '../store/state';
import { writeEntries } from '../store/writeEntries';

export function openSheet(runtime: AppRuntime, kind: 'start' | 'switch'): void {
  onSheetTap(runtime, () => runtime.store.setState({ sheet: { kind } }));
}

export function closeSheet(runtime: AppRuntime): void {
  runtime.store.setState({ sheet: null });
}

/** Starts now, or `from` an earlier minute. */
export function startWork(runtime: AppRuntime, workplaceId: string, from?: Instant): Promise<void> {
  const request = { workplaceId, start: from ?? thisMinute(runtime) };
  return onWorkTap(runtime, async () => {
    const result = await writeEntries(runtime, (_, context) => {
      const started = beginWork(request, context);
      return started.ok ? accept({ wasRunning: null, saved: [started.value] }) : started;
    });
    showStartResult(runtime, request, result);
  });
}

/** Stops now, or `at` an earlier minute. */
export function stopWork(runtime: AppRuntime, at?: Instant): Promise<void> {
  const askedAt = thisMinute(runtime);
  return tapToEnd(runtime, { end: at ?? askedAt, askedAt });
}

/** Ends the running work and starts the next at the same instant. */
export function switchWork(
  runtime: AppRuntime,
  workplaceId: string,
  from?: Instant,
): Promise<void> {
  const askedAt = thisMinute(runtime);
  const start = from ?? askedAt;
  return tapToEnd(runtime, { end: start, askedAt, next: { workplaceId, start } });
}

/** Carries on with the Stop or Switch that asked "When did you finish?". */
export function answerFinish(runtime: AppRuntime, answered: StopRequest): Promise<void> {
  return onWorkTap(runtime, () => endRunningWork(runtime, answered));
}

export async function endRunningWork(runtime: AppRuntime, ending: StopRequest): Promise<void> {
  const result = await writeEntries(
    runtime,
    async (repository, context): Promise<Result<WorkEnded, EndRefusal>> => {
      const wasRunning = await repository.entries.byId(ending.entryId);
      if (!wasRunning || !isRunning(wasRunning)) return refuse({ kind: 'notRunning' });

      const ended = endWork(wasRunning, ending, context);
      if (!ended.ok) return ended;
      if (!ending.next) return accept({ wasRunning, saved: ended.value });

      const started = beginWork(ending.next, context);
      return started.ok ? accept({ wasRunning, saved: [...ended.value, started.value] }) : started;
    },
  );
  showStopResult(runtime, ending, result);
}

/** Brings back the entry that was running, as it was, and discards what the change added. */
export function undoWork(runtime: AppRuntime, { wasRunning, saved }: WorkChange): Promise<void> {
  return onWorkTap(runtime, async () => {
    await writeEntries(runtime, async (repository, { now }) => {
      for (const entry of saved) {
        const stored = await repository.entries.byId(entry.id);
        if (stored?.updatedAt !== entry.updatedAt) return refuse({ kind: 'changedSince' });
      }
      const undone = saved.map((entry) =>
        entry.id === wasRunning?.id ? reopenWork(entry, wasRunning, now) : tombstone(entry, now),
      );
      return accept({ saved: undone });
    });
  });
}

function tapToEnd(runtime: AppRuntime, request: Omit<StopRequest, 'entryId'>): Promise<void> {
  return onWorkTap(runtime, async () => {
    const { running } = runtime.store.getState();
    if (running) await endRunningWork(runtime, { ...request, entryId: running.id });
  });
}

export function thisMinute(runtime: AppRuntime): Instant {
  return floorToMinute(runtime.services.clock.now());
}
