import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ToolTile, type ToolProps } from '../map/ToolTile';

export function SunAndMoonTool({ onClose }: ToolProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openSunAndMoon(): void {
    onClose();
    navigation.navigate('SunAndMoon');
  }

  return <ToolTile icon="weather-sunset" label={t('light.title')} onPress={openSunAndMoon} />;
}
