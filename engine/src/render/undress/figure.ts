import { add, between, clamp, distance, evenSteps, OUTWARD, pointAt, scale } from '../../geometry';
import { SIDES, smoothstep, subtract, type Pair, type Path, type Side } from '../../geometry';
import type { Size } from '../../raster';
import type { Body } from '../body/body';
import type { Limb } from '../body/limbs';
import { ARMPIT_SHARE } from '../body/trunk';
import type { Vertex } from '../mesh';
import { rasterise } from '../rasterise';
import { armRelief, legRelief, type LimbRelief } from './anatomy';
import { createFlesh, SIDE_LABEL, type Flesh } from './flesh';
import { drawTrunk } from './trunkFlesh';

/** The arms are apart from the rest because they pass in front of it. */
export interface Figure {
  core: Flesh;
  arms: Flesh;
  /** `Body.observedArms`, which locates the old sleeves. */
  observedArms: Flesh;
}

type Edges = Pick<Limb, 'outer' | 'inner'>;

interface LimbDrawing {
  flesh: Flesh;
  edges: Edges;
  side: Side;
  getRelief: LimbRelief;
  /** The share of the whole limb where `edges` start. */
  firstShare: number;
  /** How many pixels beyond the outline get an inset. */
  margin: number;
}

const MARGIN_CM = 4.5;
const INNER_COLUMNS = evenSteps(0, 1, 9);
/** From this share of its length on, a limb passes in front of one that was drawn before it. */
const MIN_OVERLAP_SHARE = 0.3;

export function drawFigure(frame: Size, body: Body): Figure {
  const flesh = createFlesh(frame);
  const margin = MARGIN_CM * body.pixelsPerCm;
  drawTrunk(flesh, body);
  for (const side of SIDES.toSorted((a, b) => body.pose.toe[a].y - body.pose.toe[b].y)) {
    drawLimb({ flesh, edges: body.legs[side], side, getRelief: legRelief, firstShare: 0, margin });
    drawLimb({
      flesh,
      edges: footOf(body, side),
      side,
      getRelief: legRelief,
      firstShare: 1,
      margin,
    });
  }
  const arms = drawArms(frame, body.arms, margin);
  const isReposed = SIDES.some(side => body.isArmBehindBack[side]);
  return {
    core: flesh,
    arms,
    observedArms: isReposed ? drawArms(frame, body.observedArms, margin) : arms,
  };
}

function drawArms(frame: Size, arms: Pair<Limb>, margin: number): Flesh {
  const flesh = createFlesh(frame);
  for (const side of SIDES) {
    drawLimb({ flesh, edges: arms[side], side, getRelief: armRelief, firstShare: 0, margin });
  }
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

function drawLimb(drawing: LimbDrawing): void {
  const { width, height } = drawing.flesh.inset;
  const shares = evenSteps(0, 1.06, Math.ceil(drawing.edges.outer.length * 1.5));
  const mesh = shares.map(share => buildCrossSection(drawing, share));
  rasterise(mesh, { width, height, zoom: 1, offset: { x: 0, y: 0 } }, writeFlesh, drawing);
}

function buildCrossSection(drawing: LimbDrawing, share: number): Vertex[] {
  const { edges, side, getRelief, firstShare, margin } = drawing;
  const [outer, inner] = [pointAt(edges.outer, share), pointAt(edges.inner, share)];
  const width = Math.max(1, distance(outer, inner));
  // Where it joins the trunk, its inner side does not turn away.
  const innerTurn = smoothstep(0.06, ARMPIT_SHARE, firstShare + share);
  return [-margin / width, ...INNER_COLUMNS, 1 + margin / width].map(inward => {
    const outward = clamp(1 - 2 * inward, -1, 1);
    const turned = outward < 0 ? outward * innerTurn : outward;
    const { x, y } = between(outer, inner, inward);
    return {
      x,
      y,
      u: inward,
      v: share,
      across: OUTWARD[side] * turned,
      inset: Math.min(inward, 1 - inward) * width,
      relief: getRelief(turned, firstShare + share),
      lift: 0,
    };
  });
}

function writeFlesh({ flesh, side }: LimbDrawing, pixel: number, at: Vertex): void {
  const isDeeper = at.inset > flesh.inset.data[pixel];
  if (!isDeeper && !(at.inset > 0 && at.v > MIN_OVERLAP_SHARE)) return;
  if (isDeeper) flesh.inset.data[pixel] = at.inset;
  flesh.across.data[pixel] = at.across;
  flesh.relief.data[pixel] = at.relief;
  flesh.along.data[pixel] = at.v;
  flesh.sides.data[pixel] = side === 'left' ? SIDE_LABEL.left : SIDE_LABEL.right;
}
