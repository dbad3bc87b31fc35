import { range } from 'd3-array';
import { middleOf, mix, OUTWARD, pairOf } from '../../geometry';
import { covers, type Figure } from '../../pose/locate';
import type { Size } from '../../raster';

const TORSO_PER_LEG = 0.66;

/**
 * In a photo from the waist down, the landmark model finds only the heights of the legs' joints.
 * This rebuilds such a pose as someone standing straight, and leaves any other alone.
 */
export function completeFromLegs(figure: Figure, { width, height }: Size): Figure {
  const { pose } = figure;
  const [hips, knees, ankles] = [pose.hip, pose.knee, pose.ankle].map(pair => middleOf(pair).y);
  const torso = TORSO_PER_LEG * (ankles - hips);
  if (hips > torso || ankles > height) return figure;

  const across = (y: number, share: number) => {
    const columns = range(0, width, 2).filter(x => covers(figure, { x, y }));
    return columns.length > 0 ? mix(columns[0], columns[columns.length - 1], share) : width / 2;
  };
  const joint = (x: number, y: number) => ({ ...pose.nose, x, y });
  const onLegs = (y: number, inset: number) =>
    pairOf(side => joint(across(Math.min(y, ankles), side === 'left' ? inset : 1 - inset), y));
  const middle = across(mix(hips, knees, 0.6), 0.5);
  const aboveHips = (up: number, out: number) =>
    pairOf(side => joint(middle + OUTWARD[side] * out * torso, hips - up * torso));

  return {
    ...figure,
    pose: {
      nose: aboveHips(1.33, 0).left,
      eye: aboveHips(1.4, 0.06),
      ear: aboveHips(1.37, 0.14),
      mouth: aboveHips(1.27, 0.05),
      shoulder: aboveHips(1, 0.33),
      elbow: aboveHips(0.47, 0.4),
      wrist: aboveHips(0, 0.41),
      knuckles: aboveHips(-0.15, 0.4),
      hip: aboveHips(0, 0.18),
      knee: onLegs(knees, 0.23),
      ankle: onLegs(ankles, 0.2),
      heel: onLegs(middleOf(pose.heel).y, 0.2),
      toe: onLegs(middleOf(pose.toe).y, 0.2),
    },
  };
}
