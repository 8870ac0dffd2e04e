import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppStore } from '../../hooks/useAppStore';
import { SwitchRow } from '../common/SwitchRow';

export function KeepAwakeRow(): ReactElement {
  const { t } = useTranslation();
  const keepAwake = useAppStore('settings', state => state.settings.keepAwake);
  const updateSettings = useAppStore('settings', state => state.updateSettings);
  const isSavingPower = useAppStore('settings', state => state.settings.powerSavingMode);
  const enabledKey = isSavingPower ? 'battery.saver.keepAwakePaused' : 'settings.keepAwake.on';
  return (
    <SwitchRow
      icon="cellphone-screenshot"
      title={t('settings.keepAwake.title')}
      subtitle={t(keepAwake ? enabledKey : 'settings.keepAwake.off')}
      value={keepAwake}
      onChange={value => updateSettings({ keepAwake: value })}
    />
  );
}
