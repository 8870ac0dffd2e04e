import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppStore } from '../../hooks/useAppStore';
import { MapControlButton } from './MapControlButton';

export function ToolsControl(): ReactElement {
  const { t } = useTranslation();
  const setModalName = useAppStore('map', state => state.setModalName);
  return (
    <MapControlButton
      icon="toolbox-outline"
      label={t('map.tools')}
      onPress={() => setModalName('tools')}
    />
  );
}
