import { mean } from 'd3-array';
import { clamp, curveThrough, evenSteps, mix, OUTWARD, pairOf, rolling } from '../../geometry';
import { smoothstep } from '../../geometry';
import type { Curve, Pin } from '../../geometry';
import type { Body } from '../body/body';
import { computeLegsOutline, middleAt, type Flanks } from '../body/trunk';
import type { Cut } from './cut';
import type { Clothing, Pattern } from './pattern';

export const CLOTH_CM = 0.4;

/** Beyond this distance from the hips, a full skirt collapses into folds. */
const MAX_FLARE_CM = 20;

/** A garment's front and where it falls on the body. */
export interface Trunk {
  pattern: Pattern;
  cut: Cut;
  /** The y in the photo of a row of the cut-out. */
  rowY: Curve;
  outline: Flanks;
}

/** How much larger than the body the garment is at each y. */
export function buildEaseCurve(cut: Cut, { levels, measures }: Body): Curve {
  const bodyGirth = curveThrough([
    [levels.chest, measures.chestCm],
    [levels.waist, measures.waistCm],
    [levels.hip, measures.hipsCm],
  ]);
  return y => cut.girthAt(y) - bodyGirth(y);
}

/** The garment's edges: the body's, pushed out by spare cloth, and clear of what is beneath. */
export function fallOutline(
  cut: Cut,
  body: Body,
  beneath: Flanks,
  kind: Clothing['shape']['kind'],
): Flanks {
  const { levels, pixelsPerCm, flanks } = body;
  const spare = buildEaseCurve(cut, body);
  const rows = evenSteps(levels.armpit, levels.floor, 60);
  const legs = computeLegsOutline(body.legs);
  const sway = (y: number) => (middleAt(legs, y) - middleAt(legs, levels.hip)) * 0.7;

  return pairOf(side => {
    const out = OUTWARD[side];
    const reaches = rows.map(y => {
      // The arms press spare cloth to the front and back; below the hips it stands out all round.
      const standsOut = mix(
        0.11,
        kind === 'trousers' ? 0.09 : 0.16,
        smoothstep(levels.waist, levels.crotch, y),
      );
      const gathered =
        kind !== 'torso' ? mix(0.3, 1, smoothstep(0, 14 * pixelsPerCm, y - cut.top)) : 1;
      const tapers = smoothstep(levels.hip, levels.midThigh, y);
      const rigidFlareCm = spare(y) * standsOut * (spare(y) > 0 ? gathered : tapers);
      const flareCm = MAX_FLARE_CM * Math.tanh(rigidFlareCm / MAX_FLARE_CM);
      const hanging =
        out * (flanks[side](Math.min(y, levels.hip)) + sway(y)) + flareCm * pixelsPerCm;
      const covering = y > levels.hip ? out * legs[side](y) : -Infinity;
      return Math.max(hanging, covering, out * beneath[side](y)) + CLOTH_CM * pixelsPerCm;
    });
    // Cloth bridges a hollow but never cuts a corner.
    const bridged = rolling(reaches, 3, mean).map((reach, i) => Math.max(reach, reaches[i]));
    return curveThrough(rolling(bridged, 1, mean).map((reach, i) => [rows[i], out * reach]));
  });
}

/** Pins rows of the cloth round the body: true to scale at the front, foreshortened at the sides. */
export function pinRows(trunk: Trunk, body: Body, rows: number[]): Pin[] {
  const { pattern, cut, rowY, outline } = trunk;
  return rows.flatMap(row => {
    const y = rowY(row);
    const half = (outline.right(y) - outline.left(y)) / 2;
    const flatHalf = (pattern.widthAt(row) / 2) * cut.cmPerPixel * body.pixelsPerCm;
    const atFront = clamp(flatHalf / half, 0.92, 1.25);
    // Seen from above its level, a ring of cloth curves up at the sides.
    const curl = 0.075 * half * smoothstep(body.levels.chest, body.levels.hip, y);
    // A chart measures from the waistband's highest point, which is at the sides.
    const centreY = row === pattern.top ? y + curl : y;
    return evenSteps(-1, 1, 7).map(across => {
      const wrapped = atFront * across + (1 - atFront) * across ** 3;
      const aside = (across * pattern.widthAt(row)) / 2;
      return {
        from: { x: middleAt(pattern.seams, row) + aside, y: row + pattern.getRowSkew(row, across) },
        to: { x: middleAt(outline, y) + wrapped * half, y: centreY - curl * wrapped ** 2 },
      };
    });
  });
}

/** How much wider than tall the cloth between two rows is drawn, against its photo. */
export function stretchOf({ pattern, rowY, outline }: Trunk, from: number, to: number): number {
  const widening = (row: number) =>
    (outline.right(rowY(row)) - outline.left(rowY(row))) / pattern.widthAt(row);
  return (mean(evenSteps(from, to, 8), widening) ?? 0) / ((rowY(to) - rowY(from)) / (to - from));
}
