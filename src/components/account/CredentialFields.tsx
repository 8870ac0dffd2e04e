import { useState, type ReactElement } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../common/FormTextField';
import { IconButton } from '../common/IconButton';

interface Props<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
  onSubmit(): void;
}

export function EmailField<Values extends FieldValues>({
  onSubmit,
  ...fieldProps
}: Props<Values>): ReactElement {
  const { t } = useTranslation();
  return (
    <FormTextField
      {...fieldProps}
      label={t('account.email')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="next"
      submitBehavior="submit"
      onSubmitEditing={() => onSubmit()}
    />
  );
}

export function PasswordField<Values extends FieldValues>({
  label,
  isNew,
  onSubmit,
  ...fieldProps
}: Props<Values> & { label: string; isNew?: boolean }): ReactElement {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <FormTextField
      {...fieldProps}
      label={label}
      hint={isNew ? t('account.passwordHint') : undefined}
      secureTextEntry={!isRevealed}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="go"
      onSubmitEditing={() => onSubmit()}
      trailing={
        <IconButton
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          color="onSurfaceVariant"
          label={t(isRevealed ? 'account.hidePassword' : 'account.showPassword')}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
    />
  );
}
