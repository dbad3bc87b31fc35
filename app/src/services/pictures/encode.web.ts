import { Failure } from '../failure';
import type * as native from './encode';

// expo-image-manipulator resamples in JavaScript on the web, which takes seconds for a phone photo.
export const encode: typeof native.encode = async (source, { format, longSide, quality }) => {
  const file = await (await fetch(source)).blob();
  const image = await createImageBitmap(file).catch((cause: unknown) => {
    throw new Failure('not_a_picture', { cause });
  });
  const scale = Math.min(1, longSide / Math.max(image.width, image.height));
  const width = Math.round(image.width * scale);
  const height = Math.round(image.height * scale);

  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The browser gave no canvas.');
  context.imageSmoothingQuality = 'high';
  context.fillStyle = 'white';
  if (format === 'jpeg') context.fillRect(0, 0, width, height);
  context.drawImage(image, 0, 0, width, height);
  image.close();

  const encoded = await canvas.convertToBlob({ type: `image/${format}`, quality });
  return { uri: URL.createObjectURL(encoded), width, height };
};
