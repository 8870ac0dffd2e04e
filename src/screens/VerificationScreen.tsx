import { yupResolver } from '@hookform/resolvers/yup';
import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AccountHeading } from '../components/account/AccountHeading';
import { ErrorBanner } from '../components/account/ErrorBanner';
import { Button } from '../components/common/Button';
import { FormTextField } from '../components/common/FormTextField';
import { StackScreen } from '../components/common/StackScreen';
import { verificationFormSchema } from '../domain/buddies/forms';
import { useStores } from '../hooks/useAppStore';
import type { VerificationPurpose } from '../hooks/useRequestCode';
import { useServerAction } from '../hooks/useServerAction';
import { watchStore } from '../stores/watchStore';

type Props = StaticScreenProps<{ email: string; purpose: VerificationPurpose }>;

export function VerificationScreen({ route }: Props): ReactElement {
  const { email, purpose } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { account } = useStores();
  const { token, requestMagicLink, verifyMagicLink } = account.getState();
  const { isRunning, errorMessage, runAction } = useServerAction();
  const [isResent, setIsResent] = useState(false);
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(verificationFormSchema),
    defaultValues: { verificationCode: '' },
  });
  const submitForm = handleSubmit(({ verificationCode }) =>
    runAction(() => verifyMagicLink({ email, verificationCode })),
  );

  // The link in the email ends this screen too.
  useEffect(
    () =>
      watchStore(
        account,
        state => state.verifiedAtMs,
        () =>
          navigation.dispatch(
            purpose === 'setPassword' ? StackActions.replace('NewPassword') : StackActions.pop(),
          ),
      ),
    [account, navigation, purpose],
  );

  return (
    <StackScreen
      title={t('account.verification.title')}
      icon="email-outline"
      footer={
        <>
          <ErrorBanner message={errorMessage} />
          <Button
            label={t('account.verification.submit')}
            isLoading={isRunning}
            onPress={submitForm}
          />
        </>
      }
    >
      <AccountHeading
        icon="email-outline"
        message={t(token ? 'account.verification.message' : 'account.verification.signInMessage', {
          email,
        })}
      />
      <FormTextField
        control={control}
        name="verificationCode"
        label={t('account.verification.code')}
        hint={isResent ? t('account.verification.resent') : undefined}
        inputMode="numeric"
        autoComplete="one-time-code"
        onSubmitEditing={() => submitForm()}
      />
      <Button
        variant="text"
        label={t('account.verification.resend')}
        isDisabled={isRunning}
        onPress={() => runAction(() => requestMagicLink(email)).then(setIsResent)}
      />
    </StackScreen>
  );
}
