import { range } from 'd3-array';
import { clamp, mix, smoothstep } from '../../geometry';
import { blankField, blankMask, sampleAt, type Field, type Mask, type Size } from '../../raster';
import type { Survey } from './survey';
import type { Label } from './vocabulary';

/** For each label, its chance in every cell of a grid laid over the whole cut-out. */
export type Chances = Field[];

/** How much a close-up outweighs the view of the whole, away from its own borders. */
const CLOSE_UP_WEIGHT = 0.75;

/** Mixes one survey into `chances`, in place. A close-up fades out toward its borders. */
function blendSurvey(chances: Chances, cutout: Size, { view, labels }: Survey, isCloseUp: boolean) {
  const { width, height } = chances[0];
  const side = labels[0].width;
  for (let row = 0, cell = 0; row < height; row++) {
    const v = (((row + 0.5) * cutout.height) / height - view.top) / view.height;
    const y = clamp(v * side - 0.5, 0, side - 1.001);
    for (let column = 0; column < width; column++, cell++) {
      const u = (((column + 0.5) * cutout.width) / width - view.left) / view.width;
      const weight = isCloseUp
        ? CLOSE_UP_WEIGHT * smoothstep(0.05, 0.2, Math.min(u, 1 - u, v + 0.05, 1 - v))
        : 1;
      if (weight === 0) continue;
      const x = clamp(u * side - 0.5, 0, side - 1.001);
      const source = Math.floor(y) * side + Math.floor(x);
      const xFraction = x - Math.floor(x);
      const yFraction = y - Math.floor(y);
      for (let label = 0; label < labels.length; label++) {
        const { data } = labels[label];
        const above = mix(data[source], data[source + 1], xFraction);
        const below = mix(data[source + side], data[source + side + 1], xFraction);
        chances[label].data[cell] = mix(
          chances[label].data[cell],
          mix(above, below, yFraction),
          weight,
        );
      }
    }
  }
}

/** The first of `surveys` is of the whole cut-out, and any others are close-ups. */
export function chancesOver(grid: Size, cutout: Size, surveys: Survey[]): Chances {
  const chances = surveys[0].labels.map(() => blankField(grid));
  surveys.forEach((survey, order) => blendSurvey(chances, cutout, survey, order > 0));
  return chances;
}

export function likeliestLabels(chances: (Field | Mask)[]): Mask {
  const labels = blankMask(chances[0]);
  const bestChances = new Float32Array(labels.data.length);
  chances.forEach(({ data }, label) => {
    for (let cell = 0; cell < data.length; cell++) {
      if (data[cell] <= bestChances[cell]) continue;
      bestChances[cell] = data[cell];
      labels.data[cell] = label;
    }
  });
  return labels;
}

/** Leaves the cells, and those beside them, to the next likeliest label. */
export function ruleOut(chances: Chances, label: Label, cells: Iterable<number>): void {
  const { width, data } = chances[label];
  for (const cell of cells) {
    for (const step of [0, -1, 1, -width, width]) data[cell + step] = 0;
  }
}

function sampleLikeliestLabel(chances: Chances, u: number, v: number): number {
  let [bestLabel, bestChance] = [0, 0];
  for (let label = 0; label < chances.length; label++) {
    const chance = sampleAt(chances[label], u, v);
    if (chance <= bestChance) continue;
    bestLabel = label;
    bestChance = chance;
  }
  return bestLabel;
}

/** The likeliest label of every pixel of `size`. Chances are interpolated only where labels meet. */
export function upsampleLabels(size: Size, chances: Chances): Mask {
  const { width, height, data: coarse } = likeliestLabels(chances);
  const labels = blankMask(size);
  const [xScale, yScale] = [width / size.width, height / size.height];
  /** The first pixel column whose interpolation starts at each grid column. */
  const starts = range(width).map(column =>
    column === 0 ? 0 : Math.ceil((column + 0.5) / xScale - 0.5),
  );
  starts.push(size.width);
  for (let y = 0, rowStart = 0; y < size.height; y++, rowStart += size.width) {
    const v = Math.max(0, (y + 0.5) * yScale - 0.5);
    const [above, below] = [Math.floor(v) * width, Math.min(height - 1, Math.floor(v) + 1) * width];
    for (let column = 0; column < width; column++) {
      const next = Math.min(width - 1, column + 1);
      const label = coarse[above + column];
      const isUniform =
        label === coarse[above + next] &&
        label === coarse[below + column] &&
        label === coarse[below + next];
      for (let x = starts[column]; x < starts[column + 1]; x++) {
        labels.data[rowStart + x] = isUniform
          ? label
          : sampleLikeliestLabel(chances, (x + 0.5) * xScale - 0.5, v);
      }
    }
  }
  return labels;
}
