import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAppStore } from '../../hooks/useAppStore';
import { SPACING } from '../../styles/theme';
import { AccountBanner } from '../account/AccountBanner';
import { EmptyState } from '../common/EmptyState';
import { LoadingState } from '../common/LoadingState';
import { Column } from '../common/Stack';
import { AddGroupButtons } from './AddGroupButtons';

export function NoGroupView(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLoading = useAppStore('account', state => state.isLoading);
  const isSignedIn = useAppStore('account', state => state.token !== null);
  const refreshStatus = useAppStore('groups', state => state.refreshStatus);
  if (isLoading || (isSignedIn && refreshStatus === 'loading')) {
    return <LoadingState label={t('buddies.loading')} />;
  }
  if (!isSignedIn) {
    const action = { label: t('account.signIn'), onPress: () => navigation.navigate('SignIn') };
    return (
      <EmptyState
        icon="account-group"
        title={t('buddies.signedOutTitle')}
        message={t('buddies.signedOutMessage')}
        action={action}
      />
    );
  }
  // The account may have groups that this device has never loaded.
  if (refreshStatus === 'failed') {
    return (
      <EmptyState
        icon="cloud-off-outline"
        title={t('buddies.unreachable')}
        message={t('buddies.groupsUnknown')}
      />
    );
  }
  return (
    <Column isFlexible style={styles.content}>
      <AccountBanner />
      <EmptyState
        icon="account-group"
        title={t('groups.emptyTitle')}
        message={t('groups.emptyMessage')}
      />
      <AddGroupButtons />
    </Column>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
