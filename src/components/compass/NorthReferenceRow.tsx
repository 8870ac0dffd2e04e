import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppStore } from '../../hooks/useAppStore';
import { ChoiceRow } from '../common/ChoiceRow';

export function NorthReferenceRow(): ReactElement {
  const { t } = useTranslation();
  const northReference = useAppStore('settings', state => state.settings.northReference);
  const updateSettings = useAppStore('settings', state => state.updateSettings);
  const declinationDeg = useAppStore('compass', state => Math.round(state.declinationDeg));
  return (
    <ChoiceRow
      icon="compass-outline"
      label={t('compass.northReference.title')}
      description={t(`compass.northReference.descriptions.${northReference}`, {
        declination: Math.abs(declinationDeg),
        side: t(declinationDeg < 0 ? 'compass.northReference.west' : 'compass.northReference.east'),
      })}
      options={['true', 'magnetic']}
      value={northReference}
      getOptionLabel={option => t(`compass.northReference.options.${option}`)}
      onChange={option => updateSettings({ northReference: option })}
    />
  );
}
