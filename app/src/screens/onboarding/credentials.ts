import { t } from 'i18next';
import type { TextInputProps } from 'react-native';
import { z } from 'zod';

export const PASSWORD_CHARACTERS = 8;

export const emailSchema = z
  .string()
  .trim()
  .pipe(z.email({ pattern: z.regexes.unicodeEmail, error: () => t('failures:invalid_email') }));

export const credentialSchemas = {
  new: z.object({
    email: emailSchema,
    password: z.string().min(PASSWORD_CHARACTERS, {
      error: () => t('onboarding:create.passwordShort', { count: PASSWORD_CHARACTERS }),
    }),
  }),
  current: z.object({
    email: emailSchema,
    password: z.string().min(1, { error: () => t('onboarding:passwordMissing') }),
  }),
};

export const EMAIL_INPUT = {
  inputMode: 'email',
  autoComplete: 'email',
  textContentType: 'username',
  autoCapitalize: 'none',
  autoCorrect: false,
} satisfies TextInputProps;
