import { alphaOf, blankPicture, boundsOf, cropPicture, toPicture, toSharp } from '../../src/raster';
import type { Mask, Picture } from '../../src/raster';
import type { Dice } from '../garment/drawing';

const CLEAR = { background: '#0000' };

export function trimmed(cutout: Picture): Picture {
  const bounds = boundsOf(alphaOf(cutout));
  return bounds ? cropPicture(cutout, bounds) : cutout;
}

export function cutWith(photo: Picture, mask: Mask): Picture {
  const data = photo.data.slice();
  mask.data.forEach((cover, pixel) => (data[pixel * 4 + 3] = cover));
  return trimmed({ ...photo, data });
}

export async function tilted(cutout: Picture, degrees: number, dice: Dice): Promise<Picture> {
  const turn = (dice.around(degrees) * Math.PI) / 180;
  const [cos, sin] = [Math.cos(turn), Math.sin(turn)];
  const widening = 1 + dice.around(0.15);
  const image = toSharp(cutout).affine([cos * widening, dice.around(0.08) - sin, sin, cos], CLEAR);
  return trimmed(await toPicture(image));
}

/** The same piece in another photo or frame: moved, less sharp, and in other light. */
export async function secondView(cutout: Picture, dice: Dice): Promise<Picture> {
  const hidden = Math.floor(cutout.width * dice.sometimes(0.4, 0, 0.15));
  const seen = { ...cutout, left: dice.whole(0, 1) * hidden, top: 0, width: cutout.width - hidden };
  const exposure = 1 + dice.around(0.25);
  const gains = [0, 1, 2].map(() => exposure * (1 + dice.around(0.04)));
  const softness = (dice.within(0, 1) * Math.max(cutout.width, cutout.height)) / 300;
  const moved = await tilted(cropPicture(cutout, seen), 14, dice);
  const view = await toPicture(toSharp(moved).blur(0.3 + softness));
  return { ...view, data: view.data.map((value, i) => value * (gains.at(i % 4) ?? 1)) };
}

/** Mirrored, in another colour, and as bright as a shop would light it. */
export function recoloured(cutout: Picture, dice: Dice): Promise<Picture> {
  const change = {
    hue: dice.whole(60, 300),
    saturation: dice.within(0.3, 1.3),
    brightness: dice.within(0.9, 1.4),
  };
  return toPicture(toSharp(cutout).flop().modulate(change));
}

/** Stretches what lies below the share `from` of the height, and narrows the whole as a body would. */
export function reshaped(cutout: Picture, from: number, stretch: number, narrowing: number) {
  const { width, height, data } = cutout;
  const kept = Math.round(height * from);
  const longer = blankPicture({ width, height: kept + Math.floor((height - kept) * stretch) });
  for (let y = 0; y < longer.height; y++) {
    const row = y < kept ? y : kept + Math.floor((y - kept) / stretch);
    longer.data.set(data.subarray(row * width * 4, (row + 1) * width * 4), y * width * 4);
  }
  const size = { width: Math.ceil(width * narrowing), height: longer.height };
  return toPicture(toSharp(longer).resize({ ...size, fit: 'fill' }));
}
