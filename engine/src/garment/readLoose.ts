import { alphaOf, cropMask, islandsOf, type Mask, type Picture } from '../raster';
import { closeBox, cropped, intoBox, maskIn, turned, type Placed } from './cutout/placed';
import type { Subject } from './cutout/subject';
import { describeGarment, type GarmentDescription, type Hints } from './describe';
import { identify, kindOf } from './identify';
import { moveShape } from './moveShape';
import { readParts } from './parts/readParts';
import { confirmTilt } from './parts/tilt';
import { Part, type GarmentReading, type Shape } from './reading';
import { keepLargestPiece } from './repair/detached';
import { correctSubtype } from './repair/subtype';

export interface Found {
  reading: GarmentReading;
  description: GarmentDescription;
  /** Where the garment is in the photo. It has the photo's proportions, but may be smaller. */
  photoMask: Mask;
}

/** Turning softens a picture, so a tilt of under two degrees is left alone. */
const LEAST_TILT = 0.035;

/** Below this a garment is folded, crumpled or badly cut out, and its parts would be guesses. */
const LEAST_LIKENESS = 0.01;

function asOnePart(cutout: Picture): { parts: Mask; shape: Shape } {
  const { data, ...size } = alphaOf(cutout);
  return {
    parts: { ...size, data: data.map(cover => (cover ? Part.body : Part.none)) },
    shape: { kind: 'solid' },
  };
}

/** Reads a garment that nobody is wearing: flat, on a hanger or on a ghost mannequin. */
export async function readLoose(
  photo: Picture,
  placed: Placed,
  subject: Subject,
  hints: Hints,
): Promise<Found> {
  const { tilt: suggestedTilt, likeness } = subject.glance;
  const { upright, description: identified } = await identify(placed, subject.glance, hints);
  const kind = likeness < LEAST_LIKENESS ? 'solid' : kindOf(identified);
  const hasStrayPieces =
    kind !== 'solid' && !subject.isCertain && islandsOf(subject.mask).length > 1;
  const whole = hasStrayPieces ? keepLargestPiece(upright) : upright;
  const tilt = kind === 'solid' ? 0 : confirmTilt(whole.cutout, suggestedTilt);
  const level = Math.abs(tilt) > LEAST_TILT ? await turned(whole, tilt) : whole;
  const { parts, shape } =
    kind === 'solid'
      ? asOnePart(level.cutout)
      : await readParts(level.cutout, kind, identified.subtype, subject.colourModel);

  const subtype = hints.subtype
    ? undefined
    : correctSubtype({ subtype: identified.subtype, shape, parts }, subject.isCertain);
  const description = subtype
    ? await describeGarment(level.cutout, { category: identified.category, subtype })
    : identified;
  const box = closeBox(level.cutout);
  return {
    description,
    photoMask: maskIn(photo, level),
    reading: {
      category: description.category,
      subtype: description.subtype,
      cutout: cropped(level, box).cutout,
      parts: cropMask(parts, box),
      shape: moveShape(shape, intoBox(box)),
      worn: null,
    },
  };
}
