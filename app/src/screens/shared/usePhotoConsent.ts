import { useTranslation } from 'react-i18next';
import { ask } from '@/components';
import { useProfile, useSetPhotoConsent } from '@/queries/profile';
import { requireOnline } from '@/services/connection';

/** Await the result before any upload of the owner's photo. It asks only until they agree. */
export function usePhotoConsent(): () => Promise<boolean> {
  const { t } = useTranslation('photo');
  const { data: cachedProfile, refetch } = useProfile();
  const setConsent = useSetPhotoConsent();

  return async () => {
    requireOnline();
    // Until the profile has loaded, an earlier consent is unknown.
    const profile = cachedProfile ?? (await refetch({ throwOnError: true })).data;
    if (profile?.photoConsentAt) return true;
    const agreed = await ask({
      title: t('consent.title'),
      body: t('consent.body'),
      confirmLabel: t('consent.agree'),
      cancelLabel: t('consent.decline'),
    });
    if (agreed) await setConsent.mutateAsync(true);
    return agreed;
  };
}
