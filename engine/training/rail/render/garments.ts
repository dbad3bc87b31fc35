// Garments as they drape from a hanger, in the hanger's coordinates.
import type { Category } from '@hemline/domain';
import { mix, smoothstep } from '../../../src/geometry';
import { sampleAt } from '../../../src/raster';
import type { Dice } from '../../common/dice';
import { clouds } from '../../garment/photograph';
import { HANGER_HALF_WIDTH, type Hanger } from './hangers';
import { createGrid, createTube, type Mesh } from './mesh';

interface Body {
  halfWidth: number;
  /** Half the distance from front to back, at the top edge and further down. */
  topDepth: number;
  depth: number;
  /** The hem's width, as a multiple of the top's. */
  flare: number;
  getTopY: (x: number, isFront: boolean) => number;
  hemY: number;
}

const SIGNS = [-1, 1];
const FOLD_GRID = { width: 56, height: 12 };
/** Rows are closer together near the top, where a sleeve's cap curves most. */
const LIMB_ROWS = [0, 0.03, 0.1, 0.2, 0.35, 0.5, 0.65, 0.8, 0.92, 1];

/** Returns a displacement from about -1 to 1, for positions around and along a tube of cloth. */
function generateFolds(foldCount: number, dice: Dice) {
  const noise = clouds(FOLD_GRID, foldCount, dice.whole(1, 4), dice);
  return (around: number, along: number) =>
    2 * sampleAt(noise, (around % 1) * FOLD_GRID.width, along * FOLD_GRID.height);
}

/** A flattened tube, pinched along its top edge. */
function createBody({ halfWidth, topDepth, depth, flare, getTopY, hemY }: Body, dice: Dice): Mesh {
  const getFold = generateFolds(dice.whole(10, 40), dice);
  const getWave = generateFolds(dice.whole(2, 8), dice);
  const [foldHeight, waveHeight] = [flare * dice.within(0.3, 1.8), dice.within(0.3, 2.5)];
  const gathering = dice.within(0.1, 0.6);
  return createGrid(FOLD_GRID.width + 1, 11, (around, row) => {
    const along = row ** 1.7;
    const [across, forward] = [Math.sin(2 * Math.PI * around), Math.cos(2 * Math.PI * around)];
    const topY = getTopY(halfWidth * across, forward < 0);
    const y = mix(topY, hemY + 1.5 * getWave(around, 0), along);
    const opening = 1 - Math.exp((topY - y) / 9);
    const fold = foldHeight * opening * mix(gathering, 1, along) * getFold(around, along);
    const bulge = Math.sign(forward) * Math.sqrt(Math.abs(forward));
    return [
      across * (halfWidth * mix(1, flare, along) + 1.5 * fold),
      y,
      bulge * Math.max(0.2, mix(topDepth, depth * mix(1, flare, along), opening) + fold) +
        waveHeight * along * getWave(0.49 * (across + 1), along / 2),
    ];
  });
}

function createSleeves({ halfWidth, depth, getTopY }: Body, isLong: boolean, dice: Dice): Mesh[] {
  const length = isLong ? dice.within(42, 62) : dice.within(14, 28);
  const [radius, cuffShare] = [dice.within(5, 8.5), isLong ? dice.within(0.55, 1.1) : 1];
  return SIGNS.map(sign => {
    const spread = isLong ? dice.within(1, 6) : dice.within(2, 9);
    const [drift, zRadius] = [dice.around(6), depth * dice.within(0.7, 1.3) + dice.within(0, 2.5)];
    const [getFold, foldShare] = [generateFolds(dice.whole(4, 12), dice), dice.within(0.08, 0.35)];
    const sections = LIMB_ROWS.map(along => {
      const opening = 1 - Math.exp((-along * length) / 8);
      const taper = mix(1, cuffShare, along);
      const x = halfWidth - 1 + spread * along - 0.3 * radius * opening;
      return {
        centre: [sign * x, getTopY(halfWidth - 1, true) + along * length, drift * along] as const,
        radius: mix(1.2, radius, opening) * taper,
        zRadius: mix(1, zRadius, opening * mix(0.6, 1, along)) * taper,
      };
    });
    return createTube(sections, 17, (around, along) => 1 + foldShare * getFold(around, along));
  });
}

/** A collar, or a hood that hangs down the back. */
function createCollar(neckY: number, neckHalfWidth: number, depth: number, dice: Dice): Mesh {
  const [height, drop] = [dice.within(1.5, 4.5), dice.chance(0.2) ? 24 : 3];
  return createGrid(15, 3, (u, v) => {
    const angle = 2.85 * (2 * u - 1);
    const frontShare = smoothstep(1.5, 3, Math.abs(angle));
    return [
      (neckHalfWidth + 2.5 * v) * Math.sin(angle),
      neckY + mix(-height, 2 + drop * Math.max(0, Math.cos(angle)), v) + 7 * frontShare,
      (1.8 + 0.8 * depth * Math.sqrt(v)) * Math.cos(angle),
    ];
  });
}

