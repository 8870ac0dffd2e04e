import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppStore } from '../../hooks/useAppStore';
import { useTheme } from '../../hooks/useTheme';
import { createFeatureCollection, createPointFeature } from '../../utils/geoJson';
import { MapOverlay } from '../map/MapOverlay';
import { createDiscLayers, createLabelLayer } from '../map/overlayLayers';

/** Marks a new point for the map beside its form. */
export function DraftPointOverlay(): ReactElement {
  const { t } = useTranslation();
  const colors = useTheme().mapColors;
  const coordinate = useAppStore('map', state => state.draftCoordinate);
  const layers = useMemo(
    () => [
      createLabelLayer({ id: 'draft-point-label', colors, offsetEm: 1.6, allowOverlap: true }),
      ...createDiscLayers({ id: 'draft-point', colors, color: colors.route, radiusPx: 8 }),
    ],
    [colors],
  );
  const data = useMemo(
    () =>
      createFeatureCollection(
        coordinate ? [createPointFeature(coordinate, { label: t('points.form.addTitle') })] : [],
      ),
    [coordinate, t],
  );
  return <MapOverlay id="draft-point" data={data} layers={layers} />;
}
