import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenRouteBuilder } from '../../hooks/useOpenRouteBuilder';
import { ToolTile, type ToolProps } from '../map/ToolTile';

export function NewRouteTool({ onClose }: ToolProps): ReactElement {
  const { t } = useTranslation();
  const openRouteBuilder = useOpenRouteBuilder();

  function startRoute(): void {
    onClose();
    openRouteBuilder();
  }

  return <ToolTile icon="map-marker-path" label={t('routes.buildRoute')} onPress={startRoute} />;
}
