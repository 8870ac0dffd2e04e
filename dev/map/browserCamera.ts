import type { Map as MapLibreMap } from 'maplibre-gl';
import type { MapViewport } from '../../src/domain/mapCamera';
import type { MapHandle } from '../../src/interfaces/MapRenderer';
import { fromLonLat, toLonLat } from '../../src/utils/geoJson';

const NO_PADDING = { top: 0, right: 0, bottom: 0, left: 0 };

export function getViewport(map: MapLibreMap): MapViewport {
  const bounds = map.getBounds();
  return {
    center: fromLonLat(map.getCenter().toArray()),
    zoom: map.getZoom(),
    bearingDeg: map.getBearing(),
    bounds: [bounds.getWest(), bounds.getSouth(), bounds.getEast(), bounds.getNorth()],
  };
}

export function moveBrowserCamera(
  map: MapLibreMap,
  ...[target, { padding, durationMs }]: Parameters<MapHandle['moveCamera']>
): void {
  if ('bounds' in target) {
    // The map observes its container with a delay, and would fit the bounds to its previous size.
    if (map.getContainer().clientWidth !== map.getCanvas().clientWidth) {
      map.resize();
    }
    // `fitBounds` adds its padding to the one that an earlier move left behind.
    map.setPadding(NO_PADDING);
    map.fitBounds(target.bounds, { padding, duration: durationMs, linear: true });
    return;
  }
  map.easeTo({
    ...(target.center && { center: toLonLat(target.center), padding }),
    zoom: target.zoom ?? map.getZoom(),
    bearing: target.bearingDeg ?? map.getBearing(),
    duration: durationMs,
  });
}
