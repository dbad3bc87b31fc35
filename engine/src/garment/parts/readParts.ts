import type { Subtype } from '@hemline/domain';
import { scale } from '../../geometry';
import { alphaOf, resizeMask, toPicture, toSharp, type Mask, type Picture } from '../../raster';
import { moveShape } from '../moveShape';
import { chancesOver, labelsAt } from './chances';
import { clearClutter } from './clear';
import { findShape, withNeckFrom } from './findShape';
import { snapShape } from './snap';
import { survey } from './survey';
import { tidyLabels } from './tidy';
import { neckView, wholeView } from './views';
import { VIEW_SIDE, type ClothShape, type Hint } from './vocabulary';

/** Enough for the close-up of a long dress's neck. */
const SURVEY_SIDE = 640;
const GRID_SIDE = 320;

const USUAL_SLEEVES: Partial<Record<Subtype, Hint>> = {
  tee: 'shortSleeves',
  polo: 'shortSleeves',
  sleeveless: 'noSleeves',
  gilet: 'noSleeves',
  longSleeve: 'longSleeves',
  jumper: 'longSleeves',
  cardigan: 'longSleeves',
  hoodie: 'longSleeves',
  jacket: 'longSleeves',
  blazer: 'longSleeves',
  puffer: 'longSleeves',
  coat: 'longSleeves',
};

/** Finds the parts and key points of an upright cut-out, and erases from it what isn't garment. */
export async function readParts(
  cutout: Picture,
  kind: ClothShape['kind'],
  subtype: Subtype,
  isCertain: boolean,
): Promise<{ parts: Mask; shape: ClothShape }> {
  const small = await toPicture(
    toSharp(cutout).resize(SURVEY_SIDE, SURVEY_SIDE, { fit: 'inside' }),
  );
  const whole = wholeView({ ...small, left: 0, top: 0 });
  const surveys = [await survey(small, whole, USUAL_SLEEVES[subtype] ?? kind)];
  let shape = findShape(surveys[0], kind);
  if (shape.kind === 'torso' && neckView(shape).width > VIEW_SIDE / 2) {
    surveys.push(await survey(small, neckView(shape), 'neck'));
    shape = withNeckFrom(surveys[1], shape);
  }

  const shrink = GRID_SIDE / SURVEY_SIDE;
  const cover = await resizeMask(alphaOf(small), {
    width: Math.ceil(small.width * shrink),
    height: Math.ceil(small.height * shrink),
  });
  const chances = chancesOver(cover, small, surveys);
  const opening = tidyLabels(
    { chances, cover, shape: moveShape(shape, point => scale(point, shrink)) },
    isCertain,
  );

  if (shape.kind === 'torso') shape = { ...shape, neckline: scale(opening, 1 / shrink) };

  const parts = labelsAt(cutout, chances);
  const fullSize = moveShape(shape, point => scale(point, cutout.width / small.width));
  clearClutter(cutout, parts, fullSize);
  return { parts, shape: snapShape(fullSize, parts) };
}
