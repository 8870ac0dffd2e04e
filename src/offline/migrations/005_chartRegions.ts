export const CHART_REGIONS = `
  CREATE TABLE chart_regions (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    layer TEXT NOT NULL,
    bbox TEXT NOT NULL,
    minZoom INTEGER NOT NULL,
    maxZoom INTEGER NOT NULL,
    tileCount INTEGER NOT NULL,
    bytes INTEGER NOT NULL,
    state TEXT NOT NULL,
    progress REAL NOT NULL,
    failure TEXT,
    createdAt INTEGER NOT NULL,
    verifiedAt INTEGER,
    isDeleted INTEGER NOT NULL DEFAULT 0,
    gaps TEXT NOT NULL DEFAULT '[]'
  );
`;
