import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppStore } from '../../hooks/useAppStore';
import { useWind } from '../../hooks/useWind';
import { IconButton } from '../common/IconButton';
import { MapCard, MapCardHeader } from '../map/MapCard';
import { WindDial } from './WindDial';

export function WindCard(): ReactElement {
  const { t } = useTranslation();
  const wind = useWind();
  const setWindDirection = useAppStore('wind', state => state.setWindDirection);
  const setSelection = useAppStore('map', state => state.setSelection);
  return (
    <MapCard>
      <MapCardHeader
        title={t('wind.title')}
        subtitle={
          wind
            ? t('wind.status', { direction: t(`wind.directions.${wind.direction}`), age: wind.age })
            : t('wind.prompt')
        }
        trailing={
          wind && (
            <IconButton
              icon="eraser"
              label={t('wind.clear')}
              onPress={() => setWindDirection(null)}
            />
          )
        }
        onClose={() => setSelection(null)}
      />
      <WindDial value={wind?.direction ?? null} onChange={setWindDirection} />
    </MapCard>
  );
}
