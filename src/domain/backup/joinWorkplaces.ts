import { hasEverHadRate } from '../rates';
import {
  byId,
  tombstone,
  updateIfChanged,
  updateRecord,
  withoutDeleted,
  type Template,
  type Workplace,
} from '../records';
import { templatesAt } from '../templates';
import { isSameName, tombstoneWorkplace } from '../workplaces';
import type { Records } from './backup';
import type { Instant } from '../time/instant';

/** One workplace under two ids, as when it was typed again on a new phone. */
export interface Duplicate {
  own: Workplace;
  inFile: Workplace;
}

/** Pairs each workplace that only the phone has with one of its name that only the file has. */
export function findDuplicates(phone: Workplace[], file: Workplace[]): Duplicate[] {
  const onlyInFile = onlyIn(file, phone);
  return onlyIn(phone, file).flatMap((own) => {
    const inFile = onlyInFile.find(({ name }) => isSameName(name, own.name));
    return inFile ? [{ own, inFile }] : [];
  });
}

/** The records that move everything from the phone's workplace to the file's, and delete the first. */
export function joinWorkplaces({ own, inFile }: Duplicate, merged: Records, now: Instant): Records {
  const move = { workplaceId: inFile.id };
  const fileTemplates = templatesAt(inFile.id, merged.templates);
  return {
    workplaces: [withMissingDetailsFrom(own, inFile, now), tombstoneWorkplace(own, now)],
    templates: templatesAt(own.id, merged.templates).map((template) =>
      fileTemplates.some((other) => hasSameHours(template, other))
        ? tombstone(template, now)
        : updateRecord(template, move, now),
    ),
    entries: withoutDeleted(merged.entries)
      .filter(({ workplaceId }) => workplaceId === own.id)
      .map((entry) => updateRecord(entry, move, now)),
  };
}

/** The workplaces in use that `others` lacks. They are sorted, so that their order decides nothing. */
function onlyIn(workplaces: Workplace[], others: Workplace[]): Workplace[] {
  const othersById = byId(others);
  return withoutDeleted(workplaces)
    .filter(({ id }) => !othersById.has(id))
    .sort((a, b) => a.createdAt - b.createdAt || (a.id < b.id ? -1 : 1));
}

/** The file's workplace, with the phone's rates or location where it has none of its own. */
function withMissingDetailsFrom(own: Workplace, inFile: Workplace, now: Instant): Workplace {
  const { hourlyRate, earlierRates } = [inFile, own].find(hasEverHadRate) ?? inFile;
  const { lat, lon, radiusM } = [inFile, own].find(({ lat }) => lat !== null) ?? inFile;
  return updateIfChanged(inFile, { hourlyRate, earlierRates, lat, lon, radiusM }, now);
}

function hasSameHours(a: Template, b: Template): boolean {
  return a.startTime === b.startTime && a.durationMin === b.durationMin;
}
