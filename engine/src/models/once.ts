/** Loads on first use and keeps the result. A failure is not kept, so the next call tries again. */
export function loadOnce<T>(load: () => Promise<T>): () => Promise<T> {
  let loading: Promise<T> | undefined;
  return () =>
    (loading ??= load().catch((error: unknown) => {
      loading = undefined;
      throw error;
    }));
}

let lastStart: Promise<unknown> = Promise.resolve();

/** WebAssembly runtimes start one at a time: the globals that one needs would mislead another. */
export function startInTurn<T>(start: () => Promise<T>): Promise<T> {
  const started = lastStart.then(start, start);
  lastStart = started;
  return started;
}
