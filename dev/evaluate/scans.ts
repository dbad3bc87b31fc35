import { mkdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { categorySchema, type Category } from '@hemline/domain';
import { analyseGarment } from '@hemline/engine/garment';
import { toPicture, type Picture } from '@hemline/engine/raster';
import { findDuplicate } from '@hemline/engine/scan';
import { shuffler } from 'd3-array';
import { randomLcg } from 'd3-random';
import sharp from 'sharp';
import { z } from 'zod';
import { filmSweep, hangOnRail } from '../samples/sweeps';
import { evaluatePackedRails } from './packedRails';
import { matchUp, summariseMatches } from './scanMatching';
import { scanVideo } from './scanVideo';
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

interface Known {
  cutout: Picture;
  category: Category;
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
  const matches = matchUp(await scanVideo(video, sheet), rail, row.length);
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
    ...summariseMatches(outcomes),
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
      found: (await scanVideo(video, join(folder, file))).length,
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
  await evaluatePackedRails(
    garments.map(({ cutout }) => cutout),
    folder,
    seed,
  );
  await evaluateRails(dataFolder, folder);
}
