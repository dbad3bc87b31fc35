// Tells a dress from separates, and guesses which of them the shop is selling.
import type { WornPiece } from '@hemline/domain';
import { sum } from 'd3-array';
import { middleOf } from '../../geometry';
import { Region, type PersonReading } from '../../person/reading';
import { torsoLength } from '../../pose/pose';
import { hueGap, meanColour } from '../../raster';
import { overlapOf, paletteOf, pixelsOf } from './swatch';

/** Whether the upper and lower garments have the same colours, as the halves of a dress do. */
export function isSameFabric({ photo, regions }: PersonReading): boolean {
  const [upper, lower] = [pixelsOf(regions, [Region.upper]), pixelsOf(regions, [Region.lower])];
  const overlap = overlapOf(paletteOf(photo, upper), paletteOf(photo, lower));
  // The hue of dark cloth is mostly noise, and a belt moves it.
  const maxHueGap = overlap > 0.78 ? 0.12 : 0.05;
  return overlap > 0.66 && hueGap(meanColour(photo, upper), meanColour(photo, lower)) < maxHueGap;
}

/** A factor on the odds that the bottom is the product. Shops crop the face for those, and the legs for tops. */
function weighFraming({ photo, pose }: PersonReading): number {
  const isFaceCropped = middleOf(pose.eye).y < 0;
  const areLegsCropped = middleOf(pose.knee).y > 0.95 * photo.height;
  return (isFaceCropped ? 2.5 : 1) / (areLegsCropped ? 2.5 : 1);
}

export function listPieces(person: PersonReading, hasTrousers: boolean): WornPiece[] {
  const { photo, pose, regions } = person;
  const torso = torsoLength(pose);
  const [upper, lower] = [pixelsOf(regions, [Region.upper]), pixelsOf(regions, [Region.lower])];
  const rowOf = (pixel: number) => pixel / photo.width;
  const isSizeable = (pixels: number[]) => pixels.length > 0.008 * torso ** 2;
  const hasTop = isSizeable(upper) && middleOf(pose.shoulder).y > 0;
  const runsOff = lower.filter(pixel => rowOf(pixel) > photo.height - 7).length > 0.05 * torso;
  const hasBottom = isSizeable(lower) && (!runsOff || middleOf(pose.knee).y < 0.8 * photo.height);
  if (!hasTop) return isSizeable(lower) ? ['bottom'] : [];
  const coversThighs = rowOf(upper[upper.length - 1]) > middleOf(pose.hip).y + 0.35 * torso;
  if (!isSizeable(lower)) return coversThighs ? ['dress', 'top', 'jacket'] : ['top', 'jacket'];

  const [top, bottom] = [paletteOf(photo, upper), paletteOf(photo, lower)];
  const oneCloth = isSameFabric(person);
  const skirted = !hasTrousers;
  // Stylists pair the product with something plain.
  const interest = (palette: Float32Array) => 1 / sum(palette, share => share ** 2);
  const isBottomShown = !runsOff && lower.length > 0.4 * upper.length;
  const bottomWeight = (skirted ? 1.3 : 0.8) * weighFraming(person);
  const bottomLeads = isBottomShown && interest(bottom) * bottomWeight > interest(top);

  const pieces: WornPiece[] = ['top', 'jacket'];
  if (hasBottom) pieces.splice(bottomLeads ? 0 : 1, 0, 'bottom');
  // A shop that is selling a dress shows its hem.
  if (skirted && oneCloth && !runsOff) pieces.unshift('dress');
  else if (skirted && (oneCloth || hasBottom)) pieces.push('dress');
  return pieces;
}
