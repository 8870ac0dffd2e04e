import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppStore } from '../../hooks/useAppStore';
import { useWind } from '../../hooks/useWind';
import { MapChip } from '../map/MapChip';

export function WindChip(): ReactElement | null {
  const { t } = useTranslation();
  const wind = useWind();
  const setSelection = useAppStore('map', state => state.setSelection);
  return (
    wind && (
      <MapChip
        icon="weather-windy"
        text={t('wind.chip', wind)}
        label={t('wind.status', {
          direction: t(`wind.directions.${wind.direction}`),
          age: wind.age,
        })}
        onPress={() => setSelection({ kind: 'wind' })}
      />
    )
  );
}
