// Rails in three dimensions. Flat sprites cannot show the folds, gaps and shadows of a packed one.
import { mat4 } from 'gl-matrix';
import type { Picture, Rgb } from '../../../src/raster';
import { HUNG_CATEGORIES } from '../../../src/scan/vocabulary';
import { Dice } from '../../common/dice';
import { clothTone } from '../../person/palette';
import { furnitureTone } from '../room';
import type { DrawnPiece, Scene } from '../scene';
import { getFacingShare, isInView, type Camera } from './camera';
import { createRail, createWardrobe } from './furniture';
import { createGarment } from './garments';
import { generateHanger } from './hangers';
import { createPlainMaterial, cutFabric, generateFabric, type Material } from './material';
import { GeometryBuffer } from './rasterise';
import { generateLighting, shadeScene, SUPERSAMPLING } from './shade';

/** Closer than this, in pixels, neighbours cannot be told apart. */
const MIN_PITCH = 5;
/** A piece's number must fit a byte. */
const MAX_PIECE_COUNT = 255;

interface Style {
  category: number;
  fabric: Material;
}

/** Shops hang copies together, and people sort their clothes by colour. */
function* generateStyles(swatches: Picture[], wall: Rgb, dice: Dice): Generator<Style, never> {
  const [copyRate, sameDyeRate] = [dice.sometimes(0.5, 0.35, 0.8), dice.sometimes(0.35, 0.3, 0.8)];
  const dyeRate = dice.within(0.3, 0.9);
  let dye = clothTone(dice);
  for (;;) {
    if (!dice.chance(sameDyeRate)) dye = dice.chance(0.08) ? wall : clothTone(dice);
    const style = {
      category: dice.chance(0.3) ? HUNG_CATEGORIES.indexOf('top') : dice.whole(0, 3),
      fabric: generateFabric(swatches, dice.chance(dyeRate) ? dye : null, dice),
    };
    do yield style;
    while (dice.chance(copyRate));
  }
}

/** Returns each hanger's transform, and the depth that its neighbours leave for its garment. */
function placeHangers(camera: Camera, start: number, end: number, dice: Dice) {
  const pixelsPerCm = camera.focalLength / camera.distance;
  const minPitch = MIN_PITCH / pixelsPerCm / Math.cos(camera.yaw);
  const pitch = Math.max(minPitch, 2.1 * 6 ** (dice.roll() ** 1.3));
  const turn = Math.abs(camera.yaw) < 0.5 && dice.chance(0.2) ? dice.within(-1.3, 1.3) : 0;
  const [unevenness, gapRate] = [dice.within(0.05, 0.45), dice.sometimes(0.6, 0.03, 0.2)];
  const placements = [];
  let [yaw, lean] = [0, 0];
  for (let x = start + dice.within(4, 15); x < end - 4;) {
    // Neighbours press on each other, so they turn and lean together.
    yaw = 0.8 * yaw + dice.around(0.025 * Math.min(pitch, 10));
    lean = 0.8 * lean + dice.around(0.025);
    const toCamera = mat4.translate(mat4.create(), camera.fromWorld, [x, 0, 0]);
    mat4.rotateZ(toCamera, toCamera, lean);
    mat4.rotateY(toCamera, toCamera, dice.pick([-1, 1]) * (Math.PI / 2) + turn + yaw);
    mat4.rotateZ(toCamera, toCamera, dice.around(0.06));
    placements.push({ toCamera, depth: Math.min(5.5, 0.6 + pitch * dice.within(0.25, 0.55)) });
    x += (pitch * dice.within(1 - unevenness, 1 + unevenness)) / Math.cos(turn);
    x += dice.sometimes(gapRate, 2, 14) + dice.sometimes(0.02, 15, 50);
  }
  return placements;
}

/** Draws one rail over `scene`. The same `dice` give the same rail wherever `camera` stands along it. */
export function renderRail(
  scene: Scene,
  camera: Camera,
  swatches: Picture[],
  wall: Rgb,
  dice: Dice,
): DrawnPiece[] {
  const { width, height } = scene.view;
  const buffer = new GeometryBuffer(
    { width: SUPERSAMPLING * width, height: SUPERSAMPLING * height },
    SUPERSAMPLING * camera.focalLength,
  );
  const viewWidth = (width * camera.distance) / camera.focalLength;
  const [start, end] = [-1, 1].map(
    sign => sign * (dice.chance(0.3) ? 8 + viewWidth * dice.within(0, 0.5) : 40 + 1.3 * viewWidth),
  );
  const [railMaterial, hookMaterial, hangerMaterial] = [0, 1, 2].map(() =>
    createPlainMaterial(furnitureTone(dice)),
  );
  buffer.drawMeshes(createRail(start, end, dice), camera.fromWorld, railMaterial);
  if (Math.abs(camera.yaw) < 0.7 && dice.chance(0.3)) {
    const material = createPlainMaterial(dice.chance(0.6) ? wall : furnitureTone(dice));
    buffer.drawMeshes(createWardrobe(start, end, dice), camera.fromWorld, material);
  }

  const hanger = generateHanger(dice);
  const emptyRate = dice.chance(0.04) ? 1 : dice.sometimes(0.15, 0.1, 0.5);
  const styles = generateStyles(swatches, wall, dice);
  const pieces: DrawnPiece[] = [];
  const placements = placeHangers(camera, start, end, dice).slice(0, MAX_PIECE_COUNT);
  for (const [index, { toCamera, depth }] of placements.entries()) {
    const { category, fabric } = styles.next().value;
    const pieceDice = new Dice(dice.roll() ** 2);
    if (!isInView(camera, toCamera, width)) continue;
    const { cloth, support } = createGarment(HUNG_CATEGORIES[category], hanger, depth, pieceDice);
    buffer.drawMeshes(hanger.hook, toCamera, hookMaterial);
    buffer.drawMeshes(support, toCamera, hangerMaterial);
    if (pieceDice.chance(emptyRate)) continue;

    const piece = index + 1;
    buffer.drawMeshes(cloth, toCamera, cutFabric(fabric, pieceDice), piece);
    const area = buffer.unoccludedAreas[piece] / SUPERSAMPLING ** 2;
    pieces.push({ piece, category, facing: getFacingShare(toCamera), area });
  }
  shadeScene(scene, buffer, generateLighting(camera.distance, buffer.focalLength, dice));
  return pieces;
}
