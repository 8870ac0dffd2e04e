import type { LayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { OverlayLayer } from '../../interfaces/MapRenderer';

/**
 * From the bottom: `underlay` is below the tiles, and the others are above them. MapLibre places
 * symbols from the top layer down, so a label yields to every marker, and to the invisible symbols
 * of `obstacle`, which displace no marker.
 */
export type OverlayTier = 'underlay' | 'shape' | 'label' | 'obstacle' | 'marker';

function getAnchorId(tier: OverlayTier): string {
  return `${tier}-anchor`;
}

/** A hidden layer of the base style. The overlay layers of `tier` are inserted below it. */
export function createAnchorLayer(tier: OverlayTier): LayerSpecification {
  return { id: getAnchorId(tier), type: 'background', layout: { visibility: 'none' } };
}

export function assignTier(tier: OverlayTier, layer: OverlayLayer): OverlayLayer {
  return { ...layer, metadata: { tier } };
}

/** Without an assigned tier, a line or a fill is a shape and any other layer is a marker. */
export function findAnchorId({ metadata, type }: OverlayLayer): string {
  const assignedTier = (metadata as { tier: OverlayTier } | undefined)?.tier;
  return getAnchorId(assignedTier ?? (type === 'line' || type === 'fill' ? 'shape' : 'marker'));
}

/** The layers in drawing order, as a renderer inserts them. */
export function insertOverlayLayers<Layer extends OverlayLayer>(
  baseLayers: LayerSpecification[],
  overlayLayers: Layer[],
): (LayerSpecification | Layer)[] {
  return baseLayers.flatMap(baseLayer => [
    ...overlayLayers.filter(layer => findAnchorId(layer) === baseLayer.id),
    baseLayer,
  ]);
}
