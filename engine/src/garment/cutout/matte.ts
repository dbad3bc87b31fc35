import { mix, smoothstep } from '../../geometry';
import { cropPicture, toMask, toSharp, type Box, type Mask, type Picture } from '../../raster';

/** In the mask's own pixels. */
const SOFTNESS = 1;

/** Walks up (1) or down (-1) a soft mask's slope until it levels out. */
function endOfSlope({ width, data }: Mask, start: number, way: 1 | -1): number {
  for (let pixel = start; ;) {
    const x = pixel % width;
    let next = pixel;
    for (let row = pixel - width; row <= pixel + width; row += width) {
      if (row < 0 || row >= data.length) continue;
      if (way * (data[row] - data[next]) > 0) next = row;
      if (x > 0 && way * (data[row - 1] - data[next]) > 0) next = row - 1;
      if (x < width - 1 && way * (data[row + 1] - data[next]) > 0) next = row + 1;
    }
    if (next === pixel) return pixel;
    pixel = next;
  }
}

/**
 * Cuts a box out of a photo by a smaller mask of the whole. Each pixel of the edge is read as a blend
 * of the cloth just inside it and the backdrop just outside, and keeps only the cloth's share.
 */
export async function matte(photo: Picture, mask: Mask, box: Box): Promise<Picture> {
  const blurred = await toMask(toSharp(mask).blur({ sigma: SOFTNESS, minAmplitude: 0.05 }));
  const soft = await toMask(
    toSharp(blurred)
      .resize(photo.width, photo.height, { fit: 'fill', kernel: 'linear' })
      .extract(box),
  );
  const cutout = cropPicture(photo, box);
  const { data } = cutout;

  for (let pixel = 0, byte = 0; pixel < soft.data.length; pixel++, byte += 4) {
    data[byte + 3] = soft.data[pixel];
    if (soft.data[pixel] === 0 || soft.data[pixel] === 255) continue;
    const [inner, outer] = [endOfSlope(soft, pixel, 1), endOfSlope(soft, pixel, -1)];
    let [along, contrast] = [0, 0];
    for (let channel = 0; channel < 3; channel++) {
      const step = data[inner * 4 + channel] - data[outer * 4 + channel];
      along += (data[byte + channel] - data[outer * 4 + channel]) * step;
      contrast += step * step;
    }
    const place = soft.data[pixel] / 255;
    const cloth = mix(
      smoothstep(0.25, 0.75, place),
      along / (contrast || 1),
      smoothstep(15, 60, Math.sqrt(contrast)),
    );
    const cover = Math.max(smoothstep(0.25, 0.85, cloth), smoothstep(0.62, 0.8, place));
    data[byte + 3] = 255 * cover * smoothstep(0.18, 0.36, place);
    if (data[byte + 3] === 0) continue;
    const purity = Math.max(smoothstep(0.85, 1, cloth), smoothstep(0.94, 1, place));
    for (let channel = 0; channel < 3; channel++) {
      data[byte + channel] = mix(data[inner * 4 + channel], data[byte + channel], purity);
    }
  }
  return cutout;
}
