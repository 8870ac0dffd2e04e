import type { Route, RouteSummary, RouteWaypoint } from '../domain/route';
import type { Database } from '../interfaces/Database';
import type { Coordinate } from '../utils/geodesy';
import { createPreviewPath } from '../utils/previewPath';
import { runInTransaction } from './runInTransaction';

const COMMON_COLUMNS = 'id, name, snapped, distanceM, notes, createdAt, updatedAt';

type CommonRow = Omit<Route, 'waypoints' | 'geometry' | 'snapped'> & { snapped: number };
type WaypointRow = Omit<RouteWaypoint, 'isFallbackLeg'> & { isFallbackLeg: number };

/** Newest first. */
export function listRouteSummaries(database: Database): RouteSummary[] {
  return database
    .selectRows<CommonRow & { waypointCount: number; previewPath: string }>(
      `SELECT ${COMMON_COLUMNS}, waypointCount, previewPath FROM routes ORDER BY createdAt DESC`,
    )
    .map(row => ({
      ...row,
      snapped: row.snapped === 1,
      previewPath: JSON.parse(row.previewPath) as Coordinate[],
    }));
}

function listWaypoints(database: Database, routeId: string): RouteWaypoint[] {
  return database
    .selectRows<WaypointRow>(
      `SELECT w.lat, w.lon, w.pointId, COALESCE(p.name, w.name) AS name, w.geometryIndex, w.isFallbackLeg
       FROM route_waypoints AS w LEFT JOIN points AS p ON p.id = w.pointId
       WHERE w.routeId = ? ORDER BY w.waypointIndex`,
      [routeId],
    )
    .map(row => ({ ...row, isFallbackLeg: row.isFallbackLeg === 1 }));
}

export function findRoute(database: Database, id: string): Route | null {
  const [row] = database.selectRows<CommonRow & { geometry: string }>(
    `SELECT ${COMMON_COLUMNS}, geometry FROM routes WHERE id = ?`,
    [id],
  );
  if (!row) {
    return null;
  }
  return {
    ...row,
    snapped: row.snapped === 1,
    geometry: JSON.parse(row.geometry) as Coordinate[],
    waypoints: listWaypoints(database, id),
  };
}

/** A waypoint made from a saved point has that point's name, and loses it with the point. */
function insertWaypoint(
  database: Database,
  routeId: string,
  waypoint: RouteWaypoint,
  index: number,
): void {
  const { lat, lon, pointId, name, geometryIndex, isFallbackLeg } = waypoint;
  const hasPoint = database.selectRows('SELECT 1 FROM points WHERE id = ?', [pointId]).length > 0;
  database.runStatement(
    `INSERT INTO route_waypoints
       (routeId, waypointIndex, lat, lon, pointId, name, geometryIndex, isFallbackLeg)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      routeId,
      index,
      lat,
      lon,
      hasPoint ? pointId : null,
      hasPoint ? null : name,
      geometryIndex,
      Number(isFallbackLeg),
    ],
  );
}

/** Inserts the route, or replaces the one with its `id`. */
export function saveRoute(database: Database, route: Route): void {
  runInTransaction(database, () => {
    deleteRoute(database, route.id);
    database.runStatement(
      `INSERT INTO routes (${COMMON_COLUMNS}, waypointCount, previewPath, geometry)
       VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
      [
        route.id,
        route.name,
        Number(route.snapped),
        route.distanceM,
        route.notes,
        route.createdAt,
        route.updatedAt,
        route.waypoints.length,
        JSON.stringify(createPreviewPath(route.geometry)),
        JSON.stringify(route.geometry, ['lat', 'lon']),
      ],
    );
    route.waypoints.forEach((waypoint, index) =>
      insertWaypoint(database, route.id, waypoint, index),
    );
  });
}

export function renameRoute(database: Database, id: string, name: string, updatedAt: number): void {
  database.runStatement('UPDATE routes SET name = ?, updatedAt = ? WHERE id = ?', [
    name,
    updatedAt,
    id,
  ]);
}

export function deleteRoute(database: Database, id: string): void {
  database.runStatement('DELETE FROM routes WHERE id = ?', [id]);
}
