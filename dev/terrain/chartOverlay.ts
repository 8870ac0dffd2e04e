import { toDegrees } from '../../src/utils/geodesy';
import { type RasterLayer, TILE_SIZE_PX } from '../tiles/tileAddress';
import { VECTOR_EXTENT, type VectorTile } from '../tiles/vectorLayers';
import { FEET_PER_METER, getContourDistancePx, getIndexIntervalFt } from './surfaceColors';
import type { SurfaceSample } from './tileSurface';

type Position = [number, number];
type Features = VectorTile[string]['features'];

const PALETTES = {
  topo: {
    water: '#b0d8f0',
    stream: '#4f9ccf',
    trail: '#5d3a2e',
    text: '#3c3430',
    contour: '#8a5a30',
    halo: '#f7f6ee',
  },
  hybrid: {
    water: '#264654',
    stream: '#7cc0ee',
    trail: '#fff3d6',
    text: '#ffffff',
    contour: '#f5b880',
    halo: '#1b221a',
  },
};
const MIN_LABEL_ZOOM = 13;

function toPixels([x, y]: Position): Position {
  return [(x * TILE_SIZE_PX) / VECTOR_EXTENT, (y * TILE_SIZE_PX) / VECTOR_EXTENT];
}

function drawLines(features: Features = [], attributes: string, className?: string): string {
  const path = features
    .filter(({ tags }) => !className || tags?.class === className)
    .flatMap(feature => (feature.type === 1 ? [] : feature.geometry))
    .map(line => `M${line.map(toPixels).join('L')}`);
  return `<path d="${path.join('')}" ${attributes}/>`;
}

function drawText(text: string, [x, y]: Position, angleDeg: number, attributes: string): string {
  return `<text transform="translate(${x} ${y}) rotate(${angleDeg})" dy="0.35em" ${attributes}>${text}</text>`;
}

/** Labels the first index contour on the tile's middle row, clear of the tile's edges. */
function drawContourLabel(
  getSample: (column: number, row: number) => SurfaceSample,
  color: string,
): string {
  const row = TILE_SIZE_PX / 2;
  for (let column = 40; column < TILE_SIZE_PX - 40; column += 1) {
    const sample = getSample(column, row);
    const intervalFt = getIndexIntervalFt(sample);
    if (sample.lakeCover === 0 && getContourDistancePx(sample, intervalFt) < 0.6) {
      const elevationFt =
        Math.round((sample.elevationM * FEET_PER_METER) / intervalFt) * intervalFt;
      const angleDeg = toDegrees(Math.atan(-sample.gradient[0] / sample.gradient[1]));
      return drawText(`${elevationFt}`, [column, row], angleDeg, `fill="${color}" font-size="11"`);
    }
  }
  return '';
}

function drawNames(features: Features = [], attributes: string): string[] {
  return features.flatMap(feature =>
    feature.type === 1
      ? feature.geometry.map(position =>
          drawText(feature.tags?.name, toPixels(position), 0, attributes),
        )
      : [],
  );
}

/** The lines and labels of a tile, as SVG elements. */
export function drawChartOverlay(
  layer: RasterLayer,
  zoom: number,
  vectors: VectorTile,
  getSample: (column: number, row: number) => SurfaceSample,
): string {
  const palette = PALETTES[layer === 'topo' ? 'topo' : 'hybrid'];
  const ocean = drawLines(vectors.water?.features, `fill="${palette.water}" fill-rule="evenodd"`);
  const trails = vectors.transportation?.features;
  const width = Math.min(1.4, 1.3 ** (zoom - 14));
  if (layer === 'satellite') {
    return (
      ocean +
      drawLines(trails, `stroke="#bba888" stroke-width="${2 * width}" opacity="0.8"`, 'minor')
    );
  }
  const labels = [
    drawContourLabel(getSample, palette.contour),
    ...drawNames(vectors.mountain_peak?.features, `fill="${palette.text}" font-style="italic"`),
    ...drawNames(vectors.place?.features, `fill="${palette.text}" font-style="italic"`),
  ];
  return [
    ocean,
    drawLines(vectors.boundary?.features, `stroke="${palette.trail}" opacity="0.5"`),
    drawLines(
      vectors.waterway?.features,
      `stroke="${palette.stream}" stroke-width="${width}"`,
      'stream',
    ),
    drawLines(
      vectors.waterway?.features,
      `stroke="${palette.stream}" stroke-width="${2 * width}"`,
      'river',
    ),
    drawLines(
      trails,
      `stroke="${palette.trail}" stroke-width="${1.3 * width}" stroke-dasharray="5 3"`,
      'path',
    ),
    drawLines(trails, `stroke="#6b625a" stroke-width="${4 * width}"`, 'minor'),
    drawLines(trails, `stroke="#fffdf5" stroke-width="${2.4 * width}"`, 'minor'),
    zoom >= MIN_LABEL_ZOOM ? `<g stroke="${palette.halo}">${labels.join('')}</g>` : '',
  ].join('');
}
