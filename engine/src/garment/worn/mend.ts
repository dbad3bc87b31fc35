import { median } from 'd3-array';
import { smoothstep } from '../../geometry';
import { blankMask, blur, erode, fillFrom, islandsOf, lumaAt, maskWhere } from '../../raster';
import type { Mask, Picture } from '../../raster';
import { Part } from '../reading';
import type { Layout } from './layout';
import { pixelsOf } from './swatch';

/** Drops loose scraps, closes holes, smooths the outline, and makes up the cloth that was not seen. */
export function mend({ picture, parts, seen }: Layout, cm: number): void {
  const whole = blankMask(parts);
  const [main = []] = islandsOf(maskWhere(parts, pixel => parts.data[pixel] !== Part.none));
  for (const pixel of main) whole.data[pixel] = 255;
  for (const gap of islandsOf(maskWhere(parts, pixel => whole.data[pixel] === 0))) {
    if (gap[0] > 0 && gap.length < 30 * cm ** 2) for (const pixel of gap) whole.data[pixel] = 255;
  }

  const soft = blur(whole, 0.6 * cm).data;
  for (let pixel = 0; pixel < soft.length; pixel++) {
    picture.data[pixel * 4 + 3] = 255 * smoothstep(110, 170, soft[pixel]);
    if (picture.data[pixel * 4 + 3] === 0) parts.data[pixel] = Part.none;
    else parts.data[pixel] ||= partBeside(parts, pixel);
  }
  // The rim of what was seen is tinged with skin, hair or backdrop.
  const kept = erode(seen, 0.5 * cm);
  const wanted = maskWhere(parts, pixel => parts.data[pixel] > 0 && kept.data[pixel] === 0);
  const known = groundOf(picture, kept);
  fillFrom(picture, picture, { known, wanted, along: grainOf(picture, known), grain: 1.5 * cm });
}

function partBeside({ width, data }: Mask, pixel: number): number {
  const offsets = [-1, 1, -width, width, 2, 2 * width, 3];
  return offsets.map(offset => data[pixel + offset]).find(Boolean) ?? Part.body;
}

/** The direction in which the cloth changes least, as along its stripes. */
function grainOf(picture: Picture, { width, data }: Mask): 'rows' | 'columns' {
  let balance = 0;
  for (let pixel = 0; pixel < data.length - 2 * width; pixel += 7) {
    if (!data[pixel] || !data[pixel + 2] || !data[pixel + 2 * width]) continue;
    const stepTo = (other: number) => Math.abs(lumaAt(picture, other) - lumaAt(picture, pixel));
    balance += stepTo(pixel + 2) - stepTo(pixel + 2 * width);
  }
  return balance > 0 ? 'columns' : 'rows';
}

/** On cloth of mostly one colour, only that colour, so that a logo is not smeared into the gaps. */
function groundOf({ data }: Picture, cloth: Mask): Mask {
  const samples = pixelsOf(cloth, [255]).filter((_, i) => i % 16 === 0);
  const [red, green, blue] = [0, 1, 2].map(
    channel => median(samples, pixel => data[pixel * 4 + channel]) ?? 0,
  );
  const isGround = (pixel: number) =>
    Math.abs(data[pixel * 4] - red) +
      Math.abs(data[pixel * 4 + 1] - green) +
      Math.abs(data[pixel * 4 + 2] - blue) <
    75;
  if (samples.filter(isGround).length < 0.75 * samples.length) return cloth;
  return maskWhere(cloth, pixel => cloth.data[pixel] > 0 && isGround(pixel));
}
