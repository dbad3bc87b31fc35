import { exportAccountCall } from '@hemline/domain';
import { type QueryDocumentSnapshot, Timestamp } from 'firebase-admin/firestore';
import { adapters, callable, limitRate, RUNTIMES } from '../platform';
import { holdingsOf } from './holdings';

/** Keeps an answer far below a function's limit of 32 MB. */
const PAGE_DOCUMENTS = 500;

function recordOf(snapshot: QueryDocumentSnapshot) {
  const fields = Object.entries<unknown>(snapshot.data());
  return Object.fromEntries(
    fields.map(([name, value]) => [name, value instanceof Timestamp ? value.toMillis() : value]),
  );
}

export const exportAccount = callable(
  exportAccountCall,
  RUNTIMES.transfer,
  async ({ after }, { auth, profile }) => {
    await limitRate(profile.id, 'exportPage');
    const records: Record<string, unknown[]> = {};
    let room = PAGE_DOCUMENTS;

    for (const { name, documents } of await holdingsOf(profile.id)) {
      if (after && name < after.collection) continue;
      const rest = name === after?.collection ? documents.startAfter(after.id) : documents;
      const { docs } = await rest.limit(room).get();
      const last = docs.at(-1);
      if (!last) continue;
      records[name] = docs.map(recordOf);
      room -= docs.length;
      if (room === 0) return { records, files: [], next: { collection: name, id: last.id } };
    }

    records.login = [{ authId: auth.uid, email: auth.token.email ?? null }];
    return { records, files: await adapters.mediaStore.list(profile.id), next: null };
  },
);
