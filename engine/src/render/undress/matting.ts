import { clamp, mix, smoothstep } from '../../geometry';
import { blankMask, boxBlur, washOf, type Mask, type Picture, type Wash } from '../../raster';

/** Hair or skin lifted off the old clothes. */
export interface Matted {
  alpha: Mask;
  /** Its own colour, for the edge pixels that are part cloth. */
  colour: Wash;
}

/** Colours this far apart decide an edge as much as its labels do. */
const EVEN_CONTRAST = 45 ** 2;

/** Within `reach` of the border between two masks, a pixel's colour says how much of it is `own`. */
export function matteAgainst(photo: Picture, own: Mask, cloth: Mask, reach: number): Matted {
  const { width } = photo;
  const nearby = boxBlur(own, reach).data;
  const smooth = boxBlur(own, reach / 3).data;
  const [solid, clear, alpha] = [blankMask(own), blankMask(own), blankMask(own)];
  for (let pixel = 0; pixel < nearby.length; pixel++) {
    if (nearby[pixel] > 170) solid.data[pixel] = own.data[pixel];
    else if (nearby[pixel] < 60) clear.data[pixel] = cloth.data[pixel];
  }
  const colour = washOf(photo, solid, reach);
  const clothColour = washOf(photo, clear, reach);
  const [across, down] = [Math.round(reach), Math.round(reach) * width];
  const nearCloth = (pixel: number) =>
    [0, across, -across, down, -down].some(step => cloth.data[pixel + step] > 0);

  for (let pixel = 0; pixel < nearby.length; pixel++) {
    if (nearby[pixel] < 1) continue;
    let share = smoothstep(95, 190, smooth[pixel]);
    if (nearby[pixel] < 254 && (own.data[pixel] || cloth.data[pixel]) && nearCloth(pixel)) {
      const [x, y] = [pixel % width, Math.floor(pixel / width)];
      let [toward, contrast] = [0, 1];
      for (let channel = 0; channel < 3; channel++) {
        const behind = clothColour(x, y, channel);
        const gap = colour(x, y, channel) - behind;
        toward += (photo.data[pixel * 4 + channel] - behind) * gap;
        contrast += gap * gap;
      }
      // Shadows on the cloth can pass for skin or hair, so colour may take away more than it adds.
      const most = Math.min(1, smooth[pixel] / 110);
      const byColour = clamp((toward / contrast - 0.3) / 0.4, (nearby[pixel] - 215) / 40, most);
      share = mix(share, Math.max(0, byColour), contrast / (contrast + EVEN_CONTRAST));
    }
    alpha.data[pixel] = Math.round(255 * share);
  }
  return { alpha, colour };
}

/** Gives part-covered pixels the colour they would have without the old cloth behind them. */
export function restoreFringe(
  patch: Picture,
  { alpha, colour }: Matted,
  erased: Mask,
  covered: Mask,
): void {
  for (let pixel = 0; pixel < alpha.data.length; pixel++) {
    const share = alpha.data[pixel] / 255;
    if (share === 0 || erased.data[pixel] === 0) continue;
    // Over new cloth the alpha is applied later, when the cloth is laid behind it.
    const strength = (Math.max(share, covered.data[pixel] / 255) * erased.data[pixel]) / 255;
    const [x, y] = [pixel % patch.width, Math.floor(pixel / patch.width)];
    for (let channel = 0, at = pixel * 4; channel < 3; channel++, at++) {
      patch.data[at] = mix(patch.data[at], 0.92 * colour(x, y, channel), strength);
    }
  }
}
