import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppStore } from '../../hooks/useAppStore';
import { useMarkHere } from '../../hooks/useMarkHere';
import { RecordControl } from '../tracks/RecordControl';
import { LayerControl } from './LayerControl';
import { MapControlButton } from './MapControlButton';
import { ToolsSheet } from './ToolsSheet';

export function MainMapControls(): ReactElement {
  const { t } = useTranslation();
  const [isToolsSheetOpen, setIsToolsSheetOpen] = useState(false);
  const { canMarkHere, markHere } = useMarkHere();
  const hasFix = useAppStore('location', state => state.fix !== null);
  const isFollowing = useAppStore('map', state => state.isFollowing) && hasFix;
  const startFollowing = useAppStore('map', state => state.startFollowing);
  return (
    <>
      <LayerControl />
      <MapControlButton
        icon="toolbox-outline"
        label={t('map.tools')}
        onPress={() => setIsToolsSheetOpen(true)}
      />
      <MapControlButton
        icon="map-marker-plus-outline"
        label={t('points.markHere')}
        isDisabled={!canMarkHere}
        onPress={markHere}
      />
      <RecordControl />
      <MapControlButton
        icon={isFollowing ? 'crosshairs-gps' : 'crosshairs'}
        label={t('map.centerOnMe')}
        isActive={isFollowing}
        isDisabled={!hasFix}
        onPress={startFollowing}
      />
      {isToolsSheetOpen && <ToolsSheet onClose={() => setIsToolsSheetOpen(false)} />}
    </>
  );
}
