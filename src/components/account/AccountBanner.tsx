import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppStore } from '../../hooks/useAppStore';
import { useRequestCode } from '../../hooks/useRequestCode';
import { useServerAction } from '../../hooks/useServerAction';
import { Banner } from '../common/Banner';

/** Asks the user to sign in again, or to confirm the email address. */
export function AccountBanner(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestCode = useRequestCode();
  const { errorMessage, runAction } = useServerAction();
  const user = useAppStore('account', state => state.user);
  const hasSessionEnded = useAppStore('account', state => state.token === null && !state.isLoading);
  if (user && hasSessionEnded) {
    const action = { label: t('account.signIn'), onPress: () => navigation.navigate('SignIn') };
    return (
      <Banner
        icon="account-alert-outline"
        tone="error"
        message={t('account.sessionEnded')}
        action={action}
      />
    );
  }
  if (!user || user.emailConfirmed) {
    return null;
  }
  return (
    <Banner
      icon="email-alert-outline"
      tone={errorMessage ? 'error' : 'info'}
      title={t('account.confirmation.title')}
      message={errorMessage ?? t('account.confirmation.message')}
      action={{
        label: t('account.confirmation.action'),
        onPress: () => runAction(() => requestCode(user.email, 'confirmEmail')),
      }}
    />
  );
}
