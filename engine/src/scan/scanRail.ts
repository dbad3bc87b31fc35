import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { Refusal } from '@hemline/domain';
import { trackCamera } from './camera';
import { followPieces, type Track } from './follow';
import { readPiece, type ScannedPiece } from './readPiece';
import { removeRevisits } from './revisits';
import { watchFrames } from './sightings';
import { extractFrames, type VideoBytes } from './video';
import { zoomToPieces } from './zoom';

/** One piece's image operations run on the thread pool while another's use the main thread. */
const PIECE_CONCURRENCY = 2;

/** `piece` is null if `track` turns out, at full resolution, not to be a garment. */
async function tryReadPiece(track: Track): Promise<{ piece: ScannedPiece | null }> {
  try {
    return { piece: await readPiece(track) };
  } catch (error) {
    if (error instanceof Refusal && error.code === 'no_garment') return { piece: null };
    throw error;
  }
}

function readPieces(tracks: Track[]): AsyncIterable<{ piece: ScannedPiece | null }> {
  return Readable.from(tracks).map(tryReadPiece, { concurrency: PIECE_CONCURRENCY });
}

/** Yields the pieces of a rail video in order, each with the expected total count. */
export async function* scanRail(
  video: VideoBytes,
): AsyncGenerator<{ piece: ScannedPiece; expected: number }> {
  const framesDirectory = await mkdtemp(join(tmpdir(), 'hemline-scan-'));
  try {
    const placedFrames = await trackCamera(await extractFrames(video, framesDirectory));
    const frames = await watchFrames(await zoomToPieces(placedFrames));
    const tracks = removeRevisits(followPieces(frames), frames);
    let expected = tracks.length;
    for await (const { piece } of readPieces(tracks)) {
      if (piece) yield { piece, expected };
      else expected--;
    }
    if (expected === 0) throw new Refusal('empty_rail', 'No clothes were found in the video.');
  } finally {
    await rm(framesDirectory, { recursive: true, force: true });
  }
}
