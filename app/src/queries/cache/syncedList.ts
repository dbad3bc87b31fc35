import type { Collection } from '@hemline/domain';
import { skipToken, useQuery } from '@tanstack/react-query';
import {
  type Changes,
  countDocuments,
  watchChanges,
  type Watcher,
} from '../../services/firebase/documents';
import { useSessionStore } from './account';
import { queryClient } from './client';
import { keyOf, type Live } from './live';

interface Stamped {
  id: string;
  updatedAt: number;
}

export interface SyncProgress {
  loadedCount: number;
  totalCount: number;
}

/**
 * The pages of an unfinished first sync. They are cached, so that a restart resumes it, but apart
 * from the list, where a missing document means a deleted one.
 */
const getStagingKey = (name: string, profileId: string) => keyOf(`${name}.staged`, profileId);

/** Resumes from the latest `updatedAt` received, which is cached along with the documents. */
function resumeWatching<Doc extends Stamped>(
  source: Collection<Doc>,
  profileId: string,
  watcher: Watcher<Changes<Doc>>,
) {
  const cursorKey = keyOf(`${source.name}.syncedTo`, profileId);
  let cursor = queryClient.getQueryData<number>(cursorKey) ?? 0;
  return watchChanges(source, profileId, cursor, {
    ...watcher,
    next: changes => {
      watcher.next(changes);
      cursor = Math.max(cursor, ...changes.documents.map(({ updatedAt }) => updatedAt));
      queryClient.setQueryData(cursorKey, cursor);
    },
  });
}

/** A list too long to download at each start: only changes and deletions are fetched. */
export function createSyncedList<Doc extends Stamped>(
  collection: Collection<Doc>,
  deletions: Collection<Stamped & { profileId: string }>,
  compare: (a: Doc, b: Doc) => number,
): Live<Doc[]> {
  const { name } = collection;
  return {
    name,
    watch(profileId, watcher) {
      const stagingKey = getStagingKey(name, profileId);
      const getPublished = () => queryClient.getQueryData<Doc[]>(keyOf(name, profileId));
      const getCached = () => getPublished() ?? queryClient.getQueryData<Doc[]>(stagingKey) ?? [];

      function storeDocuments(documents: Doc[], isComplete: boolean) {
        const shouldPublish = isComplete || getPublished() !== undefined;
        if (shouldPublish) watcher.next(documents.sort(compare));
        queryClient.setQueryData(stagingKey, shouldPublish ? [] : documents);
      }

      function applyChanges({ documents, hasMore }: Changes<Doc>) {
        const byId = new Map([...getCached(), ...documents].map(entry => [entry.id, entry]));
        storeDocuments([...byId.values()], !hasMore);
      }

      function applyDeletions({ documents }: Changes<Stamped>) {
        const deletedAt = new Map(documents.map(({ id, updatedAt }) => [id, updatedAt]));
        const cached = getCached();
        const remaining = cached.filter(
          ({ id, updatedAt }) => updatedAt > (deletedAt.get(id) ?? 0),
        );
        if (remaining.length < cached.length) storeDocuments(remaining, false);
      }

      const subscriptions = [
        resumeWatching(collection, profileId, { ...watcher, next: applyChanges }),
        resumeWatching(deletions, profileId, { ...watcher, next: applyDeletions }),
      ];
      return () => subscriptions.forEach(unsubscribe => unsubscribe());
    },
  };
}

/** Null unless a first sync of several pages is in progress and its total is known. */
export function useSyncProgress({ name }: { name: string }): SyncProgress | null {
  const profileId = useSessionStore(({ account }) => account?.profileId ?? '');
  const { data: loadedCount = 0 } = useQuery({
    queryKey: getStagingKey(name, profileId),
    queryFn: skipToken,
    select: (staged: Stamped[]) => staged.length,
  });
  const { data: totalCount } = useQuery({
    queryKey: ['documentCount', profileId, name],
    queryFn: loadedCount > 0 ? () => countDocuments(name, profileId) : skipToken,
  });
  if (loadedCount === 0 || totalCount === undefined) return null;
  return { loadedCount, totalCount: Math.max(loadedCount, totalCount) };
}
