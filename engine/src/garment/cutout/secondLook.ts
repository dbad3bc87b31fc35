import { median, quantile, range } from 'd3-array';
import { blankMask, cropPicture, dilate, fillFrom, maskWhere } from '../../raster';
import type { Box, Mask, Picture } from '../../raster';
import { salientMask } from './saliency';

/** Spreads the colours near the picture's usual one over the whole range. */
function heightened({ width, height, data }: Picture): Picture {
  const samples = range(0, data.length, 4 * 97);
  const usual = [0, 1, 2].map(channel => median(samples, byte => data[byte + channel]) ?? 0);
  const spread =
    3 + 1.5 * (quantile(samples, 0.75, byte => Math.abs(data[byte + 1] - usual[1])) ?? 0);
  const levels = range(-255, 256).map(step => 128 + 110 * Math.tanh(step / spread));
  return {
    width,
    height,
    data: data.map((value, byte) =>
      byte % 4 === 3 ? 255 : levels[255 + Math.round(value - usual[byte % 4])],
    ),
  };
}

/** For cloth that is much like its backdrop. */
export const lookHarder = (picture: Picture): Promise<Mask> => salientMask(heightened(picture));

/** For a print or a trim so striking that the cloth around it was overlooked. */
export async function lookPast(picture: Picture, distraction: Mask): Promise<Mask> {
  const wanted = dilate(distraction, 6);
  const known = maskWhere(wanted, pixel => wanted.data[pixel] === 0);
  const plain = { ...picture, data: picture.data.slice() };
  fillFrom(picture, plain, { known, wanted, along: 'rows', grain: 4 });
  const mask = await lookHarder(plain);
  return {
    ...mask,
    data: mask.data.map((chance, pixel) => Math.max(chance, distraction.data[pixel])),
  };
}

/** For a photo with a border around it, which was taken for the subject whole. */
export async function lookWithin(picture: Picture, box: Box): Promise<Mask> {
  const { data } = await salientMask(cropPicture(picture, box));
  const mask = blankMask(picture);
  for (let y = 0; y < box.height; y++) {
    mask.data.set(
      data.subarray(y * box.width, (y + 1) * box.width),
      (box.top + y) * mask.width + box.left,
    );
  }
  return mask;
}
