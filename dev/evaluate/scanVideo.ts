import { Refusal } from '@hemline/domain';
import { toSharp } from '@hemline/engine/raster';
import { scanRail, type ScannedPiece } from '@hemline/engine/scan';
import sharp from 'sharp';

const CELL = { width: 130, height: 190, columns: 12 };

/** Also writes the cut-outs to `sheet`.jpg. */
export async function scanVideo(video: Buffer, sheet: string): Promise<ScannedPiece[]> {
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
