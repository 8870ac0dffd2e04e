import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppStore } from '../../hooks/useAppStore';
import { MapControlButton } from './MapControlButton';

export function NightModeControl(): ReactElement {
  const { t } = useTranslation();
  const nightMode = useAppStore('settings', state => state.settings.nightMode);
  const updateSettings = useAppStore('settings', state => state.updateSettings);
  return (
    <MapControlButton
      icon={nightMode ? 'white-balance-sunny' : 'weather-night'}
      label={t(nightMode ? 'map.leaveNightMode' : 'map.nightMode')}
      onPress={() => updateSettings({ nightMode: !nightMode })}
    />
  );
}
