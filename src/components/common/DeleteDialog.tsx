import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from './ConfirmDialog';

interface Props {
  name: string;
  message: string;
  onDelete(): void;
  /** Called on either answer. */
  onClose(): void;
}

export function DeleteDialog({ name, message, onDelete, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      isDestructive
      title={t('common.deleteTitle', { name })}
      message={message}
      confirmLabel={t('common.delete')}
      onCancel={onClose}
      onConfirm={() => {
        onClose();
        onDelete();
      }}
    />
  );
}
