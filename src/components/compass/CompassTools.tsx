import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ToolTile, type ToolProps } from '../map/ToolTile';
import { RangeRingsTool } from './RangeRingsTool';

export function CompassTools({ onClose }: ToolProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openProjection(): void {
    onClose();
    navigation.navigate('ProjectPoint');
  }

  return (
    <>
      <ToolTile
        icon="ray-start-arrow"
        label={t('compass.projection.title')}
        onPress={openProjection}
      />
      <RangeRingsTool onClose={onClose} />
    </>
  );
}
