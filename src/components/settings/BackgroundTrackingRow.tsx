import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppStore } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import { LinkRow } from '../common/LinkRow';
import { SwitchRow } from '../common/SwitchRow';

export function BackgroundTrackingRow(): ReactElement {
  const { t } = useTranslation();
  const { permissions } = useServices();
  const isEnabled = useAppStore('settings', state => state.settings.backgroundTracking);
  const updateSettings = useAppStore('settings', state => state.updateSettings);
  const isDenied = useAppStore(
    'permissions',
    state => state.statuses?.backgroundLocation === 'denied',
  );
  return (
    <>
      <SwitchRow
        icon="map-marker-path"
        title={t('background.setting.title')}
        subtitle={t(isEnabled ? 'background.setting.on' : 'background.setting.off')}
        value={isEnabled}
        onChange={backgroundTracking => updateSettings({ backgroundTracking })}
      />
      {isEnabled && isDenied && (
        <LinkRow
          icon="alert-outline"
          title={t('background.setting.permissionTitle')}
          subtitle={t('background.setting.permissionMessage')}
          onPress={() => void permissions.openSystemSettings()}
        />
      )}
    </>
  );
}
