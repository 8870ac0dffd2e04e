import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppStore } from '../../hooks/useAppStore';
import { useWind } from '../../hooks/useWind';
import { MapChip } from '../map/MapChip';

export function WindChip(): ReactElement | null {
  const { t } = useTranslation();
  const wind = useWind();
  const openWindCard = useAppStore('map', state => state.openWindCard);
  if (!wind) {
    return null;
  }
  const text = t('wind.chip', wind);
  const direction = t(`wind.directions.${wind.direction}`);
  return (
    <MapChip
      icon="weather-windy"
      text={text}
      label={`${text}. ${t('wind.status', { direction, age: wind.age })}`}
      onPress={openWindCard}
    />
  );
}
