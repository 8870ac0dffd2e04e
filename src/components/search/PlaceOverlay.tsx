import { useMemo, type ReactElement } from 'react';
import { useAppStore } from '../../hooks/useAppStore';
import { useTheme } from '../../hooks/useTheme';
import { createFeatureCollection, createPointFeature } from '../../utils/geoJson';
import { MapOverlay } from '../map/MapOverlay';
import { createDiscLayers } from '../map/overlayLayers';

/** Marks the search result whose card is open. */
export function PlaceOverlay(): ReactElement {
  const coordinate = useAppStore('map', ({ selection }) =>
    selection?.kind === 'place' ? selection.coordinate : null,
  );
  const colors = useTheme().mapColors;
  const layers = useMemo(
    () => createDiscLayers({ id: 'place', color: colors.point, colors, radiusPx: 8 }),
    [colors],
  );
  const data = useMemo(
    () => createFeatureCollection(coordinate ? [createPointFeature(coordinate, {})] : []),
    [coordinate],
  );
  return <MapOverlay id="place" data={data} layers={layers} />;
}
