import { withoutDeleted, type Entry, type Template, type Workplace } from '../records';
import { shiftsAround, templatesAt } from '../templates';
import type { History } from './history';
import { floorToMinute, HOUR, type Instant } from '../time/instant';
import type { ZonedNow } from '../time/zone';

const REACH = 12 * HOUR;
const ONE_TAP_REACH = 2 * HOUR;
const FARTHEST = Number.MAX_SAFE_INTEGER;

export interface StartFacts {
  workplaces: Workplace[];
  templates: Template[];
  histories: Map<string, History>;
  /** The entry that starts last. If it is running, the options are those of a Switch. */
  latest: Entry | null;
}

/** What a workplace offers besides "now". */
export interface StartOptions {
  workplace: Workplace;
  /** Template times, then the suggestion from history. */
  from: Instant[];
  /** The one that Home offers. */
  oneTapFrom: Instant | undefined;
}

/** The options of every workplace, the likeliest workplace first. */
export function startOptions(facts: StartFacts, zonedNow: ZonedNow): StartOptions[] {
  const minute = floorToMinute(zonedNow.now);
  const isOffered = (start: Instant) =>
    start < minute && start >= minute - REACH && isFree(start, facts.latest);

  return withoutDeleted(facts.workplaces)
    .map((workplace) => {
      const starts = usualStarts(workplace, facts, zonedNow);
      const distance = Math.min(FARTHEST, ...starts.map((start) => Math.abs(start - minute)));
      const lastUsedAt = facts.histories.get(workplace.id)?.lastUsedAt ?? 0;
      return { workplace, starts, distance, lastUsedAt };
    })
    .sort((a, b) => a.distance - b.distance || b.lastUsedAt - a.lastUsedAt)
    .map(({ workplace, starts }) => {
      const from = starts.filter(isOffered);
      return { workplace, from, oneTapFrom: from.find((start) => start >= minute - ONE_TAP_REACH) };
    });
}

function usualStarts({ id }: Workplace, facts: StartFacts, { now, zone }: ZonedNow): Instant[] {
  const fromTemplates = templatesAt(id, facts.templates)
    .flatMap((template) => shiftsAround(now, template, zone))
    .map((shift) => shift.start)
    .sort((a, b) => b - a);
  const fromHistory = facts.histories.get(id)?.suggestedStarts ?? [];
  return [...new Set([...fromTemplates, ...fromHistory])];
}

function isFree(start: Instant, latest: Entry | null): boolean {
  if (latest === null) return true;
  return latest.end === null ? start > latest.start : start >= latest.end;
}
