import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppStore } from '../../hooks/useAppStore';
import { COORDINATE_FORMATS, formatCoordinates } from '../../utils/formatCoordinates';
import { ChoiceRow } from '../common/ChoiceRow';
import { Section } from '../common/Section';
import { NorthReferenceRow } from '../compass/NorthReferenceRow';

const EXAMPLE_COORDINATE = { lat: 44.96, lon: -89.63 };

export function DisplaySection(): ReactElement {
  const { t } = useTranslation();
  const { units, coordFormat, theme, nightMode } = useAppStore('settings', state => state.settings);
  const updateSettings = useAppStore('settings', state => state.updateSettings);
  const visibleTheme = nightMode ? 'night' : theme;
  return (
    <Section title={t('settings.sections.display')}>
      <ChoiceRow
        icon="theme-light-dark"
        label={t('settings.theme.title')}
        description={t(`settings.theme.descriptions.${visibleTheme}`)}
        options={['system', 'light', 'dark', 'night']}
        value={visibleTheme}
        getOptionLabel={option => t(`settings.theme.options.${option}`)}
        onChange={option =>
          updateSettings(
            option === 'night' ? { nightMode: true } : { nightMode: false, theme: option },
          )
        }
      />
      <ChoiceRow
        icon="ruler"
        label={t('settings.units.title')}
        description={t(`settings.units.descriptions.${units}`)}
        options={['imperial', 'metric']}
        value={units}
        getOptionLabel={option => t(`settings.units.options.${option}`)}
        onChange={option => updateSettings({ units: option })}
      />
      <ChoiceRow
        icon="web"
        label={t('settings.coordFormat.title')}
        description={t('settings.coordFormat.description', {
          example: formatCoordinates(EXAMPLE_COORDINATE, coordFormat),
        })}
        options={COORDINATE_FORMATS}
        value={coordFormat}
        getOptionLabel={option => t(`settings.coordFormat.options.${option}`)}
        onChange={option => updateSettings({ coordFormat: option })}
      />
      <NorthReferenceRow />
    </Section>
  );
}
