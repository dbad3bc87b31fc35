import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { Refusal, type Subtype } from '@hemline/domain';
import { analyseGarment } from '@hemline/engine/garment';
import { standingScale } from '@hemline/engine/measure';
import { readPerson } from '@hemline/engine/person';
import { boundsOf, cropPicture, decodePicture, encodeJpeg, padBox } from '@hemline/engine/raster';
import { openFittingRoom } from '@hemline/engine/render';
import { median, quantile } from 'd3-array';
import memoize from 'memoize';
import { type Cell, writeContactSheets } from './contactSheet';
import { colourShift, measureDrawnLengthCm } from './renderMeasures';
import { type Choice, choosePairs } from './tryOnPairs';

const HEIGHT_CM = 174;
/** Only subtypes with no collar, which would stand above the point that a chart measures from. */
const CHART_LENGTH_CM: Partial<Record<Subtype, number>> = {
  tee: 66,
  sleeveless: 62,
  skirt: 58,
  shorts: 44,
  miniDress: 92,
  midiDress: 108,
};

async function loadPerson(path: string) {
  const bytes = await readFile(path);
  const { photo, matte, pose } = await readPerson(await decodePicture(bytes, 1280));
  const outline = boundsOf(matte) ?? { ...photo, left: 0, top: 0 };
  const width = outline.height * 0.45;
  const around = { ...outline, left: outline.left + (outline.width - width) / 2, width };
  const frame = padBox(around, outline.height * 0.03, photo);
  const room = await openFittingRoom(bytes, { heightCm: HEIGHT_CM });
  return {
    room,
    frame,
    pixelsPerCm: {
      byEyes: standingScale(pose, HEIGHT_CM).pixelsPerCm,
      byOutline: outline.height / HEIGHT_CM,
    },
    before: await encodeJpeg(cropPicture(photo, frame)),
  };
}

/** Renders pairs onto contact sheets for review, and prints what can be measured without one. */
export async function evaluateTryOns(
  dataFolder: string,
  outFolder: string,
  choice: Choice,
): Promise<void> {
  const wearerAt = memoize(loadPerson);
  const garmentAt = memoize(async (path: string) => analyseGarment(await readFile(path)));
  const shifts: number[] = [];
  const lengthErrors = { byEyes: [] as number[], byOutline: [] as number[] };
  const tally: Record<string, { pairs: number; refused: number }> = {};

  for (const [group, pairs] of Object.entries(await choosePairs(dataFolder, choice))) {
    const counts = (tally[group] = { pairs: pairs.length, refused: 0 });
    const cells: Cell[] = [];
    for (const { person, garment } of pairs) {
      const { room, frame, pixelsPerCm, before } = await wearerAt(person.path);
      const product = await encodeJpeg(await decodePicture(await readFile(garment.path), 300));
      const caption = `${cells.length + 1}. ${person.name} (${person.skin_tone}), ${garment.name} (${garment.category})`;
      const cell = { caption, inputs: [product, before], result: before };
      cells.push(cell);
      try {
        const { reading } = await garmentAt(garment.path);
        const render = await room.dress([{ garment: reading, size: {} }], 'standard');
        cell.result = await encodeJpeg(cropPicture(render.picture, frame));
        if (garment.pattern === 'plain') shifts.push(colourShift(reading.cutout, render));

        const lengthCm = CHART_LENGTH_CM[reading.subtype];
        if (group !== 'guide-shop' || !lengthCm) continue;
        const sized = await room.dress([{ garment: reading, size: { lengthCm } }], 'standard');
        for (const ruler of ['byEyes', 'byOutline'] as const) {
          lengthErrors[ruler].push(
            Math.abs(measureDrawnLengthCm(sized, pixelsPerCm[ruler]) - lengthCm),
          );
        }
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        counts.refused += 1;
        cell.caption += ` REFUSED ${error.code}`;
      }
    }
    await writeContactSheets(join(outFolder, group), cells);
  }

  const spread = (values: number[]) =>
    `median ${median(values)?.toFixed(1)}, 90th percentile ${quantile(values, 0.9)?.toFixed(1)}, of ${values.length}`;
  console.log('Try-ons');
  console.table(tally);
  console.log(`Colour shift of plain garments (CIEDE2000, target 3): ${spread(shifts)}`);
  console.log('Drawn length against the chart (cm, target 2)');
  console.log(`  with eye height as the ruler: ${spread(lengthErrors.byEyes)}`);
  console.log(`  with the outline, hair and shoes included: ${spread(lengthErrors.byOutline)}`);
}
