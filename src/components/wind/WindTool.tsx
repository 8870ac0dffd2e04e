import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppStore } from '../../hooks/useAppStore';
import { ToolTile, type ToolProps } from '../map/ToolTile';

export function WindTool({ onClose }: ToolProps): ReactElement {
  const { t } = useTranslation();
  const setSelection = useAppStore('map', state => state.setSelection);

  function openWindCard(): void {
    onClose();
    setSelection({ kind: 'wind' });
  }

  return <ToolTile icon="weather-windy" label={t('wind.title')} onPress={openWindCard} />;
}
