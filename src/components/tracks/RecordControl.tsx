import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppStore } from '../../hooks/useAppStore';
import { useHasLocationPermission } from '../../hooks/useLocationStatus';
import { useStartRecording } from '../../hooks/useStartRecording';
import { MapControlButton } from '../map/MapControlButton';

export function RecordControl(): ReactElement {
  const { t } = useTranslation();
  const trackState = useAppStore('recording', state => state.track?.state);
  const setSelection = useAppStore('map', state => state.setSelection);
  const hasLocationPermission = useHasLocationPermission();
  const startRecording = useStartRecording();
  return trackState ? (
    <MapControlButton
      icon={trackState === 'recording' ? 'record-circle' : 'pause-circle'}
      iconColor="error"
      label={t('tracks.openRecording')}
      onPress={() => setSelection({ kind: 'recording' })}
    />
  ) : (
    <MapControlButton
      icon="record-circle-outline"
      label={t('tracks.record')}
      isDisabled={!hasLocationPermission}
      onPress={startRecording}
    />
  );
}
