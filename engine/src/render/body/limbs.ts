import type { BodyMeasures } from '@hemline/domain';
import { mean, median } from 'd3-array';
import { add, between, clamp, direction, distance, mix, OUTWARD, scale } from '../../geometry';
import type { Point, Side } from '../../geometry';
import { curveThrough, evenSteps, rolling, type Curve, type Knot } from '../../geometry';
import { pointAt, smoothPath, smoothstep, type Path } from '../../geometry';
import { Region, type PersonReading } from '../../person/reading';
import { valueAt, type Mask } from '../../raster';
import limbModels from './limbModels.json';
import { probe } from './probe';
import type { Stature } from './stature';
import type { Flanks } from './trunk';

/** Matching cross-sections from the shoulder or hip to the wrist or ankle; elbow or knee halfway. */
export interface Limb {
  outer: Path;
  inner: Path;
  /** The line that loose cloth hangs along. */
  bone: Path;
  /** Unit vectors from the bone toward the outer edge. */
  outward: Path;
  /** The `Region` seen on each cross-section. */
  covering: number[];
  /** How much wider the clothes are than the limb, as a ratio. */
  bulk: number;
}

export const STATIONS = evenSteps(0, 1, 33);

// Half-widths in cm, seen from the front, of a body with a 95 cm chest and hips 35 cm wide.
// prettier-ignore
const ARM_RADIUS = curveThrough([
  [0, 4.8], [0.12, 4.8], [0.26, 4.4], [0.44, 3.75], [0.5, 3.85], [0.6, 4], [0.8, 3], [0.94, 2.45], [1, 2.55],
]);
// prettier-ignore
const LEG_RADIUS = curveThrough([
  [0, 8.75], [0.1, 8.5], [0.25, 7.5], [0.42, 5.7], [0.5, 5.3], [0.56, 5.1], [0.68, 5.5], [0.8, 4.5],
  [0.93, 3.1], [1, 3.1],
]);

export function fitArm(
  { pose, regions }: PersonReading,
  { pixelsPerCm }: Stature,
  { chestCm }: BodyMeasures,
  side: Side,
): Limb {
  const elbow = pose.elbow[side];
  // A jacket inflates the estimate of the chest, and would thicken the arms with it.
  const sleeveAllowanceCm = valueAt(regions, elbow.x, elbow.y) === Region.upper ? 8 : 0;
  const build = 0.92 * clamp((chestCm - sleeveAllowanceCm) / 95, 0.6, 1.45) ** 0.75;
  const radius = (share: number) => ARM_RADIUS(share) * mix(build, 1, share / 2) * pixelsPerCm;
  // The joint is found near the top of the deltoid, where the arm has not reached its full width.
  const root = between(pose.shoulder[side], pose.elbow[side], 0.07);
  return fitLimb(
    regions,
    [root, pose.elbow[side], pose.wrist[side]],
    side,
    radius,
    limbModels.arm.centreOffsetPercent,
  );
}

export function fitLeg(
  { pose, regions }: PersonReading,
  { pixelsPerCm }: Stature,
  flanks: Flanks,
  side: Side,
): Limb {
  const { y } = pose.hip[side];
  const thigh = (flanks.right(y) - flanks.left(y)) / 4;
  const root = { x: flanks[side](y) - OUTWARD[side] * thigh, y };
  const build = thigh / pixelsPerCm / LEG_RADIUS(0);
  const radius = (share: number) => LEG_RADIUS(share) * mix(build, 1, share / 2) * pixelsPerCm;
  return fitLimb(
    regions,
    [root, pose.knee[side], pose.ankle[side]],
    side,
    radius,
    limbModels.leg.centreOffsetPercent,
  );
}

/** A cross-section as the photo shows it, in multiples of the usual radius there. */
interface Sighting {
  shift: number;
  thickness: number;
  bulk: number;
}

/** Close-fitting cloth already shows part of a limb's curve. */
const MODEL_CURVE_WEIGHT = 0.7;

