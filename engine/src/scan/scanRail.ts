import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Refusal } from '@hemline/domain';
import { followPieces } from './follow';
import { readPiece, type ScannedPiece } from './readPiece';
import { watchFrames } from './sightings';
import { extractFrames, type VideoBytes } from './video';

/** What was followed can turn out, close up, to be too slight to be a garment. */
function unlessNoGarment(error: unknown): null {
  if (error instanceof Refusal && error.code === 'no_garment') return null;
  throw error;
}

/** Gives each piece in a sweep along a rail, as soon as it is cut out, and how many to expect. */
export async function* scanRail(
  video: VideoBytes,
): AsyncGenerator<{ piece: ScannedPiece; expected: number }> {
  const folder = await mkdtemp(join(tmpdir(), 'hemline-scan-'));
  try {
    const tracks = followPieces(await watchFrames(await extractFrames(video, folder)));
    let expected = tracks.length;
    for (const track of tracks) {
      const piece = await readPiece(track).catch(unlessNoGarment);
      if (piece) yield { piece, expected };
      else expected--;
    }
    if (expected === 0) throw new Refusal('empty_rail', 'No clothes were found in the video.');
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}
