// The few landmarks that tell skin from plastic, as light caught (+) or lost (−).
import { mean } from 'd3-array';
import { fieldOf, sampleAt } from '../../raster';
import limbModels from '../body/limbModels.json';

const bump = (value: number, centre: number, spread: number) =>
  Math.exp(-(((value - centre) / spread) ** 2));

/** `outward` runs from −1 on the limb's inner edge to 1 on its outer; `share` runs down it. */
export type LimbRelief = (outward: number, share: number) => number;

/** The mean shading round a limb is left out, since `Complexion.shadeAt` takes that from the photo. */
function createLimbRelief(shadingPercent: number[][]): LimbRelief {
  const [width, height] = [shadingPercent[0].length, shadingPercent.length];
  const getRoundness = (column: number) =>
    mean(shadingPercent, row => (row[column] + row[width - 1 - column]) / 2) ?? 0;
  const relief = fieldOf({ width, height }, cell => {
    const column = cell % width;
    return (shadingPercent[Math.floor(cell / width)][column] - getRoundness(column)) / 100;
  });
  return (outward, share) =>
    sampleAt(relief, ((1 - outward) / 2) * (width - 1), share * (height - 1));
}

export const armRelief = createLimbRelief(limbModels.arm.shadingPercent);
export const legRelief = createLimbRelief(limbModels.leg.shadingPercent);

/** In cm from the middle of the chest, and below the chin and the notch between the collarbones. */
export function chestRelief(aside: number, belowChin: number, belowNotch: number): number {
  const underJaw =
    -0.24 * bump(Math.max(0, belowChin + 0.09 * aside ** 2), 0, 2.6) * bump(aside, 0, 8);
  const belowBone = belowNotch + 0.14 * aside;
  const alongBone = bump(aside, 7, 5.5);
  const collarbone =
    (0.09 * bump(belowBone, 0.3, 0.8) - 0.12 * bump(belowBone, -1.3, 1)) * alongBone;
  const notch = -0.09 * bump(aside, 0, 1.3) * bump(belowNotch, -0.9, 1.3);
  const tendon = 0.035 * bump(aside, 1.5 - 0.4 * belowNotch, 0.9) * bump(belowNotch, -3.5, 3);
  return underJaw + collarbone + notch + tendon + 0.09 * bump(belowNotch, 5, 7) * bump(aside, 5, 9);
}
