import { setWorkerUrl } from 'maplibre-gl';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?worker&url';
import 'maplibre-gl/dist/maplibre-gl.css';
import type { MapRenderer } from '../../src/interfaces/MapRenderer';
import { BrowserMapMarker } from './BrowserMapMarker';
import { BrowserMapOverlay } from './BrowserMapOverlay';
import { BrowserMapView } from './BrowserMapView';
import { addLocalProtocols } from './localProtocols';

/** `readFile` looks a path up in the fake file system's files. */
export function createBrowserMapRenderer(
  readFile: (path: string) => Uint8Array | undefined,
): MapRenderer {
  setWorkerUrl(workerUrl);
  addLocalProtocols(readFile);
  return { MapView: BrowserMapView, MapOverlay: BrowserMapOverlay, MapMarker: BrowserMapMarker };
}
