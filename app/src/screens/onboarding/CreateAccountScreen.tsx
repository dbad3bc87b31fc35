import { STARTER_CREDITS } from '@hemline/domain';
import { useTranslation } from 'react-i18next';
import { useCreateAccount } from '@/queries/session';
import { CredentialsForm } from './CredentialsForm';

export function CreateAccountScreen() {
  const { t } = useTranslation('onboarding');
  return (
    <CredentialsForm
      title={t('create.title')}
      body={t('create.body', { count: STARTER_CREDITS })}
      action={t('create.action')}
      password="new"
      submission={useCreateAccount()}
    />
  );
}
