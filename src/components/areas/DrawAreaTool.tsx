import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type ToolProps, ToolTile } from '../map/ToolTile';
import { AREA_ICON } from './areaIcon';

export function DrawAreaTool({ onClose }: ToolProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openEditor(): void {
    onClose();
    navigation.navigate('AreaEditor', {});
  }

  return <ToolTile icon={AREA_ICON} label={t('areas.draw')} onPress={openEditor} />;
}
