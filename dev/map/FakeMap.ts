import type { StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { Feature } from 'geojson';
import { act } from 'react';
import type { CameraTarget, MapCamera } from '../../src/domain/mapCamera';
import type {
  MapHandle,
  MapMarkerProps,
  MapOverlayProps,
  MapViewProps,
} from '../../src/interfaces/MapRenderer';
import type { Coordinate } from '../../src/utils/geodesy';
import { fitCamera, getVisibleBounds } from '../../src/utils/mercator';

const FAKE_MAP_SIZE = { width: 390, height: 760 };

function getRegistered<Props>(registry: Map<string, Props>, id: string): Props {
  const props = registry.get(id);
  if (!props) {
    throw new Error(`Nothing with id "${id}" is on the map; ids: ${[...registry.keys()].join()}`);
  }
  return props;
}

/** Records what the app draws on one map, and plays the user's gestures. */
export class FakeMap implements MapHandle {
  readonly overlays = new Map<string, MapOverlayProps>();
  readonly markers = new Map<string, MapMarkerProps>();
  readonly cameraMoves: CameraTarget[] = [];
  camera: MapCamera;

  constructor(private props: MapViewProps) {
    this.camera = props.initialCamera;
  }

  setProps(props: MapViewProps): void {
    this.props = props;
  }

  getStyle(): StyleSpecification {
    return this.props.mapStyle;
  }

  getFeatures(overlayId: string): Feature[] {
    return getRegistered(this.overlays, overlayId).data.features;
  }

  moveCamera(target: CameraTarget): void {
    this.cameraMoves.push(target);
    this.camera =
      'bounds' in target
        ? { ...fitCamera(target.bounds, FAKE_MAP_SIZE), bearingDeg: 0 }
        : {
            center: target.center ?? this.camera.center,
            zoom: target.zoom ?? this.camera.zoom,
            bearingDeg: target.bearingDeg ?? this.camera.bearingDeg,
          };
    this.reportViewport();
  }

  reportViewport(): void {
    const bounds = getVisibleBounds(this.camera, FAKE_MAP_SIZE);
    this.props.onViewportChange?.({ ...this.camera, bounds });
  }

  press(coordinate: Coordinate): void {
    act(() => void this.props.onPress?.(coordinate));
  }

  longPress(coordinate: Coordinate): void {
    act(() => void this.props.onLongPress?.(coordinate));
  }

  pan(camera: Partial<MapCamera>): void {
    act(() => void this.props.onUserPan?.());
    this.camera = { ...this.camera, ...camera };
    act(() => this.reportViewport());
  }

  /** Presses the first feature of the overlay that has all of `properties`. */
  pressFeature(overlayId: string, properties: Record<string, unknown> = {}): void {
    const feature = this.getFeatures(overlayId).find(candidate =>
      Object.entries(properties).every(([key, value]) => candidate.properties?.[key] === value),
    );
    if (!feature) {
      throw new Error(`Overlay "${overlayId}" has no feature with ${JSON.stringify(properties)}`);
    }
    const [lon, lat] = feature.geometry.type === 'Point' ? feature.geometry.coordinates : [];
    const coordinate = { lat: lat ?? this.camera.center.lat, lon: lon ?? this.camera.center.lon };
    const { onFeaturePress } = getRegistered(this.overlays, overlayId);
    act(() => void onFeaturePress?.(feature.properties ?? {}, coordinate));
  }

  pressMarker(markerId: string): void {
    act(() => void getRegistered(this.markers, markerId).onPress?.());
  }

  dragMarker(markerId: string, coordinate: Coordinate): void {
    act(() => void getRegistered(this.markers, markerId).onDragEnd?.(coordinate));
  }
}
