import { between, clamp, curveThrough, distance, distanceToPath, evenSteps } from '../../geometry';
import { middleOf, mix, OUTWARD, pairOf, pointAt, respace, SIDES } from '../../geometry';
import { smoothPath, smoothstep, type Side } from '../../geometry';
import { blankField, type Field, type Size } from '../../raster';
import type { Body } from '../body/body';
import type { Limb } from '../body/limbs';
import { ARMPIT_SHARE, middleAt } from '../body/trunk';
import { roundness, type Light } from '../light';
import { meshOver } from '../mesh';
import { rasterise } from '../rasterise';
import { armRelief, chestRelief, legRelief, type LimbRelief } from './anatomy';

/** Part of the bare body, pixel by pixel. */
export interface Flesh {
  /** Pixels inside its outline; negative just beyond, and `FAR_OUTSIDE` elsewhere. */
  inset: Field;
  /** The brightness that its form gives, about 1. */
  shade: Field;
  /** The share of the limb's length. */
  along: Field;
}

/** The arms are apart from the rest because they pass in front of it. */
export interface Figure {
  core: Flesh;
  arms: Flesh;
}

const FAR_OUTSIDE = -1000;
const ROUNDNESS = 0.36;

export function drawFigure(frame: Size, body: Body, light: Light): Figure {
  const [core, arms] = [blankFlesh(frame), blankFlesh(frame)];
  drawTrunk(core, body, light);
  for (const side of SIDES) {
    drawLimb(core, body.legs[side], side, light, legRelief);
    drawLimb(arms, body.arms[side], side, light, armRelief);
  }
  return { core, arms };
}

function blankFlesh(frame: Size): Flesh {
  const flesh = { inset: blankField(frame), shade: blankField(frame), along: blankField(frame) };
  flesh.inset.data.fill(FAR_OUTSIDE);
  flesh.shade.data.fill(1);
  return flesh;
}

function drawLimb(flesh: Flesh, limb: Limb, side: Side, light: Light, reliefAt: LimbRelief): void {
  const columns = [-0.7, ...evenSteps(0, 1, 15), 1.7];
  const mesh = meshOver(evenSteps(0, 1.06, 90), columns, (share, inward) => {
    const [outer, inner] = [pointAt(limb.outer, share), pointAt(limb.inner, share)];
    const outward = clamp(1 - 2 * inward, -1, 1);
    // Where it joins the trunk, its inner side does not turn away.
    const turned = outward < 0 ? outward * smoothstep(0.06, ARMPIT_SHARE, share) : outward;
    return {
      ...between(outer, inner, inward),
      u: inward,
      v: share,
      across: OUTWARD[side] * turned,
      inset: Math.min(inward, 1 - inward) * distance(outer, inner),
      relief: reliefAt(turned, share),
      lift: 0,
    };
  });
  rasterise(mesh, flesh.inset, (pixel, { v, across, inset, relief }) => {
    if (inset <= flesh.inset.data[pixel]) return;
    flesh.inset.data[pixel] = inset;
    flesh.shade.data[pixel] = roundness(light, across, ROUNDNESS) + relief;
    flesh.along.data[pixel] = v;
  });
}

function drawTrunk({ inset, shade }: Flesh, body: Body, light: Light): void {
  const { pose, levels, flanks, shoulders, arms, pixelsPerCm } = body;
  const ears = middleOf(pose.ear);
  const throat = between(shoulders.left[0], shoulders.right[0], 0.5);
  const yokes = pairOf(side => {
    const base = shoulders[side][0];
    const underEar = { x: ears.x + (base.x - throat.x) * 0.8, y: ears.y };
    const narrowest = { x: mix(throat.x, base.x, 0.84), y: base.y - 1.5 * pixelsPerCm };
    const edge = [underEar, narrowest, ...shoulders[side], pointAt(arms[side].outer, 0.3)];
    const path = smoothPath(respace(edge, 24), 1);
    return {
      path,
      xAt: curveThrough(path.map(({ x, y }) => [y, x] as const).sort(([a], [b]) => a - b)),
    };
  });
  const notch = mix(throat.y, levels.shoulder, 0.62);
  const margin = 4 * pixelsPerCm;

  for (let y = Math.max(0, Math.ceil(ears.y)); y < Math.min(inset.height, levels.crotch); y++) {
    const onYoke = y < levels.armpit;
    const edges = pairOf(side => (onYoke ? yokes[side].xAt(y) : flanks[side](y)));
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
      shade.data[y * inset.width + x] = roundness(light, across, ROUNDNESS) + relief;
    }
  }
}
