import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountBanner } from '../components/account/AccountBanner';
import { ErrorBanner } from '../components/account/ErrorBanner';
import { ServerConfirmDialog } from '../components/account/ServerConfirmDialog';
import { ServerTextDialog } from '../components/account/ServerTextDialog';
import { SignOutDialog } from '../components/account/SignOutDialog';
import { BuddyAvatar } from '../components/buddies/BuddyAvatar';
import { LinkRow } from '../components/common/LinkRow';
import { ListRow } from '../components/common/ListRow';
import { Section } from '../components/common/Section';
import { StackScreen } from '../components/common/StackScreen';
import { useAppStore } from '../hooks/useAppStore';
import { useRequestCode } from '../hooks/useRequestCode';
import { useServerAction } from '../hooks/useServerAction';

export function AccountScreen(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user, deleteAccount, setDisplayName } = useAppStore('account', state => state);
  const requestCode = useRequestCode();
  const { isRunning, errorMessage, runAction } = useServerAction();
  const [dialog, setDialog] = useState<'name' | 'signOut' | 'deletion' | null>(null);
  const closeDialog = (): void => setDialog(null);

  useEffect(() => {
    if (!user) {
      navigation.goBack();
    }
  }, [navigation, user]);
  if (!user) {
    return null;
  }

  return (
    <StackScreen title={t('account.title')}>
      <AccountBanner />
      <ErrorBanner message={errorMessage} />
      <Section>
        <ListRow
          title={user.displayName}
          subtitle={user.email}
          leading={<BuddyAvatar name={user.displayName} state="current" />}
        />
        <LinkRow
          icon="pencil-outline"
          title={t('account.changeName')}
          subtitle={t('account.displayNameHint')}
          onPress={() => setDialog('name')}
        />
        <LinkRow
          icon="lock-outline"
          title={t('account.changePassword')}
          subtitle={t('account.changePasswordHint')}
          isDisabled={isRunning}
          onPress={() => runAction(() => requestCode(user.email, 'setPassword'))}
        />
      </Section>
      <Section>
        <LinkRow
          icon="logout"
          title={t('account.signOut.action')}
          subtitle={t('account.signOut.hint')}
          onPress={() => setDialog('signOut')}
        />
        <LinkRow
          isDestructive
          icon="account-remove-outline"
          title={t('account.deletion.action')}
          subtitle={t('account.deletion.hint')}
          onPress={() => setDialog('deletion')}
        />
      </Section>
      {dialog === 'name' && (
        <ServerTextDialog
          title={t('account.changeName')}
          submitLabel={t('common.save')}
          field={{ label: t('account.displayName'), autoCapitalize: 'words' }}
          initialText={user.displayName}
          onSubmit={setDisplayName}
          onClose={closeDialog}
        />
      )}
      {dialog === 'signOut' && <SignOutDialog onClose={closeDialog} />}
      {dialog === 'deletion' && (
        <ServerConfirmDialog
          title={t('account.deletion.title')}
          message={t('account.deletion.message')}
          confirmLabel={t('common.delete')}
          onConfirm={deleteAccount}
          onClose={closeDialog}
        />
      )}
    </StackScreen>
  );
}
