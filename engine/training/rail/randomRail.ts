import { mix } from '../../src/geometry';
import { blankMask, blankPicture, type Size } from '../../src/raster';
import { HUNG_CATEGORIES } from '../../src/scan/vocabulary';
import type { Dice } from '../common/dice';
import { generateTexture } from './fabric';
import { hangEdgeOn, hangFacing, pinUp, type Hanging } from './hang';
import { ARRANGEMENT_WEIGHTS, layOutRow } from './layout';
import type { Arrangement, RowOptions, RowPiece } from './layout';
import { furnitureTone, paintForeground, paintRoom } from './room';
import { bar, darken, type Scene } from './scene';
import type { Cloth, Stock } from './stock';

export interface Rail extends Scene {
  /** By piece number: its category, and how much of its front shows, from 0 to 1. */
  facts: Map<number, { category: number; shown: number }>;
}

const PLAIN = {
  lean: 0,
  shear: 0,
  droop: 0,
  dye: null,
  bands: [],
  texture: null,
  exposure: 1,
  folds: 0,
  shadow: 0,
};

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
    { ...PLAIN, ...placement, cloth: motif, piece: piece.piece, texture: generateTexture(dice) },
    dice,
  );
  return area;
};

const paintSideways: Painter = (scene, piece, dice) => {
  const hanging: Hanging = { ...piece, width: piece.thickness, shear: 0, droop: 0 };
  const area = hangEdgeOn(scene, hanging, dice);
  if (HUNG_CATEGORIES[hanging.cloth.category] === 'bottom' || dice.chance(0.5)) return area;
  const { top, width, height, shadow } = hanging;
  const sleeve = {
    top: { x: top.x + width * dice.around(0.1), y: top.y + height * dice.within(0.03, 0.12) },
    width: width * dice.within(0.7, 1.2),
    height: height * dice.within(0.3, 0.85),
    lean: hanging.lean + dice.around(0.1),
    shadow: shadow * 0.35,
  };
  hangEdgeOn(scene, { ...hanging, ...sleeve }, dice);
  return area;
};

/** The foreshortened front, then the side that is nearest to the camera. */
const paintPacked: Painter = (scene, piece, dice) => {
  const { top, width, height, facing, shear } = piece;
  const shoulder = {
    x: top.x + 0.27 * Math.sign(facing) * width,
    y: top.y + 0.27 * Math.abs(shear) + 0.04 * height,
  };
  return hangFacing(scene, piece, dice) + paintSideways(scene, { ...piece, top: shoulder }, dice);
};

const PAINTERS: Record<Arrangement, Painter> = {
  apart: paintFront,
  overlapping: paintFront,
  angled: paintFront,
  edgeOn: paintSideways,
  packed: paintPacked,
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
  return pieces.map(piece => {
    if (hasHangers) paintHanger(piece, armFall);
    const area = PAINTERS[arrangement](scene, piece, dice);
    // Edge-on, a hanger's near arm shows above a wide neck or a strap.
    if (hasHangers && Math.abs(piece.facing) < 0.2 && dice.chance(0.3))
      paintHanger(piece, dice.within(0.02, 0.1));
    return { ...piece, area };
  });
}

function paintProp(scene: Scene, cloth: Cloth, dice: Dice): void {
  const height = dice.within(15, 45);
  const placement = {
    top: { x: dice.within(0, scene.view.width), y: dice.within(0, scene.view.height) },
    width: (height * cloth.bounds.width) / cloth.bounds.height,
    height,
  };
  hangFacing(scene, { ...placement, ...PLAIN, cloth, piece: 0, shadow: 0.2 }, dice);
}

/** Darkens what lies behind each outline. `paintOrder` lists the piece numbers, back to front. */
function castContactShadows(scene: Scene, paintOrder: number[], dice: Dice): void {
  const { width, data } = scene.pieces;
  const depths = new Uint8Array(256);
  paintOrder.forEach((piece, index) => (depths[piece] = index + 1));
  const [strength, decay] = [dice.within(0.04, 0.3), dice.within(0.35, 0.85)];
  for (const step of [1, -1, width]) {
    const shadows = new Float32Array(data.length);
    const darkness = strength * dice.within(0.5, 1.2);
    for (let count = Math.abs(step); count < data.length; count++) {
      if (step !== width && count % width === 0) continue;
      const pixel = step > 0 ? count : data.length - 1 - count;
      const drop = depths[data[pixel - step]] - depths[data[pixel]];
      if (drop >= 0) shadows[pixel] = drop > 0 ? darkness : decay * shadows[pixel - step];
      if (shadows[pixel] > 0.005) darken(scene, pixel, 1 - shadows[pixel]);
      else shadows[pixel] = 0;
    }
  }
}

/** Real garments hung in a painted room, in one of the ways that a sweep can meet them. */
export function randomRail(size: Size, { cloths, props, surroundings }: Stock, dice: Dice): Rail {
  const scene = { view: blankPicture(size), pieces: blankMask(size) };
  scene.view.data.fill(255);
  const [arrangement, wall] = [dice.weighted(ARRANGEMENT_WEIGHTS), furnitureTone(dice)];
  const isSideways = arrangement === 'edgeOn' || arrangement === 'packed';
  const isCloseUp = dice.chance(arrangement === 'angled' ? 0.35 : 0.1);
  const length =
    size.height *
    (isCloseUp ? dice.within(1.25, 2.8) : 0.35 * (isSideways ? 5 : 3.6) ** dice.roll());
  const spare = size.height - length;
  const level = dice.chance(0.4)
    ? dice.within(0, 70)
    : dice.within(Math.min(spare, 0) - 15, Math.max(spare, 0) + 30);

  paintRoom(scene, wall, surroundings, dice);
  if (dice.chance(0.15)) dice.several(1, 4, () => paintProp(scene, dice.pick(props), dice));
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
  paintForeground(scene, dice);

  const visibleAreas = new Uint32Array(256);
  for (const piece of scene.pieces.data) visibleAreas[piece]++;
  const facts = pieces.map(({ piece, cloth: { category }, facing, area }) => {
    const uncovered = Math.min(1, visibleAreas[piece] / area || 0);
    return [piece, { category, shown: Math.abs(facing) * uncovered }] as const;
  });
  return { ...scene, facts: new Map(facts) };
}
