import { distanceToPath, middleOf, pairOf, SIDES, type Curve } from '../../geometry';
import { Region } from '../../person/reading';
import { blankMask, colourGap, hueGap, meanColour, type Mask } from '../../raster';
import type { Flanks } from '../body/trunk';
import type { Wearer } from '../wearer';
import type { Plan } from './plan';

type Rule = (pixel: number, x: number, y: number) => boolean;

const never: Rule = () => false;
const always: Rule = () => true;

/** Everything in the photo that must not show once the new clothes are on. */
export function markRemoved(wearer: Wearer, plan: Plan): Mask {
  const { stage, body, figure, head, arms } = wearer;
  const { regions } = stage;
  const { levels, pixelsPerCm } = body;
  const core = figure.core.inset.data;

  const hem = plan.hemY - pixelsPerCm;
  const top = topRule(wearer, plan);
  const bottom = bottomRule(wearer, plan);
  const brim = middleOf(body.pose.eye).y - 4 * pixelsPerCm;

  const pokesOut: Rule = (pixel, x, y) => {
    if (arms.bare.data[pixel]) {
      const along = figure.arms.along.data[pixel];
      return along > 0 && along < Math.min(0.96, plan.sleeves - 0.07);
    }
    if (core[pixel] > 0.3 * pixelsPerCm) return false;
    // Just below the old hem, the real leg is tapered onto the redrawn one.
    const belowOldHem = y - wearer.oldClothes.hem;
    if (
      plan.bottom === 'off' &&
      y >= hem &&
      y > levels.crotch &&
      y < levels.ankle - 8 * pixelsPerCm
    ) {
      return belowOldHem < 10 * pixelsPerCm && core[pixel] < -1 - 0.25 * Math.max(0, belowOldHem);
    }
    if (y > levels.armpit) return y < hem;
    return plan.sleeves > 0 && (x < body.shoulders.left[7].x || x > body.shoulders.right[7].x);
  };
  const rules: Record<number, Rule> = {
    [Region.background]: never,
    [Region.hair]: plan.hat === 'off' ? (_, __, y) => y < brim : never,
    [Region.skin]: pokesOut,
    [Region.upper]: top,
    [Region.lower]: (pixel, x, y) =>
      (y < levels.waist - 6 * pixelsPerCm ? top : bottom)(pixel, x, y),
    [Region.shoes]: (pixel, x, y) =>
      plan.shoes === 'off' ||
      (plan.bottom === 'off' && !wearer.oldClothes.shoesMatchLower && isTurnUp(wearer, pixel)) ||
      (plan.bottom === 'off' && isCuffBesideAnkle(wearer, pixel, x, y)) ||
      y < Math.min(hem, levels.ankle),
    [Region.hat]: (pixel, x, y) => (y > levels.chin ? top(pixel, x, y) : plan.hat === 'off'),
    // Straps, scarves and belts go with the clothes they lie on; a bag in the hand stays.
    [Region.carried]: (pixel, x, y) =>
      !wearer.held.data[pixel] && (y < levels.waistband ? top : bottom)(pixel, x, y),
  };

  const removed = blankMask(regions);
  for (let y = 0, pixel = 0; y < regions.height; y++) {
    for (let x = 0; x < regions.width; x++, pixel++) {
      let region = regions.data[pixel];
      if (arms.bare.data[pixel]) region = Region.skin;
      else if (arms.sleeves.data[pixel]) region = Region.upper;
      if (region === Region.background || head.face.data[pixel] > 0) continue;
      if (rules[region](pixel, x, y)) removed.data[pixel] = 255;
    }
  }
  return removed;
}

