import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Point } from '../../domain/point';
import { useAppStore } from '../../hooks/useAppStore';
import { DeleteDialog } from '../common/DeleteDialog';

interface Props {
  point: Point;
  onClose(): void;
}

export function DeletePointDialog({ point, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const deletePoint = useAppStore('points', state => state.deletePoint);
  return (
    <DeleteDialog
      name={point.name}
      message={t('points.deleteMessage')}
      onClose={onClose}
      onDelete={() => deletePoint(point.id)}
    />
  );
}
