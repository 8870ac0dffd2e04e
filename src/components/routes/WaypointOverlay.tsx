import { useMemo, type ReactElement } from 'react';
import { useTheme } from '../../hooks/useTheme';
import type { OverlayLayer } from '../../interfaces/MapRenderer';
import type { MapColors } from '../../styles/colors';
import { LABEL_FONT } from '../../styles/map/labelFont';
import type { Coordinate } from '../../utils/geodesy';
import { createFeatureCollection, createPointFeature } from '../../utils/geoJson';
import { MapOverlay } from '../map/MapOverlay';
import { createDiscLayers } from '../map/overlayLayers';

function createLayers(id: string, colors: MapColors): OverlayLayer[] {
  return [
    // Without its collision box, which would hide the label of the pin at a lone destination.
    ...createDiscLayers({
      id: `${id}-plain`,
      colors,
      color: colors.point,
      radiusPx: 3,
      filter: ['!', ['has', 'label']],
    }).filter(({ type }) => type === 'circle'),
    ...createDiscLayers({
      id: `${id}-numbered`,
      colors,
      color: colors.point,
      radiusPx: 8,
      filter: ['has', 'label'],
    }),
    {
      id: `${id}-number`,
      type: 'symbol',
      filter: ['has', 'label'],
      layout: {
        'text-field': ['get', 'label'],
        'text-font': [LABEL_FONT],
        'text-size': 11,
        'text-padding': 0,
      },
      paint: {
        'text-color': colors.label,
        'text-halo-color': colors.label,
        'text-halo-width': 0.2,
      },
    },
  ];
}

/** Discs on the waypoints, numbered when there are several. */
export function WaypointOverlay({
  id,
  waypoints,
}: {
  id: string;
  waypoints?: readonly Coordinate[];
}): ReactElement {
  const colors = useTheme().mapColors;
  const data = useMemo(
    () =>
      createFeatureCollection(
        (waypoints ?? []).map((waypoint, index, all) =>
          createPointFeature(waypoint, all.length > 1 ? { label: String(index + 1) } : {}),
        ),
      ),
    [waypoints],
  );
  const layers = useMemo(() => createLayers(id, colors), [colors, id]);
  return <MapOverlay id={id} data={data} layers={layers} />;
}
