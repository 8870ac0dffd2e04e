import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppStore } from '../../hooks/useAppStore';
import { useIsLive } from '../../hooks/useBuddies';
import { useSharingStatus } from '../../hooks/useSharingStatus';
import { ConfirmDialog } from '../common/ConfirmDialog';

export function SignOutDialog({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const signOut = useAppStore('account', state => state.signOut);
  const hasUnsentSos = useAppStore('sos', state => state.ownAlert !== null && !state.isDelivered);
  const hasDeadline = useAppStore('ownReturn', state => state.storedDeadlineMs !== null);
  const sharingStatus = useSharingStatus();
  const isLive = useIsLive();
  const shouldHide = sharingStatus !== 'hidden' && sharingStatus !== 'notSharing';
  const paragraphs = [
    t(hasUnsentSos ? 'account.signOut.unsentSosMessage' : 'account.signOut.message'),
    ...(shouldHide && !isLive ? [t('account.signOut.stillVisible')] : []),
    ...(hasDeadline ? [t('rollCall.signOutWarning')] : []),
  ];
  return (
    <ConfirmDialog
      isDestructive
      title={t(hasUnsentSos ? 'account.signOut.unsentSosTitle' : 'account.signOut.title')}
      message={paragraphs.join('\n\n')}
      confirmLabel={t('account.signOut.action')}
      onConfirm={() => signOut({ shouldHide })}
      onCancel={onClose}
    />
  );
}
