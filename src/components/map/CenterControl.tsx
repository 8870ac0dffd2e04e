import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppStore, useStores } from '../../hooks/useAppStore';
import { MapControlButton } from './MapControlButton';

/** The first press follows the hunter; further presses switch between north up and heading up. */
export function CenterControl(): ReactElement {
  const { t } = useTranslation();
  const { compass, map } = useStores();
  const { rotateToHeading, setHeadingUp, startFollowing } = map.getState();
  const hasFix = useAppStore('location', state => state.fix !== null);
  const isFollowing = useAppStore('map', state => state.isFollowing);
  const isHeadingUp = useAppStore('map', state => state.isHeadingUp);

  function turnHeadingUp(): void {
    setHeadingUp(true);
    rotateToHeading(compass.getState().headingDeg);
  }

  if (!isFollowing || !hasFix) {
    return (
      <MapControlButton
        icon="crosshairs"
        label={t('map.centerOnMe')}
        isDisabled={!hasFix}
        onPress={startFollowing}
      />
    );
  }
  return isHeadingUp ? (
    <MapControlButton
      isActive
      icon="compass"
      label={t('compass.northUp')}
      onPress={() => setHeadingUp(false)}
    />
  ) : (
    <MapControlButton
      isActive
      icon="crosshairs-gps"
      label={t('compass.headingUp')}
      onPress={turnHeadingUp}
    />
  );
}
