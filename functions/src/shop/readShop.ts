import {
  type Contract,
  fetchProductCall,
  readChartPictureCall,
  readChartTextCall,
  readScreenshotCall,
} from '@hemline/domain';
import { consumeUpload } from '../media/uploads';
import { adapters, callable, limitRate, RUNTIMES } from '../platform';

export const fetchProduct = callable(
  fetchProductCall,
  RUNTIMES.analysis,
  async ({ text }, { profile }) => {
    await limitRate(profile.id, 'shopReading');
    return (await import('@hemline/engine/shop')).fetchProduct(text, adapters.shopRoute);
  },
);

export const readChartText = callable(
  readChartTextCall,
  RUNTIMES.light,
  async ({ text }, { profile }) => {
    await limitRate(profile.id, 'shopReading');
    return (await import('@hemline/engine/shop/chart')).readChartText(text);
  },
);

/** Reads an uploaded picture, and keeps nothing of it. */
function pictureReader<Reading>(
  contract: Contract<{ uploadId: string }, Reading>,
  read: (picture: Uint8Array) => Promise<Reading>,
) {
  return callable(contract, RUNTIMES.analysis, ({ uploadId }, { profile }) =>
    consumeUpload({ profileId: profile.id, uploadId }, 'garmentPhoto', async picture => {
      await limitRate(profile.id, 'shopReading');
      return read(picture);
    }),
  );
}

export const readScreenshot = pictureReader(readScreenshotCall, async picture =>
  (await import('@hemline/engine/shop')).readScreenshot(picture),
);

export const readChartPicture = pictureReader(readChartPictureCall, async picture =>
  (await import('@hemline/engine/shop')).readChartPicture(picture),
);
