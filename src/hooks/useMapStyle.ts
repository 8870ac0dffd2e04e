import type { StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import { useMemo } from 'react';
import { isViewDownloaded, selectDrawnRegions } from '../domain/chartCoverage';
import type { MapViewport } from '../domain/mapCamera';
import type { BaseLayer } from '../domain/settings';
import { getTileUrlTemplate } from '../offline/charts/tileStorage';
import { createMapStyle } from '../styles/map/createMapStyle';
import { useAppStore } from './useAppStore';
import { useServices } from './useServices';
import { useTheme } from './useTheme';

export function useMapStyle(baseLayer: BaseLayer, viewport: MapViewport): StyleSpecification {
  const { config, fileSystem } = useServices();
  const themeName = useTheme().name;
  const isOnline = useAppStore('device', state => state.isOnline);
  const allRegions = useAppStore('charts', state => state.regions);
  const regions = useMemo(() => selectDrawnRegions(allRegions, baseLayer), [allRegions, baseLayer]);
  const isDownloaded = isViewDownloaded(regions, viewport);

  return useMemo(
    () =>
      createMapStyle({
        baseLayer,
        themeName,
        isOnline,
        isViewDownloaded: isDownloaded,
        tileSources: config.tileSources,
        chartSources: regions.map(({ id, state, layer, bbox, minZoom, maxZoom }) => ({
          // A source remembers missing tiles, so each change of state makes a new one.
          id: `${id}-${state}`,
          urlTemplate: getTileUrlTemplate(fileSystem, layer),
          bbox,
          minZoom,
          maxZoom,
          isComplete: state === 'complete',
        })),
      }),
    [baseLayer, config, fileSystem, isDownloaded, isOnline, regions, themeName],
  );
}
