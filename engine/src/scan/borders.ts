import type { Field } from '../raster';

/** In pixels. */
const TOP_DECAY = 25;

interface BorderSums {
  length: number;
  /** Of the edge probability along the border. */
  total: number;
  /** The same two, with weights that decay downward. Neighbours are most distinct at their shoulders. */
  topLength: number;
  topTotal: number;
}

export interface Border extends BorderSums {
  patches: [number, number];
}

/** Which patches touch, and how strong the outline is along each shared border. */
export class Borders {
  private readonly byPatch = new Map<number, Map<number, Border>>();

  of(patch: number): Map<number, Border> {
    const borders = this.byPatch.get(patch) ?? new Map<number, Border>();
    this.byPatch.set(patch, borders);
    return borders;
  }

  extend(one: number, other: number, sums: BorderSums): Border {
    const known = this.of(one).get(other);
    const border: Border = {
      patches: [one, other],
      length: sums.length + (known?.length ?? 0),
      total: sums.total + (known?.total ?? 0),
      topLength: sums.topLength + (known?.topLength ?? 0),
      topTotal: sums.topTotal + (known?.topTotal ?? 0),
    };
    this.of(one).set(other, border);
    this.of(other).set(one, border);
    return border;
  }

  /** Gives the borders of `source` to `target`, and returns those that changed. */
  merge(source: number, target: number): Border[] {
    const changed: Border[] = [];
    for (const [neighbour, border] of this.of(source)) {
      this.of(neighbour).delete(source);
      if (neighbour !== target) changed.push(this.extend(target, neighbour, border));
    }
    this.of(source).clear();
    return changed;
  }

  all(): Border[] {
    return [...new Set([...this.byPatch.values()].flatMap(borders => [...borders.values()]))];
  }
}

export function measureBorders(patches: Int32Array, { width, data }: Field): Borders {
  const borders = new Borders();
  const meet = (pixel: number, next: number) => {
    if (!patches[next] || patches[next] === patches[pixel]) return;
    const total = Math.max(data[pixel], data[next]);
    const topLength = Math.exp(-pixel / width / TOP_DECAY);
    const sums = { length: 1, total, topLength, topTotal: topLength * total };
    borders.extend(patches[pixel], patches[next], sums);
  };
  for (let pixel = 0; pixel < data.length; pixel++) {
    if (!patches[pixel]) continue;
    if (pixel % width < width - 1) meet(pixel, pixel + 1);
    if (pixel + width < data.length) meet(pixel, pixel + width);
  }
  return borders;
}
