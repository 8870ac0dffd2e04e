import type { LayerSpecification, StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { FeatureCollection } from 'geojson';
import type { ComponentType, ReactElement, ReactNode, Ref } from 'react';
import type { CameraTarget, MapCamera, MapViewport } from '../domain/mapCamera';
import type { Coordinate } from '../utils/geodesy';

export interface EdgePadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface MapHandle {
  moveCamera(target: CameraTarget, options: { padding: EdgePadding; durationMs: number }): void;
}

export interface MapViewProps {
  ref?: Ref<MapHandle>;
  mapStyle: StyleSpecification;
  initialCamera: MapCamera;
  /** Whether a twist rotates the map; true by default. */
  isRotationEnabled?: boolean;
  /** Not called when an overlay's `onFeaturePress` takes the press. */
  onPress?(coordinate: Coordinate): void;
  onLongPress?(coordinate: Coordinate): void;
  onUserPan?(): void;
  /** Called when the camera comes to rest. */
  onViewportChange?(viewport: MapViewport): void;
  children?: ReactNode;
}

type WithoutSource<Layer> = Layer extends { source: string } ? Omit<Layer, 'source'> : never;
export type OverlayLayer = WithoutSource<LayerSpecification>;

/**
 * Layers draw by tier (see `styles/map/overlayTiers.ts`), and within a tier in mount order: mount
 * each overlay once, with an empty collection when it has nothing to show.
 */
export interface MapOverlayProps {
  id: string;
  /** Serialized at each change of identity: memoize it. */
  data: FeatureCollection;
  layers: OverlayLayer[];
  onFeaturePress?(properties: Record<string, unknown>, coordinate: Coordinate): void;
}

/** A view centered on a coordinate. Android draws it once, as a bitmap: change `key` when its content changes. */
export interface MapMarkerProps {
  id: string;
  coordinate: Coordinate;
  onPress?(): void;
  onDragEnd?(coordinate: Coordinate): void;
  children: ReactElement;
}

export interface MapRenderer {
  MapView: ComponentType<MapViewProps>;
  MapOverlay: ComponentType<MapOverlayProps>;
  MapMarker: ComponentType<MapMarkerProps>;
}
