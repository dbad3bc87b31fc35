import { distanceToSegment, middleOf } from '../../geometry';
import { Region } from '../../person/reading';
import { blankMask, colourGap, hueGap, INSIDE, type Mask, type Rgb } from '../../raster';
import { getPixelColour } from '../regionColour';
import { getSpanInset, type RowSpans } from '../rowSpans';
import type { Wearer } from '../wearer';
import { keepOrRemoveWholeBags } from './bags';
import { outlineKeptBottom, outlineKeptTop } from './keptOutline';
import type { Plan } from './plan';

interface Removal {
  wearer: Wearer;
  plan: Plan;
  keptTop: RowSpans;
  keptBottom: RowSpans;
  /** Whether `keptTop` divides the old top from the old bottom, whatever their labels. */
  isHemRedrawn: boolean;
}

const GREY: Rgb = [128, 128, 128];

/** Everything in the photo that must not show once the new clothes are on. */
export function markRemoved(wearer: Wearer, plan: Plan): Mask {
  const { width, height, data: regions } = wearer.stage.regions;
  const [face, bare, sleeves] = [
    wearer.head.face.data,
    wearer.arms.bare.data,
    wearer.arms.sleeves.data,
  ];
  const removal = {
    wearer,
    plan,
    keptTop: outlineKeptTop(wearer, plan),
    keptBottom: outlineKeptBottom(wearer, plan),
    isHemRedrawn:
      plan.top === 'kept' && plan.bottom === 'off' && !wearer.oldClothes.isTopHemVisible,
  };

  const removed = blankMask(wearer.stage.regions);
  for (let y = 0, pixel = 0; y < height; y++) {
    for (let x = 0; x < width; x++, pixel++) {
      if (regions[pixel] === Region.background || face[pixel] > 0) continue;
      const region = bare[pixel] ? Region.skin : sleeves[pixel] ? Region.upper : regions[pixel];
      if (isRemoved(removal, region, pixel, x, y)) removed.data[pixel] = 255;
    }
  }
  keepOrRemoveWholeBags(wearer, plan, removed);
  return removed;
}

function isRemoved(removal: Removal, region: number, pixel: number, x: number, y: number): boolean {
  const { wearer, plan } = removal;
  const { levels, pixelsPerCm, pose } = wearer.body;
  switch (region) {
    case Region.upper:
      return isTopRemoved(removal, pixel, x, y);
    case Region.lower:
      return y < levels.waist - 6 * pixelsPerCm || removal.isHemRedrawn
        ? isTopRemoved(removal, pixel, x, y)
        : isBottomRemoved(removal, x, y);
    case Region.skin:
      return isSkinRemoved(removal, pixel, x, y);
    case Region.shoes:
      return isShoeRemoved(removal, pixel, x, y);
    case Region.hair:
    case Region.hat:
      // Where strands lie over the old top, they are drawn again over what replaces it.
      if (y > levels.chin) return plan.top === 'off' && wearer.head.hair.alpha.data[pixel] < INSIDE;
      return plan.hat === 'off' && y < middleOf(pose.eye).y - 4 * pixelsPerCm;
    default:
      // Straps, scarves and belts go with the clothes they lie on; a bag in the hand stays.
      if (wearer.held.data[pixel] > 0) return false;
      return y < levels.waistband ? isTopRemoved(removal, pixel, x, y) : plan.bottom === 'off';
  }
}

function isTopRemoved(
  { wearer, plan, keptTop }: Removal,
  pixel: number,
  x: number,
  y: number,
): boolean {
  if (plan.top === 'off') return true;
  if (wearer.arms.sleeves.data[pixel] > 0) return plan.sleeves > 0;
  if (getSpanInset(keptTop, x, y) < 0) return true;
  const { levels, shoulders, pixelsPerCm } = wearer.body;
  if (plan.top !== 'under' || (y < levels.armpit && plan.sleeves === 0)) return false;
  const isCollar = y < Math.min(shoulders.left[0].y, shoulders.right[0].y);
  return wearer.figure.core.inset.data[pixel] < (isCollar ? -pixelsPerCm : 0);
}

function isBottomRemoved({ plan, keptBottom }: Removal, x: number, y: number): boolean {
  return plan.bottom === 'off' || getSpanInset(keptBottom, x, y) < 0;
}

/** Skin that would show beside the new cloth, where that should cover it. */
function isSkinRemoved({ wearer, plan }: Removal, pixel: number, x: number, y: number): boolean {
  const { body, figure, arms } = wearer;
  const { levels, pixelsPerCm } = body;
  if (arms.bare.data[pixel] > 0) {
    const along = figure.arms.along.data[pixel];
    return along > 0 && along < Math.min(0.96, plan.sleeves - 0.07) && arms.hands.data[pixel] === 0;
  }
  const inset = figure.core.inset.data[pixel];
  if (inset > 0.3 * pixelsPerCm) return false;
  const hem = plan.hemY - pixelsPerCm;
  if (y > levels.armpit) return y < hem;
  const isNearNeck = x > body.shoulders.left[7].x && x < body.shoulders.right[7].x;
  // Skin that stands above the redrawn shoulder would leave a step in its outline.
  return isNearNeck ? plan.top === 'off' && y > levels.chin && inset < -1.5 : plan.sleeves > 0;
}

function isShoeRemoved({ wearer, plan }: Removal, pixel: number, x: number, y: number): boolean {
  const { levels, pixelsPerCm } = wearer.body;
  if (plan.shoes === 'off' || y < Math.min(plan.hemY - pixelsPerCm, levels.ankle)) return true;
  return (
    plan.bottom === 'off' && (isTurnUp(wearer, pixel) || isCuffBesideAnkle(wearer, pixel, x, y))
  );
}

/** Above a low shoe's collar, whatever stands off the ankle is the hem of the trousers. */
function isCuffBesideAnkle(
  { body, figure, oldClothes }: Wearer,
  pixel: number,
  x: number,
  y: number,
): boolean {
  const {
    pose: { ankle, toe },
    levels,
    pixelsPerCm,
  } = body;
  if (oldClothes.hem < levels.ankle - 8 * pixelsPerCm) return false;
  const isLeft =
    distanceToSegment(x, y, ankle.left, toe.left) < distanceToSegment(x, y, ankle.right, toe.right);
  const belowAnkleCm = (y - (isLeft ? ankle.left : ankle.right).y) / pixelsPerCm;
  const maxOffsetCm = 0.6 + Math.max(0, belowAnkleCm + 1) ** 2 / 6;
  return belowAnkleCm < 3 && figure.core.inset.data[pixel] < -maxOffsetCm * pixelsPerCm;
}

/** Long trousers that bunch on the shoes are often read as part of them. Only a hue can tell. */
function isTurnUp(
  { stage, oldClothes: { lowerColour, shoesMatchLower } }: Wearer,
  pixel: number,
): boolean {
  const colourfulness = hueGap(lowerColour, GREY);
  if (shoesMatchLower || colourfulness < 0.06) return false;
  const colour = getPixelColour(stage.photo, pixel);
  return (
    hueGap(colour, lowerColour) < 0.5 * colourfulness &&
    colourGap(colour, lowerColour) < 0.5 * Math.hypot(...lowerColour)
  );
}
