import { Part, type Cuff } from '../../garment/reading';
import { add, between, clamp, distance, distanceToPath, evenSteps, lengthOf } from '../../geometry';
import { mix, OUTWARD, pointAt, respace, scale, smoothPath, smoothstep } from '../../geometry';
import {
  dot,
  subtract,
  type Curve,
  type Path,
  type Point,
  type Side,
  type Warp,
} from '../../geometry';
import type { Mask } from '../../raster';
import type { Limb } from '../body/limbs';
import type { Behind, Panel, Vertex } from '../mesh';
import { jointCreases } from './folds';
import { traceEdges } from './pattern';
import { CLOTH_CM } from './trunk';

/** A sleeve or trouser leg, and the limb that goes through it. */
export interface Tube {
  side: Side;
  parts: Mask;
  /** Its cloth in the cut-out: which side that is on, and where it starts and ends. */
  cutFrom: Side;
  seam: Cuff;
  cuff: Cuff;
  /** Where on the trunk it goes. */
  sewnTo: Cuff;
  /** The trunk's warp, which places the seam. */
  warp: Warp;
  limb: Limb;
  /** The other leg, whose cloth this tube presses against. */
  oppositeLimb?: Limb;
  /** For a sleeve, the x of the trunk panel's edge at each y. */
  trunkEdge?: Curve;
  /** The outline that the outer edge follows from the seam before it reaches the limb. */
  lead: Path;
  /** The shares of the limb where each edge starts and ends. */
  reach: Record<keyof Cuff, [from: number, to: number]>;
  /** Photo pixels of drawn width to each pixel of width in the cut-out. */
  widthScale: number;
  pixelsPerCm: number;
  behind: Behind;
}

/** The inner edge faces the trunk or the other leg, which shades it. */
const INNER_SHADE = 0.2;

/** A cuff wider than this, relative to the upper arm, is a misread fold. */
const MAX_SLEEVE_FLARE = 1.2;

export const LIMB_PART = { left: Part.leftLimb, right: Part.rightLimb };

const STEPS = evenSteps(0, 1, 49);
/** The grid overshoots the smoothed edges, so that their wrinkles are drawn too. */
const COLUMNS = [-0.2, ...evenSteps(0, 1, 11), 1.2];

export function sewTube(tube: Tube): Panel {
  const { seam, cuff, sewnTo, warp, pixelsPerCm } = tube;
  const part = LIMB_PART[tube.cutFrom];
  const flat = traceEdges(tube.parts, part, seam, cuff);
  const getFlatWidth = (along: number) => distanceToPath(pointAt(flat.inner, along), flat.outer);
  const maxWidth = tube.trunkEdge
    ? MAX_SLEEVE_FLARE * Math.max(getFlatWidth(0), getFlatWidth(0.3))
    : Infinity;
  const widthAt = (along: number) => Math.min(maxWidth, getFlatWidth(along)) * tube.widthScale;
  const outer = hangEdge(tube, 'outer', widthAt);
  const inner = closeArmpitGap(hangEdge(tube, 'inner', widthAt), tube);
  const lengthCm = lengthOf(outer) / pixelsPerCm;

  const seamOffsets = COLUMNS.map(inward =>
    subtract(
      warp(between(sewnTo.outer, sewnTo.inner, inward)),
      between(outer[0], inner[0], inward),
    ),
  );
  const shape = { flat, outer, inner, lengthCm, seamOffsets };
  const mesh = [-1 / lengthCm, ...STEPS, 1 + 4 / lengthCm].map(along =>
    buildRow(tube, shape, along),
  );
  return { part, mesh, behind: tube.behind };
}

interface TubeShape {
  /** The edges in the cut-out. `outer` and `inner` are the same edges on the body. */
  flat: Record<keyof Cuff, Path>;
  outer: Path;
  inner: Path;
  lengthCm: number;
  /** For each of `COLUMNS`, how far the curved seam lies from a straight one. */
  seamOffsets: Point[];
}

