import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppStore } from '../../hooks/useAppStore';
import { ToolTile, type ToolProps } from '../map/ToolTile';

export function WindTool({ onClose }: ToolProps): ReactElement {
  const { t } = useTranslation();
  const openWindCard = useAppStore('map', state => state.openWindCard);

  function handlePress(): void {
    onClose();
    openWindCard();
  }

  return <ToolTile icon="weather-windy" label={t('wind.title')} onPress={handlePress} />;
}
