// One garment on a carpet, a bedspread or a door, with the traits that mislead U²-Net.
import { blankMask, blankPicture, type Size } from '../../src/raster';
import type { Dice } from '../common/dice';
import { anyTone, clothTone } from '../person/palette';
import { generateBands } from '../rail/fabric';
import { hangFacing, pinUp, UNALTERED, type Hanging } from '../rail/hang';
import { cutFabric, generateFabric, type Material } from '../rail/render/material';
import { furnitureTone, paintRoom } from '../rail/room';
import { bar, dab, type Scene } from '../rail/scene';
import { castContactShadows } from '../rail/shadows';
import type { Cloth, Stock } from '../rail/stock';

/** Paints `material` where `isCovered`, and leaves the labels as they are. */
function paintMaterial(
  scene: Scene,
  material: Material,
  isCovered: (x: number, y: number) => boolean,
  dice: Dice,
): void {
  const { width, data } = scene.pieces;
  const [cmPerPixel, slant] = [0.3 * 12 ** dice.roll(), dice.around(0.5)];
  const colour = new Float32Array(4);
  data.forEach((piece, pixel) => {
    const [x, y] = [pixel % width, Math.floor(pixel / width)];
    if (!isCovered(x, y)) return;
    material(cmPerPixel * (x + slant * y), cmPerPixel * (y - slant * x), colour);
    dab(scene, pixel, [colour[0], colour[1], colour[2]], 1, piece);
  });
}

/** A street photo that is tiled with its mirror image resembles an ornate carpet. */
function generatePattern({ swatches, surroundings }: Stock, dice: Dice): Material {
  const dye = dice.chance(0.35) ? clothTone(dice) : null;
  const fabric = cutFabric(generateFabric(dice.pick([swatches, surroundings]), dye, dice), dice);
  const tint = dice.chance(0.35) ? anyTone(dice) : [128, 128, 128];
  return (u, v, colour) => {
    fabric(u, v, colour);
    for (let channel = 0; channel < 3; channel++) colour[channel] *= tint[channel] / 128;
  };
}

function placeGarment(cloth: Cloth, size: Size, dice: Dice): Hanging {
  const { width, height } = cloth.bounds;
  // Photos are stretched to a square, and a garment usually fills its photo in both directions.
  const stretch = (width / height) ** dice.within(0.1, 0.9) * dice.within(0.85, 1.18);
  const extent = size.width * (0.85 + dice.around(0.45));
  const placed = { width: extent * Math.min(1, stretch), height: extent / Math.max(1, stretch) };
  const top = {
    x: size.width * (0.5 + dice.around(0.1)),
    y: (size.height - placed.height) * dice.within(0.15, 0.85),
  };
  return { ...UNALTERED, ...placed, top, cloth, piece: 1 };
}

function paintGarment(scene: Scene, stock: Stock, dice: Dice): void {
  const cloth = dice.pick(dice.chance(0.65) ? stock.photos : stock.cloths);
  const placed = placeGarment(cloth, scene.view, dice);
  const { top, width, height } = placed;
  if (dice.chance(0.15)) {
    const [colour, peak] = [anyTone(dice), { x: top.x, y: top.y - 0.06 * height }];
    for (const side of [-0.3, 0.3])
      bar(scene, [peak, { x: top.x + side * width, y: top.y + 0.06 * height }], 4, colour);
  }
  const alterations = {
    lean: dice.around(0.2),
    shear: height * dice.around(0.2),
    exposure: dice.within(0.8, 1.3),
    bands: dice.chance(0.18) ? generateBands(null, dice) : [],
  };
  hangFacing(scene, { ...placed, ...alterations }, dice);
  if (dice.chance(0.15)) {
    const [halfWidth, halfHeight] = [width * dice.within(0.1, 0.25), dice.within(6, 25)];
    const isOnChest = (x: number, y: number) =>
      scene.pieces.data[y * scene.view.width + x] > 0 &&
      Math.abs(x - top.x) < halfWidth &&
      Math.abs(y - top.y - 0.4 * height) < halfHeight;
    paintMaterial(scene, generatePattern(stock, dice), isOnChest, dice);
  }
  if (dice.chance(0.75)) castContactShadows(scene, [1], dice);
}

export function composePhoto(size: Size, stock: Stock, dice: Dice): Scene {
  const scene = { view: blankPicture(size), pieces: blankMask(size) };
  paintRoom(scene, furnitureTone(dice), stock.surroundings, dice);
  if (dice.chance(0.75)) {
    const [left, right, top] = [0, 0, 0].map(() => size.width * dice.sometimes(0.25, 0.03, 0.3));
    const isOnCover = (x: number, y: number) =>
      x > left - 0.1 * y - 1 && x < size.width - right + 0.1 * y && y >= top;
    paintMaterial(scene, generatePattern(stock, dice), isOnCover, dice);
  }
  const content = dice.weighted({ composite: 60, photo: 36, nothing: 4 });
  if (content === 'composite') paintGarment(scene, stock, dice);
  if (content === 'photo') pinUp(scene, placeGarment(dice.pick(stock.photos), size, dice));
  return scene;
}
