import { mean, quantile, range } from 'd3-array';
import { clamp, evenSteps, middleOf, mix, OUTWARD, pairOf, rolling, SIDES } from '../../geometry';
import type { Curve, Pair, Path, Side } from '../../geometry';
import { Region } from '../../person/reading';
import { valueAt } from '../../raster';
import { Part, type Cuff } from '../reading';
import { fillConcavities, findFirst, fitEdge } from './edges';
import { findHemCornerY, measureHem, pinCrossEdge } from './hem';
import { getLegBones } from './legs';
import { closeOutline, getLast, pinSides, type Edge, type FlatGarment, type Panel } from './panel';
import { findClothTop, type Upright } from './upright';

/** A waistband that a top hangs over is assumed to lie at least this far above the hip joints. */
const MIN_WAIST_HEIGHT_CM = 9;
const HEM_SHADOW_CM = 3;
const MIN_INSEAM_CM = 4;
const MAX_CUFF_GAP_CM = 1;
const MIN_SKIRT_LENGTH_CM = 32;
const MAX_WAIST_SAG = 0.08;
const MAX_HEM_SAG = 0.15;
const LEG_FRACTIONS = evenSteps(0, 1, 13);

/** The y of the top of the waistband for each x. */
function measureWaist(upright: Upright): Curve {
  const { pose, cm } = upright;
  const hips = middleOf(pose.hip);
  const interval = [hips.x - 14 * cm, hips.x + 14 * cm] as const;
  const lowest = hips.y - MIN_WAIST_HEIGHT_CM * cm;
  const level = quantile(range(...interval, cm), 0.3, x => findClothTop(upright, x)) ?? Infinity;
  if (level > lowest) return () => lowest;
  const findWaist = (x: number) => {
    const y = findClothTop(upright, x);
    return y !== null && Math.abs(y - level) < 3 * cm ? y : null;
  };
  return fitEdge(interval, cm, findWaist, level);
}

/** The x of one outer edge for each y in `rows`. */
function measureOutseam(upright: Upright, side: Side, rows: [number, number]): Curve {
  const { regions, cm, isCloth } = upright;
  const centre = regions.width / 2;
  const toX = (offset: number) => centre + OUTWARD[side] * offset;
  const measureHalfWidth = (y: number) => {
    const edge = findFirst(
      centre - 2,
      -10 * cm,
      offset => isCloth(toX(offset), y) && isCloth(toX(offset - 4 * cm), y),
    );
    if (edge === null) return null;
    const isSilhouette = valueAt(regions, toX(edge + 0.6 * cm), y) === Region.background;
    return isSilhouette || edge > 15 * cm ? edge : null;
  };
  const halfWidth = fitEdge(rows, 1.5 * cm, measureHalfWidth, 17 * cm);
  return y => toX(halfWidth(y));
}

/** Excludes the shadow below a top that hangs over the bottom, but not a waistband below a tucked one. */
function createVisibilityTest({ regions, cm, isCloth }: Upright, waist: Curve): Panel['isVisible'] {
  const waistY = waist(regions.width / 2);
  return (x, y) => {
    const above = Math.max(y - HEM_SHADOW_CM * cm, waistY + 1.5 * cm);
    return isCloth(x, y) && valueAt(regions, x, above) !== Region.upper;
  };
}

function sampleSeam(seam: Curve, top: number, bottom: number, pointCount: number): Path {
  return evenSteps(top, bottom, pointCount).map(y => ({ x: seam(y), y }));
}

/** Pins the waistline from the centre to the top of each seam. */
function pinWaist(seams: Pair<Edge>, waist: Curve): Pair<Edge> {
  const upwardSeams = pairOf(side => seams[side].toReversed());
  const edges = pinCrossEdge(upwardSeams, waist, MAX_WAIST_SAG);
  return pairOf(side => edges[side].toReversed());
}

export function flattenSkirt(upright: Upright): FlatGarment {
  const { regions, cm } = upright;
  const centre = regions.width / 2;
  const waist = measureWaist(upright);
  const visibleHem = measureHem(upright, waist(centre), () => false);
  const hem = (x: number) => Math.max(visibleHem(x), waist(centre) + MIN_SKIRT_LENGTH_CM * cm);
  const seams = pinSides(
    pairOf(side => {
      const outward = OUTWARD[side];
      const top = waist(centre + outward * 14 * cm);
      const rows: [number, number] = [top, hem(centre + outward * 17 * cm) - 3 * cm];
      const outseam = measureOutseam(upright, side, rows);
      const extent = fillConcavities(y => outward * outseam(y), range(...rows, cm));
      const bottom = findHemCornerY(outseam, side, top, hem(outseam(Infinity)));
      return sampleSeam(y => outward * extent(y), top, bottom, 13);
    }),
  );
  const outline = closeOutline([
    pinWaist(seams, waist),
    seams,
    pinCrossEdge(seams, hem, MAX_HEM_SAG),
  ]);
  return {
    panels: [
      {
        part: Part.body,
        outline,
        interiorPins: [],
        isVisible: createVisibilityTest(upright, waist),
      },
    ],
    shape: {
      kind: 'skirt',
      waist: pairOf(side => seams[side][0].from),
      hem: pairOf(side => getLast(seams[side]).from),
    },
  };
}

type LegEdges = Record<keyof Cuff, Path>;

