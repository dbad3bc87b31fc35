// Fits the shape and shading of a bare arm and leg. Usage: fit.ts PHOTOS FIGURES > limbModels.json
import { ASSUMED_HEIGHT_CM } from '@hemline/domain';
import { mean, median, range, sum } from 'd3-array';
import { randomLcg, randomNormal } from 'd3-random';
import { clamp, rolling, SIDES } from '../../src/geometry';
import { standingScale } from '../../src/measure';
import { regionsOf } from '../person/labels';
import { loadPhotos } from '../person/photos';
import { GRID, sampleLimb, type LimbSample } from './limbSamples';

const LIMBS = {
  arm: { joints: ['shoulder', 'elbow', 'wrist'], maxRadiusCm: 8 },
  leg: { joints: ['hip', 'knee', 'ankle'], maxRadiusCm: 12 },
} as const;

const MIN_SKIN_PIXELS = 12_000;
const MIN_BARE_ROWS = 36;
const MIN_SAMPLES_PER_ROW = 40;
/** Misaligned joints blur the median, which this gain offsets. */
const MEDIAN_GAIN = 1.8;
const DETAIL_GAIN = 0.8;
const MAX_DETAIL = 0.15;

const [photoDirectory, figureDirectory] = process.argv.slice(2);
const photos = (await loadPhotos({ photos: photoDirectory, figures: figureDirectory }, 'training'))
  .filter(
    ({ items, kinds }) =>
      sum(items.data, item => Number(kinds[item] === 'skin')) >= MIN_SKIN_PIXELS,
  )
  .map(({ photo, items, kinds, figure: { pose } }) => ({
    photo,
    pose,
    regions: regionsOf(items, kinds, pose),
  }));

function collectSamples({ joints, maxRadiusCm }: (typeof LIMBS)[keyof typeof LIMBS]): LimbSample[] {
  const samples = photos.flatMap(photo => {
    const { pixelsPerCm } = standingScale(photo.pose, ASSUMED_HEIGHT_CM);
    return SIDES.map(side => {
      const bone = joints.map(joint => photo.pose[joint][side]);
      return sampleLimb(photo, bone, side, { pixelsPerCm, maxRadiusCm });
    });
  });
  return samples.filter(({ shading }) => shading.filter(isBareRow).length >= MIN_BARE_ROWS);
}

const isBareRow = ([value]: number[]) => !Number.isNaN(value);

/** A cell's difference from its neighbourhood, which holds anatomy and none of the scene's light. */
function getDetail({ shading }: LimbSample, row: number, column: number): number {
  const neighbours = shading
    .slice(Math.max(0, row - 6), row + 7)
    .flatMap(cells => cells.slice(Math.max(0, column - 1), column + 2));
  return clamp(shading[row][column] - (mean(neighbours) ?? NaN), -MAX_DETAIL, MAX_DETAIL) || 0;
}

/** Samples start and end on different rows, which leaves steps in brightness between rows. */
function removeBanding(shading: number[][]): number[][] {
  const rowMeans = shading.map(row => mean(row) ?? 0);
  const smoothed = rolling(rolling(rowMeans, 3, mean), 2, mean);
  return shading.map((row, index) => row.map(value => value - rowMeans[index] + smoothed[index]));
}

/** The median limb, plus one seeded draw from the Gaussian distribution of fine detail. */
function fitLimbModel(samples: LimbSample[]) {
  const drawNormal = randomNormal.source(randomLcg(1))();
  const weights = samples.map(() => drawNormal() / Math.sqrt(samples.length));
  const sampledRows = range(GRID.rows).filter(
    row => samples.filter(({ shading }) => isBareRow(shading[row])).length >= MIN_SAMPLES_PER_ROW,
  );
  const rows = range(GRID.rows).map(row =>
    clamp(row, Math.min(...sampledRows), Math.max(...sampledRows)),
  );
  // Hems shade the top of a limb, and the renderer casts that shadow itself.
  const rowMedians = rows.map(row => median(samples.flatMap(({ shading }) => shading[row])) ?? 0);
  const trend = rolling(rowMedians, 14, mean);
  const getShading = (row: number, column: number) => {
    const nearRows = samples.flatMap(({ shading }) => shading.slice(row - 1, row + 2));
    const detail = sum(samples, (sample, index) => weights[index] * getDetail(sample, row, column));
    const typical = (median(nearRows, cells => cells[column]) ?? 0) - trend[row];
    return MEDIAN_GAIN * typical + DETAIL_GAIN * detail;
  };
  const offsets = rows.map(row => mean(samples, ({ centreOffsets }) => centreOffsets[row]) ?? 0);
  const toPercent = (value: number) => Math.round(100 * value);
  return {
    centreOffsetPercent: rolling(offsets, 2, mean).map(offset =>
      toPercent(offset - (mean(offsets) ?? 0)),
    ),
    shadingPercent: removeBanding(
      rows.map(row => range(GRID.columns).map(column => getShading(row, column))),
    ).map(row => row.map(toPercent)),
  };
}

console.log(
  JSON.stringify({
    arm: fitLimbModel(collectSamples(LIMBS.arm)),
    leg: fitLimbModel(collectSamples(LIMBS.leg)),
  }),
);
