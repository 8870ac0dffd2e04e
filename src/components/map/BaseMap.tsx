import { useMemo, type ReactElement } from 'react';
import type { BaseLayer } from '../../domain/settings';
import { useAppStore } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../hooks/useTheme';
import { useVisibleBaseLayer } from '../../hooks/useVisibleBaseLayer';
import type { MapViewProps } from '../../interfaces/MapRenderer';
import { createMapStyle } from '../../styles/map/createMapStyle';

interface Props extends Omit<MapViewProps, 'mapStyle'> {
  /** Replaces the layer that the user chose. */
  baseLayer?: BaseLayer;
}

/** Fills its parent. Its children are overlays and markers. */
export function BaseMap({ baseLayer: layerOverride, ...mapProps }: Props): ReactElement {
  const { config, mapRenderer } = useServices();
  const visibleLayer = useVisibleBaseLayer();
  const baseLayer = layerOverride ?? visibleLayer;
  const themeName = useTheme().name;
  const isOnline = useAppStore('device', state => state.isOnline);
  const mapStyle = useMemo(
    () =>
      createMapStyle({
        baseLayer,
        themeName,
        isOnline,
        tileSources: config.tileSources,
        chartSources: [],
        isViewDownloaded: false,
      }),
    [baseLayer, config, isOnline, themeName],
  );
  return <mapRenderer.MapView {...mapProps} mapStyle={mapStyle} />;
}
