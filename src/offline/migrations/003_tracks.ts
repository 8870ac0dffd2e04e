export const TRACKS = `
  CREATE TABLE tracks (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    notes TEXT,
    state TEXT NOT NULL CHECK (state IN ('recording', 'paused', 'saved')),
    startedAt INTEGER NOT NULL,
    endedAt INTEGER,
    distanceM REAL NOT NULL,
    durationMs INTEGER NOT NULL,
    sampleCount INTEGER NOT NULL,
    isRecorded INTEGER NOT NULL,
    previewPath TEXT NOT NULL
  );

  CREATE TABLE track_samples (
    trackId TEXT NOT NULL REFERENCES tracks (id) ON DELETE CASCADE,
    sampleIndex INTEGER NOT NULL,
    segmentIndex INTEGER NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    timeMs INTEGER,
    accuracyM REAL,
    elevationM REAL,
    PRIMARY KEY (trackId, sampleIndex)
  ) WITHOUT ROWID;
`;
