import type { Workplace } from '@/domain/records';

import type { Connection } from './connection';
import { recordTable, type Columns } from './table';

/** The earlier rates are stored as JSON. */
type WorkplaceRow = Omit<Workplace, 'earlierRates'> & { earlierRates: string };

const COLUMNS: Columns<WorkplaceRow> = {
  id: true,
  name: true,
  color: true,
  hourlyRate: true,
  earlierRates: true,
  lat: true,
  lon: true,
  radiusM: true,
  createdAt: true,
  updatedAt: true,
  deletedAt: true,
};

export function workplaceTable(connection: Connection) {
  const table = recordTable<WorkplaceRow>(connection, 'workplaces', COLUMNS);
  return {
    all: async () => (await table.all()).map(fromRow),
    save: (workplaces: Workplace[]) => table.save(workplaces.map(toRow)),
  };
}

function toRow(workplace: Workplace): WorkplaceRow {
  return { ...workplace, earlierRates: JSON.stringify(workplace.earlierRates) };
}

function fromRow(row: WorkplaceRow): Workplace {
  return { ...row, earlierRates: JSON.parse(row.earlierRates) as Workplace['earlierRates'] };
}
