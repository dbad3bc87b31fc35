import { isSubtypeOf } from '@hemline/domain';
import { turned, type Placed } from './cutout/placed';
import { describeGarment, type GarmentDescription, type Hints } from './describe';
import type { Glance } from './parts/glance';
import type { Shape } from './reading';

/** Limits how far the parts network can overrule the describer. */
const MIN_KIND_PROBABILITY = 0.05;
/** Trousers whose legs touch have the outline of a skirt. */
const CLOSED_LEGS_PROBABILITY = 0.3;

export function kindOf({ subtype }: Pick<GarmentDescription, 'subtype'>): Shape['kind'] {
  if (isSubtypeOf('shoes', subtype) || isSubtypeOf('accessory', subtype)) return 'solid';
  if (!isSubtypeOf('bottom', subtype)) return 'torso';
  return subtype === 'skirt' ? 'skirt' : 'trousers';
}

/** A low `likeness` means shoes or an accessory, and only rarely a crumpled garment. */
function getKindProbability({ likeness, kinds }: Glance, kind: Shape['kind']): number {
  if (kind === 'solid') return 1 - likeness;
  const closedLegs = kind === 'trousers' ? CLOSED_LEGS_PROBABILITY * kinds.skirt : 0;
  return likeness * (kinds[kind] + closedLegs);
}

/** The square root halves the parts network's evidence, since both networks see one outline. */
function describe({ cutout }: Placed, glance: Glance, hints: Hints) {
  return describeGarment(cutout, hints, subtype =>
    Math.sqrt(MIN_KIND_PROBABILITY + getKindProbability(glance, kindOf({ subtype }))),
  );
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
