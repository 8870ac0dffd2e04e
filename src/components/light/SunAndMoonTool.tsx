import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenPanel } from '../../hooks/useOpenPanel';
import { ToolTile, type ToolProps } from '../map/ToolTile';

export function SunAndMoonTool({ onClose }: ToolProps): ReactElement {
  const { t } = useTranslation();
  const openPanel = useOpenPanel();

  function openSunAndMoon(): void {
    onClose();
    openPanel('SunAndMoon');
  }

  return <ToolTile icon="weather-sunset" label={t('light.title')} onPress={openSunAndMoon} />;
}
