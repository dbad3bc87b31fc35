import { useTranslation } from 'react-i18next';
import { ask } from '@/components';
import { useSession } from '@/queries/session';
import { toastFailure } from '../shared/FailureNotice';
import { useForgetAccount } from './useForgetAccount';

export function useConfirmedSignOut(): () => void {
  const { t } = useTranslation('profile');
  const { account } = useSession();
  const forget = useForgetAccount();

  const confirmAndLeave = async () => {
    if (!account) return;
    const confirmed = await ask({
      title: t('signOut.title'),
      body: t(account.email === null ? 'signOut.guestBody' : 'signOut.body'),
      confirmLabel: t('signOut.action'),
      destructive: true,
    });
    if (confirmed) await forget(account.profileId);
  };
  return () => void confirmAndLeave().catch(toastFailure);
}
