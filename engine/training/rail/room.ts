import type { Point } from '../../src/geometry';
import type { Picture, Rgb } from '../../src/raster';
import type { Dice } from '../common/dice';
import { clouds } from '../garment/photograph';
import { anyTone, darkTone, near, paleTone, skinTone as woodTone } from '../person/palette';
import { bar, dab, darken, type Scene } from './scene';

export const furnitureTone = (dice: Dice): Rgb =>
  dice.pick([paleTone, paleTone, paleTone, woodTone, woodTone, darkTone, anyTone])(dice);

function paper({ view }: Scene, strip: Picture, dice: Dice): void {
  const [across, down] = [dice.within(0.4, 1.1), dice.within(0.5, 1.6)];
  const top = dice.within(0, Math.max(0, strip.height - view.height * down));
  for (let pixel = 0; pixel < view.width * view.height; pixel++) {
    const toAndFro = ((pixel % view.width) * across) % (2 * strip.width - 2);
    const x = Math.round(Math.abs(toAndFro - strip.width + 1));
    const y = Math.floor(top + (pixel / view.width) * down) % strip.height;
    for (let channel = 0; channel < 3; channel++) {
      view.data[pixel * 4 + channel] = strip.data[(y * strip.width + x) * 4 + channel];
    }
  }
}

/** What is behind a rail: a wall with doors, posts, shelves and drawers. */
export function paintRoom(scene: Scene, wall: Rgb, surroundings: Picture[], dice: Dice): void {
  const { width, height } = scene.view;
  const hasPhoto = dice.chance(0.36);
  if (hasPhoto) paper(scene, dice.pick(surroundings), dice);
  // A street under a wash of the wall's colour stands in for a room with fittings of one colour.
  const wallOpacity = hasPhoto ? dice.sometimes(0.55, 0.3, 0.85) : 1;
  for (let pixel = 0; pixel < width * height; pixel++) dab(scene, pixel, wall, wallOpacity);

  const furniture = dice.chance(0.7) ? wall : furnitureTone(dice);
  const tone = (): Rgb => {
    const light = dice.chance(0.15) ? dice.within(0.1, 0.6) : dice.within(0.7, 1.15);
    const [red, green, blue] = dice.chance(0.93)
      ? near(furniture, 0.02, dice)
      : furnitureTone(dice);
    return [red * light, green * light, blue * light];
  };
  const thickness = () => 0.5 + dice.roll() ** 5 * width * 0.45;
  for (let count = dice.chance(0.4) ? 0 : dice.whole(1, 11); count > 0; count--) {
    const [x, y] = [dice.within(0, width), dice.within(0, height)];
    const reach = width * (dice.chance(0.6) ? 2 : dice.within(0.15, 0.6));
    const [across, down] = dice.chance(0.55) ? [dice.around(0.06), 1] : [1, dice.around(0.7)];
    const end = (way: number) => ({ x: x + way * across * reach, y: y + way * down * reach });
    bar(scene, [end(-1), end(1)], thickness(), tone(), dice.around(0.25));
  }

  const grain = clouds(scene.view, dice.whole(15, 90), dice.pick([2, 5, 60]), dice);
  const coarseness = dice.sometimes(0.4, 0.01, 0.12);
  grain.data.forEach((value, pixel) => darken(scene, pixel, 1 + coarseness * value));
}

function paintLeaf(scene: Scene, stem: Point, length: number, colour: Rgb, dice: Dice): void {
  const [angle, breadth] = [dice.around(2), length * dice.within(0.25, 0.8)];
  const getPoint = (share: number) => ({
    x: stem.x + share * length * Math.sin(angle),
    y: stem.y - share * length * Math.cos(angle),
  });
  for (let share = 0; share < 0.95; share += 0.1) {
    const thickness = breadth * Math.sin(Math.PI * (share + 0.05)) ** 0.7;
    bar(scene, [getPoint(share), getPoint(share + 0.1)], thickness, colour, 0.25);
  }
}

/** What can stand in front of a rail: a post or a door's edge, and a plant. */
export function paintForeground(scene: Scene, dice: Dice): void {
  const { width, height } = scene.view;
  const base = { x: dice.within(0, width), y: height };
  if (dice.chance(0.08)) {
    const top = { x: base.x + dice.around(10), y: 0 };
    bar(scene, [base, top], dice.within(2, 9), furnitureTone(dice), dice.around(0.3));
  }
  for (let count = dice.chance(0.06) ? dice.whole(3, 8) : 0; count > 0; count--) {
    const stem = { x: base.x + dice.around(40), y: height - dice.within(5, 70) };
    const colour = near([70, 95, 60], 0.3, dice);
    bar(scene, [base, stem], 1.2, colour);
    paintLeaf(scene, stem, dice.within(4, 8) ** 2, colour, dice);
  }
}
