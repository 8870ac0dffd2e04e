import { type ReactElement, useMemo } from 'react';
import { getAreaCenter } from '../../domain/area';
import { useAppStore } from '../../hooks/useAppStore';
import { useTheme } from '../../hooks/useTheme';
import { createFeatureCollection, createPointFeature } from '../../utils/geoJson';
import { MapOverlay } from '../map/MapOverlay';
import { createCenteredLabelLayer } from '../map/overlayLayers';
import { AreaShapes } from './AreaShapes';

const MIN_LABEL_ZOOM = 10;

export function AreasOverlay(): ReactElement {
  const areas = useAppStore('areas', state => state.areas);
  const setSelection = useAppStore('map', state => state.setSelection);
  const colors = useTheme().mapColors;
  const labels = useMemo(
    () =>
      createFeatureCollection(
        areas.map(area =>
          createPointFeature(getAreaCenter(area), { id: area.id, label: area.name }),
        ),
      ),
    [areas],
  );
  const labelLayers = useMemo(
    () => [
      {
        ...createCenteredLabelLayer({ id: 'area-labels', colors }),
        minzoom: MIN_LABEL_ZOOM,
      },
    ],
    [colors],
  );

  function selectArea({ id }: Record<string, unknown>): void {
    setSelection({ kind: 'area', id: String(id) });
  }

  return (
    <>
      <AreaShapes areas={areas} onOutlinePress={selectArea} />
      <MapOverlay id="area-labels" data={labels} layers={labelLayers} onFeaturePress={selectArea} />
    </>
  );
}
