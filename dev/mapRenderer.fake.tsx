import {
  createContext,
  use,
  useEffect,
  useImperativeHandle,
  useLayoutEffect,
  useState,
} from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type {
  MapMarkerProps,
  MapOverlayProps,
  MapRenderer,
  MapViewProps,
} from '../src/interfaces/MapRenderer';
import { FakeMap } from './map/FakeMap';

interface FakeMapRenderer extends MapRenderer {
  /** The map that was mounted last, which is the one on top. */
  getMap(): FakeMap;
}

const FakeMapContext = createContext<FakeMap | null>(null);

function useRegistration<Props extends { id: string }>(
  registry: Map<string, Props> | undefined,
  props: Props,
): void {
  useLayoutEffect(() => void registry?.set(props.id, props));
  useLayoutEffect(() => () => void registry?.delete(props.id), [registry, props.id]);
}

function FakeMapOverlay(props: MapOverlayProps): null {
  useRegistration(use(FakeMapContext)?.overlays, props);
  return null;
}

function FakeMapMarker(props: MapMarkerProps): ReactElement {
  useRegistration(use(FakeMapContext)?.markers, props);
  return props.children;
}

export function createFakeMapRenderer(): FakeMapRenderer {
  const mountedMaps = new Set<FakeMap>();

  function FakeMapView({ ref, ...props }: MapViewProps): ReactElement {
    const [map] = useState(() => new FakeMap(props));
    useLayoutEffect(() => map.setProps(props));
    useImperativeHandle(ref, () => map, [map]);
    useEffect(() => {
      mountedMaps.add(map);
      map.reportViewport();
      return () => void mountedMaps.delete(map);
    }, [map]);
    return (
      <View testID="map">
        <FakeMapContext value={map}>{props.children}</FakeMapContext>
      </View>
    );
  }

  return {
    MapView: FakeMapView,
    MapOverlay: FakeMapOverlay,
    MapMarker: FakeMapMarker,
    getMap() {
      const map = [...mountedMaps].at(-1);
      if (!map) {
        throw new Error('No MapView is mounted');
      }
      return map;
    },
  };
}
