import { mix, smoothstep } from '../../geometry';
import { cropPicture, toMask, toSharp, type Box, type Mask, type Picture } from '../../raster';

/** In the mask's own pixels. */
const SOFTNESS = 1;

/** Where the softened mask is fainter than this, there is no cloth. */
const BEYOND = 0.18;

/** Walks up (1) or down (-1) a soft mask's slope until it levels out. */
function endOfSlope({ width, data }: Mask, start: number, way: 1 | -1, stride: number): number {
  const rows = stride * width;
  const level = way > 0 ? 255 : 0;
  for (let pixel = start; ;) {
    const x = pixel % width;
    let next = pixel;
    if (x >= stride && way * (data[pixel - stride] - data[next]) > 0) next = pixel - stride;
    if (x + stride < width && way * (data[pixel + stride] - data[next]) > 0) next = pixel + stride;
    if (pixel >= rows && way * (data[pixel - rows] - data[next]) > 0) next = pixel - rows;
    if (pixel + rows < data.length && way * (data[pixel + rows] - data[next]) > 0)
      next = pixel + rows;
    if (next === pixel || Math.abs(data[next] - level) < 3) return next;
    pixel = next;
  }
}

/** Reads a pixel as a blend of the cloth just inside it and the backdrop just outside, and keeps the cloth. */
function unblend({ data }: Picture, soft: Mask, pixel: number, stride: number): void {
  const byte = pixel * 4;
  const inner = 4 * endOfSlope(soft, pixel, 1, stride);
  const outer = 4 * endOfSlope(soft, pixel, -1, stride);
  let along = 0;
  let contrast = 0;
  for (let channel = 0; channel < 3; channel++) {
    const step = data[inner + channel] - data[outer + channel];
    along += (data[byte + channel] - data[outer + channel]) * step;
    contrast += step * step;
  }
  const place = soft.data[pixel] / 255;
  const trust = smoothstep(15, 60, Math.sqrt(contrast));
  const cloth = mix(smoothstep(0.25, 0.75, place), along / (contrast || 1), trust);
  const cover = Math.max(smoothstep(0.25, 0.85, cloth), smoothstep(0.62, 0.8, place));
  data[byte + 3] = 255 * cover * smoothstep(BEYOND, 2 * BEYOND, place);
  const purity = Math.max(smoothstep(0.85, 1, cloth), smoothstep(0.94, 1, place));
  for (let channel = 0; channel < 3 && data[byte + 3] > 0; channel++) {
    data[byte + channel] = mix(data[inner + channel], data[byte + channel], purity);
  }
}

/** Cuts a box out of a photo by a smaller mask of the whole, with edges as fine as the photo's. */
export async function matte(photo: Picture, mask: Mask, box: Box): Promise<Picture> {
  const blurred = await toMask(toSharp(mask).blur({ sigma: SOFTNESS, minAmplitude: 0.05 }));
  const soft = await toMask(
    toSharp(blurred)
      .resize(photo.width, photo.height, { fit: 'fill', kernel: 'linear' })
      .extract(box),
  );
  const cutout = cropPicture(photo, box);
  const stride = Math.max(1, Math.floor(photo.width / mask.width));
  for (let pixel = 0; pixel < soft.data.length; pixel++) {
    if (soft.data[pixel] < 255 * BEYOND) cutout.data[pixel * 4 + 3] = 0;
    else if (soft.data[pixel] < 253) unblend(cutout, soft, pixel, stride);
  }
  return cutout;
}
