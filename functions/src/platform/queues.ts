import { getFunctions } from 'firebase-admin/functions';
import { onTaskDispatched } from 'firebase-functions/v2/tasks';
import type { z } from 'zod';
import type { Runtime } from './runtimes';
import { firebaseApp, settings } from './settings';

export interface Queue<Job> {
  /** The name under which its worker is exported. */
  name: string;
  job: z.ZodType<Job>;
  runtime: Runtime & { timeoutSeconds: number; maxInstances: number };
}

/** A job is delivered at least once, and again if its worker throws or dies. */
export function worker<Job>({ job, runtime }: Queue<Job>, work: (job: Job) => Promise<void>) {
  return onTaskDispatched<unknown>(
    {
      ...runtime,
      invoker: 'private',
      retryConfig: { maxAttempts: 3, minBackoffSeconds: 2 },
      rateLimits: { maxConcurrentDispatches: runtime.maxInstances },
    },
    ({ data }) => work(job.parse(data)),
  );
}

/** A second job with the same id is dropped. */
export async function enqueue<Job>(queue: Queue<Job>, id: string, job: Job): Promise<void> {
  try {
    await getFunctions(firebaseApp)
      .taskQueue<Job>(`locations/${settings.region}/functions/${queue.name}`)
      .enqueue(job, { id, dispatchDeadlineSeconds: queue.runtime.timeoutSeconds });
  } catch (error) {
    if ((error as { code?: string }).code !== 'functions/task-already-exists') throw error;
  }
}
