import type { Map as MapLibreMap } from 'maplibre-gl';

declare global {
  interface Window {
    /** The mounted maps, oldest first. End-to-end tests project coordinates and query features on them. */
    mountedMaps: MapLibreMap[];
  }
}

window.mountedMaps = [];

export function exposeMap(map: MapLibreMap): void {
  window.mountedMaps.push(map);
  map.on('remove', () => {
    window.mountedMaps = window.mountedMaps.filter(other => other !== map);
  });
}