/** Above a low shoe's collar, whatever stands off the ankle is the hem of the trousers. */
function isCuffBesideAnkle(
  { body, figure, oldClothes }: Wearer,
  pixel: number,
  x: number,
  y: number,
): boolean {
  const { pose, levels, pixelsPerCm } = body;
  if (oldClothes.hem < levels.ankle - 8 * pixelsPerCm) return false;
  const distances = pairOf(side => distanceToPath({ x, y }, [pose.ankle[side], pose.toe[side]]));
  const ankle = distances.left < distances.right ? pose.ankle.left : pose.ankle.right;
  const belowAnkleCm = (y - ankle.y) / pixelsPerCm;
  const maxOffsetCm = 0.6 + Math.max(0, belowAnkleCm + 1) ** 2 / 6;
  return belowAnkleCm < 3 && figure.core.inset.data[pixel] < -maxOffsetCm * pixelsPerCm;
}

/** Long trousers that bunch on the shoes are often read as part of them. Only a hue can tell. */
function isTurnUp({ stage, oldClothes: { lowerColour } }: Wearer, pixel: number): boolean {
  const colourfulness = hueGap(lowerColour, [128, 128, 128]);
  const colour = meanColour(stage.photo, [pixel]);
  return (
    colourfulness > 0.06 &&
    hueGap(colour, lowerColour) < 0.5 * colourfulness &&
    colourGap(colour, lowerColour) < 0.5 * Math.hypot(...lowerColour)
  );
}

function topRule({ stage, body, figure, arms, oldClothes }: Wearer, plan: Plan): Rule {
  const { upper, lower } = plan;
  const { pixelsPerCm } = body;
  if (plan.top === 'off') return always;
  if (upper) {
    const end =
      Math.max(body.levels.waistband, lower?.cut.top ?? upper.hem - 4 * pixelsPerCm) + pixelsPerCm;
    const neck = Math.min(body.shoulders.left[0].y, body.shoulders.right[0].y);
    return (pixel, _, y) => {
      if (arms.sleeves.data[pixel]) return plan.sleeves > 0;
      if (y < body.levels.armpit && plan.sleeves === 0) return false;
      return y > end || figure.core.inset.data[pixel] < (y < neck ? -pixelsPerCm : 0);
    };
  }
  if (!lower) return never;
  if (plan.top === 'kept') {
    // A coat is shortened to a jacket, so that the new garment shows.
    const { levels, pose } = body;
    const pocketYs = SIDES.filter(side => !body.isHandVisible[side]).map(
      side => pose.knuckles[side].y,
    );
    const hemY = oldClothes.isTopLong
      ? Math.min(Math.max(levels.hip, ...pocketYs), levels.crotch)
      : levels.midThigh;
    const centreX = middleOf(pose.hip).x;
    const getHemRise = (x: number) => (x - centreX) ** 2 / (160 * pixelsPerCm);
    return (pixel, x, y) => y > hemY - getHemRise(x) && !arms.sleeves.data[pixel];
  }
  const waist = lower.cut.top;
  const blouses: Curve = y =>
    Math.sqrt(Math.max(0, waist - y) * pixelsPerCm) * 0.7 +
    Math.max(0, waist - y) ** 2 / (40 * pixelsPerCm);
  const outside = beyond(stage.regions.height, lower.outline, () => waist, blouses);
  return (pixel, x, y) =>
    !arms.sleeves.data[pixel] &&
    (y > waist + 2 * pixelsPerCm || (y > body.levels.chest && outside(pixel, x, y)));
}

function bottomRule({ stage }: Wearer, { bottom, upper }: Plan): Rule {
  if (bottom === 'off') return always;
  if (!upper) return never;
  // A full skirt is held in by the top over it, and spreads again below its hem.
  const { outline, hem } = upper;
  return beyond(
    stage.regions.height,
    outline,
    y => Math.min(y, hem),
    y => Math.max(0, y - hem) * 0.55 - 1,
  );
}

/** True more than `slack` outside an outline, which for each y is read at `level`. */
function beyond(height: number, outline: Flanks, level: Curve, slack: Curve): Rule {
  const lefts = Float32Array.from({ length: height }, (_, y) => outline.left(level(y)) - slack(y));
  const rights = Float32Array.from(
    { length: height },
    (_, y) => outline.right(level(y)) + slack(y),
  );
  return (_, x, y) => x < lefts[y] || x > rights[y];
}
