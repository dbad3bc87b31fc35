import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { analyseGarment, Part, type GarmentReading } from '@hemline/engine/garment';
import { mix } from '@hemline/engine/geometry';
import { encodeJpeg, encodePng, resizeMask, toMask } from '@hemline/engine/raster';
import { mean, min } from 'd3-array';
import sharp from 'sharp';
import { z } from 'zod';
import { writeContactSheets, type Cell } from './contactSheet';
import { overlapOf } from './overlap';
import { readTable } from './tables';

const pairSchema = z.object({ garment: z.string(), garment_mask: z.string() });

const TINTS = new Map<number, number[]>([
  [Part.leftLimb, [255, 40, 40]],
  [Part.rightLimb, [30, 220, 30]],
  [Part.innerBack, [0, 90, 255]],
]);

function tintParts({ cutout, parts }: GarmentReading): Promise<Buffer> {
  const data = cutout.data.map((value, byte) => {
    const tint = TINTS.get(parts.data[byte >> 2] ?? Part.none);
    return mix(value, tint?.[byte % 4] ?? value, 0.4);
  });
  return encodeJpeg({ ...cutout, data });
}

/** Prints how well cut-outs match published masks, and writes sheets of the parts that were found. */
export async function evaluateCutouts(dataFolder: string, outFolder: string): Promise<void> {
  const folder = join(dataFolder, 'pairs');
  const overlaps: number[] = [];
  const cells: Cell[] = [];
  for (const pair of await readTable(join(folder, 'manifest.csv'), pairSchema)) {
    const photo = await readFile(join(folder, pair.garment));
    const truth = await toMask(sharp(join(folder, pair.garment_mask)));
    const { photoMask, reading } = await analyseGarment(photo);
    const overlap = overlapOf(await resizeMask(photoMask, truth), truth);
    overlaps.push(overlap);
    cells.push({
      caption: `${pair.garment}: ${overlap.toFixed(3)}`,
      inputs: [photo, await encodePng(photoMask)],
      result: await tintParts(reading),
    });
  }
  await writeContactSheets(join(outFolder, 'cutouts'), cells);
  console.log('Cut-out IoU (targets: a mean of 0.97, none under 0.92)');
  console.table({
    photos: overlaps.length,
    mean: mean(overlaps)?.toFixed(3),
    worst: min(overlaps)?.toFixed(3),
  });
}
