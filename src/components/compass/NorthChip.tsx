import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppStore } from '../../hooks/useAppStore';
import { roundBearing } from '../../utils/formatBearing';
import { MapChip } from '../map/MapChip';

/** Points north while the map is turned, and turns it back. */
export function NorthChip(): ReactElement | null {
  const { t } = useTranslation();
  const bearingDeg = useAppStore('map', state => roundBearing(state.camera.bearingDeg));
  const setHeadingUp = useAppStore('map', state => state.setHeadingUp);
  if (bearingDeg === 0) {
    return null;
  }
  return (
    <MapChip
      icon="navigation"
      iconColor="error"
      iconRotationDeg={-bearingDeg}
      text={t('compass.north')}
      label={t('compass.resetRotation')}
      onPress={() => setHeadingUp(false)}
    />
  );
}
