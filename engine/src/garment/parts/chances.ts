import { mix, smoothstep } from '../../geometry';
import { blankField, blankMask, sampleAt, type Field, type Mask, type Size } from '../../raster';
import type { Survey } from './survey';
import type { Label } from './vocabulary';

/** For each label, its chance in every cell of a grid laid over the whole cut-out. */
export type Chances = Field[];

/** How much a close-up outweighs the view of the whole, away from its own borders. */
const CLOSE_UP_WEIGHT = 0.75;

export function chancesOver(grid: Size, cutout: Size, surveys: Survey[]): Chances {
  const chances = surveys[0].labels.map(() => blankField(grid));
  surveys.forEach(({ view, labels }, order) => {
    const side = labels[0].width;
    for (let cell = 0; cell < grid.width * grid.height; cell++) {
      const u =
        ((((cell % grid.width) + 0.5) * cutout.width) / grid.width - view.left) / view.width;
      const v =
        (((Math.floor(cell / grid.width) + 0.5) * cutout.height) / grid.height - view.top) /
        view.height;
      const weight =
        order === 0
          ? 1
          : CLOSE_UP_WEIGHT * smoothstep(0.05, 0.2, Math.min(u, 1 - u, v + 0.05, 1 - v));
      for (let label = 0; weight > 0 && label < labels.length; label++) {
        const { data } = chances[label];
        data[cell] = mix(
          data[cell],
          sampleAt(labels[label], u * side - 0.5, v * side - 0.5),
          weight,
        );
      }
    }
  });
  return chances;
}

export function likeliestLabels(chances: (Field | Mask)[]): Mask {
  const labels = blankMask(chances[0]);
  chances.forEach(({ data }, label) => {
    for (let cell = 0; cell < data.length; cell++) {
      if (data[cell] > chances[labels.data[cell]].data[cell]) labels.data[cell] = label;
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

/** The likeliest label of every pixel, with borders that are smooth at any size. */
export function labelsAt(size: Size, chances: Chances): Mask {
  const { width, height, data: coarse } = likeliestLabels(chances);
  const labels = blankMask(size);
  const [across, down] = [width / size.width, height / size.height];
  for (let y = 0, pixel = 0; y < size.height; y++) {
    const v = Math.max(0, (y + 0.5) * down - 0.5);
    const [above, below] = [Math.floor(v) * width, Math.min(height - 1, Math.floor(v) + 1) * width];
    for (let x = 0; x < size.width; x++, pixel++) {
      const u = Math.max(0, (x + 0.5) * across - 0.5);
      const left = Math.floor(u);
      const right = Math.min(width - 1, left + 1);
      const first = coarse[above + left];
      labels.data[pixel] = first;
      if (
        first === coarse[above + right] &&
        first === coarse[below + left] &&
        first === coarse[below + right]
      )
        continue;
      for (let label = 0, best = 0; label < chances.length; label++) {
        const chance = sampleAt(chances[label], u, v);
        if (chance <= best) continue;
        best = chance;
        labels.data[pixel] = label;
      }
    }
  }
  return labels;
}
