import { profiles, setPhotoConsentCall, UPLOAD_POLICIES, uploads } from '@hemline/domain';
import { trimQueue } from '../batch/cancelBatch';
import { eraseUpload } from '../media/uploads';
import { callable, findAll, ownedBy, RUNTIMES, table } from '../platform';

export const setPhotoConsent = callable(
  setPhotoConsentCall,
  RUNTIMES.light,
  async ({ granted }, { profile }) => {
    const consent = { photoConsentAt: granted ? (profile.photoConsentAt ?? Date.now()) : null };
    await table(profiles).doc(profile.id).update(consent);
    if (!granted) {
      await trimQueue(profile.id, () => []);
      // A try-on that was waiting for one of these fails and is refunded.
      const waiting = await findAll(ownedBy(uploads, profile.id));
      const photos = waiting.filter(({ kind }) => UPLOAD_POLICIES[kind].needsConsent);
      await Promise.all(photos.map(eraseUpload));
    }
    return consent;
  },
);
