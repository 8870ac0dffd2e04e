import type { MapRenderer } from '../interfaces/MapRenderer';
import { NativeMapMarker } from './map/NativeMapMarker';
import { NativeMapOverlay } from './map/NativeMapOverlay';
import { NativeMapView } from './map/NativeMapView';

export const mapRenderer: MapRenderer = {
  MapView: NativeMapView,
  MapOverlay: NativeMapOverlay,
  MapMarker: NativeMapMarker,
};
