import { sum } from 'd3-array';
import {
  add,
  between,
  direction,
  middleOf,
  scale,
  subtract,
  type Point,
  type Side,
} from '../../geometry';
import { standingScale } from '../../measure';
import { Region, type PersonReading } from '../../person/reading';
import { intoFrame, type Frame } from '../../pose/frame';
import { movePose, torsoLength } from '../../pose/pose';
import { blankMask, dilate, maskWhere, valueAt, type Mask, type Picture } from '../../raster';
import { findFirst } from './edges';

/** A wearer with their sway taken out, and their spine down the middle of the picture. */
export interface Upright extends Pick<PersonReading, 'pose' | 'regions'> {
  /** The original photo. `frame` maps upright coordinates into it. */
  photo: Picture;
  frame: Frame;
  /** Pixels in a centimetre. */
  cm: number;
  isCloth: (x: number, y: number) => boolean;
  /** Whether hair or a bag lies here, so that there may be cloth behind it. */
  isHidden: (x: number, y: number) => boolean;
}

const MODEL_HEIGHT_CM = 175;
const MODEL_TORSO_CM = 51;
/** Room for a full skirt and for sleeves laid out beside it. */
const WIDTH_CM = 124;
const ABOVE_SHOULDERS_CM = 24;
const MAX_PIXELS_PER_CM = 9;
const WISPS_CM = 1.4;

export function uprightOf(person: PersonReading, cloth: readonly Region[]): Upright {
  const { pose, photo } = person;
  const pixelsPerCm =
    middleOf(pose.toe).y < photo.height
      ? standingScale(pose, MODEL_HEIGHT_CM).pixelsPerCm
      : torsoLength(pose) / MODEL_TORSO_CM;
  const cm = Math.min(pixelsPerCm, MAX_PIXELS_PER_CM);
  const step = pixelsPerCm / cm;

  const hangsFromShoulders = cloth.includes(Region.upper);
  const [shoulders, hips] = [middleOf(pose.shoulder), middleOf(pose.hip)];
  const share = cloth.filter(region => region === Region.lower).length / cloth.length;
  const level = (side: Side) => between(pose.shoulder[side], pose.hip[side], Math.max(0.15, share));
  const across = scale(direction(level('left'), level('right')), step);
  const foot = cloth.includes(Region.lower) ? between(hips, middleOf(pose.ankle), 0.6) : hips;
  const down = scale(direction(hangsFromShoulders ? shoulders : hips, foot), step);
  const top = subtract(
    hangsFromShoulders ? shoulders : hips,
    scale(down, (hangsFromShoulders ? ABOVE_SHOULDERS_CM : 34) * cm),
  );
  const lowest = person.regions.data.findLastIndex(region => cloth.includes(region as Region));
  const width = Math.round(WIDTH_CM * cm);
  const height = Math.round(Math.max((lowest / photo.width - top.y) / down.y + 6 * cm, 92 * cm));
  const origin: Point = add(top, scale(across, -width / 2));
  const frame: Frame = { width, height, origin, across, down };

  const regions = blankMask(frame);
  for (let y = 0, pixel = 0; y < height; y++) {
    for (let x = 0; x < width; x++, pixel++) {
      const column = origin.x + across.x * x + down.x * y;
      regions.data[pixel] = valueAt(person.regions, column, origin.y + across.y * x + down.y * y);
    }
  }
  widenCovers(regions, cloth, WISPS_CM * cm);
  const isAnyOf = (wanted: readonly number[]) => {
    const bits = sum(wanted, region => 1 << region);
    return (x: number, y: number) => ((bits >> valueAt(regions, x, y)) & 1) === 1;
  };
  return {
    photo,
    frame,
    pose: movePose(pose, point => intoFrame(frame, point)),
    regions,
    cm,
    isCloth: isAnyOf(cloth),
    isHidden: isAnyOf([Region.hair, Region.carried, Region.hat]),
  };
}

/** Counts the cloth beside hair or a bag as hidden too, since strands and straps lie over it. */
function widenCovers(regions: Mask, cloth: readonly number[], reach: number): void {
  const { width, height, data } = regions;
  const last = Math.max(data.lastIndexOf(Region.hair), data.lastIndexOf(Region.carried));
  const size = { width, height: Math.min(height, Math.ceil(last / width + reach)) };
  const covers = maskWhere(size, at => data[at] === Region.hair || data[at] === Region.carried);
  const near = dilate(covers, reach).data;
  for (let pixel = 0; pixel < near.length; pixel++) {
    if (near[pixel] && cloth.includes(data[pixel])) data[pixel] = Region.hair;
  }
}

/** The y at which cloth starts in column `x`, ignoring anything as thin as a necklace. */
export function findClothTop({ regions, cm, isCloth }: Upright, x: number): number | null {
  return findFirst(
    0,
    regions.height,
    y => isCloth(x, y) && isCloth(x, y + 0.7 * cm) && isCloth(x, y + 1.4 * cm),
  );
}
