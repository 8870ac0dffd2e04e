import { object, string } from 'yup';
import { nameSchema } from '../name';
import { normalizeJoinCode } from './group';

// Messages are i18n keys.

const emailSchema = string()
  .trim()
  .required('account.validation.emailRequired')
  .matches(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, {
    message: 'account.validation.emailInvalid',
    excludeEmptyString: true,
  });

const newPasswordSchema = string()
  .defined()
  .min(8, 'account.validation.passwordTooShort')
  .max(128, 'account.validation.passwordTooLong');

export const signInFormSchema = object({
  email: emailSchema,
  password: string().required('account.validation.passwordRequired'),
});

export const registerFormSchema = object({
  displayName: nameSchema,
  email: emailSchema,
  password: newPasswordSchema,
});

export const passwordFormSchema = object({ password: newPasswordSchema });

export const verificationFormSchema = object({
  verificationCode: string()
    .defined()
    .transform((text: string) => text.replace(/\D/g, ''))
    .length(6, 'account.validation.codeLength'),
});

export const nameFormSchema = object({ text: nameSchema });

export const joinCodeFormSchema = object({
  text: string()
    .defined()
    .transform(normalizeJoinCode)
    .length(6, 'groups.validation.codeLength')
    .matches(/^[^01OI]*$/, 'groups.validation.codeCharacters'),
});
