import { turned, type Placed } from './cutout/placed';
import { describeGarment, type GarmentDescription, type Hints } from './describe';
import type { Glance } from './parts/glance';
import type { Shape } from './reading';

/** Height over width, from which tops are more often dresses, and shorts trousers. */
const LONG = 1.5;

export function kindOf({ category, subtype }: GarmentDescription): Shape['kind'] {
  if (category === 'shoes' || category === 'accessory') return 'solid';
  if (category !== 'bottom') return 'torso';
  return subtype === 'skirt' ? 'skirt' : 'trousers';
}

/** The parts network knows nothing of shoes, but is the better judge of skirts, shorts and tops. */
async function describe({ cutout }: Placed, glance: Glance, hints: Hints) {
  const description = await describeGarment(cutout, hints);
  const kind = kindOf(description);
  if (hints.subtype || kind === 'solid' || glance.likeness < 0.6) return description;
  const isAboutLegs = kind !== 'torso' && glance.kind !== 'torso';
  if (glance.kinds[kind] > (isAboutLegs ? 0.25 : 0.08)) return description;

  const isLong = cutout.height > LONG * cutout.width;
  const seen = (
    {
      torso: { category: isLong ? 'dress' : 'top' },
      trousers: { category: 'bottom', subtype: isLong ? 'trousers' : 'shorts' },
      skirt: { category: 'bottom', subtype: 'skirt' },
    } as const
  )[glance.kind];
  return hints.category && hints.category !== seen.category
    ? description
    : describeGarment(cutout, seen);
}

/** Says what a cut-out is. Only clothes are turned upright: shoes on their side can pass for shorts. */
export async function identify(
  placed: Placed,
  glance: Glance,
  hints: Hints,
): Promise<{ upright: Placed; description: GarmentDescription }> {
  if (glance.quarterTurns === 0)
    return { upright: placed, description: await describe(placed, glance, hints) };
  const upright = await turned(placed, (glance.quarterTurns * Math.PI) / 2);
  const description = await describe(upright, glance, hints);
  return { upright: kindOf(description) === 'solid' ? placed : upright, description };
}
