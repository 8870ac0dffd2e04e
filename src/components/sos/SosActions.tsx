import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { findPayload } from '../../domain/buddies/outbox';
import { findReceipt, type SosAlert } from '../../domain/buddies/sosAlert';
import { useAppStore, useStores } from '../../hooks/useAppStore';
import { useEmergencyLinks } from '../../hooks/useEmergencyLinks';
import { useStartNavigation } from '../../hooks/useStartNavigation';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { Row } from '../common/Stack';
import { describeReceipts } from './describeReceipts';

/** What a buddy can do about an SOS. None of it meets the paywall. */
export function SosActions({ alert }: { alert: SosAlert }): ReactElement {
  const { t } = useTranslation();
  const { alerts, navigation } = useStores();
  const { call911 } = useEmergencyLinks();
  const { canNavigate, startNavigation } = useStartNavigation();
  const ownId = useAppStore('account', state => state.user?.id);
  const isLeader = useAppStore('groups', state =>
    state.groups.some(({ id, ownerId }) => id === alert.groupId && ownerId === ownId),
  );
  const queuedReply = useAppStore(
    'outbox',
    state => findPayload(state.entries, 'sosReceipt', alert.id)?.isOnTheWay ?? null,
  );
  const isResolving = useAppStore(
    'outbox',
    state => findPayload(state.entries, 'sosResolution', alert.id) !== undefined,
  );
  const [isConfirming, setIsConfirming] = useState(false);
  const { resolveAlert, setOnTheWay } = alerts.getState();
  const { displayName: name, position, userId } = alert;
  const isOnTheWay = queuedReply ?? findReceipt(alert, ownId)?.isOnTheWay;

  function reportOnTheWay(): void {
    setOnTheWay(alert, true);
    if (canNavigate && position) {
      startNavigation({ type: 'sos', id: userId, name, position });
    }
  }

  function withdrawResponse(): void {
    setOnTheWay(alert, false);
    navigation.getState().endNavigationTo('sos', userId);
  }

  function confirmResolution(): void {
    setIsConfirming(false);
    resolveAlert(alert);
  }

  return (
    <>
      <AppText variant="label" color="onSurfaceVariant">
        {isResolving
          ? t('sos.cancellationPending')
          : queuedReply === null
            ? describeReceipts(t, alert, ownId)
            : t('sos.replyPending')}
      </AppText>
      <Row>
        <Button
          isFlexible
          variant="safety"
          icon="near-me"
          label={t(isOnTheWay ? 'common.navigate' : 'sos.onMyWay')}
          onPress={reportOnTheWay}
        />
        <Button variant="outlined" icon="phone" label={t('sos.call911')} onPress={call911} />
      </Row>
      {(isOnTheWay || isLeader) && (
        <Row>
          {isOnTheWay && (
            <Button
              isFlexible
              variant="text"
              label={t('sos.notComing')}
              onPress={withdrawResponse}
            />
          )}
          {isLeader && (
            <Button
              isFlexible
              variant="text"
              label={t('sos.resolve.action')}
              isDisabled={isResolving}
              onPress={() => setIsConfirming(true)}
            />
          )}
        </Row>
      )}
      {isConfirming && (
        <ConfirmDialog
          title={t('sos.resolve.title', { name })}
          message={t('sos.resolve.message')}
          confirmLabel={t('sos.resolve.confirm')}
          onConfirm={confirmResolution}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
