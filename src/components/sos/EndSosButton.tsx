import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { findPayload } from '../../domain/buddies/outbox';
import type { SosAlert } from '../../domain/buddies/sosAlert';
import { useAppStore } from '../../hooks/useAppStore';
import { Button } from '../common/Button';
import { ConfirmDialog } from '../common/ConfirmDialog';

export function EndSosButton({ alert }: { alert: SosAlert }): ReactElement {
  const { t } = useTranslation();
  const cancelSos = useAppStore('sos', state => state.cancelSos);
  const isPending = useAppStore(
    'outbox',
    state => findPayload(state.entries, 'sosResolution', alert.id) !== undefined,
  );
  const [isConfirming, setIsConfirming] = useState(false);

  function endSos(): void {
    setIsConfirming(false);
    cancelSos();
  }

  return (
    <>
      <Button
        variant="outlined"
        label={t(isPending ? 'sos.cancellationPending' : 'sos.cancel.action')}
        isLoading={isPending}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          title={t('sos.cancel.title')}
          message={t('sos.cancel.message')}
          confirmLabel={t('sos.cancel.confirm')}
          cancelLabel={t('sos.cancel.cancel')}
          onConfirm={endSos}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
