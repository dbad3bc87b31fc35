import { Refusal } from '@hemline/domain';
import type { Verb } from './verb';

/** Imported on first use, so that no verb waits for another's libraries. */
const VERBS = new Map<string, () => Promise<{ verb: Verb }>>([
  ['check', () => import('./verbs/check')],
  ['measure', () => import('./verbs/measure')],
  ['garment', () => import('./verbs/garment')],
  ['product', () => import('./verbs/product')],
  ['chart', () => import('./verbs/chart')],
  ['scan', () => import('./verbs/scan')],
  ['try-on', () => import('./verbs/tryOn')],
  ['stylist', () => import('./verbs/stylist')],
]);

export async function runVerb([name = '', ...words]: string[]): Promise<object> {
  const load = VERBS.get(name);
  if (load) return (await load()).verb(words);
  const names = [...VERBS.keys()].join(', ');
  throw new Refusal('invalid_request', `Start with a verb: ${names}, or batch for a file of them.`);
}

/** Prints one line of JSON, however the job ends, and says whether it went well. */
export async function report(job: () => Promise<object>): Promise<boolean> {
  const start = performance.now();
  const print = (result: object) =>
    console.log(JSON.stringify({ ...result, ms: Math.round(performance.now() - start) }));
  try {
    print(await job());
    return true;
  } catch (error) {
    if (error instanceof Refusal) print({ error: error.code, message: error.message });
    else {
      console.error(error);
      print({ error: 'internal', message: String(error) });
    }
    return false;
  }
}
