import { isRunning, tombstone } from '@/domain/records';
import { accept, refuse, type Result } from '@/domain/result';
import { floorToMinute, type Instant } from '@/domain/time/instant';
import { endWork, reopenWork } from '@/domain/work/ending';
import { beginWork } from '@/domain/work/starting';

import { onSheetTap, onWorkTap } from './doubleTap';
import { announceEnd, announceStart, type EndRefusal, type WorkEnded } from './workResults';
import type { App } from '../store/runtime';
import type { Ending, WorkChange } from '../store/state';
import { writeEntries } from '../store/writeEntries';

export function openSheet(app: App, kind: 'start' | 'switch'): void {
  onSheetTap(app, () => app.store.setState({ sheet: { kind } }));
}

export function closeSheet(app: App): void {
  app.store.setState({ sheet: null });
}

/** Starts now, or `from` an earlier minute. */
export function startWork(app: App, workplaceId: string, from?: Instant): Promise<void> {
  const request = { workplaceId, start: from ?? thisMinute(app) };
  return onWorkTap(app, async () => {
    const result = await writeEntries(app, (_, stamper) => {
      const started = beginWork(request, stamper);
      return started.ok ? accept({ wasRunning: null, saved: [started.value] }) : started;
    });
    announceStart(app, request, result);
  });
}

/** Stops now, or `at` an earlier minute. */
export function stopWork(app: App, at?: Instant): Promise<void> {
  const askedAt = thisMinute(app);
  return tapToEnd(app, { end: at ?? askedAt, askedAt });
}

/** Ends the running work and starts the next at the same instant. */
export function switchWork(app: App, workplaceId: string, from?: Instant): Promise<void> {
  const askedAt = thisMinute(app);
  const start = from ?? askedAt;
  return tapToEnd(app, { end: start, askedAt, next: { workplaceId, start } });
}

/** Carries on with the Stop or Switch that asked "When did you finish?". */
export function answerFinish(app: App, answered: Ending): Promise<void> {
  return onWorkTap(app, () => endRunningWork(app, answered));
}

export async function endRunningWork(app: App, ending: Ending): Promise<void> {
  const result = await writeEntries(
    app,
    async (repository, stamper): Promise<Result<WorkEnded, EndRefusal>> => {
      const wasRunning = await repository.entries.byId(ending.entryId);
      if (!wasRunning || !isRunning(wasRunning)) return refuse({ kind: 'notRunning' });

      const ended = endWork(wasRunning, ending, stamper);
      if (!ended.ok) return ended;
      if (!ending.next) return accept({ wasRunning, saved: ended.value });

      const started = beginWork(ending.next, stamper);
      return started.ok ? accept({ wasRunning, saved: [...ended.value, started.value] }) : started;
    },
  );
  announceEnd(app, ending, result);
}

/** Brings back the entry that was running, as it was, and discards what the change added. */
export function undoWork(app: App, { wasRunning, saved }: WorkChange): Promise<void> {
  return onWorkTap(app, async () => {
    await writeEntries(app, async (repository, { now }) => {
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

function tapToEnd(app: App, request: Omit<Ending, 'entryId'>): Promise<void> {
  return onWorkTap(app, async () => {
    const { running } = app.store.getState();
    if (running) await endRunningWork(app, { ...request, entryId: running.id });
  });
}

export function thisMinute(app: App): Instant {
  return floorToMinute(app.services.clock.now());
}
