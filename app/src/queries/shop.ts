import {
  type Crop,
  fetchProductCall,
  type Garment,
  importProductCall,
  type ProductDetails,
  readChartPictureCall,
  readChartTextCall,
  readScreenshotCall,
} from '@hemline/domain';
import { call } from '../services/firebase/call';
import { type Outgoing, upload } from '../services/media/upload';
import { show } from './garments';

const uploaded = async (picture: Outgoing) => ({ uploadId: await upload('garmentPhoto', picture) });

export const fetchProduct = (text: string) => call(fetchProductCall, { text });

export const readScreenshot = async (picture: Outgoing) =>
  call(readScreenshotCall, await uploaded(picture));

export const readChartText = (text: string) => call(readChartTextCall, { text });

export const readChartPicture = async (picture: Outgoing) =>
  call(readChartPictureCall, await uploaded(picture));

export type ProductPicture =
  | { productUrl: string; pictureUrl: string }
  | { productUrl: string | null; screenshot: Outgoing; crop: Crop };

/** `garmentId` is a new UUID, kept for any retry so that the piece is added once. */
export async function importProduct(
  garmentId: string,
  details: ProductDetails,
  picture: ProductPicture,
): Promise<Garment> {
  const from =
    'screenshot' in picture
      ? {
          productUrl: picture.productUrl,
          crop: picture.crop,
          ...(await uploaded(picture.screenshot)),
        }
      : picture;
  return show(await call(importProductCall, { garmentId, details, from }));
}
