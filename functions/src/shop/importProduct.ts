import { importProductCall } from '@hemline/domain';
import { addGarment, findAdded } from '../garment/addGarment';
import { consumeUpload } from '../media/uploads';
import { adapters, callable, limitRate, RUNTIMES } from '../platform';

export const importProduct = callable(
  importProductCall,
  RUNTIMES.analysis,
  async (
    { garmentId: id, details: { name, ...details }, from },
    { profile: { id: profileId } },
  ) => {
    const { cropScreenshot, fetchPicture, kindOfTitle } = await import('@hemline/engine/shop');

    async function addOnce(loadPhoto: () => Promise<Uint8Array>) {
      const added = await findAdded({ id, profileId });
      if (added) return added;
      await limitRate(profileId, 'garmentAnalysis');
      const named = name === null ? {} : { name, ...kindOfTitle(name, details.brand) };
      const { productUrl } = from;
      return addGarment(
        { id, profileId, source: 'shop', productUrl, ...details, ...named },
        await loadPhoto(),
      );
    }

    if ('pictureUrl' in from) return addOnce(() => fetchPicture(from, adapters.shopRoute));
    return consumeUpload({ profileId, uploadId: from.uploadId }, 'garmentPhoto', screenshot =>
      addOnce(() => cropScreenshot(screenshot, from.crop)),
    );
  },
);
