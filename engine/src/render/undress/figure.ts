import { between, clamp, curveThrough, distance, distanceToPath, evenSteps } from '../../geometry';
import { middleOf, mix, OUTWARD, pairOf, pointAt, respace, SIDES } from '../../geometry';
import { add, scale, smoothPath, smoothstep, subtract } from '../../geometry';
import type { Pair, Path, Side } from '../../geometry';
import { blankField, type Field, type Size } from '../../raster';
import type { Body } from '../body/body';
import type { Limb } from '../body/limbs';
import { ARMPIT_SHARE, computeLegsOutline, middleAt } from '../body/trunk';
import { meshOver } from '../mesh';
import { rasterise } from '../rasterise';
import { armRelief, chestRelief, legRelief, type LimbRelief } from './anatomy';

/** Part of the bare body, pixel by pixel. */
export interface Flesh {
  /** Pixels inside its outline; negative just beyond, and `FAR_OUTSIDE` elsewhere. */
  inset: Field;
  /** These two are as on a `Vertex`. */
  across: Field;
  relief: Field;
  /** The share of the limb's length. */
  along: Field;
}

/** The arms are apart from the rest because they pass in front of it. */
export interface Figure {
  core: Flesh;
  arms: Flesh;
  /** `Body.observedArms`, which locates the old sleeves. */
  observedArms: Flesh;
}

type Edges = Pick<Limb, 'outer' | 'inner'>;

const FAR_OUTSIDE = -1000;

export function drawFigure(frame: Size, body: Body): Figure {
  const core = blankFlesh(frame);
  drawTrunk(core, body);
  for (const side of SIDES) {
    drawLimb(core, body.legs[side], side, legRelief);
    drawLimb(core, footOf(body, side), side, legRelief, 1);
  }
  const arms = drawArms(frame, body.arms);
  const isReposed = SIDES.some(side => body.isArmBehindBack[side]);
  return { core, arms, observedArms: isReposed ? drawArms(frame, body.observedArms) : arms };
}

function drawArms(frame: Size, arms: Pair<Limb>): Flesh {
  const flesh = blankFlesh(frame);
  for (const side of SIDES) drawLimb(flesh, arms[side], side, armRelief);
  return flesh;
}

function blankFlesh(frame: Size): Flesh {
  const blank = () => blankField(frame);
  const flesh = { inset: blank(), across: blank(), relief: blank(), along: blank() };
  flesh.inset.data.fill(FAR_OUTSIDE);

  return flesh;
}

/** The instep, which long trousers hide. */
function footOf({ legs, pose }: Body, side: Side): Edges {
  const ankle = pointAt(legs[side].bone, 1);
  const step = scale(subtract(pose.toe[side], ankle), 0.8);
  const edge = (path: Path) => [
    pointAt(path, 1),
    add(between(ankle, pointAt(path, 1), 1.35), step),
  ];
  return { outer: edge(legs[side].outer), inner: edge(legs[side].inner) };
}

function drawLimb(
  flesh: Flesh,
  limb: Edges,
  side: Side,
  reliefAt: LimbRelief,
  firstShare = 0,
): void {
  const columns = [-0.7, ...evenSteps(0, 1, 11), 1.7];
  const mesh = meshOver(evenSteps(0, 1.06, limb.outer.length * 2), columns, (share, inward) => {
    const [outer, inner] = [pointAt(limb.outer, share), pointAt(limb.inner, share)];
    const outward = clamp(1 - 2 * inward, -1, 1);
    // Where it joins the trunk, its inner side does not turn away.
    const turned =
      outward < 0 ? outward * smoothstep(0.06, ARMPIT_SHARE, firstShare + share) : outward;
    const { x, y } = between(outer, inner, inward);
    return {
      x,
      y,
      u: inward,
      v: share,
      across: OUTWARD[side] * turned,
      inset: Math.min(inward, 1 - inward) * distance(outer, inner),
      relief: reliefAt(turned, firstShare + share),
      lift: 0,
    };
  });
  rasterise(mesh, flesh.inset, (pixel, { v, across, inset, relief }) => {
    if (inset <= flesh.inset.data[pixel]) return;
    flesh.inset.data[pixel] = inset;
    flesh.across.data[pixel] = across;
    flesh.relief.data[pixel] = relief;
    flesh.along.data[pixel] = v;
  });
}

function drawTrunk(flesh: Flesh, body: Body): void {
  const { inset } = flesh;
  const { pose, levels, flanks, shoulders, arms, pixelsPerCm } = body;
  const ears = middleOf(pose.ear);
  const throat = between(shoulders.left[0], shoulders.right[0], 0.5);
  const yokes = pairOf(side => {
    const base = shoulders[side][0];
    const underEar = { x: body.neckEdges[side], y: ears.y };
    const narrowest = { x: mix(body.neckEdges[side], base.x, 0.15), y: base.y - 1.5 * pixelsPerCm };
    const edge = [underEar, narrowest, ...shoulders[side], pointAt(arms[side].outer, 0.3)];
    const path = smoothPath(respace(edge, 24), 1);
    return {
      path,
      xAt: curveThrough(path.map(({ x, y }) => [y, x] as const).sort(([a], [b]) => a - b)),
    };
  });
  const notch = mix(throat.y, levels.shoulder, 0.62);
  const legsOutline = computeLegsOutline(body.legs);
  const margin = 4 * pixelsPerCm;

  for (let y = Math.max(0, Math.ceil(ears.y)); y < Math.min(inset.height, levels.crotch); y++) {
    const onYoke = y < levels.armpit;
    const edges = pairOf(side =>
      onYoke
        ? yokes[side].xAt(y)
        : mix(flanks[side](y), legsOutline[side](y), smoothstep(levels.hip, levels.crotch, y)),
    );
    const middle = mix(throat.x, middleAt(flanks, y), smoothstep(throat.y, levels.armpit, y));
    const radius = mix(4.8, 12, smoothstep(levels.armpit, levels.waist, y)) * pixelsPerCm;
    const last = Math.min(inset.width - 1, edges.right + margin);
    for (let x = Math.max(0, Math.ceil(edges.left - margin)); x <= last; x++) {
      const side = x < middle ? 'left' : 'right';
      const level = OUTWARD[side] * (edges[side] - x);
      const depth = onYoke ? Math.sign(level) * distanceToPath({ x, y }, yokes[side].path) : level;
      // The tops of the shoulders face the light, so only upright edges turn from it.
      const across = OUTWARD[side] * clamp(1 - mix(depth, level, 0.6) / radius, 0, 1);
      const [aside, belowChin, belowNotch] = [Math.abs(x - middle), y - levels.chin, y - notch];
      const relief =
        y < levels.chest
          ? chestRelief(aside / pixelsPerCm, belowChin / pixelsPerCm, belowNotch / pixelsPerCm)
          : 0;
      inset.data[y * inset.width + x] = depth;
      flesh.across.data[y * inset.width + x] = across;
      flesh.relief.data[y * inset.width + x] = relief;
    }
  }
}
