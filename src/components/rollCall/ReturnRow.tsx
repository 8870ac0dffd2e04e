import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getRollCallStatus } from '../../domain/buddies/rollCall';
import { useAppStore } from '../../hooks/useAppStore';
import { useMembers } from '../../hooks/useBuddies';
import { useServerNowMs } from '../../hooks/useServerNowMs';
import { useIsSharing } from '../../hooks/useSharingStatus';
import { formatDeadline } from '../../utils/formatDeadline';
import { SECOND_MS } from '../../utils/formatTime';
import { preventLineBreaks } from '../../utils/lineBreaks';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { ActionRow } from './ActionRow';
import { DeadlineSheet } from './DeadlineSheet';
import { describeReturn } from './describeReturn';

export function ReturnRow(): ReactElement {
  const { t } = useTranslation();
  const ownReturn = useAppStore('ownReturn', state => state);
  const { deadlineMs, groupId, queuedChange } = ownReturn;
  const otherGroup = useAppStore('groups', ({ groups, activeGroupId }) =>
    groups.find(({ id }) => id === groupId && id !== activeGroupId),
  );
  const ownId = useAppStore('account', state => state.user?.id);
  const ownMember = useMembers().find(({ userId }) => userId === ownId);
  const setHidden = useAppStore('sharing', state => state.setHidden);
  const isSharing = useIsSharing();
  const nowMs = useServerNowMs(15 * SECOND_MS);
  const [modal, setModal] = useState<'deadline' | 'stopSharing' | null>(null);

  const isOut = queuedChange
    ? queuedChange.type === 'checkOut'
    : deadlineMs === null && !!ownMember && getRollCallStatus(ownMember, nowMs) === 'out';
  const outTitleKey = queuedChange ? 'rollCall.checkOutPending' : 'rollCall.checkedOut';
  const titleWithoutDeadline = t(isOut ? outTitleKey : 'rollCall.set');
  const details = [
    describeReturn(t, ownReturn, nowMs) ??
      t(isOut ? 'rollCall.checkedOutHint' : 'rollCall.setHint'),
    otherGroup && t('rollCall.inGroup', { name: otherGroup.name }),
  ];

  function checkOut(): void {
    ownReturn.checkOut();
    setModal(isSharing ? 'stopSharing' : null);
  }

  function stopSharing(): void {
    setHidden(true);
    setModal(null);
  }

  return (
    <>
      <ActionRow
        icon={queuedChange ? 'cloud-off-outline' : 'timer-outline'}
        isWarning={queuedChange !== null || (deadlineMs !== null && deadlineMs <= nowMs)}
        title={
          deadlineMs === null
            ? titleWithoutDeadline
            : t('rollCall.backBy', { time: preventLineBreaks(formatDeadline(deadlineMs, nowMs)) })
        }
        subtitle={details.filter(Boolean).join(' ')}
        onPress={() => setModal('deadline')}
        action={isOut ? undefined : { label: t('rollCall.checkOut'), onPress: checkOut }}
      />
      {modal === 'deadline' && <DeadlineSheet onClose={() => setModal(null)} />}
      {modal === 'stopSharing' && (
        <ConfirmDialog
          title={t('rollCall.stopSharing.title')}
          message={t('rollCall.stopSharing.message')}
          confirmLabel={t('rollCall.stopSharing.confirm')}
          cancelLabel={t('rollCall.stopSharing.cancel')}
          onConfirm={stopSharing}
          onCancel={() => setModal(null)}
        />
      )}
    </>
  );
}
