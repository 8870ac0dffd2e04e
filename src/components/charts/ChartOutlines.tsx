import { useMemo, type ReactElement } from 'react';
import { useAppStore } from '../../hooks/useAppStore';
import { useTheme } from '../../hooks/useTheme';
import { getBoxCenter, getBoxCorners } from '../../utils/boundingBox';
import {
  createFeatureCollection,
  createPointFeature,
  createPolygonFeature,
} from '../../utils/geoJson';
import { MapOverlay } from '../map/MapOverlay';
import { createCasedLineLayers, createLabelLayer } from '../map/overlayLayers';

/** A region is outlined below this tile zoom, and wherever the map is too far out for its tiles. */
const CLOSE_TILE_ZOOM = 12;

export function ChartOutlines({ tileZoom }: { tileZoom: number }): ReactElement {
  const regions = useAppStore('charts', state => state.regions);
  const colors = useTheme().mapColors;
  const layers = useMemo(
    () => [
      ...createCasedLineLayers({
        id: 'charts',
        color: colors.route,
        colors,
        widthPx: 1.5,
        filter: ['==', ['geometry-type'], 'Polygon'],
      }),
      createLabelLayer({ id: 'charts-label', colors, offsetEm: 0.5, filter: ['has', 'label'] }),
    ],
    [colors],
  );
  const data = useMemo(
    () =>
      createFeatureCollection(
        regions
          .filter(
            ({ bytes, minZoom }) => bytes > 0 && tileZoom < Math.max(CLOSE_TILE_ZOOM, minZoom),
          )
          .flatMap(({ bbox, name }) => [
            createPolygonFeature(getBoxCorners(bbox)),
            createPointFeature({ lat: bbox[1], lon: getBoxCenter(bbox).lon }, { label: name }),
          ]),
      ),
    [regions, tileZoom],
  );
  return <MapOverlay id="charts" data={data} layers={layers} />;
}
