import type { SizeToDraw } from '@hemline/domain';
import {
  Part,
  type GarmentReading,
  type SkirtShape,
  type TrousersShape,
} from '../../garment/reading';
import { between, clamp, evenSteps, mix, SIDES, splineThrough, type Warp } from '../../geometry';
import { valueAt, type Mask } from '../../raster';
import type { Body } from '../body/body';
import { shareAtLevel } from '../body/limbs';
import { ARMPIT_SHARE as armsFrom, middleAt, type Flanks } from '../body/trunk';
import { cutToSize } from './cut';
import type { Draped } from './draped';
import { readPattern } from './pattern';
import { spaceRows } from './rows';
import { fallOutline, pinRows, type Trunk } from './trunk';
import { sewTrunk } from './trunkPanel';
import { sewTube } from './tube';

export function drapeSkirt(
  garment: GarmentReading<SkirtShape>,
  size: SizeToDraw,
  body: Body,
  beneath: Flanks,
): Draped {
  const { cutout, parts } = garment;
  const { levels, pixelsPerCm } = body;
  const pattern = readPattern(garment);
  const cut = cutToSize(garment, pattern, size, body, levels.waist);
  const outline = fallOutline(cut, body, beneath, 'skirt');
  const dropCm = spaceRows(cutout, pattern, cut);
  const trunk: Trunk = { pattern, cut, outline, rowY: row => cut.top + dropCm(row) * pixelsPerCm };
  const warp = hangFromWaist(
    parts,
    trunk,
    body,
    evenSteps(pattern.top, pattern.hem, 10).filter((_, index) => index !== 1),
  );
  const sewing = { parts, warp, edges: pattern.seams, end: parts.height + 2, armsFrom };
  return {
    panels: [sewTrunk(trunk, body, sewing)],
    cut,
    outline,
    hem: trunk.rowY(pattern.hem),
    sleeves: 0,
  };
}

export function drapeTrousers(
  garment: GarmentReading<TrousersShape>,
  size: SizeToDraw,
  body: Body,
  beneath: Flanks,
): Draped {
  const { shape, parts } = garment;
  const { levels, pixelsPerCm } = body;
  const pattern = readPattern(garment);
  const cut = cutToSize(garment, pattern, size, body, levels.waistband);
  const outline = fallOutline(cut, body, beneath, 'trousers');
  // Legs longer than the wearer's bunch on the shoes.
  const hem = Math.min(cut.top + cut.lengthCm * pixelsPerCm, mix(levels.ankle, levels.floor, 0.5));

  const trueScale = cut.cmPerPixel * pixelsPerCm;
  const rise = shape.crotch.y - pattern.top;
  const fork = clamp(cut.top + rise * trueScale, levels.crotch, levels.crotch + 5 * pixelsPerCm);
  const rowY = (row: number) => mix(cut.top, fork, (row - pattern.top) / rise);
  const trunk: Trunk = { pattern, cut, outline, rowY };
  const warp = hangFromWaist(
    parts,
    trunk,
    body,
    evenSteps(pattern.top, shape.crotch.y, 5).toSpliced(1, 1),
  );
  const seat = sewTrunk(trunk, body, {
    parts,
    warp,
    edges: pattern.seams,
    end: shape.crotch.y,
    maxY: fork + 0.5 * pixelsPerCm,
    armsFrom,
  });

  const seatScale = (outline.right(fork) - outline.left(fork)) / pattern.widthAt(shape.crotch.y);
  const furtherFirst = SIDES.toSorted((a, b) => body.pose.toe[a].y - body.pose.toe[b].y);
  // A bent or rear leg is drawn shorter, but its hem ends as far along it as the other's.
  const meanBone = body.legs.left.bone.map((point, index) =>
    between(point, body.legs.right.bone[index], 0.5),
  );
  const legs = furtherFirst.map(side => {
    const limb = body.legs[side];
    const from = shareAtLevel(limb.bone, fork);
    // Shorts are cut higher at the sides.
    const { outer, inner } = shape.cuffs[side];
    const slant =
      hem < levels.knee ? clamp((inner.y - outer.y) * trueScale * 0.5, 0, 2 * pixelsPerCm) : 0;
    const seam = {
      outer: {
        x: pattern.seams[side](shape.crotch.y),
        y: shape.crotch.y + pattern.getRowSkew(shape.crotch.y, 1),
      },
      inner: shape.crotch,
    };
    return sewTube({
      side,
      parts,
      warp,
      limb,
      pixelsPerCm,
      behind: armsFrom,
      cutFrom: side,
      seam,
      sewnTo: seam,
      cuff: shape.cuffs[side],
      lead: [],
      oppositeLimb: body.legs[side === 'left' ? 'right' : 'left'],
      reach: {
        outer: [from, shareAtLevel(meanBone, hem - slant)],
        inner: [from, shareAtLevel(meanBone, hem)],
      },
      // Rounded into a tube, a leg is narrower than it lies flat.
      widthScale: seatScale * 0.94,
    });
  });

  return { panels: [seat, ...legs], cut, outline, hem, sleeves: 0 };
}

/** A waistband sags or tilts in its photo, and is level when worn. */
function hangFromWaist(parts: Mask, trunk: Trunk, body: Body, [top, ...rows]: number[]): Warp {
  const reach = (rows[0] - top) * 0.7;
  const band = pinRows(trunk, body, [top]).map(({ from: { x }, to }) => {
    const inward = mix(x, middleAt(trunk.pattern.seams, top), 0.12);
    const y = evenSteps(top - reach, top + reach, 30).find(
      row => valueAt(parts, inward, row) === Part.body,
    );
    return { from: { x, y: y ?? top }, to };
  });
  return splineThrough([...band, ...pinRows(trunk, body, rows)]);
}
