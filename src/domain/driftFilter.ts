import simplify from 'simplify-js';
import { getDistanceM, type Coordinate } from '../utils/geodesy';
import { projectToPlane } from '../utils/localPlane';
import type { TrackSample, TrackVertex } from './track';

const MEDIAN_WINDOW_MS = 15_000;
/** The window reaches back this far when it would otherwise hold fewer than three samples. */
const EXTENDED_WINDOW_MS = 30_000;
const MIN_STEP_M = 30;
const STEP_ACCURACY_RATIO = 3;
/** Steps this close in time are a walk, down to 0.17 m/s. */
const MAX_STEP_DURATION_MS = 180_000;
const MIN_TOLERANCE_M = 2;
/** The error wanders by about one accuracy radius in this time, so a slower step is simplified more. */
const DRIFT_PERIOD_MS = 60_000;
/** Samples come every 10 s, so this long a silence is a loss of signal. */
const GAP_DURATION_MS = 120_000;

interface DriftFilter {
  /** Each method returns the vertices that it adds to the line. */
  addSample(sample: TrackSample): TrackVertex[];
  endSegment(): TrackVertex[];
}

/** Where the hunter last verifiably was. */
interface Anchor {
  position: Coordinate;
  timeMs: number;
  /** The end of the line, which can be a sample a little ahead of `position`. */
  vertex: TrackVertex;
  arrival: 'start' | 'walk' | 'afterRest';
}

function getMedian(values: number[]): number {
  const sorted = values.sort((first, second) => first - second);
  return ((sorted[(sorted.length - 1) >> 1] ?? 0) + (sorted[sorted.length >> 1] ?? 0)) / 2;
}

function getTimeMs(sample: TrackSample): number {
  return sample.timeMs ?? 0;
}

function createVertex(
  { lat, lon }: Coordinate,
  elevationM: number | null,
  link: TrackVertex['link'],
): TrackVertex {
  return { lat, lon, elevationM, link };
}

/** One sample far from both of its neighbors, which are near each other. */
function isSpike(sample: Coordinate, before?: Coordinate, after?: Coordinate): boolean {
  if (!before || !after) {
    return false;
  }
  const excursionM = Math.min(getDistanceM(before, sample), getDistanceM(sample, after));
  return excursionM > MIN_STEP_M && getDistanceM(before, after) < excursionM / 2;
}

/**
 * Turns samples into a line that does not grow at rest. An anchor holds until the median position
 * leaves it by a step. Steps in a walk keep the shape of their samples; others are straight.
 */
export function createDriftFilter(): DriftFilter {
  let anchor: Anchor | null = null;
  let window: TrackSample[] = [];
  let samplesSinceAnchor: TrackSample[] = [];

  function getAccuracyM(): number {
    return getMedian(window.map(sample => sample.accuracyM ?? 0));
  }

  function getStepM(): number {
    return Math.max(MIN_STEP_M, STEP_ACCURACY_RATIO * getAccuracyM());
  }

  function traceSamples({ vertex: start, timeMs }: Anchor): TrackVertex[] {
    const durationMs = (samplesSinceAnchor.at(-1)?.timeMs ?? timeMs) - timeMs;
    const path = [start, ...samplesSinceAnchor]
      .filter((sample, index, samples) => !isSpike(sample, samples[index - 1], samples[index + 1]))
      .map(sample => ({ ...projectToPlane(sample, start), sample }));
    const toleranceM = Math.max(MIN_TOLERANCE_M, (getAccuracyM() * durationMs) / DRIFT_PERIOD_MS);
    // simplify-js returns a subset of the objects that it is given.
    return (simplify(path, toleranceM, true) as typeof path)
      .slice(1)
      .map(({ sample }) => createVertex(sample, sample.elevationM, 'walked'));
  }

  function startSegment(sample: TrackSample, link: 'none' | 'gap'): TrackVertex {
    const vertex = createVertex(sample, sample.elevationM, link);
    anchor = { position: sample, timeMs: getTimeMs(sample), vertex, arrival: 'start' };
    window = [sample];
    return vertex;
  }

  function endSegment(): TrackVertex[] {
    const remainder = anchor?.arrival === 'walk' ? traceSamples(anchor) : [];
    anchor = null;
    samplesSinceAnchor = [];
    return remainder;
  }

  function slideWindow(sample: TrackSample): void {
    window = [...window, sample].filter((other, index, samples) => {
      const ageMs = Math.abs(getTimeMs(sample) - getTimeMs(other));
      return ageMs <= (index >= samples.length - 3 ? EXTENDED_WINDOW_MS : MEDIAN_WINDOW_MS);
    });
  }

  function advanceAnchor(from: Anchor, sample: TrackSample): TrackVertex[] {
    const isPrompt = getTimeMs(sample) - from.timeMs <= MAX_STEP_DURATION_MS;
    if (isPrompt) {
      samplesSinceAnchor.push(sample);
    } else {
      samplesSinceAnchor = [];
    }
    const position = {
      lat: getMedian(window.map(({ lat }) => lat)),
      lon: getMedian(window.map(({ lon }) => lon)),
    };
    if (getDistanceM(from.position, position) < getStepM()) {
      return [];
    }
    const vertices =
      isPrompt && from.arrival !== 'afterRest'
        ? traceSamples(from)
        : [createVertex(position, sample.elevationM, 'walked')];
    anchor = {
      position,
      timeMs: getTimeMs(sample),
      vertex: vertices.at(-1) ?? from.vertex,
      arrival: isPrompt ? 'walk' : 'afterRest',
    };
    samplesSinceAnchor = [];
    return vertices;
  }

  return {
    addSample(sample) {
      const previous = window.at(-1);
      if (!anchor || previous?.segmentIndex !== sample.segmentIndex) {
        return [...endSegment(), startSegment(sample, 'none')];
      }
      if (getTimeMs(sample) - getTimeMs(previous) > GAP_DURATION_MS) {
        const stepM = Math.max(getStepM(), STEP_ACCURACY_RATIO * (sample.accuracyM ?? 0));
        if (getDistanceM(anchor.position, sample) >= stepM) {
          return [...endSegment(), startSegment(sample, 'gap')];
        }
      }
      slideWindow(sample);
      return advanceAnchor(anchor, sample);
    },
    endSegment,
  };
}
