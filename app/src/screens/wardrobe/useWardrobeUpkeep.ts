import type { Garment } from '@hemline/domain';
import { useEffect, useRef } from 'react';
import { useGarments } from '@/queries/garments';
import { useOnline } from '@/services/connection';
import { localPicture } from '@/services/media/offlineCopy';
import { entryOf } from './browse';

/** Time enough for the first screen to be drawn. */
const START_AFTER_MS = 1000;
const INDEXED_AT_ONCE = 50;

const pause = (ms: number) => new Promise<void>(resolve => setTimeout(resolve, ms));

/** Readies every garment for search, and keeps its picture on the phone for use offline. */
export function useWardrobeUpkeep(): void {
  const garments = useGarments().data;
  const online = useOnline();
  const kept = useRef(new Set<string>());

  useEffect(() => {
    const superseded = new AbortController();
    async function run(all: Garment[], { signal }: AbortController) {
      await pause(START_AFTER_MS);
      for (let start = 0; start < all.length && !signal.aborted; start += INDEXED_AT_ONCE) {
        all.slice(start, start + INDEXED_AT_ONCE).forEach(garment => entryOf(garment));
        await pause(0);
      }
      for (const { thumbnailUrl: path } of all) {
        if (signal.aborted || !online) return;
        if (kept.current.has(path)) continue;
        // One that fails is fetched when it is next shown, or on the next round.
        await localPicture(path).then(
          () => kept.current.add(path),
          () => undefined,
        );
      }
    }
    if (garments) void run(garments, superseded);
    return () => superseded.abort();
  }, [garments, online]);
}
