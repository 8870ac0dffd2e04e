import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AccountHeading } from '../components/account/AccountHeading';
import { EmailField, PasswordField } from '../components/account/CredentialFields';
import { ErrorBanner } from '../components/account/ErrorBanner';
import { Button } from '../components/common/Button';
import { FormTextField } from '../components/common/FormTextField';
import { StackScreen } from '../components/common/StackScreen';
import { registerFormSchema } from '../domain/buddies/forms';
import { useAppStore } from '../hooks/useAppStore';
import { useServerAction } from '../hooks/useServerAction';
import { useSignInExit } from '../hooks/useSignInExit';

export function RegisterScreen(): ReactElement {
  const { t } = useTranslation();
  const register = useAppStore('account', state => state.register);
  const { isRunning, errorMessage, runAction } = useServerAction();
  const { control, handleSubmit, setFocus } = useForm({
    resolver: yupResolver(registerFormSchema),
    defaultValues: { displayName: '', email: '', password: '' },
  });
  const submitForm = handleSubmit(request => runAction(() => register(request)));
  useSignInExit();

  return (
    <StackScreen
      title={t('account.register')}
      icon="account-plus"
      footer={
        <>
          <ErrorBanner message={errorMessage} />
          <Button label={t('account.register')} isLoading={isRunning} onPress={submitForm} />
        </>
      }
    >
      <AccountHeading icon="account-plus" message={t('account.registerMessage')} />
      <FormTextField
        control={control}
        name="displayName"
        label={t('account.displayName')}
        hint={t('account.displayNameHint')}
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('email')}
      />
      <EmailField control={control} name="email" onSubmit={() => setFocus('password')} />
      <PasswordField
        isNew
        control={control}
        name="password"
        label={t('account.password')}
        onSubmit={submitForm}
      />
    </StackScreen>
  );
}
