import { greatest } from 'd3-array';
import TinyQueue from 'tinyqueue';
import type { Field } from '../raster';

const TILE = 6;
const LEVELS = 32;
const LEAST_CLOTH = 0.5;

/** Two patches are one piece unless the line between them is, on average, this likely an outline. */
const LEAST_OUTLINE = 0.3;

interface Border {
  patches: [number, number];
  length: number;
  total: number;
}

/** Floods from the calmest pixel of each tile, so that no patch reaches across an outline. */
function floodPatches(cloth: Field, edge: Field): Int32Array {
  const { width, height, data } = edge;
  const patches = new Int32Array(data.length);
  const levels = Array.from({ length: LEVELS + 1 }, (): number[] => []);
  const claim = (pixel: number, patch: number, level: number) => {
    if (patches[pixel] !== 0 || cloth.data[pixel] < LEAST_CLOTH) return;
    patches[pixel] = patch;
    levels[Math.max(level, Math.floor(data[pixel] * LEVELS))].push(pixel);
  };

  for (let top = 0; top < height; top += TILE) {
    for (let left = 0; left < width; left += TILE) {
      let [seed, calmest] = [-1, LEAST_OUTLINE];
      for (let y = top; y < Math.min(height, top + TILE); y++) {
        for (let x = left, pixel = y * width + x; x < Math.min(width, left + TILE); x++, pixel++) {
          if (cloth.data[pixel] >= LEAST_CLOTH && data[pixel] < calmest)
            [seed, calmest] = [pixel, data[pixel]];
        }
      }
      if (seed >= 0) claim(seed, seed + 1, 0);
    }
  }
  levels.forEach((waiting, level) => {
    for (const pixel of waiting) {
      if (pixel % width > 0) claim(pixel - 1, patches[pixel], level);
      if (pixel % width < width - 1) claim(pixel + 1, patches[pixel], level);
      if (pixel >= width) claim(pixel - width, patches[pixel], level);
      if (pixel + width < data.length) claim(pixel + width, patches[pixel], level);
    }
  });
  return patches;
}

/** Which patches touch, and how strong the outline is along each shared border. */
class Borders {
  private readonly byPatch = new Map<number, Map<number, Border>>();

  of(patch: number): Map<number, Border> {
    const borders = this.byPatch.get(patch) ?? new Map<number, Border>();
    this.byPatch.set(patch, borders);
    return borders;
  }

  extend(one: number, other: number, length: number, total: number): Border {
    const known = this.of(one).get(other);
    const border: Border = {
      patches: [one, other],
      length: length + (known?.length ?? 0),
      total: total + (known?.total ?? 0),
    };
    this.of(one).set(other, border);
    this.of(other).set(one, border);
    return border;
  }

  all(): Border[] {
    return [...new Set([...this.byPatch.values()].flatMap(borders => [...borders.values()]))];
  }
}

function bordersBetween(patches: Int32Array, { width, data }: Field): Borders {
  const borders = new Borders();
  const meet = (pixel: number, next: number) => {
    if (!patches[next] || patches[next] === patches[pixel]) return;
    borders.extend(patches[pixel], patches[next], 1, Math.max(data[pixel], data[next]));
  };
  for (let pixel = 0; pixel < data.length; pixel++) {
    if (!patches[pixel]) continue;
    if (pixel % width < width - 1) meet(pixel, pixel + 1);
    if (pixel + width < data.length) meet(pixel, pixel + width);
  }
  return borders;
}

/** Faintest border first: by the time a gap in an outline has its turn, the rest outweighs it. */
function joinPatches(borders: Borders): Map<number, number> {
  const strength = ({ total, length }: Border) => total / length;
  const queue = new TinyQueue(borders.all(), (a, b) => strength(a) - strength(b));
  const joinedTo = new Map<number, number>();
  for (let next = queue.pop(); next && strength(next) < LEAST_OUTLINE; next = queue.pop()) {
    const [gone, kept] = next.patches.sort((a, b) => borders.of(a).size - borders.of(b).size);
    if (borders.of(gone).get(kept) !== next) continue;
    joinedTo.set(gone, kept);
    for (const [neighbour, { length, total }] of borders.of(gone)) {
      borders.of(neighbour).delete(gone);
      if (neighbour !== kept) queue.push(borders.extend(kept, neighbour, length, total));
    }
    borders.of(gone).clear();
  }
  // Later joins are settled first, so each patch ends up naming the last that it became part of.
  for (const [gone, kept] of [...joinedTo].reverse())
    joinedTo.set(gone, joinedTo.get(kept) ?? kept);
  return joinedTo;
}

/** Splits the cloth along its outlines, which may have gaps, and gives each piece's pixels. */
export function separatePieces(cloth: Field, edge: Field): number[][] {
  const patches = floodPatches(cloth, edge);
  const borders = bordersBetween(patches, edge);
  const joinedTo = joinPatches(borders);
  const pieces = new Map<number, number[]>();
  patches.forEach((patch, pixel) => {
    const piece = joinedTo.get(patch) ?? patch;
    if (piece !== 0 && !pieces.get(piece)?.push(pixel)) pieces.set(piece, [pixel]);
  });
  // A patch caught beside a crease would leave a hole in its garment.
  for (const [piece, pixels] of pieces) {
    const [host = 0] = greatest(borders.of(piece), ([, { length }]) => length) ?? [];
    if (pixels.length <= TILE ** 2 && pieces.get(host)?.push(...pixels)) pieces.delete(piece);
  }
  return [...pieces.values()];
}
