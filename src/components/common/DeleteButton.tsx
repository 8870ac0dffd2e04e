import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from './IconButton';

/** A card's delete button, with the confirmation that it opens. */
export function DeleteButton({
  renderDialog,
}: {
  renderDialog(onClose: () => void): ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <IconButton
        isOutlined
        icon="trash-can-outline"
        label={t('common.delete')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && renderDialog(() => setIsConfirming(false))}
    </>
  );
}
