import { mix } from '../../src/geometry';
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

/** Fills each row's gaps with `greyLevel`, like a cut-out that kept the backdrop inside a loop. */
export function fillRowGaps(cutout: Picture, greyLevel: number): Picture {
  const { width, height } = cutout;
  const data = cutout.data.slice();
  const alpha = alphaOf(cutout).data;
  for (let y = 0; y < height; y++) {
    const row = alpha.subarray(y * width, (y + 1) * width);
    const lastColumn = row.findLastIndex(Boolean);
    for (let x = row.findIndex(Boolean) + 1; x < lastColumn; x++) {
      const offset = (y * width + x) * 4;
      for (let byte = offset; byte < offset + 3; byte++) {
        data[byte] = mix(greyLevel, data[byte], row[x] / 255);
      }
      data[offset + 3] = 255;
    }
  }
  return { ...cutout, data };
}

export async function tilted(cutout: Picture, degrees: number, dice: Dice): Promise<Picture> {
  const turn = (dice.around(degrees) * Math.PI) / 180;
  const [cos, sin] = [Math.cos(turn), Math.sin(turn)];
  const widening = 1 + dice.around(0.15);
  const image = toSharp(cutout).affine([cos * widening, dice.around(0.08) - sin, sin, cos], CLEAR);
  return trimmed(await toPicture(image));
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
