import { inTransaction, selectValue, type Connection } from './connection';

/**
 * Migration n takes the database to version n. A released migration never changes: add the next.
 * Columns are named after the fields of the records, and instants are milliseconds in UTC.
 */
const MIGRATIONS = [
  `
  CREATE TABLE workplaces (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    color TEXT NOT NULL,
    hourlyRate REAL,
    lat REAL,
    lon REAL,
    radiusM INTEGER NOT NULL,
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL,
    deletedAt INTEGER
  ) STRICT;

  CREATE TABLE templates (
    id TEXT PRIMARY KEY,
    workplaceId TEXT NOT NULL REFERENCES workplaces,
    label TEXT NOT NULL,
    startTime TEXT NOT NULL,
    durationMin INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL,
    deletedAt INTEGER
  ) STRICT;

  CREATE TABLE entries (
    id TEXT PRIMARY KEY,
    workplaceId TEXT NOT NULL REFERENCES workplaces,
    start INTEGER NOT NULL,
    "end" INTEGER,
    origin TEXT NOT NULL CHECK (origin IN ('live', 'manual', 'edited')),
    note TEXT NOT NULL,
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL,
    deletedAt INTEGER,
    -- 0 to 167, from Thursday 00:00 UTC. A week is 604800000 ms and an hour 3600000 ms.
    hourOfWeek INTEGER AS ((start % 604800000 + 604800000) % 604800000 / 3600000),
    CHECK ("end" > start OR deletedAt IS NOT NULL)
  ) STRICT;

  CREATE UNIQUE INDEX oneRunningEntry ON entries ("end" IS NULL)
    WHERE "end" IS NULL AND deletedAt IS NULL;
  CREATE INDEX entriesByStart ON entries (start) WHERE deletedAt IS NULL;
  CREATE INDEX entriesByWorkplace ON entries (workplaceId, start) WHERE deletedAt IS NULL;
  CREATE INDEX entriesByHour ON entries (workplaceId, hourOfWeek, start) WHERE deletedAt IS NULL;
  CREATE INDEX entriesByLength ON entries (workplaceId, "end" - start)
    WHERE deletedAt IS NULL AND "end" IS NOT NULL;

  CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    json TEXT NOT NULL
  ) STRICT;
  INSERT INTO settings VALUES (1, '{}');
  `,
  `
  ALTER TABLE workplaces ADD COLUMN earlierRates TEXT NOT NULL DEFAULT 'null';
  DROP INDEX entriesByLength;
  `,
];

export class NewerDatabaseError extends Error {}

export async function migrate(connection: Connection): Promise<void> {
  const version = (await selectValue<number>(connection, 'PRAGMA user_version')) ?? 0;
  if (version > MIGRATIONS.length) {
    throw new NewerDatabaseError(`The database has version ${version}`);
  }

  for (const [index, migration] of MIGRATIONS.entries()) {
    if (index < version) continue;
    await inTransaction(connection, async () => {
      await connection.execAsync(migration);
      await connection.execAsync(`PRAGMA user_version = ${index + 1}`);
    });
  }
}
