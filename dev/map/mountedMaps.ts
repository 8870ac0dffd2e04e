import type { Map as MapLibreMap } from 'maplibre-gl';

declare global {
  interface Window {
    /** The mounted maps, bottom first. End-to-end tests project coordinates and query features on them. */
    mountedMaps: MapLibreMap[];
  }
}

window.mountedMaps = [];

function compareDocumentOrder(a: MapLibreMap, b: MapLibreMap): number {
  const position = a.getContainer().compareDocumentPosition(b.getContainer());
  return position & Node.DOCUMENT_POSITION_FOLLOWING ? -1 : 1;
}

export function exposeMap(map: MapLibreMap): void {
  // A change of layout remounts the main map while another screen's map covers it.
  window.mountedMaps = [...window.mountedMaps, map].sort(compareDocumentOrder);
  map.on('remove', () => {
    window.mountedMaps = window.mountedMaps.filter(other => other !== map);
  });
}
