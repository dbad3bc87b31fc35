import type { Subtype } from '@hemline/domain';
import { mean } from 'd3-array';
import { evenSteps, SIDES, type Side } from '../../geometry';
import { INSIDE, sampleAt, valueAt, type Mask, type Picture } from '../../raster';
import { findShape } from './findShape';
import { survey, type Survey } from './survey';
import { wholeView } from './views';
import { Label, SLEEVE_HINTS, type ClothShape, type Hint } from './vocabulary';

const USUAL_SLEEVES: Partial<Record<Subtype, Hint>> = {
  sleeveless: 'noSleeves',
  gilet: 'noSleeves',
  tee: 'shortSleeves',
  polo: 'shortSleeves',
  longSleeve: 'longSleeves',
  jumper: 'longSleeves',
  cardigan: 'longSleeves',
  hoodie: 'longSleeves',
  jacket: 'longSleeves',
  blazer: 'longSleeves',
  puffer: 'longSleeves',
  coat: 'longSleeves',
};

export const usuallyHasSleeves = (subtype: Subtype): boolean =>
  (USUAL_SLEEVES[subtype] ?? 'noSleeves') !== 'noSleeves';

/** Whether each sleeve that the key points claim has cloth for most of its length. */
function sleevesHold(found: Survey, cover: Mask): boolean {
  const shape = findShape(found, 'torso');
  if (shape.kind !== 'torso' || !shape.cuffs) return true;
  const { shoulder, cuffs } = shape;
  const { view, labels } = found;
  const isSleeve = (side: Side, x: number, y: number) => {
    const field = labels[Label[`${side}Limb`]];
    const [u, v] = [(x - view.left) / view.width, (y - view.top) / view.height];
    return (
      valueAt(cover, x, y) >= INSIDE &&
      sampleAt(field, u * field.width - 0.5, v * field.height - 0.5) > 0.45
    );
  };
  return SIDES.every(side => {
    const rows = evenSteps(
      shoulder[side].y,
      Math.max(cuffs[side].outer.y, cuffs[side].inner.y),
      14,
    );
    const hasCloth = (y: number) => evenSteps(0, cover.width, 64).some(x => isSleeve(side, x, y));
    return (mean(rows.slice(2, -1), y => Number(hasCloth(y))) ?? 0) > 0.7;
  });
}

/** Looks for the sleeves that the subtype usually has, then for others until some hold together. */
export async function surveyWhole(
  cutout: Picture,
  cover: Mask,
  kind: ClothShape['kind'],
  subtype: Subtype,
): Promise<Survey> {
  const view = wholeView({ ...cutout, left: 0, top: 0 });
  const first = await survey(cutout, view, USUAL_SLEEVES[subtype] ?? kind);
  if (kind !== 'torso' || sleevesHold(first, cover)) return first;
  for (const hint of SLEEVE_HINTS) {
    const another = await survey(cutout, view, hint);
    if (sleevesHold(another, cover)) return another;
  }
  return first;
}
