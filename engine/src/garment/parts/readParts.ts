import type { Subtype } from '@hemline/domain';
import { scale } from '../../geometry';
import { alphaOf, resizePicture, toPicture, toSharp } from '../../raster';
import type { Mask, Picture } from '../../raster';
import type { ColourModel } from '../cutout/palette';
import { moveShape } from '../moveShape';
import { deepenArmholes } from '../repair/armholes';
import { raiseCrotch } from '../repair/crotch';
import { hideEdgeBands } from '../repair/edgeBands';
import { flattenLighting } from '../repair/lighting';
import { repairEdges } from '../repair/repairEdges';
import { chancesOver, upsampleLabels } from './chances';
import { clearClutter } from './clear';
import { findShape, withNeckFrom } from './findShape';
import { snapShape } from './snap';
import { survey } from './survey';
import { surveyWhole } from './surveyWhole';
import { symmetriseLandmarks } from './symmetrise';
import { tidyLabels } from './tidy';
import { neckView } from './views';
import { VIEW_SIDE, type ClothShape } from './vocabulary';

/** Enough for the close-up of a long dress's neck. */
const SURVEY_SIDE = 640;
const GRID_SIDE = 256;

/**
 * Finds the parts and key points of an upright cut-out, and erases from it what isn't garment. With a
 * `colourModel`, which only an uneven backdrop has, it also repairs the outline and evens out the light.
 */
export async function readParts(
  cutout: Picture,
  kind: ClothShape['kind'],
  subtype: Subtype,
  colourModel: ColourModel | undefined,
): Promise<{ parts: Mask; shape: ClothShape }> {
  const small = await toPicture(
    toSharp(cutout).resize(SURVEY_SIDE, SURVEY_SIDE, { fit: 'inside' }),
  );
  const alpha = alphaOf(small);
  const surveys = [symmetriseLandmarks(await surveyWhole(small, alpha, kind, subtype))];
  let shape = findShape(surveys[0], kind);
  if (shape.kind === 'trousers') shape = raiseCrotch(shape);
  if (shape.kind === 'torso') shape = deepenArmholes(shape, alpha, subtype);
  if (shape.kind === 'torso' && neckView(shape).width > VIEW_SIDE / 2) {
    surveys.push(await survey(small, neckView(shape), 'neck'));
    shape = withNeckFrom(surveys[1], shape);
  }

  const shrink = GRID_SIDE / SURVEY_SIDE;
  const colours = await resizePicture(small, {
    width: Math.ceil(small.width * shrink),
    height: Math.ceil(small.height * shrink),
  });
  const cover = alphaOf(colours);
  const chances = chancesOver(cover, small, surveys);
  const opening = tidyLabels(
    {
      chances,
      cover,
      subtype,
      colours,
      shape: moveShape(shape, point => scale(point, shrink)),
    },
    colourModel === undefined,
  );

  if (shape.kind === 'torso') shape = { ...shape, neckline: scale(opening, 1 / shrink) };

  const parts = upsampleLabels(cutout, chances);
  const fullSize = moveShape(shape, point => scale(point, cutout.width / small.width));
  clearClutter(cutout, parts, fullSize);
  if (colourModel)
    await repairEdges({ cutout, parts, shape: snapShape(fullSize, parts) }, colourModel);
  // On a plain backdrop, a band along the hem is more often a sheer frill.
  hideEdgeBands({ cutout, parts, shape: fullSize }, colourModel !== undefined);
  if (colourModel) await flattenLighting(cutout, colours);
  return { parts, shape: snapShape(fullSize, parts) };
}
