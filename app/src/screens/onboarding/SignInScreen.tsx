import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/navigation/routes';
import { useSignIn } from '@/queries/session';
import { CredentialsForm } from './CredentialsForm';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const { t } = useTranslation('onboarding');
  return (
    <CredentialsForm
      title={t('signIn.title')}
      body={t('signIn.body')}
      action={t('signIn.action')}
      password="current"
      submission={useSignIn()}
      onForgot={email => navigation.navigate('ResetPassword', { email })}
    />
  );
}
