import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppStore } from '../../hooks/useAppStore';
import { ToolTile, type ToolProps } from '../map/ToolTile';

export function CompassTools({ onClose }: ToolProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showRangeRings = useAppStore('settings', state => state.settings.showRangeRings);
  const updateSettings = useAppStore('settings', state => state.updateSettings);

  function openProjection(): void {
    onClose();
    navigation.navigate('ProjectPoint');
  }

  function toggleRangeRings(): void {
    onClose();
    updateSettings({ showRangeRings: !showRangeRings });
  }

  return (
    <>
      <ToolTile
        icon="ray-start-arrow"
        label={t('compass.projection.title')}
        onPress={openProjection}
      />
      <ToolTile
        icon="bullseye"
        label={t(showRangeRings ? 'compass.rangeRings.hide' : 'compass.rangeRings.show')}
        onPress={toggleRangeRings}
      />
    </>
  );
}
