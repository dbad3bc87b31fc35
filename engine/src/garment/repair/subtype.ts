import type { Subtype } from '@hemline/domain';
import { mean } from 'd3-array';
import { distance, middleOf, mix, SIDES, spanOf } from '../../geometry';
import type { Mask } from '../../raster';
import { Part, type GarmentReading, type TorsoShape, type TrousersShape } from '../reading';

/** The length of the outer seam, in widths of the seat. Between these, either is possible. */
const LEG_LENGTH = { maxShorts: 1.48, minTrousers: 2 };
/** A photo taken at home looks down at an angle, which shortens the legs by up to this factor. */
const FORESHORTENING = 0.85;
/** The length of a dress, in widths of its chest as worn. */
const DRESS_LENGTH = { maxMini: 3.1, minMidi: 4 };

function correctLegLength(
  subtype: Subtype,
  { waist, cuffs, crotch }: TrousersShape,
  parts: Mask,
  foreshortening: number,
) {
  const rowStart = Math.round(mix(middleOf(waist).y, crotch.y, 2 / 3)) * parts.width;
  const seatRow = parts.data.subarray(rowStart, rowStart + parts.width);
  const seatWidth = seatRow.filter(part => part !== Part.none).length;
  const length = (mean(SIDES, side => distance(waist[side], cuffs[side].outer)) ?? 0) / seatWidth;
  if (subtype === 'shorts') return length > LEG_LENGTH.minTrousers ? 'trousers' : undefined;
  return length < foreshortening * LEG_LENGTH.maxShorts ? 'shorts' : undefined;
}

function correctDressLength(subtype: Subtype, { neck, armpit }: TorsoShape, { height }: Mask) {
  const length = (height - middleOf(neck).y) / spanOf(armpit);
  if (subtype === 'miniDress' && length > DRESS_LENGTH.minMidi) return 'midiDress';
  return subtype === 'midiDress' && length < DRESS_LENGTH.maxMini ? 'miniDress' : undefined;
}

/**
 * The subtype that a garment's proportions imply, where they contradict its own. A dress is checked only
 * on a plain backdrop: shops show it at its worn width, and at home it lies flat or hangs in folds.
 */
export function correctSubtype(
  { subtype, shape, parts }: Pick<GarmentReading, 'subtype' | 'shape' | 'parts'>,
  hasPlainBackdrop: boolean,
): Subtype | undefined {
  if (shape.kind === 'trousers')
    return correctLegLength(subtype, shape, parts, hasPlainBackdrop ? 1 : FORESHORTENING);
  if (shape.kind !== 'torso' || shape.hangsFrom === 'bust' || !hasPlainBackdrop) return undefined;
  return correctDressLength(subtype, shape, parts);
}
