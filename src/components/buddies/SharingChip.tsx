import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppStore } from '../../hooks/useAppStore';
import { useIsSharing, useSharingStatus } from '../../hooks/useSharingStatus';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { MapChip } from '../map/MapChip';

/** One tap hides. Showing asks first, so that a stray touch discloses nothing. */
export function SharingChip(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { setHidden, sharingGroupId } = useAppStore('sharing', state => state);
  const isSharing = useIsSharing();
  const text = t(`sharing.chips.${useSharingStatus()}`);
  const [isConfirming, setIsConfirming] = useState(false);

  function getAction(): { label: string; onPress(): void } {
    if (isSharing) {
      return { label: t('sharing.hide'), onPress: () => setHidden(true) };
    }
    return sharingGroupId === null
      ? {
          label: t('sharing.openBuddies'),
          onPress: () => navigation.navigate('Tabs', { screen: 'Buddies' }, { pop: true }),
        }
      : { label: t('sharing.show'), onPress: () => setIsConfirming(true) };
  }

  function showLocation(): void {
    setIsConfirming(false);
    setHidden(false);
  }

  const { label, onPress } = getAction();
  return (
    <>
      <MapChip
        icon={isSharing ? 'eye' : 'eye-off-outline'}
        iconColor={isSharing ? 'safetyStrong' : 'onSurfaceVariant'}
        text={text}
        label={t('sharing.chipLabel', { status: text, action: label })}
        onPress={onPress}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('sharing.showTitle')}
          message={t('sharing.showMessage')}
          confirmLabel={t('sharing.showConfirm')}
          onConfirm={showLocation}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
