import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppStore } from '../../hooks/useAppStore';
import { ConfirmDialog } from '../common/ConfirmDialog';

export interface SosHandlers {
  onHold(): void;
  onTap(): void;
}

/**
 * A hold sends at once. A plain tap, which is all that a screen reader can do, asks first. The
 * caller renders `sosDialog`, so that it stays open when a rotation remounts the button.
 */
export function useSosTrigger(onSent?: () => void): {
  sosHandlers: SosHandlers;
  sosDialog: ReactNode;
} {
  const { t } = useTranslation();
  const sendSos = useAppStore('sos', state => state.sendSos);
  const [isConfirming, setIsConfirming] = useState(false);

  function raiseSos(): void {
    setIsConfirming(false);
    sendSos();
    onSent?.();
  }

  return {
    sosHandlers: { onHold: raiseSos, onTap: () => setIsConfirming(true) },
    sosDialog: isConfirming && (
      <ConfirmDialog
        isDestructive
        title={t('sos.confirmation.title')}
        message={t('sos.confirmation.message')}
        confirmLabel={t('sos.confirmation.confirm')}
        onConfirm={raiseSos}
        onCancel={() => setIsConfirming(false)}
      />
    ),
  };
}
