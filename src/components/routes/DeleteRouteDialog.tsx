import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStores } from '../../hooks/useAppStore';
import { DeleteDialog } from '../common/DeleteDialog';

export function DeleteRouteDialog({
  route,
  onClose,
}: {
  route: { id: string; name: string };
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation();
  const { deleteRoute } = useStores().routes.getState();
  return (
    <DeleteDialog
      name={route.name}
      message={t('routes.deleteMessage')}
      onDelete={() => deleteRoute(route.id)}
      onClose={onClose}
    />
  );
}
