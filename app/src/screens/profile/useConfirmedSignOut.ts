import { useTranslation } from 'react-i18next';
import { ask } from '@/components';
import { useSession, useSignOut } from '@/queries/session';
import { eraseReferencePhotos } from '@/stores/referencePhoto';
import { toastFailure } from '../shared/FailureNotice';

/** Warns, then signs out and leaves nothing of the account on the phone. */
export function useConfirmedSignOut(): () => void {
  const { t } = useTranslation('profile');
  const { account } = useSession();
  const signOut = useSignOut();

  const confirmAndLeave = async () => {
    if (!account) return;
    const confirmed = await ask({
      title: t('signOut.title'),
      body: t(account.email === null ? 'signOut.guestBody' : 'signOut.body'),
      confirmLabel: t('signOut.action'),
      destructive: true,
    });
    if (confirmed)
      await signOut.mutateAsync().finally(() => eraseReferencePhotos(account.profileId));
  };
  return () => void confirmAndLeave().catch(toastFailure);
}
