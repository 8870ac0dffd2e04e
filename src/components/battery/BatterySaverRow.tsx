import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppStore } from '../../hooks/useAppStore';
import { SwitchRow } from '../common/SwitchRow';

export function BatterySaverRow(): ReactElement {
  const { t } = useTranslation();
  const isEnabled = useAppStore('settings', state => state.settings.powerSavingMode);
  const updateSettings = useAppStore('settings', state => state.updateSettings);
  return (
    <SwitchRow
      icon="battery-heart-outline"
      title={t('battery.saver.title')}
      subtitle={t(isEnabled ? 'battery.saver.on' : 'battery.saver.off')}
      value={isEnabled}
      onChange={powerSavingMode => updateSettings({ powerSavingMode })}
    />
  );
}
