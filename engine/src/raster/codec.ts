import { LIMITS, MAX_PICTURE_BYTES, MAX_PICTURE_PIXELS, Refusal } from '@hemline/domain';
import sharp, { type FlattenOptions, type Sharp } from 'sharp';
import type { Mask, Picture, Size } from './raster';

const PHOTO_FORMATS = ['jpeg', 'png', 'webp', 'heif', 'gif', 'tiff'];

export function toSharp({ width, height, data }: Picture | Mask): Sharp {
  const channels = data instanceof Uint8ClampedArray ? 4 : 1;
  return sharp(data, { raw: { width, height, channels } });
}

export async function toPicture(image: Sharp): Promise<Picture> {
  const { data, info } = await image
    .toColourspace('srgb')
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const pixels = new Uint8ClampedArray(data.buffer, data.byteOffset, data.length);
  return { width: info.width, height: info.height, data: pixels };
}

export async function toMask(image: Sharp): Promise<Mask> {
  const { data, info } = await image.extractChannel(0).raw().toBuffer({ resolveWithObject: true });
  const pixels = new Uint8Array(data.buffer, data.byteOffset, data.length);
  return { width: info.width, height: info.height, data: pixels };
}

/** Decodes upright and no larger than `longSide` or taller than `maxHeight`, or refuses with the reason. */
export function decodePicture(bytes: Uint8Array, longSide: number, maxHeight = longSide) {
  return decodeWithin(bytes, { width: longSide, height: maxHeight }, false);
}

/** Like `decodePicture`, with any transparency flattened onto white. */
export function decodeOpaquePicture(bytes: Uint8Array, longSide: number, maxHeight = longSide) {
  return decodeWithin(bytes, { width: longSide, height: maxHeight }, { background: '#fff' });
}

async function decodeWithin(
  bytes: Uint8Array,
  maxSize: Size,
  flatten: FlattenOptions | false,
): Promise<Picture> {
  if (bytes.length > MAX_PICTURE_BYTES) {
    throw new Refusal('picture_too_large', `The picture is over ${LIMITS.pictureMegabytes} MB.`);
  }
  const header = await readHeader(bytes);
  if (!header || !PHOTO_FORMATS.includes(header.format) || header.compression === 'hevc') {
    throw new Refusal('not_a_picture', 'The file is not a JPEG, PNG, WebP or AVIF picture.');
  }
  if (header.width * header.height > MAX_PICTURE_PIXELS) {
    const message = `The picture is over ${LIMITS.pictureMegapixels} megapixels.`;
    throw new Refusal('picture_too_large', message);
  }
  // Phones write JPEGs with harmless oddities, which the default level rejects.
  const image = sharp(bytes, { autoOrient: true, failOn: 'truncated' }).flatten(flatten);
  try {
    return await toPicture(image.resize({ ...maxSize, fit: 'inside', withoutEnlargement: true }));
  } catch (cause) {
    throw new Refusal('picture_cut_short', 'The picture is damaged or cut short.', { cause });
  }
}

async function readHeader(bytes: Uint8Array) {
  try {
    return await sharp(bytes, { limitInputPixels: false }).metadata();
  } catch {
    return null;
  }
}

export function encodeJpeg(picture: Picture): Promise<Buffer> {
  return toSharp(picture)
    .flatten({ background: '#fff' })
    .jpeg({ quality: 92, chromaSubsampling: '4:4:4' })
    .toBuffer();
}

export function encodePng(raster: Picture | Mask): Promise<Buffer> {
  return toSharp(raster).png({ compressionLevel: 3 }).toBuffer();
}

export function resizePicture(picture: Picture, { width, height }: Size): Promise<Picture> {
  return toPicture(toSharp(picture).resize(width, height, { fit: 'fill' }));
}

/** Labels need the `nearest` kernel, since a blend of two labels is a third. */
export function resizeMask(
  mask: Mask,
  { width, height }: Size,
  kernel: 'linear' | 'nearest' = 'linear',
): Promise<Mask> {
  return toMask(toSharp(mask).resize(width, height, { fit: 'fill', kernel }));
}