function buildRow(
  { side, lead, reach, pixelsPerCm }: Tube,
  shape: TubeShape,
  along: number,
): Vertex[] {
  const { flat, lengthCm, seamOffsets } = shape;
  const [from, to] = [pointAt(shape.outer, along), pointAt(shape.inner, along)];
  const [flatFrom, flatTo] = [pointAt(flat.outer, along), pointAt(flat.inner, along)];
  const free = smoothstep(0, 9, along * lengthCm);
  const share = mix(...reach.outer, along);
  const outward = OUTWARD[side];
  return COLUMNS.map((inward, index) => {
    const source = between(flatFrom, flatTo, inward);
    const across = outward * clamp(1 - 2 * inward, -1, 1);
    const { x, y } = add(between(from, to, inward), scale(seamOffsets[index], 1 - free));
    return {
      x,
      y,
      u: source.x,
      v: source.y,
      // At the seam it turns from the light as the trunk beside it does.
      across: mix(outward * (lead.length > 0 ? 0.7 : 1 - inward), across, free),
      inset: Math.min(
        Math.min(inward, 1 - inward) * distance(from, to),
        ((1 - along) * lengthCm - 0.4) * pixelsPerCm,
      ),
      relief:
        free *
        (jointCreases(across, share, 3 * outward) - INNER_SHADE * smoothstep(0.7, 1, inward)),
      lift: free,
    };
  });
}

/** A sleeve's spare cloth rests against the trunk just below the armpit, where a gap would look like a tear. */
function closeArmpitGap(innerEdge: Path, { trunkEdge, side, pixelsPerCm }: Tube): Path {
  if (!trunkEdge) return innerEdge;
  return innerEdge.map(({ x, y }) => {
    const dropCm = (y - innerEdge[0].y) / pixelsPerCm;
    const gapCm = clamp((OUTWARD[side] * (x - trunkEdge(y))) / pixelsPerCm + 0.8, 0, 2.5);
    const weight = smoothstep(0, 2, dropCm) * smoothstep(18, 8, dropCm);
    return { x: x - OUTWARD[side] * gapCm * weight * pixelsPerCm, y };
  });
}

/** Clings to the limb where the cloth is narrow, and hangs along the bone where it is wide. */
function hangEdge(tube: Tube, edge: keyof Cuff, widthAt: (along: number) => number): Path {
  const { limb, oppositeLimb, reach, pixelsPerCm } = tube;
  const [from, to] = reach[edge];
  const restsOnShoulder = edge === 'outer' && tube.lead.length > 0;
  const hung = STEPS.map((along): Point => {
    const share = mix(from, Math.max(from + 0.01, to), along);
    const away = scale(pointAt(limb.outward, clamp(share, 0, 1)), edge === 'outer' ? 1 : -1);
    const skin = pointAt(limb[edge], share);
    const spare = widthAt(along) / 2 - dot(subtract(skin, pointAt(limb.bone, share)), away);
    // Two legs that overlapped would read as a skirt, so a sliver of the gap stays open.
    const room =
      edge === 'inner' && oppositeLimb
        ? 0.4 * distanceToPath(skin, oppositeLimb.inner) - CLOTH_CM * pixelsPerCm
        : Infinity;
    const standsOff =
      Math.max(0, Math.min(spare, room)) * (restsOnShoulder ? smoothstep(-0.1, 0.4, share) : 1);
    return add(skin, scale(away, Math.hypot(CLOTH_CM * pixelsPerCm, standsOff)));
  });
  const path = smoothPath(
    respace(restsOnShoulder ? [...tube.lead, ...hung] : hung, STEPS.length),
    1,
  );
  const toSeam = subtract(tube.warp(tube.sewnTo[edge]), path[0]);
  // However short it is, its end goes round the limb.
  const eased = Math.min(1.3, (24 * pixelsPerCm) / lengthOf(path));
  return path.map((point, i) => add(point, scale(toSeam, smoothstep(eased, 0, STEPS[i]))));
}
