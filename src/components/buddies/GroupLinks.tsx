import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppStore } from '../../hooks/useAppStore';
import { Icon } from '../common/Icon';
import { LinkRow } from '../common/LinkRow';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';
import { PlansRow } from '../plans/PlansRow';

export function GroupLinks({ groupId }: { groupId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isConnected, disconnect } = useAppStore('sharing', state => state);
  const hasOwnAlert = useAppStore('sos', state => state.ownAlert !== null);
  return (
    <Section>
      <PlansRow groupId={groupId} />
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
  );
}