function fitLimb(
  regions: Mask,
  joints: Path,
  side: Side,
  usualRadius: Curve,
  centreOffsetPercent: number[],
): Limb {
  const bone = smoothPath(
    STATIONS.map(share => pointAt(joints, share)),
    3,
  );
  const outward = computeOutwardNormals(bone, side);
  const sightings = STATIONS.map((share, i) =>
    sight(regions, bone[i], outward[i], usualRadius(share)),
  );
  const covering = bone.map(({ x, y }) => valueAt(regions, x, y));
  // Cloth hangs straight, so under it the limb takes the fitted model's curve.
  const coverage = rolling(
    covering.map(region => Number(region !== Region.skin)),
    3,
    mean,
  );
  const shifts = fillHiddenStations(
    sightings.map(sighting => sighting?.shift ?? NaN),
    0,
    2,
  ).map(
    (shift, index) =>
      shift +
      (MODEL_CURVE_WEIGHT * smoothstep(0.5, 1, coverage[index]) * centreOffsetPercent[2 * index]) /
        100,
  );
  // The bare stretch of a limb shows how thick its covered stretch is.
  const bareThickness = median(sightings, (sighting, index) =>
    coverage[index] === 0 ? sighting?.thickness : undefined,
  );
  const thicknesses = fillHiddenStations(
    sightings.map(sighting => sighting?.thickness ?? NaN),
    1,
    2,
  ).map((thickness, index) =>
    mix(thickness, Math.min(thickness, bareThickness ?? 1), coverage[index]),
  );
  const edge = (sign: number) =>
    STATIONS.map((share, i) =>
      add(bone[i], scale(outward[i], (shifts[i] + sign * thicknesses[i]) * usualRadius(share))),
    );
  return {
    outer: snapToBareSkin(regions, edge(1), edge(0)),
    inner: snapToBareSkin(regions, edge(-1), edge(0)),
    bone: smoothPath(smoothPath(edge(0), 8), 4),
    outward,
    covering,
    bulk: median(sightings, sighting => sighting?.bulk ?? REACH) ?? 1,
  };
}

export function computeOutwardNormals(bone: Path, side: Side): Point[] {
  return STATIONS.map(share => {
    const tangent = direction(pointAt(bone, share - 0.06), pointAt(bone, share + 0.06));
    return scale({ x: tangent.y, y: -tangent.x }, OUTWARD[side]);
  });
}

/** Further than this many radii from the bone, an edge says nothing about the limb. */
const REACH = 1.9;

function sight(regions: Mask, centre: Point, outward: Point, radius: number): Sighting | null {
  const covering = valueAt(regions, centre.x, centre.y);
  if (covering === Region.background) return null;
  const bare = covering === Region.skin;
  const stops = (region: number) => (bare ? region !== Region.skin : region === Region.background);
  const [outer, inner] = [1, -1].map(sign => {
    const found = probe(regions, centre, scale(outward, sign), radius * REACH, stops);
    return found === null ? null : found / radius;
  });
  const cloth = bare ? 0 : 0.08;

  if (outer !== null && inner !== null) {
    const bulk = (outer + inner) / 2;
    // Hair or a strap across a bare limb.
    if (bulk < 0.6) return null;
    const thickness = clamp(bulk - cloth, 0.7, bare ? 1.5 : 1);
    return { shift: (outer - inner) / 2, thickness, bulk };
  }
  const seen = outer ?? inner;
  if (seen === null) return null;
  const gap = seen - 1 - cloth;
  // Cloth can stand away from the limb, but the limb is never outside the cloth.
  const shift = bare || gap < 0 ? gap : gap * 0.35;
  return { shift: outer === null ? -shift : shift, thickness: NaN, bulk: seen };
}

/** Moves an edge onto the outline of any bare skin, so that redrawn skin meets it without a step. */
function snapToBareSkin(regions: Mask, edge: Path, centres: Path): Path {
  const ratios = edge.map((point, index) => {
    const centre = centres[index];
    const [heading, radius] = [direction(centre, point), distance(centre, point)];
    const run = probe(regions, centre, heading, 1.5 * radius, region => region !== Region.skin);
    if (run === null || run < 0.5 * radius) return NaN;
    const { x, y } = add(centre, scale(heading, run + 2));
    return valueAt(regions, x, y) === Region.background ? run / radius : NaN;
  });
  return fillHiddenStations(ratios, 1, 1).map((ratio, index) =>
    between(centres[index], edge[index], ratio),
  );
}

/** Carries measured values over the stations that are NaN, fading to `usual`, and smooths them. */
function fillHiddenStations(measured: number[], usual: number, smoothingRadius: number): number[] {
  const knots = measured.flatMap((value, index): Knot[] =>
    Number.isNaN(value) ? [] : [[index, value]],
  );
  if (knots.length < 3) return measured.map(() => usual);
  const seen = curveThrough(knots);
  const values = measured.map((_, index) => {
    const gap = Math.min(...knots.map(knot => Math.abs(knot[0] - index)));
    return mix(seen(index), usual, Math.min(1, gap / (7 * smoothingRadius)));
  });
  return rolling(rolling(values, smoothingRadius, median), smoothingRadius, mean);
}

/** The share of a limb's edge or bone where it first comes down to a y. */
export function shareAtLevel(line: Path, y: number): number {
  const below = line.findIndex(point => point.y >= y);
  const i = below < 0 ? line.length - 1 : Math.max(1, below);
  const past = (y - line[i - 1].y) / Math.max(0.5, line[i].y - line[i - 1].y);
  return clamp((i - 1 + past) / (line.length - 1), 0, 1.1);
}
