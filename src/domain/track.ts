import type { Coordinate } from '../utils/geodesy';

export type TrackState = 'recording' | 'paused' | 'saved';

/** A track without its samples, which are loaded only when needed. */
export interface Track {
  id: string;
  name: string;
  notes: string | null;
  state: TrackState;
  startedAt: number;
  endedAt: number | null;
  /** For a recorded track, with GPS drift filtered out. */
  distanceM: number;
  /** Without pauses. */
  durationMs: number;
  sampleCount: number;
  /** Whether Ridgetine recorded the samples, so that its drift filter applies to them. */
  isRecorded: boolean;
}

export interface TrackSample extends Coordinate {
  /** No line and no distance joins samples of different segments. */
  segmentIndex: number;
  /** Null in an imported track without times. */
  timeMs: number | null;
  accuracyM: number | null;
  elevationM: number | null;
}

export interface TrackWithSamples extends Track {
  samples: TrackSample[];
}

export interface TrackSummary extends Track {
  /** A few vertices for the thumbnail; empty until the track is saved. */
  previewPath: Coordinate[];
}

/** A vertex of a track's drawn line. */
export interface TrackVertex extends Coordinate {
  elevationM: number | null;
  /** What joins it to the vertex before: nothing, a line, or a dotted line over a loss of signal. */
  link: 'none' | 'walked' | 'gap';
}
