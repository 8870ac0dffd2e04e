import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AccountHeading } from '../components/account/AccountHeading';
import { EmailField, PasswordField } from '../components/account/CredentialFields';
import { ErrorBanner } from '../components/account/ErrorBanner';
import { Button } from '../components/common/Button';
import { Column } from '../components/common/Stack';
import { StackScreen } from '../components/common/StackScreen';
import { signInFormSchema } from '../domain/buddies/forms';
import { useAppStore } from '../hooks/useAppStore';
import { useRequestCode, type VerificationPurpose } from '../hooks/useRequestCode';
import { useServerAction } from '../hooks/useServerAction';
import { useSignInExit } from '../hooks/useSignInExit';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const signIn = useAppStore('account', state => state.signIn);
  const knownEmail = useAppStore('account', state => state.user?.email ?? '');
  const requestCode = useRequestCode();
  const { isRunning, errorMessage, runAction } = useServerAction();
  const { control, clearErrors, getValues, handleSubmit, setFocus, trigger } = useForm({
    resolver: yupResolver(signInFormSchema),
    defaultValues: { email: knownEmail, password: '' },
  });
  const submitForm = handleSubmit(credentials => runAction(() => signIn(credentials)));
  useSignInExit();

  async function mailCode(purpose: VerificationPurpose): Promise<void> {
    clearErrors();
    if (await trigger('email', { shouldFocus: true })) {
      await runAction(() => requestCode(getValues('email').trim(), purpose));
    }
  }

  return (
    <StackScreen
      isModal
      title={t('account.signIn')}
      icon="account-group"
      footer={
        <>
          <ErrorBanner message={errorMessage} />
          <Button label={t('account.signIn')} isLoading={isRunning} onPress={submitForm} />
        </>
      }
    >
      <AccountHeading
        icon="account-group"
        title={t('account.welcome')}
        message={t('account.signInReason')}
      />
      <EmailField control={control} name="email" onSubmit={() => setFocus('password')} />
      <PasswordField
        control={control}
        name="password"
        label={t('account.password')}
        onSubmit={submitForm}
      />
      <Column gap="sm">
        <Button
          variant="outlined"
          icon="email-fast-outline"
          label={t('account.useMagicLink')}
          isDisabled={isRunning}
          onPress={() => mailCode('signIn')}
        />
        <Button
          variant="text"
          label={t('account.forgotPassword')}
          isDisabled={isRunning}
          onPress={() => mailCode('setPassword')}
        />
        <Button
          variant="text"
          label={t('account.registerLink')}
          onPress={() => navigation.navigate('Register')}
        />
      </Column>
    </StackScreen>
  );
}
