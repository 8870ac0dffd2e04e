import { getDistanceM } from '../utils/geodesy';
import { isRecordable, type Fix } from './fix';
import type { TrackSample } from './track';

const SAMPLE_DISTANCE_M = 5;
const SAMPLE_INTERVAL_MS = 10_000;
/** Faster than a truck on a highway. */
const MAX_PLAUSIBLE_SPEED_MPS = 45;
/** A fix this close to the last one is never an outlier. */
const OUTLIER_MIN_DISTANCE_M = 100;

export interface TrackSampler {
  /** Returns the samples to store: usually none or one, and two when the fix confirms a held one. */
  addFix(fix: Fix): TrackSample[];
  /** The next sample starts a new segment. */
  endSegment(): void;
}

function isReachable(from: TrackSample | Fix, to: Fix): boolean {
  const elapsedS = (to.timeMs - (from.timeMs ?? to.timeMs)) / 1000;
  return (
    getDistanceM(from, to) <= Math.max(OUTLIER_MIN_DISTANCE_M, elapsedS * MAX_PLAUSIBLE_SPEED_MPS)
  );
}

/** Decides which fixes become samples. A resumed track passes its last stored sample. */
export function createTrackSampler(lastStoredSample: TrackSample | null = null): TrackSampler {
  let lastSample = lastStoredSample;
  let isSegmentOpen = false;
  /** A fix that jumped away. It counts only if the next fix agrees with it. */
  let heldFix: Fix | null = null;

  function takeSample({ lat, lon, timeMs, accuracyM, elevationM }: Fix): TrackSample {
    const segmentIndex = lastSample ? lastSample.segmentIndex + (isSegmentOpen ? 0 : 1) : 0;
    isSegmentOpen = true;
    lastSample = { segmentIndex, lat, lon, timeMs, accuracyM, elevationM };
    return lastSample;
  }

  function takeSampleIfDue(fix: Fix): TrackSample[] {
    const isDue =
      !lastSample ||
      !isSegmentOpen ||
      getDistanceM(lastSample, fix) >= SAMPLE_DISTANCE_M ||
      Math.abs(fix.timeMs - (lastSample.timeMs ?? 0)) >= SAMPLE_INTERVAL_MS;
    return isDue ? [takeSample(fix)] : [];
  }

  function isJump(from: TrackSample, fix: Fix): boolean {
    // After a long pause any distance is reachable, so speed says nothing there.
    return isSegmentOpen
      ? !isReachable(from, fix)
      : getDistanceM(from, fix) > OUTLIER_MIN_DISTANCE_M;
  }

  return {
    addFix(fix) {
      if (!isRecordable(fix)) {
        return [];
      }
      const previousHeldFix = heldFix;
      heldFix = null;
      if (!lastSample || !isJump(lastSample, fix)) {
        return takeSampleIfDue(fix);
      }
      if (previousHeldFix && isReachable(previousHeldFix, fix)) {
        // No one walked the jump, so it gets no line and no distance.
        isSegmentOpen = false;
        return [takeSample(previousHeldFix), ...takeSampleIfDue(fix)];
      }
      heldFix = fix;
      return [];
    },
    endSegment() {
      isSegmentOpen = false;
      heldFix = null;
    },
  };
}
