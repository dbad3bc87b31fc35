let totalMs = 0;
let running = 0;
let busySince = 0;

/** Every runtime runs its networks through this, so that a benchmark can tell them from our code. */
export async function timeInference<T>(run: () => T | Promise<T>): Promise<T> {
  if (running++ === 0) busySince = performance.now();
  try {
    return await run();
  } finally {
    if (--running === 0) totalMs += performance.now() - busySince;
  }
}

/** How long this process has had at least one network running. */
export function inferenceMs(): number {
  return totalMs;
}
