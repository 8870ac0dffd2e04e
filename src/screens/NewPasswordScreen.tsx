import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AccountHeading } from '../components/account/AccountHeading';
import { PasswordField } from '../components/account/CredentialFields';
import { ErrorBanner } from '../components/account/ErrorBanner';
import { Button } from '../components/common/Button';
import { StackScreen } from '../components/common/StackScreen';
import { passwordFormSchema } from '../domain/buddies/forms';
import { useAppStore } from '../hooks/useAppStore';
import { useServerAction } from '../hooks/useServerAction';

export function NewPasswordScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const setPassword = useAppStore('account', state => state.setPassword);
  const { isRunning, errorMessage, runAction } = useServerAction();
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(passwordFormSchema),
    defaultValues: { password: '' },
  });
  const submitForm = handleSubmit(({ password }) =>
    runAction(() => setPassword(password).then(navigation.goBack)),
  );

  return (
    <StackScreen
      isModal
      title={t('account.newPassword')}
      icon="lock-outline"
      footer={
        <>
          <ErrorBanner message={errorMessage} />
          <Button label={t('common.save')} isLoading={isRunning} onPress={submitForm} />
        </>
      }
    >
      <AccountHeading icon="lock-outline" message={t('account.newPasswordMessage')} />
      <PasswordField
        isNew
        control={control}
        name="password"
        label={t('account.newPassword')}
        onSubmit={submitForm}
      />
    </StackScreen>
  );
}
