import { between, clamp, curveThrough, distanceToPath, evenSteps, middleOf } from '../../geometry';
import { mix, OUTWARD, pairOf, pointAt, respace, smoothPath, smoothstep } from '../../geometry';
import { spanOf, type Curve, type Pair, type Path, type Side } from '../../geometry';
import type { Body } from '../body/body';
import { computeLegsOutline, middleAt, type Flanks } from '../body/trunk';
import type { Vertex } from '../mesh';
import { rasterise } from '../rasterise';
import { getChestRelief, getJawShadow, SHOULDER_SPAN_CM } from './anatomy';
import type { Flesh } from './flesh';

/** The outline from under the ear to the upper arm. */
interface Yoke {
  path: Path;
  getX: Curve;
}

const MARGIN_CM = 4;
const COLUMN_COUNT = 44;
const ROW_SPACING_CM = { yoke: 0.7, belowYoke: 4 };

export function drawTrunk(flesh: Flesh, body: Body): void {
  const { pose, levels, pixelsPerCm } = body;
  const { width, height } = flesh.inset;
  const yokes = pairOf(side => traceYoke(body, side));
  const legsOutline = computeLegsOutline(body.legs);
  const spaceRows = (from: number, to: number, spacingCm: number) =>
    evenSteps(from, to, Math.max(2, Math.ceil((to - from) / pixelsPerCm / spacingCm)));
  const mesh = [
    ...spaceRows(middleOf(pose.ear).y, levels.armpit - 0.01, ROW_SPACING_CM.yoke),
    ...spaceRows(levels.armpit, levels.crotch, ROW_SPACING_CM.belowYoke),
  ].map(y => buildRow(body, yokes, legsOutline, y));
  rasterise(mesh, { width, height, zoom: 1, offset: { x: 0, y: 0 } }, writeFlesh, flesh);
}

function traceYoke({ pose, shoulders, neckEdges, arms, pixelsPerCm }: Body, side: Side): Yoke {
  const base = shoulders[side][0];
  const underEar = { x: neckEdges[side], y: middleOf(pose.ear).y };
  const narrowest = { x: mix(neckEdges[side], base.x, 0.15), y: base.y - 1.5 * pixelsPerCm };
  const edge = [underEar, narrowest, ...shoulders[side], pointAt(arms[side].outer, 0.3)];
  const path = smoothPath(respace(edge, 20), 1);
  const knots = path.map(({ x, y }) => [y, x] as const).sort(([a], [b]) => a - b);
  return { path, getX: curveThrough(knots) };
}

function buildRow(body: Body, yokes: Pair<Yoke>, legsOutline: Flanks, y: number): Vertex[] {
  const { pose, levels, flanks, shoulders, pixelsPerCm } = body;
  const isOnYoke = y < levels.armpit;
  const legsWeight = smoothstep(levels.hip, levels.crotch, y);
  const edges = pairOf(side =>
    isOnYoke ? yokes[side].getX(y) : mix(flanks[side](y), legsOutline[side](y), legsWeight),
  );
  const ends = pairOf(
    side =>
      (isOnYoke ? yokes[side].getX(levels.armpit) : edges[side]) +
      OUTWARD[side] * MARGIN_CM * pixelsPerCm,
  );
  const throat = between(shoulders.left[0], shoulders.right[0], 0.5);
  const middle = mix(throat.x, middleAt(flanks, y), smoothstep(throat.y, levels.armpit, y));
  const radius = mix(4.8, 12, smoothstep(levels.armpit, levels.waist, y)) * pixelsPerCm;
  const belowNotch = y - mix(throat.y, levels.shoulder, 0.62);
  const span = spanOf(pose.shoulder);
  const shoulderSlope = (pose.shoulder.right.y - pose.shoulder.left.y) / span;

  return evenSteps(ends.left, ends.right, COLUMN_COUNT).map(x => {
    const aside = x - middle;
    const level = aside < 0 ? x - edges.left : edges.right - x;
    const { path } = aside < 0 ? yokes.left : yokes.right;
    const inset = isOnYoke ? Math.sign(level) * distanceToPath({ x, y }, path) : level;
    // The tops of the shoulders face the light, so only upright edges turn from it.
    const across = Math.sign(aside) * clamp(1 - mix(inset, level, 0.6) / radius, 0, 1);
    const relief =
      getChestRelief(
        (Math.abs(aside) * SHOULDER_SPAN_CM) / span,
        (belowNotch - shoulderSlope * aside) / pixelsPerCm,
      ) + getJawShadow(aside / pixelsPerCm, (y - levels.chin) / pixelsPerCm);
    return { x, y, u: x, v: y, across, inset, relief, lift: 0 };
  });
}

function writeFlesh(flesh: Flesh, pixel: number, at: Vertex): void {
  flesh.inset.data[pixel] = at.inset;
  flesh.across.data[pixel] = at.across;
  flesh.relief.data[pixel] = at.relief;
}
