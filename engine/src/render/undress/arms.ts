import {
  add,
  clamp,
  direction,
  distanceToPath,
  middleOf,
  pairOf,
  scale,
  SIDES,
} from '../../geometry';
import type { Pair, Side } from '../../geometry';
import { Region } from '../../person/reading';
import { blankMask, boxBlur, padBox, type Mask } from '../../raster';
import type { Body } from '../body/body';
import { HAND_LENGTH_CM } from '../body/extremities';
import type { Stage } from '../stage';
import { matchesSkinTone } from './skinTone';
import type { Figure } from './figure';
import { matteAgainst, type Matted } from './matting';

/** The arms as the photo shows them. */
export interface SeenArms {
  /** Bare arms and hands, with any watch or bracelet. */
  bare: Mask;
  edges: Matted;
  /** The old top's sleeves, and the share of the arm that they reach at most. */
  sleeves: Mask;
  sleeveEnd: Pair<number>;
  sideOf: (pixel: number) => Side;
}

const HAND_CM = { reach: 7, radius: 3.4 };
/** How far a slanted cuff extends above and below its mean position, as a share of the arm. */
const CUFF_SLANT = 0.08;

export function findArms(stage: Stage, body: Body, figure: Figure, skinTone: number[]): SeenArms {
  const { photo, regions, pose } = stage;
  const { pixelsPerCm, arms } = body;
  const [inset, along, core] = [
    figure.observedArms.inset.data,
    figure.observedArms.along.data,
    figure.core.inset.data,
  ];
  const spine = middleOf(pose.elbow).x;
  const sideOf = (pixel: number): Side => (pixel % photo.width < spine ? 'left' : 'right');
  const sleeveEnd = pairOf(side =>
    body.sleeveEnd[side] > 0 ? body.sleeveEnd[side] + CUFF_SLANT : 0,
  );
  const slack = Math.max(...SIDES.map(side => arms[side].bulk - 0.6)) * 4 * pixelsPerCm;

  const [bare, sleeves, cloth] = [blankMask(photo), blankMask(photo), blankMask(photo)];
  for (let pixel = 0; pixel < inset.length; pixel++) {
    const region = regions.data[pixel];
    if (region === Region.upper || region === Region.lower) cloth.data[pixel] = 255;
    if (region === Region.background || along[pixel] === 0) continue;
    const nearerThanTrunk = inset[pixel] > Math.min(0, core[pixel]);
    const side = sideOf(pixel);
    const isAboveCuff =
      body.isArmBehindBack[side] || along[pixel] < body.sleeveEnd[side] - CUFF_SLANT;
    if (region === Region.skin && isAboveCuff && nearerThanTrunk) {
      sleeves.data[pixel] = 255;
    } else if (region === Region.skin) {
      const onArm =
        along[pixel] > (nearerThanTrunk ? 0.1 : 0.3) && inset[pixel] > -2.5 * pixelsPerCm;
      // The hem of a sleeve, and the dark inside it, are often misread as skin.
      const atCuff = along[pixel] < sleeveEnd[side] && nearerThanTrunk;
      const isCuff =
        atCuff &&
        (inset[pixel] < -0.3 * pixelsPerCm || !matchesSkinTone(photo.data, pixel * 4, skinTone));
      if (onArm) (isCuff && along[pixel] < 0.95 ? sleeves : bare).data[pixel] = 255;
    } else if (along[pixel] < sleeveEnd[side]) {
      // Beside the hips, the parser often labels a sleeve as trousers.
      const isSleeveCloth =
        region === Region.upper ||
        (region === Region.lower && core[pixel] < -2 * pixelsPerCm && inset[pixel] > -pixelsPerCm);
      if (isSleeveCloth && nearerThanTrunk && inset[pixel] > -slack) sleeves.data[pixel] = 255;
    } else if (
      sleeveEnd[side] < 0.75 &&
      along[pixel] > 0.82 &&
      along[pixel] < 1 &&
      inset[pixel] > 0.5 * pixelsPerCm
    ) {
      bare.data[pixel] = 255;
    }
  }
  for (const side of SIDES) {
    addHand(body.isArmBehindBack[side] ? sleeves : bare, stage, body, figure, side);
  }
  const edges = matteAgainst(photo, bare, cloth, pixelsPerCm);
  // Stripes and frills leave a ragged edge, which the arm's smooth outline overrules.
  const overCloth = boxBlur(cloth, pixelsPerCm).data;
  for (let pixel = 0; pixel < inset.length; pixel++) {
    if (
      overCloth[pixel] < 20 ||
      regions.data[pixel] === Region.background ||
      along[pixel] > 0.95 ||
      along[pixel] < 0.2
    )
      continue;
    const most = 255 * clamp(inset[pixel] * 0.7 + 0.6, 0, 1);
    const isArm = bare.data[pixel] > 0 || inset[pixel] > pixelsPerCm;
    const least = isArm && along[pixel] > sleeveEnd[sideOf(pixel)] ? most : 0;
    edges.alpha.data[pixel] = clamp(edges.alpha.data[pixel], least, most);
  }
  return { bare, edges, sleeves, sleeveEnd, sideOf };
}

/** Adds the skin beyond a wrist to the mask. */
function addHand(
  mask: Mask,
  { regions, pose }: Stage,
  body: Body,
  figure: Figure,
  side: Side,
): void {
  const { pixelsPerCm, levels } = body;
  const wrist = pose.wrist[side];
  const tip = add(
    wrist,
    scale(direction(wrist, pose.knuckles[side]), HAND_LENGTH_CM * pixelsPerCm),
  );
  const { bone, covering } = body.legs[side];
  const thigh = bone.find(({ y }, i) => y > levels.crotch && covering[i] === Region.skin);
  const legBareFrom = (thigh?.y ?? Infinity) - 4 * pixelsPerCm;
  const box = padBox(
    { left: wrist.x, top: wrist.y, width: 1, height: 1 },
    25 * pixelsPerCm,
    regions,
  );
  for (let y = box.top; y < box.top + box.height; y++) {
    for (let x = box.left, pixel = y * mask.width + x; x < box.left + box.width; x++, pixel++) {
      if (regions.data[pixel] !== Region.skin || mask.data[pixel] > 0) continue;
      const overBareLeg = y > legBareFrom && figure.core.inset.data[pixel] > -pixelsPerCm;
      const away = distanceToPath({ x, y }, [wrist, tip]) / pixelsPerCm;
      if (overBareLeg ? away > HAND_CM.radius || y > tip.y : away > HAND_CM.reach) continue;
      mask.data[pixel] = 255;
    }
  }
}
