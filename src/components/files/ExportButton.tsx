import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ItemReference } from '../../domain/item';
import { useAppStore } from '../../hooks/useAppStore';
import { IconButton } from '../common/IconButton';

export function ExportButton({ kind, id, name }: ItemReference & { name: string }): ReactElement {
  const { t } = useTranslation();
  const isExporting = useAppStore('fileExport', state => state.progress !== null);
  const exportItems = useAppStore('fileExport', state => state.exportItems);
  return (
    <IconButton
      isOutlined
      icon="file-export-outline"
      label={t('files.export.item')}
      isDisabled={isExporting}
      onPress={() => exportItems([{ kind, id }], name)}
    />
  );
}
