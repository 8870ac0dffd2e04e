import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppStore } from '../../hooks/useAppStore';
import { useElapsedTime } from '../../hooks/useElapsedTime';
import { useFormatters } from '../../hooks/useFormatters';
import { MapChip } from '../map/MapChip';

function RunningChip(): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const distanceM = useAppStore('recording', state => state.line.lengthM);
  const setSelection = useAppStore('map', state => state.setSelection);
  const status = `${useElapsedTime()} · ${formatDistance(distanceM)}`;
  return (
    <MapChip
      icon="record"
      iconColor="error"
      text={status}
      label={t('tracks.recordingStatus', { status })}
      onPress={() => setSelection({ kind: 'recording' })}
    />
  );
}

export function RecordingChip(): ReactElement | null {
  return useAppStore('recording', state => state.track?.state === 'recording') ? (
    <RunningChip />
  ) : null;
}
