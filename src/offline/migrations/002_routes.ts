/** `geometry` is the last column, so that reading a summary does not load its overflow pages. */
export const ROUTES = `
  CREATE TABLE routes (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    snapped INTEGER NOT NULL,
    distanceM REAL NOT NULL,
    notes TEXT,
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL,
    waypointCount INTEGER NOT NULL CHECK (waypointCount >= 2),
    previewPath TEXT NOT NULL,
    geometry TEXT NOT NULL
  );

  CREATE TABLE route_waypoints (
    routeId TEXT NOT NULL REFERENCES routes (id) ON DELETE CASCADE,
    waypointIndex INTEGER NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    pointId TEXT REFERENCES points (id) ON DELETE SET NULL,
    name TEXT,
    geometryIndex INTEGER NOT NULL,
    isFallbackLeg INTEGER NOT NULL,
    PRIMARY KEY (routeId, waypointIndex)
  );

  CREATE INDEX route_waypoints_by_point ON route_waypoints (pointId);
`;
