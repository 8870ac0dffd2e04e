import { useNavigationState } from '@react-navigation/native';
import { useEffect, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStores } from '../../hooks/useAppStore';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { useTheme } from '../../hooks/useTheme';
import { createFeatureCollection, createPointFeature } from '../../utils/geoJson';
import { MapOverlay } from '../map/MapOverlay';
import { createDiscLayers, createLabelLayer } from '../map/overlayLayers';

type PointFormParameters = ReactNavigation.RootParamList['PointForm'];

/** Marks the coordinate that the form for a new point opened with, for the map beside that form. */
export function DraftPointOverlay(): ReactElement {
  const { t } = useTranslation();
  const { map } = useStores();
  const colors = useTheme().mapColors;
  const isWideLayout = useIsWideLayout();
  const parameters = useNavigationState(
    ({ routes }) =>
      routes.find(({ name }) => name === 'PointForm')?.params as PointFormParameters | undefined,
  );
  const coordinate =
    isWideLayout && parameters && 'coordinate' in parameters ? parameters.coordinate : null;

  // The form narrows the map, which can push the coordinate out of view.
  useEffect(() => {
    if (coordinate && !map.getState().isFollowing) {
      map.getState().centerOn(coordinate);
    }
  }, [coordinate, map]);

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
