import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Area } from '../../domain/area';
import { useAppStore } from '../../hooks/useAppStore';
import { DeleteDialog } from '../common/DeleteDialog';

export function DeleteAreaDialog({ area, onClose }: { area: Area; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const deleteArea = useAppStore('areas', state => state.deleteArea);
  return (
    <DeleteDialog
      name={area.name}
      message={t('areas.deleteMessage')}
      onClose={onClose}
      onDelete={() => deleteArea(area.id)}
    />
  );
}
