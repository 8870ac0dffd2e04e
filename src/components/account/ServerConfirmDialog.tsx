import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServerAction } from '../../hooks/useServerAction';
import { Button } from '../common/Button';
import { Dialog } from '../common/Dialog';
import { ErrorBanner } from './ErrorBanner';

interface Props {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm(): Promise<void>;
  onClose(): void;
}

/** Confirms a destructive request, and stays open with the reason if it fails. */
export function ServerConfirmDialog({
  title,
  message,
  confirmLabel,
  onConfirm,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { isRunning, errorMessage, runAction } = useServerAction();
  return (
    <Dialog
      title={title}
      message={message}
      onClose={onClose}
      buttons={
        <>
          <Button isFlexible variant="outlined" label={t('common.cancel')} onPress={onClose} />
          <Button
            isFlexible
            variant="danger"
            label={confirmLabel}
            isLoading={isRunning}
            onPress={() => runAction(() => onConfirm().then(onClose))}
          />
        </>
      }
    >
      <ErrorBanner message={errorMessage} />
    </Dialog>
  );
}
