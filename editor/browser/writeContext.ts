import type { WriteContext } from '@/domain/records';

export function writeContext(): WriteContext {
  return { now: Date.now(), newId: () => crypto.randomUUID() };
}
