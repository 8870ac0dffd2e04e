import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from '../../hooks/useTheme';
import type { Coordinate } from '../../utils/geodesy';
import { createFeatureCollection, createPointFeature } from '../../utils/geoJson';
import { MapOverlay } from '../map/MapOverlay';
import { createDiscLayers, createLabelLayer } from '../map/overlayLayers';

/** Marks the first and the last vertex of a saved track. */
export function TrackEndsOverlay({ line }: { line: readonly Coordinate[] }): ReactElement {
  const { t } = useTranslation();
  const colors = useTheme().mapColors;
  const data = useMemo(() => {
    const [start, end] = [line[0], line.at(-1)];
    return createFeatureCollection(
      start && end
        ? [
            createPointFeature(start, { label: t('mapLabels.trackStart') }),
            createPointFeature(end, { label: t('mapLabels.trackEnd') }),
          ]
        : [],
    );
  }, [line, t]);
  const layers = useMemo(
    () => [
      createLabelLayer({ id: 'track-ends-label', colors, offsetEm: 1.7, allowOverlap: true }),
      ...createDiscLayers({ id: 'track-ends', colors, color: colors.track, radiusPx: 5 }),
    ],
    [colors],
  );
  return <MapOverlay id="track-ends" data={data} layers={layers} />;
}
