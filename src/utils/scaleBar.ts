import {
  formatMeasurement,
  measureDistance,
  METERS_PER_MILE,
  METERS_PER_YARD,
  type UnitSystem,
} from './formatDistance';

const ROUND_NUMBERS = [1, 2, 5, 10, 20, 50, 100, 200, 500];

const SCALE_DISTANCES_M = {
  imperial: [
    ...ROUND_NUMBERS.map(yards => yards * METERS_PER_YARD),
    ...[0.5, ...ROUND_NUMBERS, 1000, 2000].map(miles => miles * METERS_PER_MILE),
  ],
  metric: [
    ...ROUND_NUMBERS,
    ...[...ROUND_NUMBERS, 1000, 2000].map(kilometers => kilometers * 1000),
  ],
};

/** The longest round distance that fits in `maxWidthPx`. */
export function getScaleBar(
  metersPerPixel: number,
  maxWidthPx: number,
  units: UnitSystem,
): { label: string; widthPx: number } {
  const distanceM = SCALE_DISTANCES_M[units].reduce((longestM, candidateM) =>
    candidateM <= metersPerPixel * maxWidthPx ? candidateM : longestM,
  );
  const decimalCount = distanceM < 1000 ? 1 : 0;
  return {
    label: formatMeasurement(measureDistance(distanceM, units, decimalCount)),
    widthPx: distanceM / metersPerPixel,
  };
}
