import type { Picture } from '../../raster';

/**
 * Writes the colour at a point into `colour` and returns its opacity, from 0 to 1. Bilinear, with
 * transparent pixels lending no colour and nothing beyond the edges.
 */
export function sampleColour(picture: Picture, x: number, y: number, colour: Float32Array): number {
  const { width, height, data } = picture;
  if (!(x > -1 && y > -1 && x < width && y < height)) return 0;
  const column = Math.floor(x);
  const row = Math.floor(y);
  const left = column < 0 ? 0 : 1 - (x - column);
  const right = column === width - 1 ? 0 : x - column;
  const above = row < 0 ? 0 : 1 - (y - row);
  const below = row === height - 1 ? 0 : y - row;
  const a = (Math.max(0, row) * width + Math.max(0, column)) * 4;
  const b = left > 0 && right > 0 ? a + 4 : a;
  const c = above > 0 && below > 0 ? a + width * 4 : a;
  const d = c + b - a;

  const weightA = data[a + 3] * left * above;
  const weightB = data[b + 3] * right * above;
  const weightC = data[c + 3] * left * below;
  const weightD = data[d + 3] * right * below;
  const total = weightA + weightB + weightC + weightD;
  if (total === 0) return 0;
  for (let i = 0; i < 3; i++) {
    const upper = data[a + i] * weightA + data[b + i] * weightB;
    colour[i] = (upper + data[c + i] * weightC + data[d + i] * weightD) / total;
  }
  return total / 255;
}
