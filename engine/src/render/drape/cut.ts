import { girthSchema, REGULAR_EASE_CM, type Girth, type SizeToDraw } from '@hemline/domain';
import { clamp, curveThrough, mix, type Curve, type Knot } from '../../geometry';
import type { Body } from '../body/body';
import type { Clothing, Pattern } from './pattern';
import { likelyCmPerPixel, WIDTH_PER_GIRTH } from './scale';
import { styleOf } from './styles';

const SIZE_STEP_CM = 5;
/** A dress is deepest at the bust, so the same width means less girth at its waist and hips. */
const DEPTH_BELOW_BUST = 0.88;
/** Relative to the chest. Sleeves hide its sides and perspective shrinks it, which fakes a greater flare. */
const MAX_TOP_FLARE = 1.18;
/** As a share of height. Shorter trousers are cropped by design. */
const MIN_FULL_LENGTH = 0.56;

export const GIRTH_LEVEL = { chestCm: 'chest', waistCm: 'waist', hipsCm: 'hip' } as const;

/** One size of a garment in centimetres: from its chart where that speaks, else from its photo. */
export interface Cut {
  /** The y in the photo that the garment hangs from. */
  top: number;
  lengthCm: number;
  /** The scale of prints and buttons, which is the same in neighbouring sizes. */
  cmPerPixel: number;
  /** How much longer than in the wearer's usual size its sleeves and seams are, as a ratio. */
  grade: number;
  /** The garment's circumference at a y of the photo. */
  girthAt: Curve;
  /** The girth that decides the fit. */
  decidedBy: Girth;
  approximate: boolean;
}

export function cutToSize(
  garment: Clothing,
  pattern: Pattern,
  size: SizeToDraw,
  body: Body,
  top: number,
): Cut {
  const girths = girthSchema.options.slice(garment.shape.kind === 'torso' ? 0 : 1);
  const [main] = girths;
  const likelyScale = likelyCmPerPixel(garment, pattern, body);
  const pixels = pattern.hem - pattern.top;
  const maxFlare = ['top', 'jacket'].includes(garment.category) ? MAX_TOP_FLARE : Infinity;

  /** Widths relative to the chest's, or for bottoms to the waistband's. */
  const proportions = (lengthCm: number) => (y: number) => {
    const row = pattern.top + ((y - top) / body.pixelsPerCm / lengthCm) * pixels;
    const reached = y <= body.levels[GIRTH_LEVEL[main]] ? pattern.seamTop : row;
    return Math.min(maxFlare, pattern.widthAt(reached) / pattern.widthAt(pattern.seamTop));
  };
  const levelOf = (girth: Girth) => body.levels[GIRTH_LEVEL[girth]];

  const usual = body.measures[main] + styleOf(garment.subtype).easeCm;
  const pictured = (pattern.widthAt(pattern.seamTop) * likelyScale) / WIDTH_PER_GIRTH;
  const inOwnSize = main === 'chestCm' ? usual + clamp((pictured - usual) * 0.4, -4, 12) : usual;
  const expected = (girth: Girth) => inOwnSize * proportions(pixels * likelyScale)(levelOf(girth));

  const charted = girths.find(girth => size[girth] !== undefined);
  const meantFor = girths.find(girth => size.cutFor?.[girth] !== undefined);
  const larger = charted
    ? (size[charted] ?? 0) - expected(charted)
    : meantFor
      ? (size.cutFor?.[meantFor] ?? 0) - body.measures[meantFor]
      : (size.stepsFromRecommended ?? 0) * SIZE_STEP_CM;
  const mainGirth = Math.max(inOwnSize / 3, inOwnSize + larger);
  // Between sizes, lengths grow more slowly than girths, and a trouser leg's hardly at all.
  const grade = (mainGirth / inOwnSize) ** (main === 'chestCm' ? 0.45 : 0.15);
  const lengthCm =
    size.lengthCm ?? fitLengthToLegs(garment, pixels * likelyScale, body, top) * grade;

  const proportion = proportions(lengthCm);
  const toChart = curveThrough(
    girths.map((girth): Knot => {
      const share = proportion(levelOf(girth));
      // A photo hides gathers and stretch, so it is no ground for calling a garment too tight.
      const least =
        body.measures[girth] + Math.min(REGULAR_EASE_CM.min, mainGirth - body.measures[main]);
      const most =
        garment.shape.kind === 'trousers' && girth !== main
          ? least + 10 + Math.max(0, larger)
          : Infinity;
      const depthRatio = garment.category === 'dress' && girth !== main ? DEPTH_BELOW_BUST : 1;
      return [
        levelOf(girth),
        (size[girth] ?? clamp(mainGirth * share * depthRatio, least, most)) / share,
      ];
    }),
  );
  const evenScale = lengthCm / pixels;
  const decidedBy = size[main] === undefined && size.waistCm !== undefined ? 'waistCm' : main;
  return {
    top,
    lengthCm,
    cmPerPixel: clamp(mix(likelyScale, evenScale, 0.15), evenScale * 0.8, evenScale * 1.25),
    grade,
    girthAt: y => toChart(y) * proportion(y),
    decidedBy,
    approximate: size[decidedBy] === undefined || size.lengthCm === undefined,
  };
}

/** With no chart, nothing passes the shoes, and full-length trousers reach the ankles. */
function fitLengthToLegs({ shape }: Clothing, likelyCm: number, body: Body, top: number): number {
  const { levels, pixelsPerCm, heightCm } = body;
  const isFullLength = shape.kind === 'trousers' && likelyCm > MIN_FULL_LENGTH * heightCm;
  const minCm = isFullLength ? (levels.ankle - top) / pixelsPerCm - 1 : 0;
  return clamp(likelyCm, minCm, (mix(levels.ankle, levels.floor, 0.3) - top) / pixelsPerCm);
}
