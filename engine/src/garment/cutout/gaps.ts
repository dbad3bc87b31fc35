import { extent, mean, quantile } from 'd3-array';
import { areaOf, INSIDE, islandsOf, maskWhere } from '../../raster';
import type { Box, Field, Mask } from '../../raster';
import type { Backdrop } from './backdrop';

/** With more of the backdrop's colour than this in it, a garment is partly that colour. */
const MOST_ALIKE = 0.12;

/** Any more upright slivers than this are stripes. */
const MOST_SLITS = 4;

const toleranceOf = ({ texture }: Backdrop) => Math.min(2.5 + 1.5 * texture, 20);

/** The pixels of the backdrop's colour, or null where that colour says nothing of what they are. */
export function backdropColoured(backdrop: Backdrop, nearby: Field, rough: Mask): Mask | null {
  const { data } = backdrop.difference;
  const tolerance = toleranceOf(backdrop);
  const alike = new Uint8Array(data.length);
  let within = 0;
  for (let pixel = 0; pixel < data.length; pixel++) {
    // Lenses and JPEG smear strong colours into narrow gaps, so the match is looser beside them.
    if (data[pixel] >= tolerance + 0.3 * Math.max(0, nearby.data[pixel] - 10)) continue;
    alike[pixel] = 255;
    if (rough.data[pixel] >= INSIDE) within++;
  }
  return within < MOST_ALIKE * areaOf(rough) ? { ...rough, data: alike } : null;
}

/** Where prints, buttons and zips are, and arms are not. */
function isCentral(pixels: Int32Array, width: number, box: Box): boolean {
  const across = ((mean(pixels, pixel => pixel % width) ?? 0) - box.left) / box.width;
  return Math.abs(across - 0.5) < 0.2;
}

const startsLow = (pixels: Int32Array, width: number, box: Box) =>
  pixels[0] / width > box.top + 0.15 * box.height;

/** Backdrop between a sleeve and the body, which U²-Net fills in where the two touch below it. */
export function findSlits(
  backdrop: Backdrop,
  nearby: Field,
  alike: Mask,
  mask: Mask,
  box: Box,
): Int32Array[] {
  const { width } = mask;
  const isSlit = (patch: Int32Array) => {
    if (patch.length < 0.1 * box.height) return false;
    const [left = 0, right = 0] = extent(patch, pixel => pixel % width);
    const [top = 0, bottom = 0] = extent(patch, pixel => pixel / width);
    const rank = ({ data }: Field, share: number) =>
      quantile(patch, share, pixel => data[pixel]) ?? 0;
    const sleeveBeside =
      Math.min(right - box.left, box.left + box.width - left) - patch.length / (bottom - top);
    return (
      sleeveBeside > 0.07 * box.width &&
      bottom - top > Math.max(0.05 * box.height, 1.3 * (right - left)) &&
      startsLow(patch, width, box) &&
      (!isCentral(patch, width, box) || patch.some(pixel => mask.data[pixel + width] === 0)) &&
      rank(backdrop.difference, 0.3) <= toleranceOf(backdrop) &&
      rank(nearby, 0.9) > 10 + 2 * backdrop.texture
    );
  };
  const patches = islandsOf(
    maskWhere(mask, pixel => mask.data[pixel] > 0 && alike.data[pixel] > 0),
  );
  const slits = patches.filter(isSlit);
  const isInPrint = patches.some(
    patch =>
      patch.length > 0.004 * box.width * box.height &&
      isCentral(patch, width, box) &&
      startsLow(patch, width, box) &&
      !slits.includes(patch),
  );
  return slits.length > MOST_SLITS || isInPrint ? [] : slits;
}

/** Prints and pale panels get lost as holes. Real ones lie under an arm or inside a handle. */
export function findFalseHoles(
  mask: Mask,
  rough: Mask,
  alike: Mask | null,
  box: Box,
): Int32Array[] {
  const { width, data } = mask;
  const onBorder = (pixel: number) =>
    pixel < width || pixel >= data.length - width || (pixel + 1) % width < 2;
  return islandsOf(maskWhere(mask, pixel => data[pixel] === 0)).filter(hole => {
    if (hole.some(onBorder)) return false;
    const average = (of: Mask) => mean(hole, pixel => of.data[pixel]) ?? 0;
    const showsBackdrop = alike !== null && average(alike) > INSIDE;
    const isClearlySeen =
      average(rough) < 50 && !(isCentral(hole, width, box) && startsLow(hole, width, box));
    const isSpeck = hole.length < 0.0004 * box.width * box.height;
    return isSpeck || !(showsBackdrop || isClearlySeen);
  });
}
