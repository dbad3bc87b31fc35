import { mix } from '../../src/geometry';
import { blankMask, blankPicture, type Rgb, type Size } from '../../src/raster';
import { HUNG_CATEGORIES } from '../../src/scan/vocabulary';
import type { Dice } from '../common/dice';
import { paleTone } from '../person/palette';
import { generateTexture } from './fabric';
import { hangFacing, pinUp, UNALTERED } from './hang';
import { ARRANGEMENT_WEIGHTS, layOutRow } from './layout';
import type { Arrangement, RowOptions, RowPiece } from './layout';
import { generateCamera } from './render/camera';
import { renderRail } from './render/renderRail';
import { furnitureTone, paintForeground, paintRoom } from './room';
import { bar, type DrawnPiece, type Scene } from './scene';
import { castContactShadows, castWallShadow } from './shadows';
import type { Cloth, Stock } from './stock';

export interface Rail extends Scene {
  /** By piece number: its category, and how much of its front shows, from 0 to 1. */
  facts: Map<number, { category: number; shown: number }>;
}

const RENDERED_SHARE = 0.58;

/** Returns the number of pixels painted. */
type Painter = (scene: Scene, piece: RowPiece, dice: Dice) => number;

const paintFront: Painter = (scene, piece, dice) => {
  const area = hangFacing(scene, piece, dice);
  const { motif, cloth, top, width, height } = piece;
  if (!motif || HUNG_CATEGORIES[cloth.category] !== 'top') return area;
  const placement = {
    top: { x: top.x, y: top.y + height * dice.within(0.22, 0.4) },
    width: width * dice.within(0.3, 0.55),
    height: height * dice.within(0.2, 0.5),
  };
  hangFacing(
    scene,
    {
      ...UNALTERED,
      ...placement,
      cloth: motif,
      piece: piece.piece,
      texture: generateTexture(dice),
    },
    dice,
  );
  return area;
};

const PAINTERS: Record<Arrangement, Painter> = {
  apart: paintFront,
  overlapping: paintFront,
  angled: paintFront,
  pinnedUp: pinUp,
  empty: () => 0,
};

/** The hangers of one rail are all of one kind. */
function createHangerPainter(scene: Scene, length: number, dice: Dice) {
  const [metal, wood] = [furnitureTone(dice), furnitureTone(dice)];
  const [rise, thickness] = [dice.within(0.2, 0.75), length * dice.within(0.008, 0.04)];
  const roundness = dice.pick([-1, 1]) * dice.within(0.05, 0.3);
  return ({ top, hook, width, shear }: RowPiece, fall: number) => {
    const neck = { x: top.x, y: mix(top.y, hook.y, rise) };
    bar(scene, [{ ...hook, y: hook.y - 0.02 * length }, neck], length * 0.005, metal);
    for (const across of [-0.24, 0.24]) {
      const tip = { x: top.x + across * width, y: top.y + across * shear + length * fall };
      bar(scene, [neck, tip], thickness, wood, roundness);
    }
  };
}

function paintRow(scene: Scene, options: RowOptions, firstPiece: number, dice: Dice) {
  const { arrangement, length } = options;
  const { rail, pieces } = layOutRow(options, firstPiece, dice);
  const paintHanger = createHangerPainter(scene, length, dice);
  const hasHangers = dice.chance(arrangement === 'empty' ? 0.35 : 0.88);
  const armFall = dice.within(0.02, 0.1);
  if (dice.chance(0.8))
    bar(scene, rail, length * dice.within(0.01, 0.04), furnitureTone(dice), 0.3);
  return pieces.map((piece): DrawnPiece => {
    if (hasHangers) paintHanger(piece, armFall);
    const area = PAINTERS[arrangement](scene, piece, dice);
    return { piece: piece.piece, category: piece.cloth.category, facing: piece.facing, area };
  });
}

function paintProp(scene: Scene, cloth: Cloth, dice: Dice): void {
  const height = dice.within(4, 8.5) ** 2;
  const placement = {
    top: { x: dice.within(0, scene.view.width), y: dice.within(0, scene.view.height) },
    width: (height * cloth.bounds.width) / cloth.bounds.height,
    height,
  };
  hangFacing(scene, { ...placement, ...UNALTERED, cloth, piece: 0, shadow: 0.2 }, dice);
}

/** Cut-outs that face the camera, in one or two rows. */
function paintRows(scene: Scene, cloths: Cloth[], wall: Rgb, dice: Dice): DrawnPiece[] {
  const size = scene.view;
  const arrangement = dice.weighted(ARRANGEMENT_WEIGHTS);
  const isCloseUp = dice.chance(arrangement === 'angled' ? 0.35 : 0.1);
  const length = isCloseUp ? dice.within(200, 480) : 60 * 4 ** dice.roll();
  const spare = size.height - length;
  const level = dice.chance(0.4)
    ? dice.within(0, 70)
    : dice.within(Math.min(spare, 0) - 15, Math.max(spare, 0) + 30);

  const options = { arrangement, size, length, level, wall, cloths };
  const lowerRow = { ...options, level: level + length * dice.within(1.2, 1.6) };
  const pieces =
    lowerRow.level < size.height && dice.chance(0.5) ? paintRow(scene, lowerRow, 1, dice) : [];
  pieces.push(...paintRow(scene, options, pieces.length + 1, dice));
  if (dice.chance(0.65))
    castContactShadows(
      scene,
      pieces.map(({ piece }) => piece),
      dice,
    );
  return pieces;
}

/** Garments hung in a painted room, in one of the ways that a sweep can meet them. */
export function randomRail(size: Size, stock: Stock, dice: Dice): Rail {
  const scene = { view: blankPicture(size), pieces: blankMask(size) };
  scene.view.data.fill(255);
  const wall = dice.chance(0.3) ? paleTone(dice) : furnitureTone(dice);
  paintRoom(scene, wall, stock.surroundings, dice);
  if (dice.chance(0.15)) dice.several(1, 4, () => paintProp(scene, dice.pick(stock.props), dice));
  const pieces = dice.chance(RENDERED_SHARE)
    ? renderRail(scene, generateCamera(size, dice), stock.swatches, wall, dice)
    : paintRows(scene, stock.cloths, wall, dice);
  if (dice.chance(0.45)) castWallShadow(scene, dice);
  paintForeground(scene, dice);

  const visibleAreas = new Uint32Array(256);
  for (const piece of scene.pieces.data) visibleAreas[piece]++;
  const facts = pieces.map(({ piece, category, facing, area }) => {
    const uncovered = Math.min(1, visibleAreas[piece] / area || 0);
    return [piece, { category, shown: facing * uncovered }] as const;
  });
  return { ...scene, facts: new Map(facts) };
}
