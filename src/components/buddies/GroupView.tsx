import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import type { Group } from '../../domain/buddies/group';
import { useAppStore } from '../../hooks/useAppStore';
import { createThemedStyles } from '../../hooks/useTheme';
import { SPACING } from '../../styles/theme';
import { AccountBanner } from '../account/AccountBanner';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { LinkRow } from '../common/LinkRow';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';
import { Column } from '../common/Stack';
import { PlansRow } from '../plans/PlansRow';
import { ReturnCard } from '../rollCall/ReturnCard';
import { RollCallCard } from '../rollCall/RollCallCard';
import { StandCard } from '../rollCall/StandCard';
import { SosHoldButton } from '../sos/SosHoldButton';
import { BuddyList } from './BuddyList';
import { ConnectionBanner } from './ConnectionBanner';
import { SharingControls } from './SharingControls';

export function GroupView({ group }: { group: Group }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { isConnected, disconnect } = useAppStore('sharing', state => state);
  const hasOwnAlert = useAppStore('sos', state => state.ownAlert !== null);
  const openSos = (): void => navigation.navigate('Sos');
  return (
    <>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <ConnectionBanner />
        <AccountBanner />
        <SharingControls />
        <ReturnCard />
        <BuddyList group={group} />
        <StandCard />
        <RollCallCard />
        <Section>
          <PlansRow groupId={group.id} />
          <LinkRow
            icon="account-cog-outline"
            title={t('groups.manage')}
            onPress={() => navigation.navigate('Groups')}
          />
          {isConnected && (
            <ListRow
              title={t('sharing.disconnect')}
              subtitle={t(hasOwnAlert ? 'sharing.disconnectBlocked' : 'sharing.disconnectHint')}
              leading={<Icon name="power" color="primaryStrong" />}
              isDisabled={hasOwnAlert}
              onPress={disconnect}
            />
          )}
        </Section>
      </ScrollView>
      <Column gap="sm" style={styles.footer}>
        <SosHoldButton label={t('sos.hold')} onSent={openSos} />
        <AppText variant="caption" color="onSurfaceVariant" isCentered>
          {t('sos.disclaimer')}
        </AppText>
      </Column>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm, gap: SPACING.sm },
  footer: {
    borderTopWidth: 1,
    borderColor: colors.divider,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
}));
