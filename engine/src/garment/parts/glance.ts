import { greatest, mean } from 'd3-array';
import { add, middleOf, rotate, subtract } from '../../geometry';
import { toPicture, toSharp, type Picture } from '../../raster';
import { locatePair } from './landmarks';
import { survey, type Survey } from './survey';
import { wholeView } from './views';
import type { ClothShape, PairedLandmark } from './vocabulary';

type Kind = ClothShape['kind'];

/** A first look at a cut-out, before anything is known of it. */
export interface Glance {
  /** How much it is like a whole top, dress, jacket, skirt or pair of trousers, from 0 to 1. */
  likeness: number;
  kinds: Record<Kind, number>;
  kind: Kind;
  /** The clockwise turns, and then the radians, that would set it upright. */
  quarterTurns: number;
  tilt: number;
}

/** The level pairs of key points, from top to bottom. */
const RUNGS: Record<Kind, PairedLandmark[]> = {
  torso: ['neck', 'shoulder', 'armpit', 'hem'],
  trousers: ['waist', 'hem'],
  skirt: ['waist', 'hem'],
};

/** A picture is seldom on its side, so it must look this much like a garment once turned. */
const LEAST_TURNED_LIKENESS = 0.7;

function judge(found: Survey, quarterTurns: number): Glance {
  const { trousers, skirt, other } = found.forms;
  const kinds = { torso: 1 - trousers - skirt - other, trousers, skirt };
  const kind = greatest(['torso', 'trousers', 'skirt'] as const, name => kinds[name]) ?? 'torso';
  const rungs = RUNGS[kind].map(name => locatePair(found, name));
  const spine = subtract(middleOf(rungs[rungs.length - 1]), middleOf(rungs[0]));
  // Hems are often cut or laid on the slant, so they count only as the end of the spine.
  const down = rungs
    .slice(0, -1)
    .map(({ left, right }) => rotate(subtract(right, left), Math.PI / 2))
    .reduce(add, spine);
  return {
    likeness:
      (1 - other) *
      (mean(rungs, ({ left, right }) => (left.confidence + right.confidence) / 2) ?? 0),
    kinds,
    kind,
    quarterTurns,
    tilt: Math.atan2(down.x, down.y),
  };
}

export async function glanceAt(cutout: Picture, mayTurn: boolean): Promise<Glance> {
  const look = (picture: Picture) =>
    survey(picture, wholeView({ ...picture, left: 0, top: 0 }), 'unknown');
  const asGiven = judge(await look(cutout), 0);
  if (!mayTurn || asGiven.likeness > LEAST_TURNED_LIKENESS / 3) return asGiven;

  for (const turns of [1, 3]) {
    const found = await look(await toPicture(toSharp(cutout).rotate(90 * turns)));
    const turned = judge(found, turns);
    // Without sleeves or legs, a piece of cloth passes for a garment more than one way up.
    const hasLimbs = Math.max(found.forms.sleeved, found.forms.trousers) > 0.85;
    if (hasLimbs && turned.likeness > LEAST_TURNED_LIKENESS) return turned;
  }
  return asGiven;
}
