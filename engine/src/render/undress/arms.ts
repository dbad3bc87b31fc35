import { add, clamp, direction, distance, distanceToSegment, mix, pairOf } from '../../geometry';
import { scale, SIDES, smoothstep, type Pair, type Side } from '../../geometry';
import { Region } from '../../person/reading';
import { blankMask, boxAround, listPixels, selectLabels, type Mask } from '../../raster';
import type { Body } from '../body/body';
import { HAND_LENGTH_CM } from '../body/extremities';
import type { Stage } from '../stage';
import type { Figure } from './figure';
import { SIDE_LABEL } from './flesh';
import { isNearMask, matteAgainst, type Matted } from './matting';
import { matchesSkinTone } from './skinTone';

/** The arms as the photo shows them. */
export interface SeenArms {
  /** Bare arms and hands, with any watch or bracelet. */
  bare: Mask;
  /** The part of `bare` beyond the wrists, which may lie in front of a foreshortened forearm. */
  hands: Mask;
  edges: Matted;
  /** The old top's sleeves, and the share of the arm that they reach at most. */
  sleeves: Mask;
  sleeveEnd: Pair<number>;
}

interface ArmSearch extends Omit<SeenArms, 'edges'> {
  stage: Stage;
  body: Body;
  figure: Figure;
  skinTone: number[];
}

const HAND_CM = { reach: 7, radius: 3.4, fistRadius: 4.6 };
/** How far a slanted cuff extends above and below its mean position, as a share of the arm. */
const CUFF_SLANT = 0.08;

export function getArmSide({ pose: { elbow }, regions }: Stage, pixel: number): Side {
  return 2 * (pixel % (regions.width | 0)) < elbow.left.x + elbow.right.x ? 'left' : 'right';
}

export function findArms(stage: Stage, body: Body, figure: Figure, skinTone: number[]): SeenArms {
  const { photo, regions } = stage;
  const sleeveEnd = pairOf(side =>
    body.sleeveEnd[side] > 0 ? body.sleeveEnd[side] + CUFF_SLANT : 0,
  );
  const [bare, hands, sleeves] = [blankMask(photo), blankMask(photo), blankMask(photo)];
  const search = { stage, body, figure, skinTone, bare, hands, sleeves, sleeveEnd };
  const armPixels = pairOf(side =>
    listPixels(selectLabels(figure.observedArms.sides, SIDE_LABEL[side])),
  );
  for (const side of SIDES) classifyArm(search, side, armPixels[side]);
  for (const side of SIDES) addHand(search, side);

  const cloth = selectLabels(regions, Region.upper, Region.lower);
  const edges = matteAgainst(photo, bare, cloth, body.pixelsPerCm);
  for (const side of SIDES) smoothArmOutline(search, side, armPixels[side], edges.alpha, cloth);
  return { bare, hands, edges, sleeves, sleeveEnd };
}

/** Marks each of the pixels on and around an arm as bare, sleeve or neither. */
function classifyArm(search: ArmSearch, side: Side, pixels: Int32Array): void {
  const { stage, body, figure, skinTone } = search;
  const { pixelsPerCm } = body;
  const regions = stage.regions.data;
  const [bare, sleeves] = [search.bare.data, search.sleeves.data];
  const cuffStart = body.isArmBehindBack[side] ? Infinity : body.sleeveEnd[side] - CUFF_SLANT;
  const cuffEnd = search.sleeveEnd[side];
  const slack = (Math.max(body.arms.left.bulk, body.arms.right.bulk) - 0.6) * 4 * pixelsPerCm;

  for (let index = 0; index < pixels.length; index++) {
    const pixel = pixels[index];
    const region = regions[pixel];
    if (region === Region.background) continue;
    const inset = figure.observedArms.inset.data[pixel];
    const along = figure.observedArms.along.data[pixel];
    const coreInset = figure.core.inset.data[pixel];
    const isNearerThanTrunk = inset > Math.min(0, coreInset);
    if (region === Region.skin && along < cuffStart && isNearerThanTrunk) {
      sleeves[pixel] = 255;
    } else if (region === Region.skin) {
      const isOnArm = along > (isNearerThanTrunk ? 0.1 : 0.3) && inset > -2.5 * pixelsPerCm;
      // The hem of a sleeve, and the dark inside it, are often misread as skin.
      const isCuff =
        along < Math.min(cuffEnd, 0.95) &&
        isNearerThanTrunk &&
        (inset < -0.3 * pixelsPerCm || !matchesSkinTone(stage.photo.data, pixel * 4, skinTone));
      if (isOnArm) (isCuff ? sleeves : bare)[pixel] = 255;
    } else if (along < cuffEnd) {
      // Beside the hips, the parser often labels a sleeve as trousers.
      const isSleeveCloth =
        region === Region.upper ||
        (region === Region.lower && coreInset < -2 * pixelsPerCm && inset > -pixelsPerCm);
      if (isSleeveCloth && isNearerThanTrunk && inset > -slack) sleeves[pixel] = 255;
    } else if (cuffEnd < 0.75 && along > 0.82 && along < 1 && inset > 0.5 * pixelsPerCm) {
      bare[pixel] = 255;
    }
  }
}

