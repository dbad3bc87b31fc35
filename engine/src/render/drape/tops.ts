import type { SizeToDraw } from '@hemline/domain';
import { Part, type GarmentReading, type TorsoShape } from '../../garment/reading';
import { clamp, curveThrough, evenSteps, mix, OUTWARD, pairOf } from '../../geometry';
import { SIDES, smoothstep, splineThrough, type Curve, type Side } from '../../geometry';
import type { Body } from '../body/body';
import { shareAtLevel } from '../body/limbs';
import { ARMPIT_SHARE, type Flanks } from '../body/trunk';
import { HANDS, type Panel } from '../mesh';
import { buildRowSpans } from '../rowSpans';
import { cutToSize, type Cut } from './cut';
import type { Draped } from './draped';
import { readPattern, type Pattern } from './pattern';
import { spaceRows } from './rows';
import { sleeveReach, sleeveSources } from './sleeves';
import { fallOutline, pinRows, stretchOf, type Trunk } from './trunk';
import { sewTrunk } from './trunkPanel';
import { sewTube } from './tube';
import { pinYoke } from './yoke';

const PIN_SPACING_CM = 8;

/** Hangs a top, dress or jacket. */
export function drapeTop(
  garment: GarmentReading<TorsoShape>,
  size: SizeToDraw,
  body: Body,
  beneath: Flanks,
): Draped {
  const { shape, parts } = garment;
  const { pixelsPerCm } = body;
  const pattern = readPattern(garment);
  const hangFrom = (top: number): Trunk => {
    const cut = cutToSize(garment, pattern, size, body, top);
    const outline = fallOutline(cut, body, beneath, 'torso');
    return { pattern, cut, outline, rowY: placeRows(garment, pattern, cut, body) };
  };
  // A wide neck rests lower on the shoulders, and how wide it is depends on the cut.
  const draft = hangFrom((body.shoulders.left[0].y + body.shoulders.right[0].y) / 2);
  const trunk = hangFrom(pinYoke(garment, draft, body).topY);
  const { cut, outline } = trunk;

  const yoke = pinYoke(garment, trunk, body);
  const rows = evenSteps(
    pattern.seamTop,
    pattern.hem,
    Math.max(9, Math.round(cut.lengthCm / PIN_SPACING_CM)),
  );
  const warp = splineThrough([...pinRows(trunk, body, rows), ...yoke.pins]);
  const sleeves = sleeveReach(garment, cut, body);
  const edges = pairOf(side => {
    const [shoulder, armpit] = [shape.shoulder[side], shape.armpit[side]];
    const armhole = curveThrough([
      [shoulder.y, shoulder.x],
      [armpit.y, armpit.x],
    ]);
    return (row: number) => (row < armpit.y ? armhole(row) : pattern.seams[side](row));
  });
  const armholes = pairOf(side =>
    clamp(shareAtLevel(body.arms[side].inner, warp(shape.armpit[side]).y), 0.1, 0.4),
  );
  const armsFrom = shape.cuffs
    ? Math.max(armholes.left, armholes.right, Math.min(sleeves - 0.04, 0.5)) + 0.02
    : ARMPIT_SHARE;
  const front = sewTrunk(trunk, body, { parts, warp, edges, end: parts.height + 2, armsFrom });
  const panels = yoke.standsUp ? [liningOf(front, pattern.top), front] : [front];

  const armholeOf = (side: Side) => ({ outer: shape.shoulder[side], inner: shape.armpit[side] });
  const stretch = stretchOf(trunk, pattern.seamTop, pattern.hem);
  const { cuffs } = shape;
  const sources = sleeveSources(garment);
  for (const side of SIDES) {
    if (!cuffs) break;
    const cutFrom = sources[side];
    const sleeve = sewTube({
      side,
      cutFrom,
      parts,
      warp,
      limb: body.arms[side],
      trunkEdge: outline[side],
      pixelsPerCm,
      sewnTo: armholeOf(side),
      seam: armholeOf(cutFrom),
      cuff: cuffs[cutFrom],
      lead: yoke.leads[side],
      reach: { outer: [0, sleeves], inner: [armholes[side], sleeves] },
      widthScale: cut.cmPerPixel * pixelsPerCm * cut.grade * clamp(stretch, 0.68, 0.95),
      // A raised forearm passes in front of a short sleeve.
      behind: clamp(sleeves + 0.12, 0.55, HANDS),
    });
    panels.push(
      body.isArmBehindBack[side] ? hideForearmBehindTrunk(sleeve, trunk, body, side) : sleeve,
    );
  }
  return { panels, cut, outline, hem: trunk.rowY(pattern.hem), sleeves };
}

function hideForearmBehindTrunk(sleeve: Panel, trunk: Trunk, body: Body, side: Side): Panel {
  const hem = trunk.rowY(trunk.pattern.hem);
  const { armpit, waist } = body.levels;
  const clip = buildRowSpans(body.levels.knee, (edgeSide, y) => {
    if (edgeSide === side) return OUTWARD[side] * Infinity;
    // The sleeve overlaps the trunk at the armhole, and passes behind it by the waist.
    const overlap = 12 * body.pixelsPerCm * smoothstep(waist, armpit, y) + 0.5;
    return (y < hem ? trunk.outline : body.flanks)[side](y) - OUTWARD[side] * overlap;
  });
  return { ...sleeve, clip };
}

/** The inside of a hood or collar, which lies behind the neck. */
function liningOf({ mesh }: Panel, lastRow: number): Panel {
  const rows = mesh.slice(0, mesh.findIndex(([{ v }]) => v > lastRow) + 3);
  return {
    part: Part.innerBack,
    mesh: rows.map(row => row.map(vertex => ({ ...vertex, relief: -0.15, lift: 0 }))),
    behind: 'person',
  };
}

/** Spaces the rows by the cut, then eases the armholes to just under the wearer's arms. */
function placeRows(
  { cutout, shape }: GarmentReading<TorsoShape>,
  pattern: Pattern,
  cut: Cut,
  { levels, pixelsPerCm }: Body,
): Curve {
  const dropCm = spaceRows(cutout, pattern, cut);
  const free = (row: number) => cut.top + dropCm(row) * pixelsPerCm;
  if (shape.hangsFrom === 'bust') return free;
  const armhole = free(pattern.seamTop);
  const lowest = Math.min(levels.armpit + 7 * pixelsPerCm, mix(armhole, free(pattern.hem), 0.5));
  const easing = curveThrough([
    [pattern.top, 0],
    [pattern.seamTop, Math.min(Math.max(armhole, levels.armpit), lowest) - armhole],
    [pattern.hem, 0],
  ]);
  return row => free(row) + easing(row);
}
