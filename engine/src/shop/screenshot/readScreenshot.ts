import type { Crop, ScreenshotReading } from '@hemline/domain';
import { cropPicture, encodeJpeg, padBox } from '../../raster';
import { backdropOf } from '../backdrop';
import { kindOfTitle } from '../kindOfTitle';
import { findText } from '../ocr/findText';
import { bottomOf, centreOf, overlapOf, rightOf } from '../ocr/ink';
import { decodeForReading, readBoxes } from '../ocr/readText';
import { findPhoto } from './findPhoto';
import { labelsAmong } from './labels';

/** Finds the product's photo in a screenshot of a shop, and reads its title and brand. */
export async function readScreenshot(bytes: Uint8Array): Promise<ScreenshotReading> {
  const picture = await decodeForReading(bytes);
  const text = await findText(picture);
  const photo = await findPhoto(picture, text);
  // Words within the photo are a print or a badge.
  const outside = text.filter(
    box =>
      overlapOf(box, photo) < 0 || Math.abs(centreOf(box).y - centreOf(photo).y) > photo.height / 2,
  );
  const { title, brand } = labelsAmong(await readBoxes(picture, outside), photo);
  const { width, height } = picture;
  return {
    title,
    brand,
    category: kindOfTitle(title ?? '', brand).category ?? null,
    backdrop: backdropOf(cropPicture(picture, photo)),
    crop: {
      left: photo.left / width,
      top: photo.top / height,
      right: rightOf(photo) / width,
      bottom: bottomOf(photo) / height,
    },
  };
}

export async function cropScreenshot(
  bytes: Uint8Array,
  { left, top, right, bottom }: Crop,
): Promise<Buffer> {
  const picture = await decodeForReading(bytes);
  const { width, height } = picture;
  const box = {
    left: left * width,
    top: top * height,
    width: (right - left) * width,
    height: (bottom - top) * height,
  };
  return encodeJpeg(cropPicture(picture, padBox(box, 0, picture)));
}
