import { checkPhotoCall, estimateMeasurementsCall, type Profile } from '@hemline/domain';
import { consumeUpload } from '../media/uploads';
import { callable, limitRate, requireConsent, RUNTIMES } from '../platform';

function readPhoto<Result>(
  profile: Profile,
  uploadId: string,
  read: (photo: Uint8Array) => Promise<Result>,
): Promise<Result> {
  return consumeUpload({ profileId: profile.id, uploadId }, 'referencePhoto', async photo => {
    requireConsent(profile);
    await limitRate(profile.id, 'photoReading');
    return read(photo);
  });
}

export const checkPhoto = callable(checkPhotoCall, RUNTIMES.analysis, ({ uploadId }, { profile }) =>
  readPhoto(profile, uploadId, async photo => {
    const engine = await import('@hemline/engine/person');
    return engine.checkReferencePhoto(photo);
  }),
);

export const estimateMeasurements = callable(
  estimateMeasurementsCall,
  RUNTIMES.analysis,
  ({ uploadId, heightCm }, { profile }) =>
    readPhoto(profile, uploadId, async photo => {
      const engine = await import('@hemline/engine/measure');
      return engine.estimateMeasurements(photo, heightCm);
    }),
);
