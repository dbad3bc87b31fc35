import { quantile, range } from 'd3-array';
import { blankField, blankPicture, dilate, erode, islandsOf, maskWhere } from '../../raster';
import { lumaAt, resizePicture, washOf, type Field, type Mask, type Picture } from '../../raster';

export interface Backdrop {
  /** How far each pixel's colour is from what the backdrop would be there, in levels of 255. */
  difference: Field;
  /** The difference that the backdrop's own texture reaches. */
  texture: number;
}

const WASH_CELL = 16;

/** A studio sweep stays under this texture; a sheet, a floor or a door doesn't. */
export const PLAIN = 3;

export async function readBackdrop(picture: Picture, known: Mask): Promise<Backdrop> {
  const wash = washOf(picture, known, WASH_CELL);
  const coarse = blankPicture({
    width: Math.ceil(picture.width / WASH_CELL),
    height: Math.ceil(picture.height / WASH_CELL),
  });
  for (let cell = 0; cell < coarse.width * coarse.height; cell++) {
    const x = (((cell % coarse.width) + 0.5) * picture.width) / coarse.width;
    const y = ((Math.floor(cell / coarse.width) + 0.5) * picture.height) / coarse.height;
    coarse.data.set([wash(x, y, 0), wash(x, y, 1), wash(x, y, 2), 255], cell * 4);
  }
  const [seen, expected] = [picture.data, (await resizePicture(coarse, picture)).data];
  const difference = blankField(picture);
  const samples: number[] = [];
  for (let pixel = 0, byte = 0; pixel < known.data.length; pixel++, byte += 4) {
    difference.data[pixel] = Math.max(
      Math.abs(seen[byte] - expected[byte]),
      Math.abs(seen[byte + 1] - expected[byte + 1]),
      Math.abs(seen[byte + 2] - expected[byte + 2]),
    );
    if (pixel % 23 === 0 && known.data[pixel]) samples.push(difference.data[pixel]);
  }
  return { difference, texture: quantile(samples, 0.8) ?? 255 };
}

/** A quick test that spares modelling a backdrop which cannot be plain. */
function hasTexturedBorder(picture: Picture): boolean {
  const { width, height } = picture;
  const steps = range(width - WASH_CELL).flatMap(x =>
    [x, (height - 1) * width + x].map(pixel =>
      Math.abs(lumaAt(picture, pixel) - lumaAt(picture, pixel + WASH_CELL)),
    ),
  );
  return (quantile(steps, 0.6) ?? 0) > 2 * PLAIN;
}

/** Whatever stands out at all from a plain backdrop, or null where the picture has none. */
export async function offPlainBackdrop(picture: Picture): Promise<Mask | null> {
  if (hasTexturedBorder(picture)) return null;
  const { width, height } = picture;
  const rim = Math.ceil(Math.min(width, height) / 100);
  const border = maskWhere(picture, pixel => {
    const [x, y] = [pixel % width, pixel / width];
    return x < rim || y < rim || x >= width - rim || y >= height - rim;
  });
  const { difference, texture } = await readBackdrop(picture, border);
  if (texture > PLAIN) return null;

  // White cloth can match the backdrop exactly in places, so its outline is sealed before filling.
  const sealed = dilate(
    maskWhere(picture, pixel => difference.data[pixel] > 2 + 2 * texture),
    3,
  );
  for (const gap of islandsOf(maskWhere(picture, pixel => sealed.data[pixel] === 0))) {
    if (!gap.some(pixel => border.data[pixel])) for (const pixel of gap) sealed.data[pixel] = 255;
  }
  return erode(sealed, 4);
}
