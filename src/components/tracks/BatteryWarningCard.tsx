import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStores } from '../../hooks/useAppStore';
import { preventOrphanWord } from '../../utils/lineBreaks';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { IconBadge } from '../common/IconBadge';
import { MapCard, MapCardHeader } from '../map/MapCard';

export function BatteryWarningCard(): ReactElement {
  const { t } = useTranslation();
  const { map, recording, settings } = useStores();

  function startRecording(): void {
    settings.getState().updateSettings({ hasSeenBatteryWarning: true });
    recording.getState().startRecording();
  }

  return (
    <MapCard
      actions={
        <Button
          icon="record-circle-outline"
          label={t('tracks.batteryConfirm')}
          onPress={startRecording}
        />
      }
    >
      <MapCardHeader
        leading={<IconBadge icon="battery-alert-variant-outline" />}
        title={preventOrphanWord(t('tracks.batteryTitle'))}
        onClose={() => map.getState().setSelection(null)}
      />
      <AppText variant="label" color="onSurfaceVariant">
        {t('tracks.batteryMessage')}
      </AppText>
    </MapCard>
  );
}
