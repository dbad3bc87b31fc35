import type { Collection } from '@hemline/domain';
import {
  collection,
  deleteDoc,
  doc,
  type FieldValue,
  getCountFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  type Query,
  type QueryConstraint,
  type QueryDocumentSnapshot,
  serverTimestamp,
  setDoc,
  type SnapshotMetadata,
  startAfter,
  type Unsubscribe,
  updateDoc,
  where,
} from 'firebase/firestore';
import { requireOnline } from '../connection';
import { Failure } from '../failure';
import { firestore } from './client';

const WRITE_TIMEOUT_MS = 15_000;
const CHANGES_PAGE_SIZE = 200;
const WITH_METADATA = { includeMetadataChanges: true };

export interface Watcher<Data> {
  next: (data: Data) => void;
  /** The server has not answered. The watch goes on, and `next` follows if it does. */
  stalled: () => void;
  /** The watch has ended. */
  error: (error: Error) => void;
}

/** Firestore starts with an empty cache, which must not pass for an empty collection. */
function untilSynced(watcher: Pick<Watcher<unknown>, 'stalled'>) {
  let synced = false;
  return ({ fromCache }: SnapshotMetadata, empty: boolean) => {
    synced ||= !fromCache;
    if (!synced && empty) watcher.stalled();
    return synced;
  };
}

function ownDocuments(name: string, profileId: string, ...filters: QueryConstraint[]) {
  return query(collection(firestore, name), where('profileId', '==', profileId), ...filters);
}

/** A document that only a later release can read must not hide the rest of its list. */
function readable<Doc>(read: Collection<Doc>['read'], snapshot: QueryDocumentSnapshot): Doc | null {
  try {
    return read(snapshot.data({ serverTimestamps: 'estimate' }));
  } catch {
    return null;
  }
}

export function watchDocument<Doc>(
  { name, read }: Collection<Doc>,
  id: string,
  watcher: Watcher<Doc | null>,
): Unsubscribe {
  const isSynced = untilSynced(watcher);
  return onSnapshot(doc(firestore, name, id), WITH_METADATA, {
    error: watcher.error,
    next: snapshot => {
      const stored = snapshot.data({ serverTimestamps: 'estimate' });
      if (isSynced(snapshot.metadata, !stored)) watcher.next(stored ? read(stored) : null);
    },
  });
}

/** One profile's documents, in no order. A document that has not changed stays the same object. */
export function watchCollection<Doc>(
  { name, read }: Collection<Doc>,
  profileId: string,
  watcher: Watcher<Doc[]>,
  filters: QueryConstraint[],
): Unsubscribe {
  const isSynced = untilSynced(watcher);
  const known = new Map<string, Doc>();
  return onSnapshot(ownDocuments(name, profileId, ...filters), WITH_METADATA, {
    error: watcher.error,
    next: snapshot => {
      for (const { type, doc: changed } of snapshot.docChanges()) {
        const document = type === 'removed' ? null : readable(read, changed);
        if (document) known.set(changed.id, document);
        else known.delete(changed.id);
      }
      if (isSynced(snapshot.metadata, snapshot.empty)) watcher.next([...known.values()]);
    },
  });
}

export interface Changes<Doc> {
  documents: Doc[];
  /** True if the page was full, so that another `next` call follows. */
  hasMore: boolean;
}

/**
 * Reports the documents whose `updatedAt` is at least `since`, oldest first. Only one page is
 * watched at a time: when it is full, the listener moves to the page after it.
 */
export function watchChanges<Doc extends { updatedAt: number }>(
  { name, read }: Collection<Doc>,
  profileId: string,
  since: number,
  watcher: Watcher<Changes<Doc>>,
): Unsubscribe {
  const firstPage = ownDocuments(
    name,
    profileId,
    where('updatedAt', '>=', new Date(since)),
    orderBy('updatedAt'),
    limit(CHANGES_PAGE_SIZE),
  );
  let unsubscribe = watchPage(firstPage);

  function watchPage(page: Query): Unsubscribe {
    const unreported = new Map<string, Doc>();
    return onSnapshot(page, WITH_METADATA, {
      error: watcher.error,
      next: snapshot => {
        // A document also leaves the query while its timestamp is pending, so removals are ignored.
        for (const { type, doc: changed } of snapshot.docChanges()) {
          const document = type === 'removed' ? null : readable(read, changed);
          if (document) unreported.set(changed.id, document);
          else unreported.delete(changed.id);
        }
        if (snapshot.metadata.fromCache) {
          if (snapshot.empty) watcher.stalled();
          return;
        }
        // A local write can sort last, and as a cursor it would skip the documents before it.
        const hasMore = snapshot.size === CHANGES_PAGE_SIZE && !snapshot.metadata.hasPendingWrites;
        if (hasMore) {
          unsubscribe();
          unsubscribe = watchPage(query(firstPage, startAfter(snapshot.docs.at(-1))));
        }
        watcher.next({ documents: [...unreported.values()], hasMore });
        unreported.clear();
      },
    });
  }

  return () => unsubscribe();
}

export async function countDocuments(name: string, profileId: string): Promise<number> {
  const snapshot = await getCountFromServer(ownDocuments(name, profileId));
  return snapshot.data().count;
}

type Writable<Doc> = { [Field in keyof Doc]: Doc[Field] | FieldValue };

const stampIf = (stamped: boolean) => stamped && { updatedAt: serverTimestamp() };

export function saveDocument<Doc>(
  { name, version, stamped }: Collection<Doc>,
  id: string,
  fields: NoInfer<Omit<Writable<Doc>, 'updatedAt'>>,
): Promise<void> {
  const stored = { ...fields, ...stampIf(stamped), version };
  return confirmed(() => setDoc(doc(firestore, name, id), stored));
}

export function changeDocument<Doc>(
  { name, stamped }: Collection<Doc>,
  id: string,
  changes: NoInfer<Partial<Writable<Doc>>>,
): Promise<void> {
  const stored = { ...changes, ...stampIf(stamped) };
  return confirmed(() => updateDoc<unknown, object>(doc(firestore, name, id), stored));
}

export function deleteDocument<Doc>({ name }: Collection<Doc>, id: string): Promise<void> {
  return confirmed(() => deleteDoc(doc(firestore, name, id)));
}

/** Firestore would wait for the server for ever, and forget the write if the app were closed. */
function confirmed(write: () => Promise<void>): Promise<void> {
  return new Promise((resolve, reject) => {
    requireOnline();
    const written = write();
    const timer = setTimeout(() => reject(new Failure('unavailable')), WRITE_TIMEOUT_MS);
    void written.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
