import { type Collection, Refusal } from '@hemline/domain';
import {
  type CollectionReference,
  type DocumentReference,
  FieldValue,
  getFirestore,
  type Query,
  type QueryDocumentSnapshot,
  type Transaction,
} from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { firebaseApp } from './settings';

export const firestore = getFirestore(firebaseApp);
firestore.settings({ ignoreUndefinedProperties: true });

const stampIf = (stamped: boolean) => stamped && { updatedAt: FieldValue.serverTimestamp() };

/** Documents read through this are migrated and validated, and those written get their version. */
export function table<Doc>({
  name,
  stamped,
  read,
  write,
}: Collection<Doc>): CollectionReference<Doc> {
  return firestore.collection(name).withConverter<Doc>({
    toFirestore: (document: unknown) => ({ ...write(document as Doc), ...stampIf(stamped) }),
    fromFirestore: snapshot => read(snapshot.data()),
  });
}

export function ownedBy<Doc>(collection: Collection<Doc>, profileId: string): Query<Doc> {
  return table(collection).where('profileId', '==', profileId);
}

export async function find<Doc>(
  collection: Collection<Doc>,
  id: string,
  transaction?: Transaction,
): Promise<Doc | undefined> {
  const reference = table(collection).doc(id);
  return (await (transaction?.get(reference) ?? reference.get())).data();
}

/** Another account's document is refused in the same words as one that does not exist. */
export async function requireOwn<Doc extends { profileId: string }>(
  collection: Collection<Doc>,
  profileId: string,
  id: string,
  transaction?: Transaction,
): Promise<Doc> {
  const document = await find(collection, id, transaction);
  if (document?.profileId === profileId) return document;
  throw new Refusal('not_found', `There is no ${id} among your ${collection.name}.`);
}

export async function findAll<Doc>(query: Query<Doc>, transaction?: Transaction): Promise<Doc[]> {
  const { docs } = await (transaction?.get(query) ?? query.get());
  return docs.map(snapshot => snapshot.data());
}

const PAGE_SIZE = 100;

/** One damaged document must not hold up every account's chores. */
function ifReadable<Doc>(snapshot: QueryDocumentSnapshot<Doc>): Doc[] {
  try {
    return [snapshot.data()];
  } catch (error) {
    logger.error(`Cannot read ${snapshot.ref.path}`, error);
    return [];
  }
}

/** Any number of matches, a page at a time. They may be changed or deleted on the way. */
export async function* pagesOf<Doc>(query: Query<Doc>): AsyncGenerator<Doc[]> {
  for (let rest = query; ;) {
    const { docs } = await rest.limit(PAGE_SIZE).get();
    yield docs.flatMap(ifReadable);
    if (docs.length < PAGE_SIZE) return;
    rest = query.startAfter(docs.at(-1));
  }
}

/** Visits any number of matches. One that fails is logged, and does not stop the others. */
export async function forEachOf<Doc>(query: Query<Doc>, visit: (doc: Doc) => Promise<unknown>) {
  for await (const page of pagesOf(query)) {
    await Promise.all(page.map(document => visit(document).catch(logger.error)));
  }
}

const DELETE_BATCH_SIZE = 400;

/** Deletes any number of matches in batched writes, without reading their fields. */
export async function deleteAll<Doc>(query: Query<Doc>): Promise<void> {
  for (;;) {
    const { docs } = await query.select().limit(DELETE_BATCH_SIZE).get();
    if (docs.length === 0) return;
    const batch = firestore.batch();
    for (const { ref } of docs) batch.delete(ref);
    await batch.commit();
  }
}

export type Changes<Doc> = { [Field in keyof Doc]?: Doc[Field] | FieldValue };

/** Firestore's own `update` would take any field with any value, and leave no stamp. */
export function update<Doc>(
  transaction: Transaction,
  collection: Collection<Doc>,
  id: string,
  changes: NoInfer<Changes<Doc>>,
): void {
  const reference: DocumentReference<unknown, object> = firestore.doc(`${collection.name}/${id}`);
  transaction.update(reference, { ...changes, ...stampIf(collection.stamped) });
}

export function transact<Result>(work: (transaction: Transaction) => Promise<Result>) {
  // An account's parallel requests all meet at its profile.
  return firestore.runTransaction(work, { maxAttempts: 10 });
}

const lastInLine = new Map<string, Promise<unknown>>();

/** For bursts: one account's transactions take turns on an instance, where they would deadlock. */
export function transactInTurn<Result>(
  profileId: string,
  work: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const turn = Promise.allSettled([lastInLine.get(profileId)]).then(() => transact(work));
  lastInLine.set(profileId, turn);
  return turn.finally(() => lastInLine.get(profileId) === turn && lastInLine.delete(profileId));
}
