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
const fittedLegRelief = createLimbRelief(limbModels.leg.shadingPercent);

/** The fit blurs the kneecap, since the knee's landmark is imprecise. */
export const legRelief: LimbRelief = (outward, share) => {
  const belowCap = share - 0.5 + 0.035 * outward ** 2;
  const kneecap = 0.1 * bump(belowCap, -0.02, 0.022) * bump(outward, 0.05, 0.4);
  const hollows =
    (0.11 * bump(belowCap, 0.025, 0.018) + 0.06 * bump(belowCap, -0.06, 0.018)) *
    bump(outward, 0, 0.7);
  return fittedLegRelief(outward, share) + kneecap - hollows;
};

/** The span between the shoulder joints that `getChestRelief` assumes. */
export const SHOULDER_SPAN_CM = 33;

const CHEST_GRID = { width: 48, height: 64, cellsPerCm: 2, topCm: -12 };

function computeChestRelief(aside: number, belowNotch: number): number {
  const belowBone = belowNotch + 0.14 * aside;
  const collarbone =
    (0.1 * bump(belowBone, 0.3, 0.8) -
      0.13 * bump(belowBone, -1.4, 1.2) -
      0.05 * bump(belowBone, 2.2, 1.2)) *
    bump(aside, 7, 5.5);
  const notch = -0.13 * bump(aside, 0, 1.3) * bump(belowNotch, -0.9, 1.4);
  const tendon = 0.06 * bump(aside, 1.5 - 0.4 * belowNotch, 0.9) * bump(belowNotch, -3.5, 3);
  const pectoral = 0.09 * bump(belowNotch, 6, 5) * bump(aside, 6, 6);
  const sternum = -0.07 * bump(aside, 0, 1.8) * bump(belowNotch, 14, 6);
  const deltoidGroove = -0.09 * bump(aside, 10.5 + 0.38 * belowNotch, 1.3) * bump(belowNotch, 7, 6);
  const deltoid = 0.07 * bump(aside, 16.5, 2.8) * bump(belowNotch, 1.5, 3);
  return collarbone + notch + tendon + pectoral + sternum + deltoidGroove + deltoid;
}

const chestRelief = fieldOf(CHEST_GRID, cell => {
  const { width, cellsPerCm, topCm } = CHEST_GRID;
  return computeChestRelief(
    (cell % width) / cellsPerCm,
    topCm + Math.floor(cell / width) / cellsPerCm,
  );
});

/** In cm from the middle of the chest, and below the notch between the collarbones. */
export function getChestRelief(asideCm: number, belowNotchCm: number): number {
  const { cellsPerCm, topCm } = CHEST_GRID;
  return sampleAt(chestRelief, asideCm * cellsPerCm, (belowNotchCm - topCm) * cellsPerCm);
}

export function getJawShadow(asideCm: number, belowChinCm: number): number {
  if (belowChinCm > 10) return 0;
  return -0.3 * bump(Math.max(0, belowChinCm + 0.09 * asideCm ** 2), 0, 3.4) * bump(asideCm, 0, 8);
}
