import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type ToolProps, ToolTile } from '../map/ToolTile';

export function FileTools({ onClose }: ToolProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openScreen(name: 'Import' | 'Export'): void {
    onClose();
    navigation.navigate(name);
  }

  return (
    <>
      <ToolTile
        icon="file-import-outline"
        label={t('files.import.title')}
        onPress={() => openScreen('Import')}
      />
      <ToolTile
        icon="file-export-outline"
        label={t('files.export.title')}
        onPress={() => openScreen('Export')}
      />
    </>
  );
}
