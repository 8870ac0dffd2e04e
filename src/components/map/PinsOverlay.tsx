import type { SymbolLayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import { useMemo, type ReactElement } from 'react';
import type { Point } from '../../domain/point';
import { useTheme } from '../../hooks/useTheme';
import type { OverlayLayer } from '../../interfaces/MapRenderer';
import type { MapColors } from '../../styles/colors';
import { assignTier } from '../../styles/map/overlayTiers';
import { createFeatureCollection, createPointFeature } from '../../utils/geoJson';
import { MapOverlay } from './MapOverlay';
import { createLabelLayer } from './overlayLayers';

/** Below this zoom there are by default no labels, and a pin that would overlap another is drawn as its dot alone. */
const DETAIL_ZOOM = 12;
/** A longer label wraps, collides with its neighbors and is then not drawn at all. */
const MAX_LABEL_LENGTH = 24;

function shortenLabel(name: string): string {
  return name.length > MAX_LABEL_LENGTH
    ? `${[...name]
        .slice(0, MAX_LABEL_LENGTH - 3)
        .join('')
        .trimEnd()}...`
    : name;
}

function createPinLayers(colors: MapColors): OverlayLayer[] {
  const pinLayout: SymbolLayerSpecification['layout'] = {
    'icon-image': ['get', 'icon'],
    'icon-anchor': 'bottom',
  };
  return [
    // Dense dots would otherwise hide a buddy's label.
    assignTier('shape', {
      id: 'points-dot',
      type: 'circle',
      maxzoom: DETAIL_ZOOM,
      paint: {
        'circle-radius': 2.5,
        'circle-color': colors.point,
        'circle-stroke-color': colors.band,
        'circle-stroke-width': 1,
      },
    }),
    // In this tier a pin also yields to buddies and their labels.
    assignTier('label', {
      id: 'points-overview-pin',
      type: 'symbol',
      maxzoom: DETAIL_ZOOM,
      layout: pinLayout,
    }),
    {
      id: 'points-pin',
      type: 'symbol',
      minzoom: DETAIL_ZOOM,
      layout: { ...pinLayout, 'icon-allow-overlap': true },
    },
  ];
}

interface Props {
  points: readonly (Pick<Point, 'name' | 'category' | 'lat' | 'lon'> & { id?: string })[];
  minLabelZoom?: number;
  onPointPress?(id: string): void;
}

/** Pins and labels have a source each: on the phone, a glyph failure drops every symbol of its source. */
export function PinsOverlay({
  points,
  minLabelZoom = DETAIL_ZOOM,
  onPointPress,
}: Props): ReactElement {
  const colors = useTheme().mapColors;
  const pinLayers = useMemo(() => createPinLayers(colors), [colors]);
  const labelLayers = useMemo(
    () => [
      {
        ...createLabelLayer({
          id: 'point-labels',
          colors,
          offsetEm: 0.7,
          anchors: ['top', 'top-left', 'top-right'],
        }),
        minzoom: minLabelZoom,
      },
    ],
    [colors, minLabelZoom],
  );
  const data = useMemo(
    () =>
      createFeatureCollection(
        points.map(point =>
          createPointFeature(point, {
            id: point.id,
            label: shortenLabel(point.name),
            icon: `pin-${point.category}`,
          }),
        ),
      ),
    [points],
  );
  const onFeaturePress =
    onPointPress && (({ id }: Record<string, unknown>) => onPointPress(String(id)));
  return (
    <>
      <MapOverlay
        id="point-labels"
        data={data}
        layers={labelLayers}
        onFeaturePress={onFeaturePress}
      />
      <MapOverlay id="points" data={data} layers={pinLayers} onFeaturePress={onFeaturePress} />
    </>
  );
}