/** Marks the skin around a hand as bare, or as sleeve on an arm that is posed behind the back. */
function addHand({ stage, body, figure, bare, hands, sleeves }: ArmSearch, side: Side): void {
  const { regions, pose } = stage;
  const { pixelsPerCm, levels } = body;
  const target = body.isArmBehindBack[side] ? sleeves : bare;
  const wrist = { x: pose.wrist[side].x, y: pose.wrist[side].y };
  const axis = direction(wrist, pose.knuckles[side]);
  const tip = add(wrist, scale(axis, HAND_LENGTH_CM * pixelsPerCm));
  const { bone, covering } = body.legs[side];
  const thigh = bone.find(({ y }, i) => y > levels.crotch && covering[i] === Region.skin);
  const legBareFrom = (thigh?.y ?? Infinity) - 4 * pixelsPerCm;
  // A hand that points at the camera hides its own wrist.
  const forearmCm = distance(pose.elbow[side], wrist) / pixelsPerCm;
  const handStart = mix(-2, 3.5, smoothstep(14, 20, forearmCm)) * pixelsPerCm;
  const box = boxAround([wrist, tip], HAND_CM.reach * pixelsPerCm, regions);
  for (let y = box.top; y < box.top + box.height; y++) {
    for (
      let x = box.left, pixel = (y * regions.width + x) | 0;
      x < box.left + box.width;
      x++, pixel++
    ) {
      if (regions.data[pixel] !== Region.skin) continue;
      const isOverBareLeg = y > legBareFrom && figure.core.inset.data[pixel] > -pixelsPerCm;
      const awayCm = distanceToSegment(x, y, wrist, tip) / pixelsPerCm;
      if (isOverBareLeg ? awayCm > HAND_CM.radius || y > tip.y : awayCm > HAND_CM.reach) continue;
      target.data[pixel] = 255;
      const isPastWrist = (x - wrist.x) * axis.x + (y - wrist.y) * axis.y > handStart;
      if (isPastWrist && awayCm < HAND_CM.fistRadius && target === bare) hands.data[pixel] = 255;
    }
  }
}

/** Stripes and frills leave a ragged edge in `alpha`, which the arm's smooth outline overrules. */
function smoothArmOutline(
  search: ArmSearch,
  side: Side,
  pixels: Int32Array,
  alpha: Mask,
  cloth: Mask,
): void {
  const { stage, body, figure, bare } = search;
  const cuffEnd = search.sleeveEnd[side];
  const radius = Math.round(body.pixelsPerCm) | 0;
  for (let index = 0; index < pixels.length; index++) {
    const pixel = pixels[index];
    if (stage.regions.data[pixel] === Region.background || search.hands.data[pixel] > 0) continue;
    const along = figure.observedArms.along.data[pixel];
    if (along > 0.95 || along < 0.2 || !isNearMask(cloth, pixel, radius)) continue;
    const inset = figure.observedArms.inset.data[pixel];
    const maxAlpha = 255 * clamp(inset * 0.7 + 0.6, 0, 1);
    const isArm = (bare.data[pixel] > 0 || inset > body.pixelsPerCm) && along > cuffEnd;
    alpha.data[pixel] = isArm ? maxAlpha : Math.min(alpha.data[pixel], maxAlpha);
  }
}
