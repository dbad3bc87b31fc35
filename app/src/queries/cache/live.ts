import type { Collection } from '@hemline/domain';
import { hashKey, type QueryKey, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { QueryConstraint, Unsubscribe } from 'firebase/firestore';
import { Failure, failureOf } from '../../services/failure';
import { watchCollection, watchDocument, type Watcher } from '../../services/firebase/documents';
import { useSessionStore } from './account';
import { queryClient } from './client';

/** Some of an account's data, kept current by snapshots and readable offline. */
export interface Live<Data> {
  name: string;
  watch: (profileId: string, watcher: Watcher<Data>) => Unsubscribe;
}

/** The document stored under the profile's id; null where there is none. */
export function liveDocument<Doc>(collection: Collection<Doc>): Live<Doc | null> {
  return {
    name: collection.name,
    watch: (profileId, watcher) => watchDocument(collection, profileId, watcher),
  };
}

export function liveList<Doc>(
  collection: Collection<Doc>,
  order?: (a: Doc, b: Doc) => number,
  ...filters: QueryConstraint[]
): Live<Doc[]> {
  return {
    name: collection.name,
    watch: (profileId, watcher) => {
      const next = (documents: Doc[]) => watcher.next(order ? documents.sort(order) : documents);
      return watchCollection(collection, profileId, { ...watcher, next }, filters);
    },
  };
}

export function newestFirst(a: { createdAt: number }, b: { createdAt: number }): number {
  return b.createdAt - a.createdAt;
}

export const keyOf = (name: string, profileId: string): QueryKey => ['live', profileId, name];
export const isLiveKey = (key: QueryKey) => key[0] === 'live';

queryClient.setQueryDefaults(['live'], { gcTime: Infinity, structuralSharing: false });

// A watch outlives its screen: coming back then costs no reads and shows nothing stale.
const watches = new Map<string, Unsubscribe>();

export function stopWatching(): void {
  watches.forEach(stop => stop());
  watches.clear();
}

/** Resolves with the first snapshot, and feeds the later ones to the cache. */
function startWatching<Data>({ name, watch }: Live<Data>, profileId: string): Promise<Data> {
  const queryKey = keyOf(name, profileId);
  const id = hashKey(queryKey);
  watches.get(id)?.();
  return new Promise((resolve, reject) => {
    const stop = watch(profileId, {
      next: data => {
        resolve(data);
        queryClient.setQueryData(queryKey, data);
      },
      stalled: () => reject(new Failure('unavailable')),
      error: error => {
        stop();
        watches.delete(id);
        reject(failureOf(error));
      },
    });
    watches.set(id, stop);
  });
}

export function useLive<Data, Selected = Data>(
  live: Live<Data>,
  select?: (data: Data) => Selected,
): UseQueryResult<Selected> {
  const { status, account } = useSessionStore();
  const profileId = account?.profileId ?? '';
  return useQuery({
    queryKey: keyOf(live.name, profileId),
    queryFn: () => startWatching(live, profileId),
    enabled: status === 'signedIn',
    staleTime: ({ queryHash }) => (watches.has(queryHash) ? Infinity : 0),
    select,
  });
}

export function knownLive<Data>({ name }: Live<Data>, profileId: string): Data | undefined {
  return queryClient.getQueryData<Data>(keyOf(name, profileId));
}

/** Shows what a function has just returned, without waiting for its snapshot. */
export function amendLive<Data>(
  { name }: Live<Data>,
  profileId: string,
  amend: (known: Data | undefined) => Data | undefined,
): void {
  queryClient.setQueryData<Data>(keyOf(name, profileId), amend);
}
