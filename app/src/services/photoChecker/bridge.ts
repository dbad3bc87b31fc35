import type { PhotoVerdict } from '@hemline/domain';
import pLimit from 'p-limit';
import { pageMessageSchema, type PhotoMessage } from './messages';

/** Long enough for a slow phone to start the page and then check a photo. */
export const CHECK_TIMEOUT_MS = 30_000;

export interface PageHandle {
  send: (photo: PhotoMessage) => void;
}

interface Job {
  photo: PhotoMessage;
  resolve: (verdict: PhotoVerdict) => void;
  reject: (error: Error) => void;
}

/** The app's end of the talk with the checker page. `restart` replaces the page with a new one. */
export function createBridge(restart: () => void) {
  const inTurn = pLimit(1);
  let state: 'starting' | 'ready' | 'broken' = 'starting';
  let page: PageHandle | null = null;
  let job: Job | undefined;

  /** The page is restarted only when a photo needs it, so one that cannot start never loops. */
  function fail(reason: string): void {
    state = 'broken';
    job?.reject(new Error(`The photo checker failed: ${reason}`));
  }

  function receive(text: string): void {
    const message = pageMessageSchema.parse(JSON.parse(text));
    if (message.type === 'failed') fail(message.reason);
    else if (message.type === 'verdict') job?.resolve(message.verdict);
    else {
      state = 'ready';
      if (job) page?.send(job.photo);
    }
  }

  async function attempt(photo: PhotoMessage): Promise<PhotoVerdict> {
    const timer = setTimeout(() => fail('it gave no answer'), CHECK_TIMEOUT_MS);
    try {
      return await new Promise((resolve, reject) => {
        job = { photo, resolve, reject };
        if (state === 'ready') page?.send(photo);
        else if (state === 'broken') {
          state = 'starting';
          restart();
        }
      });
    } finally {
      clearTimeout(timer);
      job = undefined;
    }
  }

  function attach(handle: PageHandle | null): void {
    page = handle;
  }

  const check = (photo: PhotoMessage) => inTurn(() => attempt(photo).catch(() => attempt(photo)));
  return { attach, check, receive, fail };
}
