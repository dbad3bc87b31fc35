import TinyQueue from 'tinyqueue';
import type { Field } from '../raster';
import { measureBorders, type Border, type Borders } from './borders';

const TILE = 6;
const LEVELS = 32;
const LEAST_CLOTH = 0.5;
const MAX_SEED_EDGE = 0.5;

/** Two patches are one piece unless the line between them is, on average, this likely an outline. */
const LEAST_OUTLINE = 0.15;
/** In pixels. A smaller patch joins the neighbour with the faintest border, however strong. */
const MIN_PATCH_AREA = 70;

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
      let [seed, calmest] = [-1, MAX_SEED_EDGE];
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

/** Faintest border first: by the time a gap in an outline has its turn, the rest outweighs it. */
function joinPatches(patches: Int32Array, borders: Borders): Map<number, number> {
  const strength = ({ total, length }: Border) => total / length;
  const queue = new TinyQueue(borders.all(), (a, b) => strength(a) - strength(b));
  const areas = new Int32Array(patches.length + 1);
  for (const patch of patches) areas[patch]++;
  const joinedTo = new Map<number, number>();
  for (let next = queue.pop(); next; next = queue.pop()) {
    const [gone, kept] = next.patches.sort((a, b) => borders.of(a).size - borders.of(b).size);
    if (borders.of(gone).get(kept) !== next) continue;
    const isSmall = Math.min(areas[gone], areas[kept]) < MIN_PATCH_AREA;
    if (strength(next) >= LEAST_OUTLINE && !isSmall) continue;
    joinedTo.set(gone, kept);
    areas[kept] += areas[gone];
    for (const border of borders.merge(gone, kept)) queue.push(border);
  }
  // Later joins are settled first, so each patch ends up naming the last that it became part of.
  for (const [gone, kept] of [...joinedTo].reverse())
    joinedTo.set(gone, joinedTo.get(kept) ?? kept);
  return joinedTo;
}

/** Splits the cloth along its outlines, which may have gaps, and gives each piece's pixels. */
export function separatePieces(cloth: Field, edge: Field): number[][] {
  const patches = floodPatches(cloth, edge);
  const joinedTo = joinPatches(patches, measureBorders(patches, edge));
  const pieces = new Map<number, number[]>();
  patches.forEach((patch, pixel) => {
    const piece = joinedTo.get(patch) ?? patch;
    if (piece !== 0 && !pieces.get(piece)?.push(pixel)) pieces.set(piece, [pixel]);
  });
  return [...pieces.values()].filter(({ length }) => length >= MIN_PATCH_AREA);
}
