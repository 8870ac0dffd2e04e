import { createDriftFilter } from '../domain/driftFilter';
import type { Fix } from '../domain/fix';
import {
  EMPTY_LIVE_LINE,
  extendLiveLine,
  getAllVertices,
  type LiveTrackLine,
} from '../domain/liveTrackLine';
import type { Track, TrackSample, TrackVertex, TrackWithSamples } from '../domain/track';
import { createTrackSampler, type TrackSampler } from '../domain/trackSampler';
import type { Database } from '../interfaces/Database';
import { createPreviewPath } from '../utils/previewPath';
import { saveTrackProgress } from './trackRepository';

/** The track being recorded. Its methods change it in memory, and `save` writes what is new. */
export class TrackRecorder {
  track: Track;
  line: LiveTrackLine;
  /** When `track.durationMs` was last brought up to date; null while paused. */
  countedUntilMs: number | null = null;

  private readonly sampler: TrackSampler;
  private readonly filter = createDriftFilter();
  /** Samples wait here while the disk is full. */
  private unsavedSamples: TrackSample[] = [];

  /** Opens the track paused. */
  constructor({ samples, ...track }: TrackWithSamples) {
    this.sampler = createTrackSampler(samples.at(-1));
    this.line = extendLiveLine(EMPTY_LIVE_LINE, [
      ...samples.flatMap(this.filter.addSample),
      ...this.filter.endSegment(),
    ]);
    this.track = { ...track, state: 'paused', distanceM: this.line.lengthM };
  }

  resume(nowMs: number): void {
    this.countedUntilMs ??= nowMs;
    this.track = { ...this.track, state: 'recording' };
  }

  pause(nowMs: number): void {
    this.sampler.endSegment();
    this.extendTrack(this.filter.endSegment(), nowMs);
    this.countedUntilMs = null;
    this.track = { ...this.track, state: 'paused' };
  }

  /** Returns the vertices that the fix added, or null when it gave no sample. */
  addFix(fix: Fix, nowMs: number): TrackVertex[] | null {
    const samples = this.track.state === 'recording' ? this.sampler.addFix(fix) : [];
    if (samples.length === 0) {
      return null;
    }
    const vertices = samples.flatMap(this.filter.addSample);
    this.unsavedSamples.push(...samples);
    this.track = { ...this.track, sampleCount: this.track.sampleCount + samples.length };
    this.extendTrack(vertices, nowMs);
    return vertices;
  }

  save(database: Database): void {
    saveTrackProgress(database, this.track, this.unsavedSamples);
    this.unsavedSamples = [];
  }

  /** Stores the paused track as saved. */
  finish(database: Database, name: string, nowMs: number): void {
    const track: Track = { ...this.track, name, state: 'saved', endedAt: nowMs };
    saveTrackProgress(
      database,
      track,
      this.unsavedSamples,
      createPreviewPath(getAllVertices(this.line)),
    );
  }

  private extendTrack(vertices: TrackVertex[], nowMs: number): void {
    const durationMs = this.track.durationMs + Math.max(0, nowMs - (this.countedUntilMs ?? nowMs));
    this.countedUntilMs = nowMs;
    this.line = extendLiveLine(this.line, vertices);
    this.track = { ...this.track, distanceM: this.line.lengthM, durationMs };
  }
}
