import { setWorkerUrl } from 'maplibre-gl';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?worker&url';
import 'maplibre-gl/dist/maplibre-gl.css';
import type { MapRenderer } from '../../src/interfaces/MapRenderer';
import type { FakeFileSystem } from '../fileSystem.fake';
import { BrowserMapMarker } from './BrowserMapMarker';
import { BrowserMapOverlay } from './BrowserMapOverlay';
import { BrowserMapView } from './BrowserMapView';
import { addLocalProtocols } from './localProtocols';

export function createBrowserMapRenderer(fileSystem: FakeFileSystem): MapRenderer {
  setWorkerUrl(workerUrl);
  addLocalProtocols(fileSystem);
  return { MapView: BrowserMapView, MapOverlay: BrowserMapOverlay, MapMarker: BrowserMapMarker };
}
