import { mix, type Point } from '../../src/geometry';
import { blankMask, blankPicture, type Size, type Rgb } from '../../src/raster';
import { HUNG_CATEGORIES } from '../../src/scan/vocabulary';
import type { Dice } from '../common/dice';
import { clothTone, near } from '../person/palette';
import { hangEdgeOn, hangFacing, pinUp, type Hanging } from './hang';
import { furnitureTone, paintRoom } from './room';
import { bar, type Scene } from './scene';
import type { Stock } from './stock';

const ARRANGEMENTS = { apart: 20, overlapping: 26, angled: 13, edgeOn: 22, pinnedUp: 13, empty: 6 };
type Arrangement = keyof typeof ARRANGEMENTS;

/** The range of the step to the next piece, as a share of a piece's width. */
const STEPS: Record<Arrangement, [number, number]> = {
  apart: [0.92, 1.4],
  overlapping: [0.2, 0.9],
  angled: [0.2, 0.7],
  edgeOn: [0.45, 0.95],
  pinnedUp: [0.97, 1.1],
  empty: [1, 1],
};

interface Hung extends Hanging {
  /** The share of its front that its angle lets the camera see. */
  facing: number;
}

export interface Rail extends Scene {
  /** By piece number: its category, and how much of its front shows, from 0 to 1. */
  facts: Map<number, { category: number; shown: number }>;
}

function arrange(size: Size, how: Arrangement, wall: Rgb, { cloths }: Stock, dice: Dice) {
  const isCloseUp = how !== 'edgeOn' && dice.chance(0.02);
  const length = isCloseUp
    ? dice.within(350, 600)
    : (how === 'edgeOn' ? 100 : 58) * 3.3 ** dice.roll();
  const spare = size.height - length;
  const level = dice.within(Math.min(spare, 0) - 15, Math.max(spare, 0) + 45);
  const slope = dice.around(dice.chance(0.2) ? 0.3 : 0.05);
  const railAt = (x: number): Point => ({ x, y: level + slope * x });
  const isFlat = how === 'apart' || how === 'overlapping' || how === 'pinnedUp';
  const [step, turn] = [dice.within(...STEPS[how]), dice.within(0.3, 0.7)];
  const slimness = dice.within(0.11, 0.3);
  const shadow = isFlat ? dice.sometimes(0.55, 0.05, 0.5) : dice.sometimes(0.9, 0.15, 0.85);
  const alike = dice.sometimes(0.35, 0.2, 0.7);
  const drop = length * dice.within(0.04, isFlat ? 0.16 : 0.26);
  const isEven = dice.chance(0.3);

  const hung: Hung[] = [];
  for (let x = -length * dice.within(0.2, 0.9); how !== 'empty' && x < size.width + length / 3;) {
    const twin = dice.chance(alike) ? hung.at(-1) : undefined;
    const cloth = twin && dice.chance(0.5) ? twin.cloth : dice.pick(cloths);
    const ownDye = dice.chance(0.5) ? (dice.chance(0.08) ? wall : clothTone(dice)) : null;
    const dye = twin ? twin.dye : ownDye;
    const shape = cloth.bounds.width / cloth.bounds.height;
    const height = length * (isEven ? 1 : dice.within(0.85, 1.1) * (0.8 / shape) ** 0.5);
    const facing = isFlat
      ? dice.within(0.85, 1)
      : how === 'angled'
        ? turn * dice.within(0.8, 1.2)
        : 0.1;
    const width =
      how === 'edgeOn' ? length * slimness * dice.within(0.7, 1.4) : height * shape * facing;
    const room = how === 'pinnedUp' ? (cloth.photo.width * height) / cloth.bounds.height : width;
    const half = (room * step * dice.within(0.9, 1.1)) / 2;
    x += half;
    hung.push({
      cloth,
      width,
      height,
      facing: isFlat ? 1 : facing,
      shadow,
      piece: hung.length + 1,
      top: { x, y: railAt(x).y + length * dice.around(0.03) },
      lean: dice.around(0.05),
      dye: dye && near(dye, 0.04, dice),
      folds: isFlat ? dice.sometimes(0.4, 0, 0.25) : dice.within(0.1, 0.75),
    });
    x += half;
  }
  return { hung, length, railAt: (x: number) => ({ x, y: railAt(x).y - drop }) };
}

