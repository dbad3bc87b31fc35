import type { Collection } from '@hemline/domain';
import {
  collection,
  doc,
  type FieldValue,
  onSnapshot,
  query,
  type QueryConstraint,
  setDoc,
  type SnapshotMetadata,
  type Unsubscribe,
  updateDoc,
  where,
} from 'firebase/firestore';
import { requireOnline } from '../connection';
import { Failure } from '../failure';
import { firestore } from './client';

const WRITE_TIMEOUT_MS = 15_000;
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
  const own = query(collection(firestore, name), where('profileId', '==', profileId), ...filters);
  return onSnapshot(own, WITH_METADATA, {
    error: watcher.error,
    next: snapshot => {
      for (const { type, doc: changed } of snapshot.docChanges()) {
        if (type === 'removed') known.delete(changed.id);
        else known.set(changed.id, read(changed.data({ serverTimestamps: 'estimate' })));
      }
      if (isSynced(snapshot.metadata, snapshot.empty)) watcher.next([...known.values()]);
    },
  });
}

type Writable<Doc> = { [Field in keyof Doc]: Doc[Field] | FieldValue };

export function saveDocument<Doc>(
  { name, version }: Collection<Doc>,
  id: string,
  fields: NoInfer<Writable<Doc>>,
): Promise<void> {
  return confirmed(() => setDoc(doc(firestore, name, id), { ...fields, version }));
}

export function changeDocument<Doc>(
  { name }: Collection<Doc>,
  id: string,
  changes: NoInfer<Partial<Writable<Doc>>>,
): Promise<void> {
  return confirmed(() => updateDoc<unknown, object>(doc(firestore, name, id), changes));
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
