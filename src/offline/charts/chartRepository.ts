import type { ChartRegion } from '../../domain/chartRegion';
import type { Database } from '../../interfaces/Database';
import type { BoundingBox } from '../../utils/geodesy';
import type { Tile } from '../../utils/tileMath';

type RegionRow = Omit<ChartRegion, 'bbox'> & { bbox: string };

/** Oldest first. A region that is marked deleted still has files to remove. */
export function listRegions(
  database: Database,
  { isDeleted }: { isDeleted: boolean },
): ChartRegion[] {
  return database
    .selectRows<RegionRow>(
      `SELECT id, name, layer, bbox, minZoom, maxZoom, tileCount, bytes, state, progress, failure,
         json_array_length(gaps) AS gapCount, createdAt, verifiedAt
       FROM chart_regions WHERE isDeleted = ? ORDER BY rowid`,
      [Number(isDeleted)],
    )
    .map(row => ({ ...row, bbox: JSON.parse(row.bbox) as BoundingBox }));
}

/** Inserts the region, or updates the one with its `id`. */
export function saveRegion(database: Database, region: ChartRegion): void {
  database.runStatement(
    `INSERT INTO chart_regions
       (id, name, layer, bbox, minZoom, maxZoom, tileCount, bytes, state, progress, failure, createdAt, verifiedAt)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET
       name = excluded.name, bytes = excluded.bytes, state = excluded.state,
       progress = excluded.progress, failure = excluded.failure, verifiedAt = excluded.verifiedAt`,
    [
      region.id,
      region.name,
      region.layer,
      JSON.stringify(region.bbox),
      region.minZoom,
      region.maxZoom,
      region.tileCount,
      region.bytes,
      region.state,
      region.progress,
      region.failure,
      region.createdAt,
      region.verifiedAt,
    ],
  );
}

export function readGaps(database: Database, id: string): Tile[] {
  const [row] = database.selectRows<{ gaps: string }>(
    'SELECT gaps FROM chart_regions WHERE id = ?',
    [id],
  );
  return row ? (JSON.parse(row.gaps) as Tile[]) : [];
}

export function saveGaps(database: Database, id: string, gaps: Tile[]): void {
  database.runStatement('UPDATE chart_regions SET gaps = ? WHERE id = ?', [
    JSON.stringify(gaps),
    id,
  ]);
}

export function markRegionDeleted(database: Database, id: string): void {
  database.runStatement('UPDATE chart_regions SET isDeleted = 1 WHERE id = ?', [id]);
}

export function deleteRegion(database: Database, id: string): void {
  database.runStatement('DELETE FROM chart_regions WHERE id = ?', [id]);
}
