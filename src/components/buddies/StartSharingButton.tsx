import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppStore } from '../../hooks/useAppStore';
import { useHasLocationPermission } from '../../hooks/useLocationStatus';
import { useSubscriberGate } from '../../hooks/useSubscriberGate';
import { Button } from '../common/Button';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { LocationBanner } from '../map/LocationBanner';

interface Props {
  /** During an SOS, skips the paywall. */
  isEmergency?: boolean;
  variant?: 'primary' | 'outlined';
}

export function StartSharingButton({ isEmergency, variant }: Props): ReactElement {
  const { t } = useTranslation();
  const { hasSeenSafetyNotice, startSharing } = useAppStore('sharing', state => state);
  const hasPermission = useHasLocationPermission();
  const runAsSubscriber = useSubscriberGate();
  const [isNoticeOpen, setIsNoticeOpen] = useState(false);
  const start = hasSeenSafetyNotice ? startSharing : () => setIsNoticeOpen(true);
  return (
    <>
      {!hasPermission && <LocationBanner />}
      <Button
        variant={variant}
        icon="access-point"
        label={t('sharing.start')}
        isDisabled={!hasPermission}
        onPress={isEmergency ? start : () => runAsSubscriber(start)}
      />
      {isNoticeOpen && (
        <ConfirmDialog
          title={t('sharing.safetyNotice.title')}
          message={t('sharing.safetyNotice.message')}
          confirmLabel={t('sharing.safetyNotice.confirm')}
          onConfirm={startSharing}
          onCancel={() => setIsNoticeOpen(false)}
        />
      )}
    </>
  );
}
