import type { GlobalOptions } from 'firebase-functions/v2/options';
import { settings } from './settings';

type Declared = 'memory' | 'cpu' | 'concurrency' | 'timeoutSeconds' | 'maxInstances';
export type Runtime = GlobalOptions & Required<Pick<GlobalOptions, Declared>>;

const inRegion = <R extends Runtime>(runtime: R) => ({ ...runtime, region: settings.region });

/** A network keeps its cores busy, so a second request would only slow the first. */
const ONE_AT_A_TIME = { concurrency: 1, timeoutSeconds: 240, maxInstances: settings.workers };

/** What each kind of function runs on. Every function names one. */
export const RUNTIMES = {
  /** Reads and writes documents, and loads no model. */
  light: inRegion({
    memory: '512MiB',
    cpu: 1,
    concurrency: 80,
    timeoutSeconds: 60,
    maxInstances: 50,
  }),
  /** Holds one part of a file for each request. */
  transfer: inRegion({
    memory: '1GiB',
    cpu: 1,
    concurrency: 24,
    timeoutSeconds: 120,
    maxInstances: 100,
  }),
  analysis: inRegion({ ...ONE_AT_A_TIME, memory: '2GiB', cpu: 2 }),
  render: inRegion({ ...ONE_AT_A_TIME, memory: '2GiB', cpu: 2 }),
  priorityRender: inRegion({ ...ONE_AT_A_TIME, memory: '4GiB', cpu: 4, minInstances: 1 }),
  scheduled: inRegion({
    memory: '512MiB',
    cpu: 1,
    concurrency: 1,
    timeoutSeconds: 280,
    maxInstances: 1,
  }),
};
