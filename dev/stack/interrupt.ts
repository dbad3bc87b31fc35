const stops: (() => Promise<unknown>)[] = [];
let stopping: Promise<void> | undefined;

export function stopAll(): Promise<void> {
  return (stopping ??= Promise.allSettled(stops.map(stop => stop())).then(() => undefined));
}

/** Something to stop before the process ends on Ctrl-C or `stopAll`. */
export function onStop(stop: () => Promise<unknown>): void {
  stops.push(stop);
}

export function stopOnInterrupt(exitCode: number): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => void stopAll().then(() => process.exit(exitCode)));
  }
}