function createStrappedGarment(body: Body, dice: Dice): Mesh[] {
  const [strapX, radius] = [dice.within(11, 18), dice.within(0.3, 1.8)];
  const strapY = body.getTopY(strapX, true);
  const bustY = strapY + dice.within(10, 22);
  const getTopY = (x: number) => bustY + 0.6 * Math.min(10, Math.abs(Math.abs(x) - strapX));
  const straps = SIGNS.flatMap(sign =>
    SIGNS.map(side =>
      createTube([
        { centre: [sign * strapX, strapY, 0], radius, zRadius: body.topDepth },
        { centre: [sign * strapX, bustY + 2, side], radius, zRadius: 0.4 },
      ]),
    ),
  );
  return [createBody({ ...body, getTopY, topDepth: 0.6 * body.depth }, dice), ...straps];
}

function createShoulderedGarment(category: Category, hanger: Hanger, depth: number, dice: Dice) {
  const hasCollar = dice.chance(category === 'jacket' ? 0.9 : 0.3);
  const neckHalfWidth = hasCollar ? dice.within(5.5, 7.5) : dice.within(7, 15);
  const [frontDrop, backDrop] = [dice.within(6, 20), dice.within(0, hasCollar ? 1 : 6)];
  const getShoulderY = (x: number) => hanger.getArmTop(Math.max(neckHalfWidth, Math.abs(x))) - 0.6;
  const body: Body = {
    halfWidth: HANGER_HALF_WIDTH + dice.within(0.3, 2),
    topDepth: 0.75 * hanger.halfThickness,
    depth,
    flare: dice.within(0.85, category === 'dress' ? 1.45 : 1.15),
    hemY: 15 + (category === 'dress' ? dice.within(80, 125) : dice.within(48, 80)),
    getTopY: (x, isFront) =>
      getShoulderY(x) +
      (isFront ? frontDrop : backDrop) * Math.max(0, 1 - (x / neckHalfWidth) ** 2),
  };
  if (category !== 'jacket' && dice.chance(0.18)) return createStrappedGarment(body, dice);

  const seamRadius = hanger.halfThickness + 0.35;
  const seams = SIGNS.map(sign =>
    createTube(
      [neckHalfWidth, 15, body.halfWidth].map(x => ({
        centre: [sign * x, getShoulderY(x) + 1.6, 0],
        radius: 1.7,
        zRadius: seamRadius,
      })),
    ),
  );
  const hasLongSleeves = category === 'jacket' || dice.chance(0.5);
  return [
    createBody(body, dice),
    ...seams,
    ...(dice.chance(0.88) ? createSleeves(body, hasLongSleeves, dice) : []),
    ...(hasCollar ? [createCollar(getShoulderY(0), neckHalfWidth, depth, dice)] : []),
  ];
}

function createBottom({ clipY }: Hanger, depth: number, dice: Dice): Mesh[] {
  const halfWidth = dice.within(15, 21);
  const body = { halfWidth, topDepth: dice.within(0.6, 1.4), depth, getTopY: () => clipY };
  const hemY = clipY + (dice.chance(0.6) ? dice.within(85, 105) : dice.within(38, 85));
  if (dice.chance(0.4)) return [createBody({ ...body, hemY, flare: dice.within(1, 1.7) }, dice)];
  const leg = { ...body, hemY, halfWidth: 0.6 * halfWidth, flare: dice.within(0.65, 1.2) };
  const spread = dice.within(0.01, 0.08);
  return SIGNS.map(sign => {
    const { points, columnCount } = createBody(leg, dice);
    const getOffset = (y: number) => sign * (0.4 * halfWidth + spread * (y - clipY));
    return { columnCount, points: points.map(([x, y, z]) => [x + getOffset(y), y, z]) };
  });
}

function createFoldedTrousers({ getArmTop }: Hanger, depth: number, dice: Dice): Mesh {
  const topY = getArmTop(HANGER_HALF_WIDTH);
  const size = { halfWidth: dice.within(11, 16), hemY: topY + dice.within(40, 58) };
  return createBody({ ...size, topDepth: 0.7, depth, flare: 1.15, getTopY: () => topY }, dice);
}

/** `depth` is half the garment's thickness, which its neighbours limit. */
export function createGarment(category: Category, hanger: Hanger, depth: number, dice: Dice) {
  if (category !== 'bottom')
    return { cloth: createShoulderedGarment(category, hanger, depth, dice), support: hanger.arms };
  return hanger.foldsTrousers
    ? { cloth: [createFoldedTrousers(hanger, depth, dice)], support: hanger.arms }
    : { cloth: createBottom(hanger, depth, dice), support: hanger.clips };
}
