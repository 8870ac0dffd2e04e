import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMapChromeLayout } from '../../hooks/useMapChromeLayout';
import { useMarkHere } from '../../hooks/useMarkHere';
import { RecordControl } from '../tracks/RecordControl';
import { CenterControl } from './CenterControl';
import { LayerControl } from './LayerControl';
import { MapControlButton } from './MapControlButton';
import { ToolsControl } from './ToolsControl';

export function MainMapControls(): ReactElement {
  const { t } = useTranslation();
  const { canMarkHere, markHere } = useMarkHere();
  const { hasMinimalControls } = useMapChromeLayout();
  if (hasMinimalControls) {
    return (
      <>
        <LayerControl />
        <CenterControl />
      </>
    );
  }
  return (
    <>
      <LayerControl />
      <ToolsControl />
      <MapControlButton
        icon="map-marker-plus-outline"
        label={t('points.markHere')}
        isDisabled={!canMarkHere}
        onPress={markHere}
      />
      <RecordControl />
      <CenterControl />
    </>
  );
}
