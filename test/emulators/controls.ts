import { z } from 'zod';
import { functionsUrl, NO_KEEP_ALIVE, type Ports, PROJECT_ID, REGION, urlOf } from './addresses';

const triggerSchema = z.object({ name: z.string(), schedule: z.unknown().optional() });
const backendsSchema = z.object({
  backends: z.array(z.object({ functionTriggers: z.array(triggerSchema) })),
});

async function post(url: string, body: object): Promise<void> {
  const headers = { ...NO_KEEP_ALIVE, 'Content-Type': 'application/json' };
  const response = await fetch(url, { method: 'POST', headers, body: JSON.stringify(body) });
  const answer = await response.text();
  if (!response.ok) throw new Error(`${url} answered ${response.status}: ${answer}`);
}

export async function scheduledFunctions(ports: Ports): Promise<string[]> {
  const response = await fetch(`${urlOf(ports.functions)}/backends`);
  const { backends } = backendsSchema.parse(await response.json());
  const triggers = backends.flatMap(backend => backend.functionTriggers);
  return triggers.filter(({ schedule }) => schedule).map(({ name }) => name);
}

/** The emulator never fires a schedule by itself. */
export function runSchedule(ports: Ports, name: string): Promise<void> {
  return post(`${functionsUrl(ports)}/${name}-0`, {});
}

/** Hands a worker a job directly, as a queue that delivers twice would. */
export function redeliver(ports: Ports, worker: string, job: object): Promise<void> {
  return post(`${functionsUrl(ports)}/${worker}`, { data: job });
}

export async function clearFirestore(ports: Ports): Promise<void> {
  const url = `${urlOf(ports.firestore)}/emulator/v1/projects/${PROJECT_ID}/databases/(default)/documents`;
  const response = await fetch(url, { method: 'DELETE', headers: NO_KEEP_ALIVE });
  if (!response.ok) throw new Error(`${url} answered ${response.status}.`);
}

export function saveData(ports: Ports, dataFolder: string): Promise<void> {
  return post(`${urlOf(ports.hub)}/_admin/export`, { path: dataFolder });
}

/**
 * Cloud Tasks dispatches at once, but its emulator looks at empty queues only once a second. A task
 * in a queue that may dispatch nothing keeps it looking.
 */
export async function keepQueuesAwake(ports: Ports): Promise<void> {
  const queue = `${urlOf(ports.tasks)}/projects/${PROJECT_ID}/locations/${REGION}/queues/awake`;
  await post(queue, { rateLimits: { maxConcurrentDispatches: 0 } });
  await post(`${queue}/tasks`, { task: { httpRequest: { url: '', body: btoa('{}') } } });
}
