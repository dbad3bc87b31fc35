import type { Mask, Picture } from '../../raster';

/** Marks the pixels of a mask that are not yet known to be inside (255) or outside (0). */
export const UNDECIDED = 1;

const SWEEPS = 4;

/** What a step costs where the colour doesn't change. With no edge to find, the two sides meet halfway. */
const STRIDE = 3;

/** How much more it costs on the ground where the other side was expected. Keeps ribs and checks whole. */
const UPHILL = 3;

/** Gives each undecided pixel to the side that reaches it across the faintest changes of colour. */
export function growToEdges({ width, data: colours }: Picture, seeds: Mask, expected?: Mask): void {
  const sides = seeds.data;
  const costs = new Float32Array(sides.length);
  const undecided: number[] = [];
  for (let pixel = 0; pixel < sides.length; pixel++) {
    if (sides[pixel] !== UNDECIDED) continue;
    undecided.push(pixel);
    costs[pixel] = Infinity;
    sides[pixel] = 0;
  }

  const reach = (pixel: number, from: number) => {
    if (costs[from] >= costs[pixel]) return;
    const red = colours[pixel * 4] - colours[from * 4];
    const green = colours[pixel * 4 + 1] - colours[from * 4 + 1];
    const blue = colours[pixel * 4 + 2] - colours[from * 4 + 2];
    const surprise = expected ? Math.abs(sides[from] - expected.data[pixel]) / 255 : 0;
    const change = STRIDE + red * red + green * green + blue * blue;
    const cost = costs[from] + change * (1 + UPHILL * surprise * surprise);
    if (cost >= costs[pixel]) return;
    costs[pixel] = cost;
    sides[pixel] = sides[from];
  };
  for (let sweep = 0; sweep < SWEEPS; sweep++) {
    for (const pixel of undecided) {
      const x = pixel % width;
      if (x > 0) reach(pixel, pixel - 1);
      if (x < width - 1) reach(pixel, pixel + 1);
      if (pixel >= width) reach(pixel, pixel - width);
      if (pixel + width < sides.length) reach(pixel, pixel + width);
    }
    undecided.reverse();
  }
}
