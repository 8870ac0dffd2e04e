import { getDistanceM, type Coordinate } from '../utils/geodesy';
import { createDriftFilter } from './driftFilter';
import type { TrackVertex, TrackWithSamples } from './track';

interface TrackLeg {
  path: Coordinate[];
  isGap: boolean;
}

export function createTrackLine({
  isRecorded,
  samples,
}: Pick<TrackWithSamples, 'isRecorded' | 'samples'>): TrackVertex[] {
  if (isRecorded) {
    const filter = createDriftFilter();
    return [...samples.flatMap(filter.addSample), ...filter.endSegment()];
  }
  return samples.map(({ lat, lon, elevationM, segmentIndex }, index) => ({
    lat,
    lon,
    elevationM,
    link: samples[index - 1]?.segmentIndex === segmentIndex ? 'walked' : 'none',
  }));
}

/** The length that `vertex` adds to the line. */
export function getLinkLengthM(previous: TrackVertex | undefined, vertex: TrackVertex): number {
  return previous && vertex.link !== 'none' ? getDistanceM(previous, vertex) : 0;
}

export function getLineLengthM(line: readonly TrackVertex[]): number {
  return line.reduce(
    (lengthM, vertex, index) => lengthM + getLinkLengthM(line[index - 1], vertex),
    0,
  );
}

/** The runs that are drawn in one style. Each has two vertices or more. */
export function splitIntoLegs(line: readonly TrackVertex[]): TrackLeg[] {
  const legs: TrackLeg[] = [];
  line.forEach((vertex, index) => {
    const previous = line[index - 1];
    if (!previous || vertex.link === 'none') {
      return;
    }
    const leg = legs.at(-1);
    if (leg && previous.link === vertex.link) {
      leg.path.push(vertex);
    } else {
      legs.push({ path: [previous, vertex], isGap: vertex.link === 'gap' });
    }
  });
  return legs;
}

/** The stretches between pauses. */
export function splitIntoSegments(line: readonly TrackVertex[]): Coordinate[][] {
  const segments: Coordinate[][] = [];
  for (const { lat, lon, link } of line) {
    if (link === 'none') {
      segments.push([]);
    }
    segments.at(-1)?.push({ lat, lon });
  }
  return segments;
}
