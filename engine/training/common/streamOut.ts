import { pipeline } from 'node:stream/promises';

/** Writes samples to standard output until the trainer has had enough and closes the pipe. */
export async function streamOut(samples: () => Iterable<Uint8Array>): Promise<void> {
  await pipeline(samples, process.stdout).catch((error: unknown) => {
    if ((error as NodeJS.ErrnoException).code !== 'EPIPE') throw error;
  });
}
