import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppStore } from '../../hooks/useAppStore';
import { MapControlButton } from './MapControlButton';

export function LayerControl(): ReactElement {
  const { t } = useTranslation();
  const setModalName = useAppStore('map', state => state.setModalName);
  return (
    <MapControlButton
      icon="layers-outline"
      label={t('map.layers')}
      onPress={() => setModalName('layers')}
    />
  );
}
