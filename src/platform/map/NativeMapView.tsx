import {
  Camera,
  Map,
  type CameraRef,
  type CameraStop,
  type MapRef,
  type ViewState,
} from '@maplibre/maplibre-react-native';
import { useImperativeHandle, useRef, useState, type ReactElement } from 'react';
import type { MapHandle, MapViewProps } from '../../interfaces/MapRenderer';
import { MAX_MAP_ZOOM, type MapViewport } from '../../domain/mapCamera';
import { fromLonLat, toLonLat } from '../../utils/geoJson';
import { StyleRevisionContext } from './StyleRevisionContext';

function toCameraStop(
  ...[target, { padding, durationMs }]: Parameters<MapHandle['moveCamera']>
): CameraStop {
  const options = { padding, duration: durationMs, easing: 'ease' } as const;
  if ('bounds' in target) {
    return { ...options, bounds: target.bounds, bearing: 0 };
  }
  // The native module tests for the presence of a key, so unset ones are omitted.
  const stop = {
    ...options,
    ...(target.zoom !== undefined && { zoom: target.zoom }),
    ...(target.bearingDeg !== undefined && { bearing: target.bearingDeg }),
  };
  return target.center ? { ...stop, center: toLonLat(target.center) } : stop;
}

/** A move that names no zoom keeps that of the `earlier` one, as it would on a loaded map. */
function mergeStops(earlier: CameraStop | null, later: CameraStop): CameraStop {
  return !earlier || 'bounds' in earlier || 'bounds' in later ? later : { ...earlier, ...later };
}

function toViewport({ center, zoom, bearing, bounds }: ViewState): MapViewport {
  return { center: fromLonLat(center), zoom, bearingDeg: bearing, bounds };
}

export function NativeMapView({
  ref,
  mapStyle,
  initialCamera,
  isRotationEnabled = true,
  onPress,
  onLongPress,
  onUserPan,
  onViewportChange,
  children,
}: MapViewProps): ReactElement {
  const mapRef = useRef<MapRef>(null);
  const cameraRef = useRef<CameraRef>(null);
  const pendingStop = useRef<CameraStop | null>(null);
  const isLoaded = useRef(false);
  const [styleRevision, setStyleRevision] = useState(0);
  const [initialViewState] = useState({
    center: toLonLat(initialCamera.center),
    zoom: initialCamera.zoom,
    bearing: initialCamera.bearingDeg,
  });

  useImperativeHandle(
    ref,
    () => ({
      moveCamera(target, options) {
        const stop = toCameraStop(target, options);
        // `setStop` throws until the native map exists.
        if (isLoaded.current) {
          void cameraRef.current?.setStop(stop);
        } else {
          pendingStop.current = mergeStops(pendingStop.current, stop);
        }
      },
    }),
    [],
  );

  async function handleStyleLoad(): Promise<void> {
    setStyleRevision(revision => revision + 1);
    if (isLoaded.current || !mapRef.current) {
      return;
    }
    isLoaded.current = true;
    if (pendingStop.current) {
      await cameraRef.current?.setStop({ ...pendingStop.current, duration: 0 });
    }
    const viewState = await mapRef.current?.getViewState();
    if (viewState) {
      onViewportChange?.(toViewport(viewState));
    }
  }

  return (
    <Map
      ref={mapRef}
      mapStyle={mapStyle}
      attribution={false}
      logo={false}
      compass={false}
      touchPitch={false}
      touchRotate={isRotationEnabled}
      onPress={event => onPress?.(fromLonLat(event.nativeEvent.lngLat))}
      onLongPress={event => onLongPress?.(fromLonLat(event.nativeEvent.lngLat))}
      onRegionWillChange={({ nativeEvent }) => {
        // Android also sets `userInteraction` for the app's own camera animations.
        if (nativeEvent.userInteraction && !nativeEvent.animated) {
          onUserPan?.();
        }
      }}
      onRegionDidChange={({ nativeEvent }) => {
        // Earlier events carry the library's default camera, not `initialCamera`.
        if (isLoaded.current) {
          onViewportChange?.(toViewport(nativeEvent));
        }
      }}
      onDidFinishLoadingStyle={handleStyleLoad}
    >
      <Camera ref={cameraRef} initialViewState={initialViewState} maxZoom={MAX_MAP_ZOOM} />
      <StyleRevisionContext value={styleRevision}>{children}</StyleRevisionContext>
    </Map>
  );
}
