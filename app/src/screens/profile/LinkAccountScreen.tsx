import { useTranslation } from 'react-i18next';
import { showToast } from '@/components';
import type { ScreenProps } from '@/navigation/routes';
import { useLinkEmail } from '@/queries/session';
import { CredentialsForm } from '../onboarding/CredentialsForm';

export function LinkAccountScreen({ navigation }: ScreenProps<'LinkAccount'>) {
  const { t } = useTranslation('profile', { keyPrefix: 'link' });
  const link = useLinkEmail(() => {
    showToast(t('done'));
    if (navigation.isFocused()) navigation.goBack();
  });
  return (
    <CredentialsForm
      title={t('title')}
      body={t('body')}
      action={t('action')}
      password="new"
      submission={link}
    />
  );
}
