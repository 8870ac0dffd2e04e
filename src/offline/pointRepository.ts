import type { Point, WindDirection } from '../domain/point';
import type { Database } from '../interfaces/Database';

type PointRow = Omit<Point, 'preferredWindDirections'> & { preferredWindDirections: string };

function toPoint(row: PointRow): Point {
  return {
    ...row,
    preferredWindDirections: JSON.parse(row.preferredWindDirections) as WindDirection[],
  };
}

export function listPoints(database: Database): Point[] {
  return database.selectRows<PointRow>('SELECT * FROM points').map(toPoint);
}

export function findPoint(database: Database, id: string): Point | null {
  return (
    database.selectRows<PointRow>('SELECT * FROM points WHERE id = ?', [id]).map(toPoint)[0] ?? null
  );
}

/** Inserts the point, or updates the one with its `id`. */
export function savePoint(database: Database, point: Point): void {
  database.runStatement(
    `INSERT INTO points
       (id, name, category, lat, lon, elevationM, notes, preferredWindDirections, createdAt, updatedAt)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET
       name = excluded.name, category = excluded.category, lat = excluded.lat, lon = excluded.lon,
       elevationM = excluded.elevationM, notes = excluded.notes,
       preferredWindDirections = excluded.preferredWindDirections, updatedAt = excluded.updatedAt`,
    [
      point.id,
      point.name,
      point.category,
      point.lat,
      point.lon,
      point.elevationM,
      point.notes,
      JSON.stringify(point.preferredWindDirections),
      point.createdAt,
      point.updatedAt,
    ],
  );
}

export function deletePoint(database: Database, id: string): void {
  database.runStatement('DELETE FROM points WHERE id = ?', [id]);
}
