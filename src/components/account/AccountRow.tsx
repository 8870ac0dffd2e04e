import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppStore } from '../../hooks/useAppStore';
import { LinkRow } from '../common/LinkRow';

export function AccountRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useAppStore('account', state => state.user);
  return (
    <LinkRow
      icon="account-circle-outline"
      title={user?.displayName ?? t('account.signIn')}
      subtitle={user?.email ?? t('account.signedOut')}
      onPress={() => navigation.navigate(user ? 'Account' : 'SignIn')}
    />
  );
}
