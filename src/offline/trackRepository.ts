import type { Track, TrackSample, TrackSummary, TrackWithSamples } from '../domain/track';
import type { Database } from '../interfaces/Database';
import type { Coordinate } from '../utils/geodesy';
import { createPreviewPath } from '../utils/previewPath';
import { runInTransaction } from './runInTransaction';

const SAMPLES_PER_INSERT = 500;

type TrackRow = Omit<Track, 'isRecorded'> & { isRecorded: number; previewPath: string };

function toTrack({ previewPath, isRecorded, ...row }: TrackRow): Track {
  return { ...row, isRecorded: isRecorded === 1 };
}

/** Newest first. */
export function listSavedTracks(database: Database): TrackSummary[] {
  return database
    .selectRows<TrackRow>("SELECT * FROM tracks WHERE state = 'saved' ORDER BY startedAt DESC")
    .map(row => ({ ...toTrack(row), previewPath: JSON.parse(row.previewPath) as Coordinate[] }));
}

export function findUnsavedTrackId(database: Database): string | null {
  return (
    database.selectRows<{ id: string }>("SELECT id FROM tracks WHERE state != 'saved'")[0]?.id ??
    null
  );
}

export function findTrack(database: Database, id: string): TrackWithSamples | null {
  const [row] = database.selectRows<TrackRow>('SELECT * FROM tracks WHERE id = ?', [id]);
  if (!row) {
    return null;
  }
  const samples = database.selectRows<TrackSample>(
    `SELECT segmentIndex, lat, lon, timeMs, accuracyM, elevationM
     FROM track_samples WHERE trackId = ? ORDER BY sampleIndex`,
    [id],
  );
  return { ...toTrack(row), samples };
}

/** Inserts or updates the track's row and appends `newSamples`, which `track.sampleCount` already counts. */
export function saveTrackProgress(
  database: Database,
  track: Track,
  newSamples: readonly TrackSample[],
  previewPath: readonly Coordinate[] = [],
): void {
  runInTransaction(database, () => {
    database.runStatement(
      `INSERT INTO tracks
         (id, name, notes, state, startedAt, endedAt, distanceM, durationMs, sampleCount, isRecorded, previewPath)
       VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)
       ON CONFLICT (id) DO UPDATE SET
         name = excluded.name, state = excluded.state, endedAt = excluded.endedAt,
         distanceM = excluded.distanceM, durationMs = excluded.durationMs,
         sampleCount = excluded.sampleCount, previewPath = excluded.previewPath`,
      [
        track.id,
        track.name,
        track.notes,
        track.state,
        track.startedAt,
        track.endedAt,
        track.distanceM,
        track.durationMs,
        track.sampleCount,
        Number(track.isRecorded),
        JSON.stringify(previewPath),
      ],
    );
    const firstIndex = track.sampleCount - newSamples.length;
    for (let offset = 0; offset < newSamples.length; offset += SAMPLES_PER_INSERT) {
      insertSamples(
        database,
        track.id,
        firstIndex + offset,
        newSamples.slice(offset, offset + SAMPLES_PER_INSERT),
      );
    }
  });
}

function insertSamples(
  database: Database,
  trackId: string,
  firstIndex: number,
  samples: readonly TrackSample[],
): void {
  database.runStatement(
    `INSERT INTO track_samples (trackId, sampleIndex, segmentIndex, lat, lon, timeMs, accuracyM, elevationM)
     SELECT ?, * FROM (VALUES ${samples.map(() => '(?, ?, ?, ?, ?, ?, ?)').join()})`,
    [
      trackId,
      ...samples.flatMap((sample, index) => [
        firstIndex + index,
        sample.segmentIndex,
        sample.lat,
        sample.lon,
        sample.timeMs,
        sample.accuracyM,
        sample.elevationM,
      ]),
    ],
  );
}

/** Stores a whole track, replacing the one with its `id`. */
export function saveTrack(
  database: Database,
  { samples, ...track }: TrackWithSamples,
  previewPath: readonly Coordinate[] = createPreviewPath(samples),
): void {
  runInTransaction(database, () => {
    deleteTrack(database, track.id);
    saveTrackProgress(database, { ...track, sampleCount: samples.length }, samples, previewPath);
  });
}

export function renameTrack(database: Database, id: string, name: string): void {
  database.runStatement('UPDATE tracks SET name = ? WHERE id = ?', [name, id]);
}

export function deleteTrack(database: Database, id: string): void {
  database.runStatement('DELETE FROM tracks WHERE id = ?', [id]);
}
