import { act, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { View } from 'react-native';
import type { MapHandle, MapViewProps } from '../interfaces/MapRenderer';
import { createFeatureCollection } from '../utils/geoJson';
import { mapRenderer } from './mapRenderer';

const mockSetStop = jest.fn();
const mockOnSourceMount = jest.fn();
const mockViewState = { center: [-110, 45], zoom: 12, bearing: 0, bounds: [-111, 44, -109, 46] };

jest.mock('@maplibre/maplibre-react-native', () => {
  const { createElement, useEffect, useImperativeHandle } = jest.requireActual('react');
  return {
    Map({ ref, ...props }: { ref: unknown }) {
      useImperativeHandle(ref, () => ({ getViewState: async () => mockViewState }));
      return createElement('Map', { ...props, testID: 'map' });
    },
    Camera({ ref }: { ref: unknown }) {
      useImperativeHandle(ref, () => ({ setStop: mockSetStop }));
      return null;
    },
    GeoJSONSource(props: { id: string }) {
      useEffect(() => void mockOnSourceMount(props.id), [props.id]);
      return createElement('GeoJSONSource', { ...props, testID: props.id });
    },
    Layer: (props: { id: string }) => createElement('Layer', { ...props, testID: props.id }),
    ViewAnnotation: (props: { id: string }) =>
      createElement('ViewAnnotation', { ...props, testID: props.id }),
  };
});

const { MapView, MapOverlay, MapMarker } = mapRenderer;
const CENTER = { lat: 45, lon: -110 };
const MOVE_OPTIONS = { padding: { top: 1, right: 2, bottom: 3, left: 4 }, durationMs: 500 };
const EMPTY_OVERLAY = { data: createFeatureCollection([]), layers: [] };

function renderMap(props: Partial<MapViewProps>) {
  render(
    <MapView
      mapStyle={{ version: 8, sources: {}, layers: [] }}
      initialCamera={{ center: CENTER, zoom: 12, bearingDeg: 0 }}
      {...props}
    />,
  );
}

async function emitEvent(testId: string, name: string, nativeEvent = {}) {
  const event = { nativeEvent, stopPropagation: jest.fn() };
  await act(async () => screen.getByTestId(testId).props[name](event));
  return event;
}

const loadStyle = () => emitEvent('map', 'onDidFinishLoadingStyle');

beforeEach(() => jest.clearAllMocks());

test('a long press reports latitude and longitude in their places', async () => {
  const onLongPress = jest.fn();
  renderMap({ onLongPress });
  await emitEvent('map', 'onLongPress', { lngLat: [-110, 45] });
  expect(onLongPress).toHaveBeenCalledWith(CENTER);
});

test('a camera move waits for the map to load', async () => {
  const ref = createRef<MapHandle>();
  renderMap({ ref });
  ref.current!.moveCamera({ center: CENTER }, MOVE_OPTIONS);
  expect(mockSetStop).not.toHaveBeenCalled();
  await loadStyle();
  expect(mockSetStop.mock.calls).toStrictEqual([
    [{ center: [-110, 45], padding: MOVE_OPTIONS.padding, duration: 0, easing: 'ease' }],
  ]);
});

test('a later move before the load keeps the zoom of an earlier one', async () => {
  const ref = createRef<MapHandle>();
  renderMap({ ref });
  ref.current!.moveCamera({ zoom: 14 }, MOVE_OPTIONS);
  ref.current!.moveCamera({ center: CENTER }, MOVE_OPTIONS);
  await loadStyle();
  expect(mockSetStop.mock.calls).toMatchObject([[{ center: [-110, 45], zoom: 14 }]]);
});

test('a layer is inserted below the anchor of its tier', async () => {
  const layers = [{ id: 'line', type: 'line' as const }];
  renderMap({ children: <MapOverlay id="route" {...EMPTY_OVERLAY} layers={layers} /> });
  await loadStyle();
  expect(screen.getByTestId('line').props.beforeId).toBe('shape-anchor');
});

test('the first viewport reported is that of the loaded map', async () => {
  const onViewportChange = jest.fn();
  renderMap({ onViewportChange });
  await emitEvent('map', 'onRegionDidChange', { ...mockViewState, center: [0, 0] });
  await loadStyle();
  expect(onViewportChange.mock.calls).toEqual([
    [{ center: CENTER, zoom: 12, bearingDeg: 0, bounds: mockViewState.bounds }],
  ]);
});

test.each([
  [{ userInteraction: true, animated: false }, 1],
  [{ userInteraction: true, animated: true }, 0],
  [{ userInteraction: false, animated: false }, 0],
])('the camera change %p counts as %p pans', async (nativeEvent, panCount) => {
  const onUserPan = jest.fn();
  renderMap({ onUserPan });
  await emitEvent('map', 'onRegionWillChange', nativeEvent);
  expect(onUserPan).toHaveBeenCalledTimes(panCount);
});

test('overlays are added in tree order after each style load', async () => {
  renderMap({
    children: ['route', 'position'].map(id => <MapOverlay key={id} id={id} {...EMPTY_OVERLAY} />),
  });
  await loadStyle();
  await loadStyle();
  expect(mockOnSourceMount.mock.calls.flat()).toEqual(['route', 'position', 'route', 'position']);
});

test('a press on a feature does not reach the map', async () => {
  const onFeaturePress = jest.fn();
  renderMap({
    children: <MapOverlay id="points" {...EMPTY_OVERLAY} onFeaturePress={onFeaturePress} />,
  });
  await loadStyle();
  const event = await emitEvent('points', 'onPress', {
    lngLat: [-110, 45],
    features: [{ properties: { id: 'a' } }],
  });
  expect(onFeaturePress).toHaveBeenCalledWith({ id: 'a' }, CENTER);
  expect(event.stopPropagation).toHaveBeenCalled();
});

test('a dragged marker reports where it was dropped', async () => {
  const onDragEnd = jest.fn();
  renderMap({
    children: (
      <MapMarker id="waypoint" coordinate={CENTER} onDragEnd={onDragEnd}>
        <View />
      </MapMarker>
    ),
  });
  await loadStyle();
  await emitEvent('waypoint', 'onDragEnd', { lngLat: [-109, 44] });
  expect(onDragEnd).toHaveBeenCalledWith({ lat: 44, lon: -109 });
});
