import { createAdapters as release } from '@hemline/functions/adapters';

/** Kills its own process just after a call to the media store: `DIE_AFTER=put:2` is the second put. */
export function createAdapters(settings) {
  const { mediaStore } = release(settings);
  const [method, fatalCall] = process.env.DIE_AFTER.split(':');
  let calls = 0;
  async function fatally(...given) {
    const answer = await mediaStore[method](...given);
    if (++calls === Number(fatalCall)) process.kill(process.pid, 'SIGKILL');
    return answer;
  }
  return { mediaStore: { ...mediaStore, [method]: fatally } };
}
