import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getFirstName } from '../../domain/buddies/member';
import { getRollCallStatus, ROLL_CALL_STATUSES } from '../../domain/buddies/rollCall';
import { useAppStore } from '../../hooks/useAppStore';
import { useMembers } from '../../hooks/useBuddies';
import { useNowMs } from '../../hooks/useNowMs';
import { useIsSharing } from '../../hooks/useSharingStatus';
import { SPACING } from '../../styles/theme';
import { MINUTE_MS } from '../../utils/formatTime';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Row } from '../common/Stack';

const STATUS_ICONS = {
  inWoods: { name: 'pine-tree', color: 'safetyStrong' },
  out: { name: 'check-circle-outline', color: 'success' },
  unknown: { name: 'help-circle-outline', color: 'onSurfaceVariant' },
} as const;

export function RollCallCard(): ReactElement | null {
  const { t } = useTranslation();
  const members = useMembers();
  const ownId = useAppStore('account', state => state.user?.id);
  const isSharing = useIsSharing();
  const nowMs = useNowMs(MINUTE_MS);
  const entries = members.map(member => {
    const status = getRollCallStatus(member, nowMs);
    // The server does not echo the hunter's own positions.
    return member.userId === ownId
      ? { name: t('rollCall.you'), status: status === 'unknown' && isSharing ? 'inWoods' : status }
      : { name: getFirstName(member.displayName), status };
  });
  return members.length < 2 ? null : (
    <Card style={styles.card}>
      <AppText role="heading" variant="bodyStrong">
        {t('rollCall.title')}
      </AppText>
      {ROLL_CALL_STATUSES.map(status => {
        const names = entries.filter(entry => entry.status === status).map(({ name }) => name);
        return (
          names.length > 0 && (
            <Row key={status} gap="md">
              <Icon {...STATUS_ICONS[status]} size={20} />
              <AppText variant="label" style={styles.names}>
                <AppText variant="labelStrong">{`${t(`rollCall.statuses.${status}`)}: `}</AppText>
                {names.join(', ')}
              </AppText>
            </Row>
          )
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md, gap: SPACING.sm },
  names: { flex: 1 },
});
