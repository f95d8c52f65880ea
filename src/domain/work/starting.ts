import { newEntry } from '../entries/editing';
import type { Entry, WriteContext } from '../records';
import { accept, refuse, type Result } from '../result';
import type { Instant } from '../time/instant';

export interface StartRequest {
  workplaceId: string;
  start: Instant;
}

/** A backdated start is still recorded live. */
export function newRunningEntry(
  request: StartRequest,
  context: WriteContext,
): Result<Entry, { kind: 'startInFuture' }> {
  if (request.start > context.now) return refuse({ kind: 'startInFuture' });
  return accept(newEntry({ ...request, end: null, origin: 'live', note: '' }, context));
}
