import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppStore, useStores } from '../../hooks/useAppStore';
import { useStandOrPosition } from '../../hooks/useStandOrPosition';
import { ToolTile, type ToolProps } from '../map/ToolTile';

/** The outer ring then spans most of a phone's width. */
const RING_ZOOM = 15.25;

export function RangeRingsTool({ onClose }: ToolProps): ReactElement {
  const { t } = useTranslation();
  const { location, map, settings } = useStores();
  const showRangeRings = useAppStore('settings', state => state.settings.showRangeRings);
  const center = useStandOrPosition(!showRangeRings);

  function toggleRangeRings(): void {
    const { camera, moveCamera, startFollowing } = map.getState();
    onClose();
    settings.getState().updateSettings({ showRangeRings: !showRangeRings });
    if (center && center === location.getState().fix) {
      startFollowing(RING_ZOOM);
    } else if (center) {
      const { lat, lon } = center;
      moveCamera({ center: { lat, lon }, zoom: Math.max(camera.zoom, RING_ZOOM) });
    }
  }

  return (
    <ToolTile
      icon="bullseye"
      label={t(showRangeRings ? 'compass.rangeRings.hide' : 'compass.rangeRings.show')}
      onPress={toggleRangeRings}
    />
  );
}
