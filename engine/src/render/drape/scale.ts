import { mean, sum } from 'd3-array';
import type { TorsoShape } from '../../garment/reading';
import { distance, lengthOf, mix, SIDES, spanOf } from '../../geometry';
import type { Body } from '../body/body';
import type { Clothing, Pattern } from './pattern';
import { styleOf } from './styles';

/** A width in a product photo over its circumference: 0.5 laid flat, 0.35 on a mannequin. */
export const WIDTH_PER_GIRTH = 0.41;

/** On a model, or in a dress, whose bodice is shaped and seldom lies flat. */
const WORN_WIDTH_PER_GIRTH = 0.35;

/** As shares of height. */
const TYPICAL_GIRTH = { chestCm: 0.53, waistCm: 0.45 };

/** From the deltoid to the wrist, as a share of height. */
export const ARM_LENGTH = 0.303;

const MAX_LENGTH_DEVIATIONS = 2;
const CROPPED_LENGTH_SPREAD = 0.3;

/** A length in the cut-out whose size in cm is roughly known, to within a relative spread. */
interface Clue {
  cm: number;
  pixels: number;
  spread: number;
}

/** A product photo has no ruler, so this weighs every clue to how large it is in the wearer's size. */
export function likelyCmPerPixel(garment: Clothing, pattern: Pattern, body: Body): number {
  const { shape, subtype, worn } = garment;
  const { easeCm, length, lengthSpread } = styleOf(subtype);
  const strapless = shape.kind === 'torso' && shape.hangsFrom === 'bust';
  // Larger sizes are cut wider rather than longer, so the wearer's girth counts only in part.
  const girthName = shape.kind === 'torso' ? 'chestCm' : 'waistCm';
  const girth = mix(TYPICAL_GIRTH[girthName] * body.heightCm, body.measures[girthName], 0.4);
  const isAtWornWidth = worn !== null || garment.category === 'dress';
  const clues: Clue[] = [
    {
      cm: (length - (strapless ? 0.1 : 0)) * body.heightCm,
      pixels: pattern.hem - pattern.top,
      spread: isCropped(garment, pattern) ? CROPPED_LENGTH_SPREAD : lengthSpread,
    },
    {
      cm: (girth + easeCm) * (isAtWornWidth ? WORN_WIDTH_PER_GIRTH : WIDTH_PER_GIRTH),
      pixels: pattern.widthAt(pattern.seamTop),
      spread: 0.13,
    },
  ];
  if (worn) clues.push({ cm: body.heightCm / 175, pixels: worn.pixelsPerCm, spread: 0.04 });
  else if (shape.kind === 'torso') clues.push(...sleeveClues(shape, body));
  if (shape.kind === 'trousers') {
    clues.push({ cm: 0.16 * body.heightCm, pixels: shape.crotch.y - pattern.top, spread: 0.14 });
  }
  const usable = clues.filter(clue => clue.pixels > 0);
  const weight = (clue: Clue) => clue.spread ** -2;
  const estimate = Math.exp(
    sum(usable, clue => weight(clue) * Math.log(clue.cm / clue.pixels)) / sum(usable, weight),
  );
  // Folds on a hanger narrow every width at once, which would make a shirt as long as a coat.
  const maxScale = (clues[0].cm / clues[0].pixels) * (1 + MAX_LENGTH_DEVIATIONS * lengthSpread);
  return worn || !(maxScale > 0) ? estimate : Math.min(estimate, maxScale);
}

/** Sleeves that are much longer than the body show that the usual length does not apply. */
function isCropped({ shape }: Clothing, { top, hem }: Pattern): boolean {
  return shape.kind === 'torso' && measureSleeveLength(shape) > 1.1 * (hem - top);
}

function measureSleeveLength({ shoulder, cuffs }: TorsoShape): number {
  return mean(SIDES, side => cuffs && distance(shoulder[side], cuffs[side].outer)) ?? 0;
}

function sleeveClues(shape: TorsoShape, body: Body): Clue[] {
  const { neck, shoulder, cuffs } = shape;
  if (!cuffs) return [];
  const shouldersCm = (spanOf(body.pose.shoulder) / body.pixelsPerCm) * 1.2;
  const clues = [{ cm: shouldersCm, pixels: spanOf(shoulder), spread: 0.11 }];
  const sleeve = measureSleeveLength(shape);
  if (sleeve > spanOf(shoulder) * 1.15) {
    clues.push({
      cm: lengthOf(body.shoulders.left) / body.pixelsPerCm + ARM_LENGTH * body.heightCm + 2,
      pixels: distance(neck.left, shoulder.left) + sleeve,
      spread: 0.06,
    });
  }
  return clues;
}
