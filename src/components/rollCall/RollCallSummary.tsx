import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getRollCallStatus, ROLL_CALL_STATUSES } from '../../domain/buddies/rollCall';
import { createShortNameGetter } from '../../domain/buddies/shortName';
import { useAppStore } from '../../hooks/useAppStore';
import { useMembers } from '../../hooks/useBuddies';
import { useNowMs } from '../../hooks/useNowMs';
import { useIsSharing } from '../../hooks/useSharingStatus';
import { SPACING } from '../../styles/theme';
import { MINUTE_MS } from '../../utils/formatTime';
import { preventOrphanWord } from '../../utils/lineBreaks';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Row } from '../common/Stack';

const STATUS_ICONS = {
  inWoods: { name: 'pine-tree', color: 'safetyStrong' },
  out: { name: 'check-circle-outline', color: 'success' },
  unknown: { name: 'help-circle-outline', color: 'onSurfaceVariant' },
} as const;

export function RollCallSummary(): ReactElement {
  const { t } = useTranslation();
  const members = useMembers();
  const ownId = useAppStore('account', state => state.user?.id);
  const isSharing = useIsSharing();
  const nowMs = useNowMs(MINUTE_MS);
  const getShortName = createShortNameGetter(members);
  const entries = members.map(member => {
    const status = getRollCallStatus(member, nowMs);
    // The server does not echo the hunter's own positions.
    return member.userId === ownId
      ? { name: t('rollCall.you'), status: status === 'unknown' && isSharing ? 'inWoods' : status }
      : { name: getShortName(member), status };
  });
  return (
    <View style={styles.summary}>
      {ROLL_CALL_STATUSES.map(status => {
        const names = entries.filter(entry => entry.status === status).map(({ name }) => name);
        return (
          names.length > 0 && (
            <Row key={status} style={styles.entry}>
              <Icon {...STATUS_ICONS[status]} size={20} />
              <AppText variant="label" style={styles.names}>
                <AppText variant="labelStrong">{`${t(`rollCall.statuses.${status}`)}: `}</AppText>
                {preventOrphanWord(names.join(', '))}
              </AppText>
            </Row>
          )
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.lg,
    rowGap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm + 2,
  },
  entry: { flexShrink: 1, alignItems: 'flex-start' },
  names: { flexShrink: 1 },
});
