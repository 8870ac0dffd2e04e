export const SETTINGS_AND_POINTS = `
  CREATE TABLE stored_values (
    key TEXT PRIMARY KEY,
    json TEXT NOT NULL
  );

  CREATE TABLE points (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    category TEXT NOT NULL,
    lat REAL NOT NULL CHECK (lat BETWEEN -90 AND 90),
    lon REAL NOT NULL CHECK (lon BETWEEN -180 AND 180),
    elevationM REAL,
    notes TEXT,
    preferredWindDirections TEXT NOT NULL,
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL
  );
`;
