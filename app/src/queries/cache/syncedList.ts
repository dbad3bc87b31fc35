import type { Collection } from '@hemline/domain';
import { watchChanges, type Watcher } from '../../services/firebase/documents';
import { queryClient } from './client';
import { keyOf, type Live } from './live';

interface Stamped {
  id: string;
  updatedAt: number;
}

/** Watches on from the newest stamp seen so far, which is cached along with the documents. */
function resume<Doc extends Stamped>(
  source: Collection<Doc>,
  profileId: string,
  to: Watcher<Doc[]>,
) {
  const key = keyOf(`${source.name}.syncedTo`, profileId);
  let syncedTo = queryClient.getQueryData<number>(key) ?? 0;
  return watchChanges(source, profileId, syncedTo, {
    ...to,
    next: changed => {
      to.next(changed);
      syncedTo = changed.reduce((latest, { updatedAt }) => Math.max(latest, updatedAt), syncedTo);
      queryClient.setQueryData(key, syncedTo);
    },
  });
}

/** A list too long to download at each start: only what has changed or been deleted is fetched. */
export function syncedList<Doc extends Stamped>(
  collection: Collection<Doc>,
  deletions: Collection<Stamped & { profileId: string }>,
  order: (a: Doc, b: Doc) => number,
): Live<Doc[]> {
  const { name } = collection;
  return {
    name,
    watch(profileId, watcher) {
      const known = () => queryClient.getQueryData<Doc[]>(keyOf(name, profileId));
      const stops = [
        resume(collection, profileId, {
          ...watcher,
          next: changed => {
            const byId = new Map([...(known() ?? []), ...changed].map(one => [one.id, one]));
            watcher.next([...byId.values()].sort(order));
          },
        }),
        resume(deletions, profileId, {
          ...watcher,
          next: deleted => {
            const deletedAt = new Map(deleted.map(({ id, updatedAt }) => [id, updatedAt]));
            const left = known()?.filter(one => one.updatedAt > (deletedAt.get(one.id) ?? 0));
            if (left && deleted.length > 0) watcher.next(left);
          },
        }),
      ];
      return () => stops.forEach(stop => stop());
    },
  };
}
