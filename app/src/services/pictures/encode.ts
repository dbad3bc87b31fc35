import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { Failure } from '../failure';

export type PictureFormat = 'jpeg' | 'png';

interface Encoding {
  format: PictureFormat;
  longSide: number;
  quality: number;
}

/**
 * Draws a picture afresh, upright and no larger than `longSide`, which drops its EXIF and GPS.
 * Only a decoder error becomes `not_a_picture`: an I/O error says nothing about the file.
 */
export async function encode(
  source: string,
  { format, longSide, quality }: Encoding,
): Promise<{ uri: string; width: number; height: number }> {
  const context = ImageManipulator.manipulate(source);
  let image = await context.renderAsync().catch((cause: unknown) => {
    throw new Failure('not_a_picture', { cause });
  });
  const { width, height } = image;
  if (Math.max(width, height) > longSide) {
    context.resize(width > height ? { width: longSide } : { height: longSide });
    const whole = image;
    image = await context.renderAsync();
    whole.release();
  }
  const saved = await image.saveAsync({
    format: format === 'png' ? SaveFormat.PNG : SaveFormat.JPEG,
    compress: quality,
  });
  image.release();
  context.release();
  return saved;
}
