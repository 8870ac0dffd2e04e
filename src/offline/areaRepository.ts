import type { Area, AreaRing } from '../domain/area';
import type { Database } from '../interfaces/Database';

type AreaRow = Omit<Area, 'rings'> & { rings: string };

function toArea(row: AreaRow): Area {
  return { ...row, rings: JSON.parse(row.rings) as AreaRing[] };
}

export function listAreas(database: Database): Area[] {
  return database.selectRows<AreaRow>('SELECT * FROM areas').map(toArea);
}

export function findArea(database: Database, id: string): Area | null {
  return (
    database.selectRows<AreaRow>('SELECT * FROM areas WHERE id = ?', [id]).map(toArea)[0] ?? null
  );
}

/** Inserts the area, or replaces the one with its `id`. */
export function saveArea(database: Database, area: Area): void {
  const { id, name, notes, rings, areaM2, perimeterM, createdAt, updatedAt } = area;
  database.runStatement(
    `INSERT OR REPLACE INTO areas (id, name, notes, rings, areaM2, perimeterM, createdAt, updatedAt)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
    [id, name, notes, JSON.stringify(rings), areaM2, perimeterM, createdAt, updatedAt],
  );
}

export function deleteArea(database: Database, id: string): void {
  database.runStatement('DELETE FROM areas WHERE id = ?', [id]);
}
