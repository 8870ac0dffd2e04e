import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { findPayload } from '../../domain/buddies/outbox';
import type { SosAlert } from '../../domain/buddies/sosAlert';
import { useAppStore, useStores } from '../../hooks/useAppStore';
import { SPACING } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { Row } from '../common/Stack';
import { useIsCardCollapsed } from '../map/MapCardDetails';
import { describeReceipts } from './describeReceipts';
import { useSosResponse } from './useSosResponse';

/** The replies to a buddy's SOS, and its secondary actions. A collapsed card shows only an unsent change. */
export function SosResponses({ alert }: { alert: SosAlert }): ReactElement | null {
  const { t } = useTranslation();
  const { alerts, navigation } = useStores();
  const ownId = useAppStore('account', state => state.user?.id);
  const isLeader = useAppStore('groups', state =>
    state.groups.some(({ id, ownerId }) => id === alert.groupId && ownerId === ownId),
  );
  const isResolving = useAppStore(
    'outbox',
    state => findPayload(state.entries, 'sosResolution', alert.id) !== undefined,
  );
  const { isOnTheWay, isQueued } = useSosResponse(alert);
  const isCollapsed = useIsCardCollapsed();
  const [isConfirming, setIsConfirming] = useState(false);
  const { resolveAlert, setOnTheWay } = alerts.getState();

  function withdrawResponse(): void {
    setOnTheWay(alert, false);
    navigation.getState().endNavigationTo('sos', alert.userId);
  }

  function confirmResolution(): void {
    setIsConfirming(false);
    resolveAlert(alert);
  }

  if (isCollapsed && !isResolving && !isQueued) {
    return null;
  }
  const replyStatus = isQueued ? t('sos.replyPending') : describeReceipts(t, alert, ownId);
  return (
    <>
      <AppText variant="label" color="onSurfaceVariant">
        {isResolving ? t('sos.cancellationPending') : replyStatus}
      </AppText>
      {!isCollapsed && (isOnTheWay || isLeader) && (
        <Row style={styles.buttons}>
          {isOnTheWay && (
            <Button variant="text" label={t('sos.notComing')} onPress={withdrawResponse} />
          )}
          {isLeader && (
            <Button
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
          title={t('sos.resolve.title', { name: alert.displayName })}
          message={t('sos.resolve.message')}
          confirmLabel={t('sos.resolve.confirm')}
          onConfirm={confirmResolution}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The negative margins align the text buttons' labels with the text above.
  buttons: {
    flexWrap: 'wrap',
    gap: 0,
    marginHorizontal: -SPACING.lg,
    marginTop: -SPACING.sm,
    marginBottom: -SPACING.xs,
  },
});
