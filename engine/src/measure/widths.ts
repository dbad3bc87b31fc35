import { mean } from 'd3-array';
import { mix, OUTWARD, SIDES, smoothstep, type Side } from '../geometry';
import { Region } from '../person/reading';
import { valueAt } from '../raster';
import { ARM_RADIUS_CM, type Stance } from './stance';

/** The body's width on one row. Both shares run from 0 to 1. */
export interface Width {
  cm: number;
  clothed: number;
  /** How far the arms hide its edges, which then had to be guessed. */
  hidden: number;
}

/** Null where the row says nothing about the body. */
export type WidthReader = (stance: Stance, y: number) => Width | null;

interface Edge {
  x: number;
  clothed: boolean;
  hidden: number;
}

/** How much of the outline's width is trunk, where the arms rest against it. */
const TRUNK_SHARE = { besideArm: 0.65, besideHand: 0.8 };

const ABOVE_ANKLE_LEVEL = 0.08;
const CLOSED_ANKLE_SPAN_CM = 8;
/** A leg pivots at the hip joint, about 5 cm above the widest point and 80 cm above the ankle. */
const HIP_SPREAD_RATIO = 0.06;

const isCloth = (region: number) => region === Region.upper || region === Region.lower;
const isOutside = (region: number): boolean => region === Region.background;

/** Walks outward from `from` to the last pixel before a region that `stops` it. */
function edgeFrom({ regions }: Stance, from: number, y: number, side: Side, stops = isOutside) {
  const step = OUTWARD[side];
  let x = Math.round(from);
  while (!stops(valueAt(regions, x + step, y))) x += step;
  const region = valueAt(regions, x, y);
  const beyond = valueAt(regions, x + step, y);
  return { x: x + step / 2, clothed: isCloth(region), hidden: 0, region, beyond };
}

function widthBetween({ pixelsPerCm }: Stance, [left, right]: (Edge | null)[]): Width | null {
  if (!left || !right) return null;
  return {
    cm: (right.x - left.x) / pixelsPerCm,
    clothed: (Number(left.clothed) + Number(right.clothed)) / 2,
    hidden: (left.hidden + right.hidden) / 2,
  };
}

function flank(stance: Stance, y: number, side: Side): Edge | null {
  const spine = stance.spineAt(y);
  const outline = edgeFrom(stance, spine, y, side);
  if (isOutside(outline.region) || outline.region === Region.carried) return null;

  const arm = stance.armAt(side, y);
  if (arm === null || (arm - outline.x) * OUTWARD[side] > 0) return outline;
  const isInFront = (arm - spine) / (outline.x - spine) < 0.5;
  if (isInFront) return { ...outline, hidden: 1 };

  const inside = arm - 2 * ARM_RADIUS_CM * stance.pixelsPerCm * OUTWARD[side];
  const cloth = edgeFrom(stance, inside, y, side, region => !isCloth(region));
  if (cloth.clothed && cloth.beyond === Region.skin) return { ...cloth, hidden: 0.5 };
  const towardHands = smoothstep(stance.rowAt(0.62), stance.rowAt(0.48), y);
  const share = mix(TRUNK_SHARE.besideArm, TRUNK_SHARE.besideHand, towardHands);
  return { x: mix(spine, outline.x, share), clothed: cloth.clothed, hidden: 1 };
}

/** Without the arms. */
export const trunkWidth: WidthReader = (stance, y) =>
  widthBetween(
    stance,
    SIDES.map(side => flank(stance, y, side)),
  );

/** As the survey measured it, with the heels together. */
export const readHipWidth: WidthReader = (stance, y) => {
  const width = trunkWidth(stance, y);
  const [left, right] = SIDES.map(side => stance.legAt(side, stance.rowAt(ABOVE_ANKLE_LEVEL)));
  if (!width || left === null || right === null) return width;
  const spreadCm = Math.max(0, (right - left) / stance.pixelsPerCm - CLOSED_ANKLE_SPAN_CM);
  return { ...width, cm: width.cm - HIP_SPREAD_RATIO * spreadCm };
};

export const wholeWidth: WidthReader = (stance, y) =>
  widthBetween(
    stance,
    SIDES.map(side => edgeFrom(stance, stance.spineAt(y), y, side)),
  );

/** Only where skin meets the backdrop on both sides: hair, collars and trousers say too little. */
function bareEdges(stance: Stance, from: number, y: number) {
  return SIDES.map(side => {
    const edge = edgeFrom(stance, from, y, side, region => region !== Region.skin);
    return edge.region === Region.skin && isOutside(edge.beyond) ? edge : null;
  });
}

export const neckWidth: WidthReader = (stance, y) =>
  widthBetween(stance, bareEdges(stance, stance.spineAt(y), y));

export const legWidth: WidthReader = (stance, y) => {
  const middles = SIDES.flatMap(side => stance.legAt(side, y) ?? []);
  const between = mean(middles) ?? 0;
  const cm = mean(middles, middle => {
    const [left, right] = bareEdges(stance, middle, y);
    const spansBoth = left && right && left.x < between && right.x > between;
    return spansBoth ? undefined : widthBetween(stance, [left, right])?.cm;
  });
  return cm === undefined ? null : { cm, clothed: 0, hidden: 0 };
};
