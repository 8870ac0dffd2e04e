import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { OverlayLayer } from '../../interfaces/MapRenderer';
import type { MapColors } from '../../styles/colors';
import { createCasedLineLayers } from '../map/overlayLayers';

/** Draws each line solid or dashed, by its `isDashed` property. */
export function createRouteLineLayers(
  id: string,
  colors: MapColors,
  filter: ExpressionSpecification | true = true,
): OverlayLayer[] {
  return (['dashed', 'solid'] as const).flatMap(pattern =>
    createCasedLineLayers({
      id: `${id}-${pattern}`,
      colors,
      color: colors.route,
      widthPx: 4.5,
      pattern,
      filter: ['all', filter, ['==', ['get', 'isDashed'], pattern === 'dashed']],
    }),
  );
}
