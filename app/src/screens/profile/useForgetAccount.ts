import { t } from 'i18next';
import { useEffect, useEffectEvent } from 'react';
import { showToast } from '@/components';
import { useProfile } from '@/queries/profile';
import { useSession, useSignOut } from '@/queries/session';
import { eraseExports } from '@/services/export/exportFile';
import { adapters } from '@/services/settings';
import { listRecordedProfileIds } from '@/stores/deviceRecord';
import { eraseReferencePhotos } from '@/stores/referencePhoto';
import { toastFailure } from '../shared/FailureNotice';

/** Deletes what the query cache does not cover: reference photos, exports and notifications. */
async function eraseDeviceData(profileId: string): Promise<void> {
  await eraseReferencePhotos(profileId);
  eraseExports();
  await adapters.push?.cancel();
}

/** Deletes the device data of an expired session's account once another account has signed in. */
export function usePreviousAccountCleanup(): void {
  const profileId = useSession().account?.profileId;
  useEffect(() => {
    if (!profileId) return;
    const previousIds = listRecordedProfileIds().filter(id => id !== profileId);
    Promise.all(previousIds.map(eraseDeviceData)).catch(toastFailure);
  }, [profileId]);
}

/** Signs out, and leaves nothing of the account on the phone. */
export function useForgetAccount(): (profileId: string) => Promise<void> {
  const signOut = useSignOut();
  return async profileId => {
    try {
      await signOut.mutateAsync();
    } finally {
      await eraseDeviceData(profileId);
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
