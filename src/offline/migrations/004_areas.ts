export const AREAS = `
  CREATE TABLE areas (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    notes TEXT,
    rings TEXT NOT NULL,
    areaM2 REAL NOT NULL,
    perimeterM REAL NOT NULL,
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL
  );
`;
