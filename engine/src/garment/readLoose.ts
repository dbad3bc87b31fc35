import { alphaOf, cropMask, type Mask, type Picture } from '../raster';

import { closeBox, cropped, intoBox, maskIn, turned, type Placed } from './cutout/placed';
import type { Subject } from './cutout/subject';
import { describeGarment, type GarmentDescription, type Hints } from './describe';
import { moveShape } from './moveShape';
import { readParts } from './parts/readParts';
import { confirmTilt } from './parts/tilt';
import { Part, type GarmentReading, type Shape } from './reading';

export interface Found {
  reading: GarmentReading;
  description: GarmentDescription;
  /** Where the garment is in the photo. It has the photo's proportions, but may be smaller. */
  photoMask: Mask;
}

/** Turning softens a picture, so a tilt of under two degrees is left alone. */
const LEAST_TILT = 0.035;

/** Below this a garment is folded, crumpled or badly cut out, and its parts would be guesses. */
const LEAST_LIKENESS = 0.05;

function kindOf({ category, subtype }: GarmentDescription): Shape['kind'] {
  if (category === 'shoes' || category === 'accessory') return 'solid';
  if (category !== 'bottom') return 'torso';
  return subtype === 'skirt' ? 'skirt' : 'trousers';
}

export function asOnePart(cutout: Picture): { parts: Mask; shape: Shape } {
  const { data, ...size } = alphaOf(cutout);
  return {
    parts: { ...size, data: data.map(cover => (cover ? Part.body : Part.none)) },
    shape: { kind: 'solid' },
  };
}

/** Only clothes are turned: shoes on their side can pass for shorts. */
async function identify(placed: Placed, { glance }: Subject, hints: Hints) {
  if (glance.quarterTurns > 0) {
    const upright = await turned(placed, (glance.quarterTurns * Math.PI) / 2);
    const description = await describeGarment(upright.cutout, hints);
    if (kindOf(description) !== 'solid') return { upright, description };
  }
  return { upright: placed, description: await describeGarment(placed.cutout, hints) };
}

/** Reads a garment that nobody is wearing: flat, on a hanger or on a ghost mannequin. */
export async function readLoose(
  photo: Picture,
  placed: Placed,
  subject: Subject,
  hints: Hints,
): Promise<Found> {
  const { tilt: suggestedTilt, likeness } = subject.glance;
  const { upright, description } = await identify(placed, subject, hints);
  const kind = likeness < LEAST_LIKENESS ? 'solid' : kindOf(description);
  const tilt = kind === 'solid' ? 0 : confirmTilt(upright.cutout, suggestedTilt);
  const level = Math.abs(tilt) > LEAST_TILT ? await turned(upright, tilt) : upright;
  const { parts, shape } =
    kind === 'solid'
      ? asOnePart(level.cutout)
      : await readParts(level.cutout, kind, description.subtype, subject.isCertain);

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
