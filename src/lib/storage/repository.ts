import type { Backup, Records } from '@/domain/backup/backup';
import type { Template } from '@/domain/records';
import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings';
import type { ZonedNow } from '@/domain/time/zone';

import { selectValue, type Connection } from './connection';
import { salvageEntries, unlessDamaged } from './damage';
import { entryTable } from './entryTable';
import { readLastEntries } from './lastEntries';
import { recordTable, type Columns } from './table';
import { workplaceTable } from './workplaceTable';

const TEMPLATE_COLUMNS: Columns<Template> = {
  id: true,
  workplaceId: true,
  label: true,
  startTime: true,
  durationMin: true,
  updatedAt: true,
  deletedAt: true,
};

export interface Salvage extends Backup {
  /** Whether every record could be read. */
  isComplete: boolean;
}

export type Repository = ReturnType<typeof createRepository>;

export function createRepository(connection: Connection) {
  const workplaces = workplaceTable(connection);
  const templates = recordTable<Template>(connection, 'templates', TEMPLATE_COLUMNS);
  const entries = entryTable(connection);
  const settings = settingsRow(connection);

  return {
    workplaces,
    templates,
    entries,
    settings,
    lastEntries: (zonedNow: ZonedNow) => readLastEntries(connection, zonedNow),

    async everything(): Promise<Records & { settings: Settings }> {
      return {
        workplaces: await workplaces.all(),
        templates: await templates.all(),
        entries: await entries.all(),
        settings: await settings.read(),
      };
    },

    /** All that can be read of a damaged file. It throws if the workplaces cannot be. */
    async salvage(): Promise<Salvage> {
      const readableTemplates = await unlessDamaged(templates.all());
      const readable = await salvageEntries(connection);
      return {
        workplaces: await workplaces.all(),
        templates: readableTemplates ?? [],
        entries: readable.entries,
        settings: (await unlessDamaged(settings.read())) ?? DEFAULT_SETTINGS,
        isComplete: readable.isComplete && readableTemplates !== null,
      };
    },

    /** The caller has already made sure that no entries overlap. */
    async saveRecords(records: Records): Promise<void> {
      await workplaces.save(records.workplaces);
      await templates.save(records.templates);
      await entries.saveUnchecked(records.entries);
    },

    wipeRecords: () =>
      connection.execAsync('DELETE FROM entries; DELETE FROM templates; DELETE FROM workplaces'),
  };
}

/** The row holds JSON that is read over the defaults, so a new setting needs no migration. */
function settingsRow(connection: Connection) {
  async function read(): Promise<Settings> {
    const json = await selectValue<string>(connection, 'SELECT json FROM settings');
    return { ...DEFAULT_SETTINGS, ...(JSON.parse(json ?? '{}') as Partial<Settings>) };
  }

  async function change(changes: Partial<Settings>): Promise<void> {
    const json = JSON.stringify({ ...(await read()), ...changes });
    await connection.runAsync('UPDATE settings SET json = ?', [json]);
  }

  return { read, change };
}
