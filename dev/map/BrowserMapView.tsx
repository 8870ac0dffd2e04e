import { Map as MapLibreMap } from 'maplibre-gl';
import {
  useEffect,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { MAX_MAP_ZOOM } from '../../src/domain/mapCamera';
import type { MapViewProps } from '../../src/interfaces/MapRenderer';
import { fromLonLat, toLonLat } from '../../src/utils/geoJson';
import { getViewport, moveBrowserCamera } from './browserCamera';
import { transformRequest } from './localProtocols';
import { exposeMap } from './mountedMaps';
import { StyleComposer, StyleComposerContext } from './StyleComposer';
import { watchPresses } from './watchPresses';

function createMap(container: HTMLElement, props: MapViewProps): MapLibreMap {
  const { mapStyle, initialCamera, isRotationEnabled = true } = props;
  const map = new MapLibreMap({
    container,
    style: mapStyle,
    center: toLonLat(initialCamera.center),
    zoom: initialCamera.zoom,
    bearing: initialCamera.bearingDeg,
    maxZoom: MAX_MAP_ZOOM,
    maxPitch: 0,
    dragRotate: isRotationEnabled,
    attributionControl: false,
    // A label fade redraws for 300 ms after each fix, which software rendering cannot afford.
    fadeDuration: 0,
    transformRequest,
  });
  if (!isRotationEnabled) {
    map.touchZoomRotate.disableRotation();
    map.keyboard.disableRotation();
  }
  // A tile that fails to load is routine offline; any other error is a fault in the style.
  map.on('error', event => 'tile' in event || console.error(event.error));
  exposeMap(map);
  return map;
}

export function BrowserMapView({ ref, ...props }: MapViewProps): ReactElement {
  const containerRef = useRef<HTMLDivElement>(null);
  const mapRef = useRef<MapLibreMap>(null);
  const latestProps = useRef(props);
  const [composer, setComposer] = useState<StyleComposer | null>(null);

  useLayoutEffect(() => {
    latestProps.current = props;
  });

  useLayoutEffect(() => {
    if (!containerRef.current) {
      return;
    }
    const map = createMap(containerRef.current, latestProps.current);
    const mapComposer = new StyleComposer(map, latestProps.current.mapStyle);
    const reportViewport = (): void => latestProps.current.onViewportChange?.(getViewport(map));
    mapRef.current = map;
    map.once('style.load', () => {
      setComposer(mapComposer);
      reportViewport();
    });
    map.on('moveend', reportViewport);
    map.on('movestart', event => event.originalEvent && latestProps.current.onUserPan?.());
    watchPresses(map, {
      onPress: event =>
        mapComposer.dispatchPress(event) ||
        latestProps.current.onPress?.(fromLonLat(event.lngLat.toArray())),
      onLongPress: point =>
        latestProps.current.onLongPress?.(fromLonLat(map.unproject(point).toArray())),
    });
    return () => map.remove();
  }, []);

  useEffect(() => composer?.setBaseStyle(props.mapStyle), [composer, props.mapStyle]);

  useImperativeHandle(
    ref,
    () => ({
      moveCamera: (...move) => mapRef.current && moveBrowserCamera(mapRef.current, ...move),
    }),
    [],
  );

  return (
    <div ref={containerRef} data-testid="map" style={{ flex: 1, isolation: 'isolate' }}>
      <StyleComposerContext value={composer}>{props.children}</StyleComposerContext>
    </div>
  );
}
