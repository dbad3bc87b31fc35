import { clamp, mix, smoothstep } from '../geometry';
import { INSIDE, type Mask, type Picture } from './raster';
import { washOf } from './wash';

export interface Filling {
  /** The pixels of the source to carry on from. */
  known: Mask;
  /** How fully each pixel of the target is painted. */
  wanted: Mask;
  /** The direction in which texture is mirrored; lines that run this way stay unbroken. */
  along: 'rows' | 'columns';
  /** Anything finer than this many pixels counts as texture. */
  grain: number;
}

/** Stronger than this, mirrored detail reads as a second copy of something. */
const MAX_DETAIL = 48;

/** Paints the target with the source's nearby colours, and with its texture mirrored into the gap. */
export function fillFrom(source: Picture, target: Picture, filling: Filling): void {
  const { known, wanted, along, grain } = filling;
  const { width, height } = source;
  const wash = washOf(source, known, grain);
  const [lines, length, lineStep, step] =
    along === 'rows' ? [height, width, width, 1] : [width, height, 1, width];

  const detailAt = (pixel: number, channel: number) => {
    if (pixel < 0) return 0;
    const smooth = wash(pixel % width, Math.floor(pixel / width), channel);
    return clamp(source.data[pixel * 4 + channel] - smooth, -MAX_DETAIL, MAX_DETAIL);
  };

  for (let line = 0; line < lines; line++) {
    let unwanted = 0;
    while (unwanted < length && wanted.data[line * lineStep + unwanted * step] === 0) unwanted++;
    if (unwanted === length) continue;
    const pixelAt = (i: number) => line * lineStep + i * step;
    const isKnown = (i: number) => i >= 0 && i < length && known.data[pixelAt(i)] >= INSIDE;
    /** Maps a depth into the gap to a known pixel, going to and fro over the run beside it. */
    const mirror = (edge: number, away: number) => {
      let run = 0;
      while (run < 8 * grain && isKnown(edge + away * run)) run++;
      return (depth: number) =>
        run < 3
          ? -1
          : pixelAt(edge + away * (run - 0.5 - Math.abs((depth % (2 * run)) + 0.5 - run)));
    };

    for (let start = 0, end = 0; start < length; start = ++end) {
      while (end < length && !isKnown(end)) end++;
      if (end === start) continue;
      const [before, after] = [mirror(start - 1, -1), mirror(end, 1)];
      for (let i = start; i < end; i++) {
        const pixel = pixelAt(i);
        if (wanted.data[pixel] === 0) continue;
        const [first, second] = [before(i - start), after(end - 1 - i)];
        const share =
          first < 0 ? 1 : second < 0 ? 0 : smoothstep(0.35, 0.65, (i - start) / (end - start));
        for (let channel = 0, at = pixel * 4; channel < 3; channel++, at++) {
          let value = wash(pixel % width, Math.floor(pixel / width), channel);
          if (share < 1) value += detailAt(first, channel) * (1 - share);
          if (share > 0) value += detailAt(second, channel) * share;
          target.data[at] = mix(target.data[at], value, wanted.data[pixel] / 255);
        }
      }
    }
  }
}
