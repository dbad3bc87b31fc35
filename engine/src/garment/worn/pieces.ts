// Tells a dress from separates, and guesses which of them the shop is selling.
import type { WornPiece } from '@hemline/domain';
import { median, sum } from 'd3-array';
import { curveThrough, evenSteps, middleOf, mix, SIDES } from '../../geometry';
import { pairOf, type Curve, type Pair } from '../../geometry';
import { Region, type PersonReading } from '../../person/reading';
import { torsoLength, type Pose } from '../../pose/pose';
import { hueGap, lumaAt, meanColour, valueAt } from '../../raster';
import { overlapOf, paletteOf, pixelsOf } from './swatch';

export function piecesOf(person: PersonReading): WornPiece[] {
  const { photo, pose, regions } = person;
  const torso = torsoLength(pose);
  const [upper, lower] = [pixelsOf(regions, [Region.upper]), pixelsOf(regions, [Region.lower])];
  const rowOf = (pixel: number) => pixel / photo.width;
  const isSizeable = (pixels: number[]) => pixels.length > 0.008 * torso ** 2;
  const hasTop = isSizeable(upper) && middleOf(pose.shoulder).y > 0;
  const runsOff = lower.filter(pixel => rowOf(pixel) > photo.height - 7).length > 0.05 * torso;
  const hasBottom = isSizeable(lower) && (!runsOff || middleOf(pose.knee).y < 0.8 * photo.height);
  if (!hasTop) return isSizeable(lower) ? ['bottom'] : [];
  if (!isSizeable(lower)) return ['top', 'jacket'];

  const [top, bottom] = [paletteOf(photo, upper), paletteOf(photo, lower)];
  const oneCloth =
    overlapOf(top, bottom) > 0.66 &&
    hueGap(meanColour(photo, upper), meanColour(photo, lower)) < 0.04;
  const skirted = !hasTwoLegs(person);
  // Stylists pair the product with something plain.
  const interest = (palette: Float32Array) => 1 / sum(palette, share => share ** 2);
  const bottomLeads = !runsOff && interest(bottom) * (skirted ? 1.3 : 0.8) > interest(top);

  const pieces: WornPiece[] = ['top', 'jacket'];
  if (hasBottom) pieces.splice(bottomLeads ? 0 : 1, 0, 'bottom');
  // A shop that is selling a dress shows its hem.
  if (skirted && oneCloth && !runsOff) pieces.unshift('dress');
  else if (skirted && (oneCloth || hasBottom)) pieces.push('dress');
  return pieces;
}

/** The x of each leg's bones at any height. */
export function legLines(pose: Pose): Pair<Curve> {
  return pairOf(side =>
    curveThrough(
      [pose.hip, pose.knee, pose.ankle]
        .map(joints => [joints[side].y, joints[side].x] as const)
        .sort(([a], [b]) => a - b),
    ),
  );
}

/** Trousers show a gap or a dark crease all the way down between the legs. */
export function hasTwoLegs({ photo, pose, regions }: PersonReading): boolean {
  const legs = legLines(pose);
  const crotch = middleOf(pose.hip).y + 0.26 * torsoLength(pose);
  const isCloth = (x: number, y: number) => valueAt(regions, x, y) === Region.lower;
  const rows = evenSteps(crotch, middleOf(pose.ankle).y, 60)
    .map(Math.round)
    .filter(y => SIDES.every(side => isCloth(legs[side](y), y)));

  const isParted = (y: number) => {
    const across = evenSteps(0, 1, 41).map(share => mix(legs.left(y), legs.right(y), share));
    if (!across.every(x => isCloth(x, y))) return true;
    const lumas = across.map(x => lumaAt(photo, y * photo.width + Math.round(x)));
    const onLegs = [...lumas.slice(0, 10), ...lumas.slice(-10)];
    const darkest = Math.min(0.75 * (median(onLegs) ?? 0), 0.85 * Math.min(...onLegs));
    return Math.min(...lumas.slice(10, -10)) < darkest - 2;
  };
  return rows.filter(isParted).length > rows.length / 2 + 0.5;
}
