import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { SosAlert } from '../../domain/buddies/sosAlert';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppStore } from '../../hooks/useAppStore';
import { useIsLive } from '../../hooks/useBuddies';
import { useTheme } from '../../hooks/useTheme';
import { RADII, SPACING } from '../../styles/theme';
import { formatClockTime } from '../../utils/formatTime';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Stack';
import { describeReceipts } from './describeReceipts';

function useUnsentReason(): string {
  const { t } = useTranslation();
  const isSignedIn = useAppStore('account', state => state.token !== null);
  const hasGroup = useAppStore('groups', state => state.activeGroupId !== null);
  if (!isSignedIn) {
    return t('sos.notSentSignedOut');
  }
  return t(hasGroup ? 'sos.notSentMessage' : 'sos.notSentNoGroup');
}

/** How far the hunter's own SOS has come. */
export function SosStatusCard({ alert }: { alert: SosAlert }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isDelivered = useAppStore('sos', state => state.isDelivered);
  const isLive = useIsLive();
  const unsentReason = useUnsentReason();
  const title = t(isDelivered ? 'sos.delivered' : 'sos.notSent');
  const message = isDelivered ? describeReceipts(t, alert, alert.userId) : unsentReason;
  useAnnouncement(`${title}. ${message}`);
  return (
    <Row
      gap="lg"
      style={[
        styles.card,
        { backgroundColor: isDelivered ? colors.primaryContainer : colors.errorContainer },
      ]}
    >
      <Icon
        name={isDelivered ? 'check-circle' : 'progress-clock'}
        size={36}
        color={isDelivered ? 'primaryStrong' : 'error'}
      />
      <Column isFlexible gap="xs">
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        <AppText>{message}</AppText>
        <AppText variant="label" color="onSurfaceVariant">
          {t(isDelivered && !isLive ? 'sos.pressedAtOffline' : 'sos.pressedAt', {
            time: formatClockTime(alert.timeMs),
          })}
        </AppText>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ card: { padding: SPACING.lg, borderRadius: RADII.card } });
