import { analyseGarmentCall } from '@hemline/domain';
import { consumeUpload, releaseUpload } from '../media/uploads';
import { callable, limitRate, RUNTIMES } from '../platform';
import { addGarment, findAdded } from './addGarment';

export const analyseGarment = callable(
  analyseGarmentCall,
  RUNTIMES.analysis,
  async ({ garmentId: id, uploadId }, { profile: { id: profileId } }) => {
    const added = await findAdded({ id, profileId });
    if (added) {
      await releaseUpload({ profileId, uploadId });
      return added;
    }
    return consumeUpload({ profileId, uploadId }, 'garmentPhoto', async photo => {
      await limitRate(profileId, 'garmentAnalysis');
      return addGarment({ id, profileId, source: 'photo' }, photo);
    });
  },
);
