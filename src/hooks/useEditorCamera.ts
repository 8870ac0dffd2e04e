import { useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';
import { useWindowDimensions } from 'react-native';
import { fitEditorCamera } from '../domain/editorFraming';
import type { MapCamera, MapViewport } from '../domain/mapCamera';
import type { MapHandle, MapViewProps } from '../interfaces/MapRenderer';
import { isInsideBox } from '../utils/boundingBox';
import type { Coordinate } from '../utils/geodesy';
import { unprojectOffset } from '../utils/mercator';
import { useStores } from './useAppStore';
import { getPaddingOffset, JUMP_OPTIONS, useMapLayout, type MapLayout } from './useMapLayout';

interface EditorCamera extends Pick<MapLayout, 'padding' | 'setPadding'> {
  mapProps: Pick<MapViewProps, 'initialCamera' | 'onUserPan' | 'onViewportChange'> & {
    ref: RefObject<MapHandle | null>;
    onSizeChange: MapLayout['setSize'];
  };
  viewport: MapViewport | null;
  /** The ground in the middle of the map's uncovered part. */
  center: Coordinate;
  centerOn(coordinate: Coordinate): void;
}

/** What each change of layout brings into view. */
interface FramingSubject {
  coordinates: readonly Coordinate[];
  maxZoom: number;
}

/**
 * Keeps the drawing clear of the card when an editor opens and when the map is resized. From an edit,
 * a selection or a pan until the next resize the camera is the user's, so the map never moves
 * between two taps. `vertices` and `selection` must keep their identity in between.
 */
export function useEditorCamera(vertices: readonly Coordinate[], selection: unknown): EditorCamera {
  const { map } = useStores();
  const mapRef = useRef<MapHandle>(null);
  const [initialCamera] = useState<MapCamera>(map.getState().camera);
  const [viewport, setViewport] = useState<MapViewport | null>(null);
  const { size, padding, uncoveredArea, setSize, setPadding } = useMapLayout();
  const camera = viewport ?? initialCamera;
  const center = unprojectOffset(camera, getPaddingOffset(padding));
  const subject = useRef<FramingSubject | null>(null);
  // The window is resized before the map, so `viewport` is still the one that the user saw.
  const { width: windowWidth } = useWindowDimensions();

  const captureSubject = useEffectEvent(() => {
    const visibleVertices = viewport
      ? vertices.filter(vertex => isInsideBox(vertex, viewport.bounds))
      : vertices;
    subject.current ??= {
      coordinates: visibleVertices.length > 0 ? visibleVertices : [center],
      maxZoom: camera.zoom,
    };
  });

  useEffect(() => {
    subject.current = null;
  }, [selection, vertices]);

  useEffect(() => captureSubject(), [windowWidth]);

  useEffect(() => {
    const target =
      subject.current &&
      fitEditorCamera(subject.current.coordinates, subject.current.maxZoom, size, uncoveredArea);
    if (target) {
      mapRef.current?.moveCamera(target, JUMP_OPTIONS);
    }
  }, [size, uncoveredArea]);

  return {
    mapProps: {
      ref: mapRef,
      initialCamera,
      onUserPan() {
        subject.current = null;
      },
      onSizeChange: setSize,
      onViewportChange: setViewport,
    },
    viewport,
    center,
    padding,
    setPadding,
    centerOn(coordinate) {
      subject.current = null;
      const { x, y } = getPaddingOffset(padding);
      const viewCenter = unprojectOffset({ ...camera, center: coordinate }, { x: -x, y: -y });
      mapRef.current?.moveCamera({ center: viewCenter }, JUMP_OPTIONS);
    },
  };
}
