import type { RasterLayer } from '../tiles/tileAddress';
import { getRamp, sampleNoise } from './noise';
import type { SurfaceSample } from './tileSurface';

type Color = [red: number, green: number, blue: number];

export const FEET_PER_METER = 1 / 0.3048;
const TREE_LINE_M = 3050;
const INDEX_CONTOUR_PERIOD = 5;

function mixColors(from: Color, to: Color, fraction: number): Color {
  return [
    from[0] + (to[0] - from[0]) * fraction,
    from[1] + (to[1] - from[1]) * fraction,
    from[2] + (to[2] - from[2]) * fraction,
  ];
}

/** Above 0 on slopes that face the light in the northwest, below 0 on the others. */
function getIllumination({ gradient: [east, south], metersPerPixel }: SurfaceSample): number {
  return (east + south) / Math.hypot(east, south, metersPerPixel);
}

/** Above 0 in the woods, which favor north slopes and end at the tree line. */
function getWoodedness({ point, gradient, metersPerPixel, elevationM }: SurfaceSample): number {
  const wavelengthM = metersPerPixel > 200 ? 600_000 : 1500;
  const patches = sampleNoise(...point, wavelengthM, metersPerPixel > 200 ? 7 : 5);
  return (
    patches +
    0.18 +
    (0.5 * gradient[1]) / metersPerPixel -
    getRamp(elevationM, TREE_LINE_M - 200, TREE_LINE_M)
  );
}

export function getIndexIntervalFt({ metersPerPixel }: SurfaceSample): number {
  return (metersPerPixel < 6 ? 20 : metersPerPixel < 12 ? 40 : 100) * INDEX_CONTOUR_PERIOD;
}

export function getContourDistancePx(
  { elevationM, gradient }: SurfaceSample,
  intervalFt: number,
): number {
  const level = (elevationM * FEET_PER_METER) / intervalFt;
  return (
    (Math.abs(level - Math.round(level)) * intervalFt) / (Math.hypot(...gradient) * FEET_PER_METER)
  );
}

function getContourOpacity(sample: SurfaceSample): number {
  const intervalFt = getIndexIntervalFt(sample);
  const indexOpacity = getRamp(getContourDistancePx(sample, intervalFt), 1.15, 0.3);
  const opacity = getRamp(
    getContourDistancePx(sample, intervalFt / INDEX_CONTOUR_PERIOD),
    0.9,
    0.1,
  );
  return Math.max(indexOpacity, 0.55 * opacity) * getRamp(sample.metersPerPixel, 70, 20);
}

function getTopoColor(sample: SurfaceSample): Color {
  const ground = mixColors(
    [250, 248, 240],
    [214, 231, 196],
    getRamp(getWoodedness(sample), -0.015, 0.015),
  );
  const shaded = mixColors(
    ground,
    [84, 90, 92],
    0.5 * getRamp(getIllumination(sample), 0.15, -0.9),
  );
  const land = mixColors(shaded, [163, 112, 66], 0.7 * getContourOpacity(sample));
  return mixColors(land, [176, 216, 240], sample.lakeCover);
}

function getImageryColor(sample: SurfaceSample): Color {
  const { point, metersPerPixel, elevationM } = sample;
  const crowns = sampleNoise(...point, Math.max(13, metersPerPixel * 2.6), 2);
  const meadow = mixColors(
    [158, 140, 108],
    [124, 127, 84],
    getRamp(sampleNoise(...point, 420, 3), -0.6, 0.6),
  );
  const ground = mixColors(
    meadow,
    [165, 158, 150],
    getRamp(elevationM, TREE_LINE_M - 150, TREE_LINE_M),
  );
  const canopy = mixColors([42, 54, 42], [88, 100, 70], getRamp(crowns, -0.7, 0.7));
  const cover = mixColors(
    ground,
    canopy,
    0.92 * getRamp(getWoodedness(sample) - 0.45 * crowns, -0.1, 0.3),
  );
  const land = mixColors([0, 0, 0], cover, 1 + 0.6 * getIllumination(sample));
  return mixColors(land, [38, 70, 84], sample.lakeCover);
}

function getHybridColor(sample: SurfaceSample): Color {
  const opacity = 0.55 * getContourOpacity(sample) * (1 - sample.lakeCover);
  return mixColors(getImageryColor(sample), [232, 160, 96], opacity);
}

export const COLOR_FUNCTIONS: Record<RasterLayer, (sample: SurfaceSample) => Color> = {
  topo: getTopoColor,
  satellite: getImageryColor,
  hybrid: getHybridColor,
};
