import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { MapViewport } from '../../domain/mapCamera';
import { useAppStore } from '../../hooks/useAppStore';
import { useTheme } from '../../hooks/useTheme';
import { LABEL_FONT } from '../../styles/map/labelFont';
import { assignTier } from '../../styles/map/overlayTiers';
import { createFeatureCollection, createPointFeature } from '../../utils/geoJson';
import { fromWorldPoint } from '../../utils/mercator';
import { getTileRange, listTiles } from '../../utils/tileMath';
import { MapOverlay } from './MapOverlay';

/** The pattern's 128-pixel square is a tile of this many zoom levels above the map's. */
const SQUARE_ZOOM_OFFSET = 2;
/** Squares beyond each edge of the view, which a pan reveals before the camera reports. */
const MARGIN_SQUARE_COUNT = 3;
const NO_FEATURES = createFeatureCollection([]);

/** The text of the `not-downloaded` squares. Unlike a pattern, it stays upright when the map rotates. */
export function NotDownloadedOverlay({ viewport }: { viewport: MapViewport }): ReactElement {
  const { t } = useTranslation();
  const colors = useTheme().mapColors;
  const isOnline = useAppStore('device', state => state.isOnline);
  const squareZoom = Math.floor(viewport.zoom) + SQUARE_ZOOM_OFFSET;
  const { z, minX, maxX, minY, maxY } = getTileRange(viewport.bounds, squareZoom);
  const data = useMemo(() => {
    if (isOnline) {
      return NO_FEATURES;
    }
    const squareCount = 2 ** z;
    const squares = listTiles({
      z,
      minX: Math.max(0, minX - MARGIN_SQUARE_COUNT),
      maxX: Math.min(squareCount - 1, maxX + MARGIN_SQUARE_COUNT),
      minY: Math.max(0, minY - MARGIN_SQUARE_COUNT),
      maxY: Math.min(squareCount - 1, maxY + MARGIN_SQUARE_COUNT),
    });
    return createFeatureCollection(
      squares.map(({ x, y }) =>
        createPointFeature(
          fromWorldPoint({ x: (x + 0.5) / squareCount, y: (y + 0.5) / squareCount }),
        ),
      ),
    );
  }, [isOnline, maxX, maxY, minX, minY, z]);
  const layers = useMemo(
    () => [
      assignTier('underlay', {
        id: 'not-downloaded-text',
        type: 'symbol',
        layout: {
          'text-field': t('mapLabels.notDownloaded'),
          'text-font': [LABEL_FONT],
          'text-size': 12,
          'text-ignore-placement': true,
        },
        // Without the halo, antialiasing keeps the thin strokes below the color's contrast.
        paint: {
          'text-color': colors.missingTileLabel,
          'text-halo-color': colors.missingTileLabel,
          'text-halo-width': 0.2,
        },
      }),
    ],
    [colors, t],
  );
  return <MapOverlay id="not-downloaded-text" data={data} layers={layers} />;
}
