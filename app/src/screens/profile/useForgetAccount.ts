import { t } from 'i18next';
import { useEffect, useEffectEvent } from 'react';
import { showToast } from '@/components';
import { useProfile } from '@/queries/profile';
import { useSignOut } from '@/queries/session';
import { eraseExports } from '@/services/export/exportFile';
import { adapters } from '@/services/settings';
import { eraseReferencePhotos } from '@/stores/referencePhoto';
import { toastFailure } from '../shared/FailureNotice';

/** Signs out, and leaves nothing of the account on the phone. */
export function useForgetAccount(): (profileId: string) => Promise<void> {
  const signOut = useSignOut();
  return async profileId => {
    try {
      await signOut.mutateAsync();
    } finally {
      await eraseReferencePhotos(profileId);
      eraseExports();
      await adapters.push?.cancel();
    }
  };
}

/** Forgets an account once its deletion has begun, on this phone or on another. */
export function useAccountClosure(): void {
  const profile = useProfile().data;
  const closingId = profile?.closing ? profile.id : undefined;
  const forget = useEffectEvent(useForgetAccount());
  useEffect(() => {
    if (closingId)
      forget(closingId).then(() => showToast(t('profile:deletion.done')), toastFailure);
  }, [closingId]);
}