/** A straight right leg with the mean length and widths of `legs`, below the flat seat's corner. */
function layRightLeg(legs: Pair<LegEdges>, seat: Edge): LegEdges {
  const hip = getLast(seat).from;
  const length = mean(SIDES, side => getLast(legs[side].outer).y - legs[side].outer[0].y) ?? 0;
  const widths = LEG_FRACTIONS.map(
    (_, i) => mean(SIDES, side => Math.abs(legs[side].outer[i].x - legs[side].inner[i].x)) ?? 0,
  );
  // Where the legs cross, both are measured as one, so a bulge between thigh and cuff is cut off.
  const maxWidth = Math.max(widths[0], getLast(widths));
  const cappedWidths = widths.map(width => Math.min(width, maxWidth));
  const rows = rolling(cappedWidths, 1, mean).map((width, i) => {
    const drop = LEG_FRACTIONS[i] * length;
    return { x: Math.max(0, (hip.x - width) / 2) + 0.04 * drop, y: hip.y + drop, width };
  });
  return {
    inner: rows.map(({ x, y }) => ({ x, y })),
    outer: rows.map(({ x, y, width }) => ({ x: x + width, y })),
  };
}

export function flattenTrousers(upright: Upright): FlatGarment {
  const { pose, regions, cm, isCloth } = upright;
  const hips = middleOf(pose.hip);
  const waist = measureWaist(upright);
  const top = waist(hips.x);
  const bones = getLegBones(pose);
  const getMidline = (y: number) => (bones.left(y) + bones.right(y)) / 2;
  const usualCrotchY = Math.max(hips.y + 11 * cm, top + 25 * cm);
  const clothEnds = pairOf(side => {
    const isLeg = (y: number) => [0, 2].every(aboveCm => isCloth(bones[side](y), y - aboveCm * cm));
    return findFirst(regions.height, hips.y, isLeg) ?? usualCrotchY;
  });
  // Cloth that passes one ankle well beyond the other is a foot or a shoe.
  const shortestDrop = Math.min(...SIDES.map(side => clothEnds[side] - pose.ankle[side].y));
  const maxDrop = Math.max(-MAX_CUFF_GAP_CM * cm, shortestDrop + MAX_CUFF_GAP_CM * cm);
  const ends = pairOf(side => Math.min(clothEnds[side], pose.ankle[side].y + maxDrop));
  const longestEnd = Math.max(ends.left, ends.right);
  const crotchY = clamp(longestEnd - MIN_INSEAM_CM * cm, top + 18 * cm, usualCrotchY);

  const outseams = pairOf(side => measureOutseam(upright, side, [top, ends[side] - cm]));
  const toSeatX = (fraction: number) =>
    mix(outseams.left(crotchY), outseams.right(crotchY), fraction);
  const crotch = { x: clamp(getMidline(crotchY), toSeatX(0.4), toSeatX(0.6)), y: crotchY };
  const legs = pairOf((side): LegEdges => {
    const outward = OUTWARD[side];
    // A leg that ends far above the other is occluded there.
    const end = Math.max(ends[side], mix(crotchY, longestEnd, 0.8), crotchY + MIN_INSEAM_CM * cm);
    // Searching outward from the bone keeps crossed legs apart.
    const findOuterEdge = (y: number) => {
      const bone = bones[side](y);
      const x = findFirst(bone, bone + outward * 25 * cm, column => !isCloth(column, y));
      return x === null || x === bone || valueAt(regions, x, y) !== Region.background ? null : x;
    };
    const outseam = fitEdge([crotchY, end - cm], 1.5 * cm, findOuterEdge, outseams[side](crotchY));
    const measureWidth = (y: number) => {
      const bone = bones[side](y);
      const limit = bone - outward * Math.max(outward * (bone - getMidline(y)), 4 * cm);
      const x = findFirst(bone, limit - outward * 2 * cm, column => !isCloth(column, y)) ?? limit;
      // Where one leg is behind the other, it is still as wide as a leg.
      return Math.max(outward * (outseam(y) - x), 7 * cm);
    };
    const thighWidth = Math.abs(outseam(crotchY) - crotch.x);
    const width = fitEdge([crotchY, end - cm], 1.5 * cm, measureWidth, thighWidth);
    const inseam = (y: number) => outseam(y) - outward * width(y);
    return {
      outer: [
        { x: outseams[side](crotchY), y: crotchY },
        ...sampleSeam(outseam, crotchY, end, LEG_FRACTIONS.length).slice(1),
      ],
      inner: [crotch, ...sampleSeam(inseam, crotchY, end, LEG_FRACTIONS.length).slice(1)],
    };
  });

  const seat = pinSides(
    pairOf(side => sampleSeam(outseams[side], waist(outseams[side](top)), crotchY, 6)),
  );
  const flatLeg = layRightLeg(legs, seat.right);
  const pinLegEdge = (name: keyof Cuff) =>
    pinSides(
      pairOf(side => legs[side][name]),
      flatLeg[name],
    );
  const [outer, inner] = [pinLegEdge('outer'), pinLegEdge('inner')];
  const crotchLine = pairOf(side => [outer[side][0], inner[side][0]]);
  const createPanel = (part: Part, outline: Edge[]): Panel => ({
    part,
    outline,
    interiorPins: [],
    isVisible: createVisibilityTest(upright, waist),
  });
  return {
    panels: [
      createPanel(Part.body, closeOutline([pinWaist(seat, waist), seat, crotchLine])),
      ...SIDES.map(side =>
        createPanel(Part[`${side}Limb`], [outer[side], inner[side].toReversed()]),
      ),
    ],
    shape: {
      kind: 'trousers',
      waist: pairOf(side => seat[side][0].from),
      crotch: inner.right[0].from,
      cuffs: pairOf(side => ({
        outer: getLast(outer[side]).from,
        inner: getLast(inner[side]).from,
      })),
    },
  };
}
