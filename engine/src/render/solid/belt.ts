import { greatest, median, range } from 'd3-array';
import { curveThrough, evenSteps } from '../../geometry';
import { INSIDE, type Picture } from '../../raster';
import type { Body } from '../body/body';
import { ARMPIT_SHARE, type Flanks } from '../body/trunk';
import { sheetOf, whole, type Placed } from './sheet';

const STRAP_CM = 3.6;

/** Runs the strap round the waist, with the buckle at its true size in the middle. */
export function placeBelt(cutout: Picture, body: Body, beneath: Flanks): Placed {
  const { levels, flanks, pixelsPerCm } = body;
  const { width, height } = cutout;
  const y = levels.waistband + 2 * pixelsPerCm;
  const left = Math.min(flanks.left(y), beneath.left(y)) - 1;
  const right = Math.max(flanks.right(y), beneath.right(y)) + 1;
  const [middle, half] = [(left + right) / 2, (right - left) / 2];
  const level = (x: number) => y - 0.08 * half * ((x - middle) / half) ** 2;
  const thickness = (share: number) =>
    range(height).filter(
      row => cutout.data[(row * width + Math.round(share * (width - 1))) * 4 + 3] >= INSIDE,
    ).length;
  const usual = Math.max(1, median(evenSteps(0.1, 0.9, 9), thickness) ?? height);

  if (width < usual * 6) {
    // Coiled, with the buckle toward the camera and the far side of the coil showing above it.
    const top = height * 0.28;
    const scale = (STRAP_CM * 1.35 * pixelsPerCm) / (height - top);
    const buckle = 0.25 * width * scale;
    const xAt = curveThrough([
      [0.05 * width, left],
      [0.25 * width, middle - buckle],
      [0.5 * width, middle],
      [0.75 * width, middle + buckle],
      [0.95 * width, right],
    ]);
    const front = { left: 0.05 * width, top, width: 0.9 * width, height: height - top };
    const panel = sheetOf(
      front,
      point => ({
        x: xAt(point.x),
        y: level(xAt(point.x)) + (point.y - (top + height) / 2) * scale,
      }),
      ARMPIT_SHARE,
    );
    return { panels: [panel], scale };
  }

  // Laid out straight, its two ends meet at the front, the buckle's on top.
  const scale = Math.max((STRAP_CM * pixelsPerCm) / usual, (2.4 * half) / width);
  const overlap = 3 * pixelsPerCm;
  const shown = (half + overlap) / scale;
  const ends = [
    { left: 0, x: middle - overlap, bulk: thickness(0.02) },
    { left: width - shown, x: left, bulk: thickness(0.98) },
  ];
  const buckle = greatest(ends, end => end.bulk);
  const panels = (buckle === ends[0] ? ends.toReversed() : ends).map(end =>
    sheetOf(
      { ...whole(cutout), left: end.left, width: shown },
      point => {
        const x = end.x + (point.x - end.left) * scale;
        return { x, y: level(x) + (point.y - height / 2) * scale };
      },
      ARMPIT_SHARE,
    ),
  );
  return { panels, scale };
}
