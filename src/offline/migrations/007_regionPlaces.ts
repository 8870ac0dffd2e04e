export const REGION_PLACES = `
  CREATE TABLE region_place_downloads (
    regionId TEXT PRIMARY KEY REFERENCES chart_regions (id) ON DELETE CASCADE
  );
  CREATE TABLE region_places (
    regionId TEXT NOT NULL REFERENCES region_place_downloads (regionId) ON DELETE CASCADE,
    name TEXT NOT NULL,
    searchTerms TEXT NOT NULL,
    featureClass TEXT NOT NULL,
    county TEXT,
    state TEXT NOT NULL,
    stateCode TEXT,
    lat REAL NOT NULL,
    lon REAL NOT NULL
  );
  CREATE INDEX region_places_by_region ON region_places (regionId);
`;
