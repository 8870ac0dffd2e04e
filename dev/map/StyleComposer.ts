import type { StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { GeoJSONSource, Map as MapLibreMap, MapMouseEvent } from 'maplibre-gl';
import { createContext } from 'react';
import type { MapOverlayProps } from '../../src/interfaces/MapRenderer';
import { insertOverlayLayers } from '../../src/styles/map/overlayTiers';

/** Half of the phone's 44-point hit box. */
const HIT_RADIUS_PX = 22;

/** Keeps a map's style equal to the base style with the mounted overlays inserted. */
export class StyleComposer {
  private readonly overlays = new Map<string, MapOverlayProps>();
  private isUpdateScheduled = false;
  private isRemoved = false;

  constructor(
    readonly map: MapLibreMap,
    private baseStyle: StyleSpecification,
  ) {
    map.on('remove', () => (this.isRemoved = true));
  }

  setBaseStyle(baseStyle: StyleSpecification): void {
    this.baseStyle = baseStyle;
    this.scheduleUpdate();
  }

  setOverlay(overlay: MapOverlayProps): void {
    const previous = this.overlays.get(overlay.id);
    this.overlays.set(overlay.id, overlay);
    if (previous?.layers !== overlay.layers) {
      this.scheduleUpdate();
    } else if (previous.data !== overlay.data) {
      void this.map.getSource<GeoJSONSource>(overlay.id)?.setData(overlay.data);
    }
  }

  removeOverlay(id: string): void {
    this.overlays.delete(id);
    this.scheduleUpdate();
  }

  /** Hands the press to the topmost pressable feature, and returns whether there was one. */
  dispatchPress({ point: { x, y }, lngLat }: MapMouseEvent): boolean {
    const feature = this.map
      .queryRenderedFeatures([
        [x - HIT_RADIUS_PX, y - HIT_RADIUS_PX],
        [x + HIT_RADIUS_PX, y + HIT_RADIUS_PX],
      ])
      .find(({ source }) => this.overlays.get(source)?.onFeaturePress);
    if (feature) {
      const coordinate = { lat: lngLat.lat, lon: lngLat.lng };
      this.overlays.get(feature.source)?.onFeaturePress?.(feature.properties, coordinate);
    }
    return feature !== undefined;
  }

  private scheduleUpdate(): void {
    if (this.isUpdateScheduled) {
      return;
    }
    this.isUpdateScheduled = true;
    queueMicrotask(() => {
      this.isUpdateScheduled = false;
      if (!this.isRemoved) {
        this.map.setStyle(this.composeStyle());
      }
    });
  }

  private composeStyle(): StyleSpecification {
    const sources = { ...this.baseStyle.sources };
    const overlays = [...this.overlays.values()];
    for (const { id, data } of overlays) {
      sources[id] = { type: 'geojson', data };
    }
    const layers = insertOverlayLayers(
      this.baseStyle.layers,
      overlays.flatMap(overlay => overlay.layers.map(layer => ({ ...layer, source: overlay.id }))),
    );
    return { ...this.baseStyle, sources, layers };
  }
}

export const StyleComposerContext = createContext<StyleComposer | null>(null);