function backToFront(hung: Hung[], how: Arrangement, dice: Dice): Hung[] {
  const way = dice.chance(how === 'edgeOn' ? 0.6 : 0.2) ? 0 : dice.pick([-1, 1]);
  const depths = hung.map(({ piece }) => way * piece + dice.roll() / 2);
  return hung.toSorted((a, b) => depths[a.piece - 1] - depths[b.piece - 1]);
}

function hangSideways(scene: Scene, hanging: Hanging, dice: Dice): number {
  const area = hangEdgeOn(scene, hanging, dice);
  if (HUNG_CATEGORIES[hanging.cloth.category] === 'bottom' || dice.chance(0.5)) return area;
  const { top, width, height, shadow } = hanging;
  const sleeve = {
    top: { x: top.x + width * dice.around(0.1), y: top.y + height * dice.within(0.03, 0.12) },
    width: width * dice.within(0.7, 1.1),
    height: height * dice.within(0.3, 0.85),
    lean: dice.around(0.12),
    shadow: shadow * 0.35,
  };
  hangEdgeOn(scene, { ...hanging, ...sleeve }, dice);
  return area;
}

/** Real garments hung in a painted room, in one of the ways that a sweep can meet them. */
export function randomRail(size: Size, stock: Stock, dice: Dice): Rail {
  const scene = { view: blankPicture(size), pieces: blankMask(size) };
  const [how, wall] = [dice.weighted(ARRANGEMENTS), furnitureTone(dice)];
  const { hung, length, railAt } = arrange(size, how, wall, stock, dice);
  const [metal, wood] = [furnitureTone(dice), furnitureTone(dice)];
  const hasHangers = dice.chance(0.8);
  paintRoom(scene, wall, stock.surroundings, dice);
  if (hasHangers)
    bar(scene, [railAt(0), railAt(size.width)], length * dice.within(0.01, 0.04), metal, 0.3);

  const [rise, thickness] = [dice.within(0.2, 0.6), length * dice.within(0.008, 0.04)];
  const paintHanger = ({ top, width }: Hanging, fall: number) => {
    const neck = { x: top.x, y: mix(top.y, railAt(top.x).y, rise) };
    bar(scene, [railAt(top.x + dice.around(3)), neck], length * 0.006, metal);
    for (const way of how === 'edgeOn' ? [dice.around(0.5)] : [-1, 1]) {
      const tip = { x: top.x + way * width * 0.24, y: top.y + length * fall };
      bar(scene, [neck, tip], thickness, wood, 0.15);
    }
  };
  const areas = new Map<number, number>();
  for (const hanging of backToFront(hung, how, dice)) {
    if (hasHangers) paintHanger(hanging, 0.09);
    if (how === 'pinnedUp') pinUp(scene, hanging);
    else
      areas.set(
        hanging.piece,
        (how === 'edgeOn' ? hangSideways : hangFacing)(scene, hanging, dice),
      );
    if (hasHangers && how === 'edgeOn' && dice.chance(0.3))
      paintHanger(hanging, dice.within(0.02, 0.1));
  }

  const seen = new Uint32Array(256);
  for (const piece of scene.pieces.data) seen[piece]++;
  const facts = hung.map(({ piece, cloth: { category }, facing }) => {
    const uncovered = Math.min(1, seen[piece] / (areas.get(piece) ?? 1) || 0);
    return [piece, { category, shown: facing * uncovered }] as const;
  });
  return { ...scene, facts: new Map(facts) };
}
