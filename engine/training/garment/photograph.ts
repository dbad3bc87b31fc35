import { mix, smoothstep } from '../../src/geometry';
import { alphaOf, blankField, blankPicture, boxBlur, dilate, erode } from '../../src/raster';
import type { Field, Mask, Picture, Size } from '../../src/raster';
import type { Dice, Frame } from './drawing';
import { fillStyleOf } from './drawing/fabrics';
import { paintIn } from './drawing/paint';
import { randomColour, randomPrint } from './random/look';

/** Smooth noise between -1 and 1, with so many bumps across and down. */
export function clouds(size: Size, across: number, down: number, dice: Dice): Field {
  const bumps = Float32Array.from({ length: (across + 1) * (down + 1) }, () => dice.around(1));
  const field = blankField(size);
  const line = new Float32Array(across + 1);
  for (let y = 0; y < size.height; y++) {
    const row = (y / size.height) * down;
    const above = Math.floor(row) * line.length;
    for (let i = 0; i <= across; i++)
      line[i] = mix(bumps[above + i], bumps[above + line.length + i], row % 1);
    for (let x = 0; x < size.width; x++) {
      const column = (x / size.width) * across;
      const i = Math.floor(column);
      field.data[y * size.width + x] = mix(line[i], line[i + 1], column - i);
    }
  }
  return field;
}

function randomBackdrop(frame: Frame, isAtHome: boolean, dice: Dice): Picture {
  const grey = dice.whole(225, 255);
  const fabric = isAtHome
    ? { colour: randomColour(dice), print: dice.chance(0.3) ? randomPrint(dice) : undefined }
    : { colour: `rgb(${grey},${grey},${grey})` };
  const { left, top, width, height } = frame.view;
  return paintIn(frame, pen => {
    pen.fillStyle = fillStyleOf(pen, fabric, frame.size.width / width);
    pen.fillRect(left, top, width, height);
  });
}

/** The faults of a real cut-out: narrow gaps filled in, a wandering edge, and stray backdrop. */
function raggedMask(garment: Picture, isAtHome: boolean, dice: Dice): Mask {
  const mask = alphaOf(garment);
  if (dice.chance(0.3)) {
    const radius = dice.within(1, isAtHome ? 6 : 3) + dice.sometimes(isAtHome ? 0.3 : 0, 2, 14);
    const grown = dilate(mask, radius);
    for (const start of [0, mask.data.length - mask.width])
      grown.data.fill(0, start, start + mask.width);
    const closed = erode(grown, radius + 0.5);
    mask.data.set(mask.data.map((cover, pixel) => Math.max(cover, closed.data[pixel])));
  }
  if (!isAtHome || dice.chance(0.4)) return mask;
  const soft = boxBlur(mask, 1);
  const wander = clouds(mask, 14, 14, dice);
  const near = dice.chance(0.25) ? boxBlur(mask, 8) : null;
  const stray = clouds(mask, 4, 4, dice);
  const data = mask.data.map((_, pixel) => {
    const edge = smoothstep(60, 150, soft.data[pixel] + 55 * wander.data[pixel]);
    return (
      255 *
      Math.max(
        edge,
        near ? smoothstep(14, 18, Math.min(near.data[pixel], 45) * stray.data[pixel]) : 0,
      )
    );
  });
  return { ...mask, data };
}

/** The painted garment as a camera and an imperfect cut-out would deliver it. */
export function photograph(garment: Picture, frame: Frame, isAtHome: boolean, dice: Dice): Picture {
  const backdrop = randomBackdrop(frame, isAtHome, dice);
  const mask = raggedMask(garment, isAtHome, dice);
  const light = clouds(garment, dice.whole(1, 5), dice.whole(1, 4), dice);
  const rumples = clouds(garment, dice.whole(10, 45), dice.whole(6, 35), dice);
  const creases = clouds(garment, dice.whole(8, 24), dice.whole(4, 12), dice);
  const creasing = dice.sometimes(isAtHome ? 0.6 : 0.3, -0.12, 0.3);
  const unevenness = dice.within(0, isAtHome ? 0.35 : 0.12);
  const rumpling = dice.roll() ** 2 * (isAtHome ? 0.3 : 0.2);
  const grain = dice.roll() ** 3 * 22 + 0.6;
  const exposure = isAtHome ? dice.within(0.7, 1.05) : 1;
  const photo = blankPicture(garment);

  for (let pixel = 0; pixel < mask.data.length; pixel++) {
    if (mask.data[pixel] < 1) continue;
    const cover = garment.data[pixel * 4 + 3] / 255;
    const gain =
      exposure *
      (1 +
        unevenness * (light.data[pixel] - 0.3) +
        rumpling * rumples.data[pixel] -
        creasing * Math.max(0, 1 - 5 * Math.abs(creases.data[pixel])));
    const speck = dice.around(grain);
    for (let byte = pixel * 4; byte < pixel * 4 + 3; byte++) {
      photo.data[byte] = mix(backdrop.data[byte], garment.data[byte], cover) * gain + speck;
    }
    photo.data[pixel * 4 + 3] = mask.data[pixel];
  }
  return photo;
}
