import { mkdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { categorySchema, Refusal, type Category } from '@hemline/domain';
import { analyseGarment } from '@hemline/engine/garment';
import { INSIDE, lumaAt, toPicture, toSharp } from '@hemline/engine/raster';
import type { Picture, Size } from '@hemline/engine/raster';
import { findDuplicate, scanRail, type ScannedPiece } from '@hemline/engine/scan';
import { greatest, max, mean, range, shuffler } from 'd3-array';
import { randomLcg } from 'd3-random';
import sharp from 'sharp';
import { z } from 'zod';
import { filmSweep, hangOnRail, type Rail } from '../samples/sweeps';
import { percent, readTable } from './tables';

const garmentRow = z.object({
  file: z.string(),
  category: categorySchema,
  presentation: z.string(),
});
const railRow = z.object({ file: z.string(), kind: z.string(), approx_items: z.string() });

const UPRIGHT = { width: 720, height: 1280 };
const SIDEWAYS = { width: 1280, height: 720 };
const SETTINGS = [
  { frame: UPRIGHT, wall: '#d9d3ca', overlapStep: 0.6 },
  { frame: SIDEWAYS, wall: '#f2f2f0', overlapStep: 0.5 },
  { frame: UPRIGHT, wall: '#8a6a4c', overlapStep: 0.75 },
  { frame: SIDEWAYS, wall: '#a9b4b8', overlapStep: 0.65 },
];
const DIFFERENT_PIECES = 10;
const CELL = { width: 130, height: 190, columns: 12 };

interface Known {
  cutout: Picture;
  category: Category;
}

async function scan(video: Buffer, sheet: string): Promise<ScannedPiece[]> {
  const pieces = [];
  try {
    for await (const { piece } of scanRail([video])) pieces.push(piece);
  } catch (error) {
    if (error instanceof Refusal && error.code === 'empty_rail') return [];
    throw error;
  }
  const background = '#8fa6b8';
  const cells = pieces.map(({ reading, needsFrontPhoto }) =>
    toSharp(reading.cutout)
      .resize(CELL.width - 8, CELL.height - 8, { fit: 'contain', background })
      .flatten({ background })
      .extend({ bottom: 4, background: needsFrontPhoto ? 'orange' : background })
      .png()
      .toBuffer(),
  );
  const grid = { join: { across: CELL.columns, shim: 8, background } };
  if (cells.length > 1) await sharp(await Promise.all(cells), grid).toFile(`${sheet}.jpg`);
  return pieces;
}

/** Every fourth pixel across and down for which a test holds, and their centre. */
function spotsWhere({ width, height }: Size, holds: (pixel: number) => boolean) {
  const spots = range(0, height, 4).flatMap(y =>
    range(0, width, 4)
      .filter(x => holds(y * width + x))
      .map(x => ({ x, y })),
  );
  const middle = (axis: 'x' | 'y') => Math.round(mean(spots, spot => spot[axis]) ?? 0);
  return { spots, centre: { x: middle('x'), y: middle('y') } };
}

/** Lays each cut-out on every true piece, centre on centre, and takes the one that looks most like it. */
function matchUp(found: ScannedPiece[], { picture, pieces }: Rail, count: number) {
  const truths = range(count).map(i => spotsWhere(pieces, pixel => pieces.data[pixel] === i + 1));
  return found.flatMap((piece, order) => {
    const { cutout } = piece.reading;
    const { spots, centre } = spotsWhere(
      cutout,
      pixel => (cutout.data[pixel * 4 + 3] ?? 0) >= INSIDE,
    );
    const fits = truths.map((truth, index) => {
      let [shared, alike] = [0, 0];
      for (const { x, y } of spots) {
        const place =
          (y + truth.centre.y - centre.y) * pieces.width + x + truth.centre.x - centre.x;
        if (pieces.data[place] !== index + 1) continue;
        shared++;
        alike += Math.exp(
          -Math.abs(lumaAt(cutout, y * cutout.width + x) - lumaAt(picture, place)) / 30,
        );
      }
      const union = spots.length + truth.spots.length - shared;
      // Between two copies of one garment, the order along the rail decides.
      const offPlace = Math.abs(index / count - order / found.length);
      return { piece, index, iou: shared / union, fit: alike / union - offPlace };
    });
    return greatest(fits, ({ fit }) => fit) ?? [];
  });
}

async function sweepRow(
  row: Known[],
  step: number,
  { frame, wall }: (typeof SETTINGS)[number],
  sheet: string,
) {
  const height = Math.round(frame.height * 1.06);
  const rail = await hangOnRail(
    row.map(({ cutout }) => cutout),
    { height, step, wall },
  );
  const video = await filmSweep(rail.picture, { frame, seconds: 6, unsteadiness: 2 });
  const matches = matchUp(await scan(video, sheet), rail, row.length);
  return row.map((known, index) => ({
    known,
    finds: matches.filter(match => match.index === index),
  }));
}

/** Compares every two scanned pieces, also across rows, as a scan is compared with the wardrobe. */
function measurePairDuplicateRates(outcomes: Awaited<ReturnType<typeof sweepRow>>) {
  const scanned = outcomes.flatMap(({ known, finds }) =>
    finds.map(({ piece }) => ({ known, embedding: piece.description.embedding })),
  );
  const pairs = scanned.flatMap((piece, index) =>
    scanned.slice(0, index).map(other => ({
      isSameGarment: piece.known === other.known,
      isMarked: findDuplicate(piece.embedding, [other]) !== null,
    })),
  );
  const getMarkedRate = (isSameGarment: boolean) =>
    percent(pairs.filter(pair => pair.isSameGarment === isSameGarment).map(pair => pair.isMarked));
  return {
    'pairs of one garment, in any rows': getMarkedRate(true),
    'pairs of different garments, in any rows': getMarkedRate(false),
  };
}

/** Rows of shop garments that the network has never seen, each row with two of them twice. */
async function evaluateRows(garments: Known[], folder: string, seed: number): Promise<void> {
  const shuffle = shuffler(randomLcg(seed));
  const apart: Awaited<ReturnType<typeof sweepRow>> = [];
  const overlapping: typeof apart = [];
  const marked: Record<'repeat' | 'different', boolean[]> = { repeat: [], different: [] };

  for (const [i, setting] of SETTINGS.entries()) {
    const different = shuffle([...garments]).slice(0, DIFFERENT_PIECES);
    const row = [...different, ...different.slice(2, 4)];
    const outcomes = await sweepRow(row, 1.12, setting, join(folder, `apart-${i}`));
    outcomes.forEach(({ finds }, place) => {
      const earlier = outcomes
        .slice(0, place)
        .flatMap(outcome => outcome.finds.map(({ piece }) => piece.description));
      const isMarked = finds.some(({ piece }) =>
        findDuplicate(piece.description.embedding, earlier),
      );
      marked[place < DIFFERENT_PIECES ? 'different' : 'repeat'].push(isMarked);
    });
    apart.push(...outcomes);
    overlapping.push(
      ...(await sweepRow(row, setting.overlapStep, setting, join(folder, `overlapping-${i}`))),
    );
  }

  const figuresOf = (outcomes: typeof apart) => ({
    'found exactly once': percent(
      outcomes.map(({ finds }) => finds.length === 1 && finds.every(({ iou }) => iou > 0.5)),
    ),
    'mean IoU': mean(outcomes, ({ finds }) => max(finds, ({ iou }) => iou) ?? 0)?.toFixed(3),
    'right category': percent(
      outcomes.map(({ known, finds }) =>
        finds.some(({ piece }) => piece.description.category === known.category),
      ),
    ),
    'ready to try on': percent(
      outcomes.map(({ finds }) => finds.some(({ piece }) => !piece.needsFrontPhoto)),
    ),
  });
  console.log('Sweeps of 12 pieces (targets: 90% found once when apart; IoU 0.8 when overlapping)');
  console.table({ apart: figuresOf(apart), overlapping: figuresOf(overlapping) });
  console.log('Marked as duplicates (targets: 90% of repeats, under 2% of different pieces)');
  console.table({
    repeats: percent(marked.repeat),
    'different pieces': percent(marked.different),
    ...measurePairDuplicateRates(apart),
  });
}

/** A window two thirds as wide as the photo travels from one side of it to the other. */
async function panAcross(photo: string): Promise<Buffer> {
  const scene = await toPicture(sharp(photo).resize({ height: 1000 }));
  const frame = { width: 2 * Math.round(scene.width / 3), height: 980 };
  return filmSweep(scene, { frame, seconds: 2 });
}

async function evaluateRails(dataFolder: string, folder: string): Promise<void> {
  const counts: Record<string, { labelled: string; found: number }> = {};
  for (const { file, kind, approx_items } of await readTable(
    join(dataFolder, 'rails/manifest.csv'),
    railRow,
  )) {
    const path = join(dataFolder, 'rails', file);
    const video = await (kind === 'video' ? readFile(path) : panAcross(path));
    counts[file] = {
      labelled: approx_items,
      found: (await scan(video, join(folder, file))).length,
    };
  }
  console.log('Pieces on real rails (target: within the labelled range)');
  console.table(counts);
}

/** Prints how well rails are scanned, and writes each scan's cut-outs on a sheet. */
export async function evaluateScans(
  dataFolder: string,
  outFolder: string,
  { seed }: { seed: number },
): Promise<void> {
  const folder = join(outFolder, 'scans');
  await mkdir(folder, { recursive: true });
  const garments: Known[] = [];
  for (const { file, category, presentation } of await readTable(
    join(dataFolder, 'garments/manifest.csv'),
    garmentRow,
  )) {
    if (presentation !== 'product' || category === 'shoes' || category === 'accessory') continue;
    const { reading } = await analyseGarment(await readFile(join(dataFolder, 'garments', file)), {
      category,
    });
    garments.push({ cutout: reading.cutout, category });
  }
  await evaluateRows(garments, folder, seed);
  await evaluateRails(dataFolder, folder);
}
