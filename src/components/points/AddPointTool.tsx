import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStores } from '../../hooks/useAppStore';
import { ToolTile, type ToolProps } from '../map/ToolTile';

/** The button that does what a long-press does, at the map's center. */
export function AddPointTool({ onClose }: ToolProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { map } = useStores();

  function addPoint(): void {
    onClose();
    navigation.navigate('PointForm', { coordinate: map.getState().camera.center });
  }

  return (
    <ToolTile icon="map-marker-plus-outline" label={t('points.addAtCenter')} onPress={addPoint} />
  );
}
