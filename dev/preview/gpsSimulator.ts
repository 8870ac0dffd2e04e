import type { Fix } from '../../src/domain/fix';
import type { Clock } from '../../src/interfaces/Clock';
import type { Coordinate } from '../../src/utils/geodesy';
import { samplePath } from '../demo/samplePath';
import type { FakeLocation } from '../location.fake';

export interface GpsState {
  position: Coordinate;
  accuracyM: number;
  signal: 'fix' | 'searching' | 'servicesOff';
}

/** `offsetMs` counts from the start of the playback. */
export type ScriptedFix = Coordinate & Partial<Fix> & { offsetMs: number };

export interface GpsSimulator {
  /** Ends the playback, and stands still at `position`. */
  moveTo(position: Coordinate): void;
  /** Starts from the current position, and returns the walk's duration in milliseconds. */
  walkPath(path: Coordinate[], speedMps?: number): number;
  playFixes(fixes: ScriptedFix[]): void;
  isPlaying(): boolean;
  configure(changes: Partial<Omit<GpsState, 'position'>>): void;
}

export const WALKING_SPEED_MPS = 1.4;
const FIX_INTERVAL_MS = 1000;
const APPROXIMATE_ACCURACY_M = 2000;

/** A receiver that reports once a second. It changes `state` in place. */
export function startGpsSimulator(
  state: GpsState,
  clock: Clock,
  location: FakeLocation,
  isPrecise: () => boolean,
): GpsSimulator {
  let queuedFixes: ScriptedFix[] = [];
  let playbackStartMs = 0;

  function emitFix(fix: Coordinate & Partial<Fix>): void {
    state.position = { lat: fix.lat, lon: fix.lon };
    if (state.signal === 'servicesOff') {
      location.emitError('servicesOff');
    } else if (state.signal === 'fix') {
      const accuracyM = isPrecise() ? (fix.accuracyM ?? state.accuracyM) : APPROXIMATE_ACCURACY_M;
      location.emitFix({ speedMps: 0, ...fix, accuracyM });
    }
  }

  function playFixes(fixes: ScriptedFix[]): void {
    queuedFixes = [...fixes];
    playbackStartMs = clock.getTimeMs();
  }

  clock.startInterval(() => {
    if (queuedFixes.length === 0) {
      emitFix(state.position);
    }
    while (queuedFixes[0] && playbackStartMs + queuedFixes[0].offsetMs <= clock.getTimeMs()) {
      const { offsetMs, ...fix } = queuedFixes[0];
      queuedFixes.shift();
      emitFix({ ...fix, timeMs: playbackStartMs + offsetMs });
    }
  }, FIX_INTERVAL_MS);

  return {
    moveTo(position) {
      playFixes([]);
      emitFix(position);
    },
    walkPath(path, speedMps = WALKING_SPEED_MPS) {
      const stepM = (speedMps * FIX_INTERVAL_MS) / 1000;
      const samples = samplePath([state.position, ...path], stepM);
      playFixes(
        samples.map((sample, index) => ({
          ...sample,
          speedMps,
          offsetMs: (index + 1) * FIX_INTERVAL_MS,
        })),
      );
      return (samples.length + 1) * FIX_INTERVAL_MS;
    },
    playFixes,
    isPlaying: () => queuedFixes.length > 0,
    configure: changes => Object.assign(state, changes),
  };
}
