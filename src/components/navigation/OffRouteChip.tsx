import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppStore } from '../../hooks/useAppStore';
import { useFormatters } from '../../hooks/useFormatters';
import { MapChip } from '../map/MapChip';

export function OffRouteChip(): ReactElement | null {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const distanceM = useAppStore('navigation', state => state.guidance?.offRouteDistanceM ?? null);
  if (distanceM === null) {
    return null;
  }
  return (
    <MapChip
      icon="map-marker-alert-outline"
      iconColor="error"
      text={t('navigation.offRoute', { distance: formatDistance(distanceM) })}
    />
  );
}
