import { greatest, maxIndex, mean, range, variance } from 'd3-array';
import type { Picture } from '../raster';

/** Brightness, and two axes of hue that shadows hardly move. */
const AXES = 3;
const HUE_SCALE = 420;
const SAMPLES = 1500;

interface Branch {
  samples: number[];
  spreads: number[];
  shade: number;
  fork?: { axis: number; at: number; below: Branch; above: Branch };
}

/** Sorts some pixels into at most `count` shades, by halving the most varied shade in turn. */
export function shadesOf({ data }: Picture, pixels: Int32Array, count: number): Uint8Array {
  const colours = new Float32Array(pixels.length * AXES);
  for (let i = 0; i < pixels.length; i++) {
    const at = pixels[i] * 4;
    const sum = data[at] + data[at + 1] + data[at + 2] + 60;
    colours[i * AXES] = 6 * Math.sqrt(sum);
    colours[i * AXES + 1] = (HUE_SCALE * (data[at] - data[at + 2])) / sum;
    colours[i * AXES + 2] = (HUE_SCALE * (data[at] + data[at + 2] - 2 * data[at + 1])) / sum;
  }
  const branchOf = (samples: number[], shade: number): Branch => ({
    samples,
    shade,
    spreads: range(AXES).map(
      axis => Math.sqrt(samples.length) * (variance(samples, i => colours[i * AXES + axis]) ?? 0),
    ),
  });

  const root = branchOf(range(0, pixels.length, pixels.length / SAMPLES).map(Math.floor), 0);
  const leaves = [root];
  while (leaves.length < count) {
    const widest = greatest(leaves, ({ spreads }) => Math.max(...spreads)) ?? root;
    const axis = maxIndex(widest.spreads);
    const valueOf = (i: number) => colours[i * AXES + axis];
    const at = mean(widest.samples, valueOf) ?? 0;
    const half = (isBelow: boolean) => widest.samples.filter(i => valueOf(i) < at === isBelow);
    const [below, above] = [
      branchOf(half(true), widest.shade),
      branchOf(half(false), leaves.length),
    ];
    widest.fork = { axis, at, below, above };
    leaves[below.shade] = below;
    leaves.push(above);
  }

  const shades = new Uint8Array(pixels.length);
  for (let i = 0; i < shades.length; i++) {
    let branch = root;
    while (branch.fork) {
      const { axis, at, below, above } = branch.fork;
      branch = colours[i * AXES + axis] < at ? below : above;
    }
    shades[i] = branch.shade;
  }
  return shades;
}
