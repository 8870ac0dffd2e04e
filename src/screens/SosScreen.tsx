import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AccountBanner } from '../components/account/AccountBanner';
import { StartSharingButton } from '../components/buddies/StartSharingButton';
import { AppText } from '../components/common/AppText';
import { Banner } from '../components/common/Banner';
import { IconBadge } from '../components/common/IconBadge';
import { Column, Row } from '../components/common/Stack';
import { StackScreen } from '../components/common/StackScreen';
import { EmergencyButtons } from '../components/sos/EmergencyButtons';
import { EmergencyPositionCard } from '../components/sos/EmergencyPositionCard';
import { EndSosButton } from '../components/sos/EndSosButton';
import { SosHoldButton } from '../components/sos/SosHoldButton';
import { SosStatusCard } from '../components/sos/SosStatusCard';
import { useSosTrigger } from '../components/sos/useSosTrigger';
import { useAppStore } from '../hooks/useAppStore';
import { useHasSideFooter } from '../hooks/useHasSideFooter';
import { useIsSharing } from '../hooks/useSharingStatus';
import { selectActiveGroup } from '../stores/buddies/groupStore';

export function SosScreen(): ReactElement {
  const { t } = useTranslation();
  const group = useAppStore('groups', selectActiveGroup);
  const ownAlert = useAppStore('sos', state => state.ownAlert);
  const isDelivered = useAppStore('sos', state => state.isDelivered);
  const isSignedIn = useAppStore('account', state => state.token !== null);
  const isSharing = useIsSharing();
  const { sosHandlers, sosDialog } = useSosTrigger();
  const footer = ownAlert ? (
    <EndSosButton alert={ownAlert} />
  ) : (
    group && <SosHoldButton label={t('sos.hold')} {...sosHandlers} />
  );
  const hasSideFooter = useHasSideFooter() && !!footer;
  return (
    <StackScreen
      isModal
      title={t('sos.title')}
      sideContent={
        <Column style={styles.sideContent}>
          <EmergencyButtons />
        </Column>
      }
      footer={footer}
    >
      {ownAlert ? (
        <SosStatusCard alert={ownAlert} />
      ) : (
        group && (
          <Row gap="md">
            <IconBadge icon="alarm-light" color="onSafety" fill="safety" />
            <Column isFlexible gap="xs">
              <AppText role="heading" variant="subheading">
                {t('sos.readyTitle')}
              </AppText>
              <AppText variant="label" color="onSurfaceVariant">
                {t('sos.readyMessage', { group: group.name })}
              </AppText>
            </Column>
          </Row>
        )
      )}
      {!isSignedIn && <AccountBanner />}
      <EmergencyPositionCard />
      {!hasSideFooter && <EmergencyButtons />}
      <Banner icon="information-outline" tone="safety" message={t('sos.notEmergencyServices')} />
      {ownAlert && group && !isSharing && (
        <Column gap="sm">
          <AppText variant="label" color="onSurfaceVariant" isCentered>
            {t('sos.shareOffer')}
          </AppText>
          <StartSharingButton isEmergency />
        </Column>
      )}
      {isDelivered && <SosHoldButton label={t('sos.holdAgain')} {...sosHandlers} />}
      {sosDialog}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  // Keeps Call 911 clear of the map's SOS button, where the second tap of a double tap lands.
  sideContent: { flexGrow: 1, justifyContent: 'center' },
});
