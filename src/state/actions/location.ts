import { likeliestWorkplaces } from '@/domain/habits/usualStarts';
import { workplaceAt } from '@/domain/recognition';
import type { Workplace } from '@/domain/records';
import { accept, refuse, type Result } from '@/domain/result';

import type { AppRuntime } from '../store/runtime';

export type LocationRefusal = 'denied' | 'imprecise' | 'noFix' | 'notFound';
export type Recognition = Result<Workplace, LocationRefusal | 'noMatch'>;

/** Takes one fix and answers with a workplace. The position itself never leaves this function. */
export async function recogniseWorkplace(runtime: AppRuntime): Promise<Recognition> {
  const position = await runtime.services.locator.currentPosition();
  if (!position.ok) return position;
  const workplace = workplaceAt(position.value, likeliestWorkplaces(runtime.store.getState()));
  return workplace ? accept(workplace) : refuse('noMatch');
}

/** For "Use current position", which saves it as a workplace's location. */
export function findCurrentPosition(runtime: AppRuntime) {
  return runtime.services.locator.currentPosition();
}

export function findAddress(runtime: AppRuntime, address: string) {
  return runtime.services.locator.findAddress(address.trim());
}
