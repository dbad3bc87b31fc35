import type { SizeToDraw } from '@hemline/domain';
import type { GarmentReading, SkirtShape, TrousersShape } from '../../garment/reading';
import { clamp, evenSteps, mix, SIDES, splineThrough } from '../../geometry';
import type { Body } from '../body/body';
import { shareAtLevel } from '../body/limbs';
import { ARMPIT_SHARE as armsFrom, type Flanks } from '../body/trunk';
import { cutToSize } from './cut';
import type { Draped } from './draped';
import { readPattern } from './pattern';
import { spaceRows } from './rows';
import { fallOutline, pinRows, sewTrunk, type Trunk } from './trunk';
import { sewTube } from './tube';

export function drapeSkirt(
  garment: GarmentReading<SkirtShape>,
  size: SizeToDraw,
  body: Body,
  beneath: Flanks,
): Draped {
  const { cutout } = garment;
  const { levels, pixelsPerCm } = body;
  const pattern = readPattern(garment);
  const cut = cutToSize(garment, pattern, size, body, levels.waist);
  const outline = fallOutline(cut, body, beneath, true);
  const dropCm = spaceRows(cutout, pattern, cut);
  const trunk: Trunk = { pattern, cut, outline, rowY: row => cut.top + dropCm(row) * pixelsPerCm };
  const warp = splineThrough(pinRows(trunk, body, evenSteps(pattern.top, pattern.hem, 12)));
  const sewing = { cutout, warp, edges: pattern.seams, end: cutout.height + 2, armsFrom };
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
  const { shape, cutout, parts } = garment;
  const { levels, pixelsPerCm } = body;
  const pattern = readPattern(garment);
  const cut = cutToSize(garment, pattern, size, body, levels.waistband);
  const outline = fallOutline(cut, body, beneath, true);
  // Legs longer than the wearer's bunch on the shoes.
  const hem = Math.min(cut.top + cut.lengthCm * pixelsPerCm, mix(levels.ankle, levels.floor, 0.5));

  const trueScale = cut.cmPerPixel * pixelsPerCm;
  const rise = shape.crotch.y - pattern.top;
  const fork = clamp(cut.top + rise * trueScale, levels.crotch, levels.crotch + 5 * pixelsPerCm);
  const rowY = (row: number) => mix(cut.top, fork, (row - pattern.top) / rise);
  const trunk: Trunk = { pattern, cut, outline, rowY };
  const warp = splineThrough(pinRows(trunk, body, evenSteps(pattern.top, shape.crotch.y, 6)));
  const seat = sewTrunk(trunk, body, {
    cutout,
    warp,
    edges: pattern.seams,
    end: shape.crotch.y,
    armsFrom,
  });

  const seatScale = (outline.right(fork) - outline.left(fork)) / pattern.widthAt(shape.crotch.y);
  const furtherFirst = SIDES.toSorted((a, b) => body.pose.toe[a].y - body.pose.toe[b].y);
  const legs = furtherFirst.map(side => {
    const limb = body.legs[side];
    const from = shareAtLevel(limb.bone, fork);
    return sewTube({
      side,
      parts,
      warp,
      limb,
      pixelsPerCm,
      behind: armsFrom,
      seam: {
        outer: { x: pattern.seams[side](shape.crotch.y), y: shape.crotch.y },
        inner: shape.crotch,
      },
      cuff: shape.cuffs[side],
      lead: [],
      reach: {
        outerFrom: from,
        innerFrom: from,
        to: Math.max(from + 0.02, shareAtLevel(limb.bone, hem)),
      },
      widthScale: seatScale * 0.94,
    });
  });

  return { panels: [seat, ...legs], cut, outline, hem, sleeves: 0 };
}
