import { randomUUID } from 'node:crypto';
import {
  type Collection,
  creditLedger,
  type Garment,
  garmentCompanions,
  ledgerEntryFor,
  profiles,
  type TryOn,
  tryOns,
} from '@hemline/domain';
import { folderStore } from '@hemline/functions/adapters';
import { HOST, offCloud, PROJECT_ID, runSchedule } from '@hemline/test/emulators';
import { getApps, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { FieldValue, getFirestore } from 'firebase-admin/firestore';
import { mediaFolder, type Stack } from '../stack';

const YEAR_MS = 365 * 24 * 60 * 60_000;

function connect({ folder, ports }: Stack) {
  // The Admin SDK learns of emulators in no other way.
  Object.assign(process.env, offCloud(ports), {
    FIRESTORE_EMULATOR_HOST: `${HOST}:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${HOST}:${ports.auth}`,
  });
  return (
    getApps().find(app => app.name === folder) ?? initializeApp({ projectId: PROJECT_ID }, folder)
  );
}

/** A local stack's documents, logins and files, past all rules. */
export function adminOf(stack: Stack) {
  const app = connect(stack);
  const firestore = getFirestore(app);
  const mediaStore = folderStore(mediaFolder(stack));
  const documentAt = (name: string, id: string) => firestore.collection(name).doc(id);

  async function find<Doc>({ name, read }: Collection<Doc>, id: string): Promise<Doc | null> {
    const stored = (await documentAt(name, id).get()).data();
    return stored ? read(stored) : null;
  }

  async function get<Doc>(collection: Collection<Doc>, id: string): Promise<Doc> {
    const found = await find(collection, id);
    if (!found) throw new Error(`There is no ${collection.name}/${id}.`);
    return found;
  }

  const stampIf = (stamped: boolean) => stamped && { updatedAt: FieldValue.serverTimestamp() };

  /** One commit, because the emulator runs every open listener's query again after each. */
  async function setAll<Doc extends { id: string }>(
    { name, stamped, write }: Collection<Doc>,
    documents: NoInfer<Doc>[],
  ) {
    const batch = firestore.batch();
    for (const document of documents) {
      batch.set(documentAt(name, document.id), { ...write(document), ...stampIf(stamped) });
    }
    await batch.commit();
  }

  const set = <Doc extends { id: string }>(collection: Collection<Doc>, document: NoInfer<Doc>) =>
    setAll(collection, [document]);

  async function update<Doc>(
    { name, stamped }: Collection<Doc>,
    id: string,
    changes: NoInfer<Partial<Doc>>,
  ) {
    await documentAt(name, id).update({ ...changes, ...stampIf(stamped) });
  }

  /** Resolves with a document as soon as it passes a test. */
  function until<Doc>({ name, read }: Collection<Doc>, id: string, passes: (doc: Doc) => boolean) {
    return new Promise<Doc>((resolve, reject) => {
      const stop = documentAt(name, id).onSnapshot(snapshot => {
        const stored = snapshot.data();
        if (!stored || !passes(read(stored))) return;
        stop();
        resolve(read(stored));
      }, reject);
    });
  }

  return {
    auth: getAuth(app),
    firestore,
    mediaStore,
    find,
    get,
    set,
    setAll,
    update,
    until,
    files: (folder: string) => mediaStore.list(folder),
    runSchedule: (name: string) => runSchedule(stack.ports, name),

    async copyFiles(sourceDirectory: string, targetDirectory: string): Promise<void> {
      for (const path of await mediaStore.list(sourceDirectory)) {
        const bytes = await mediaStore.read(path);
        if (bytes) await mediaStore.put(path.replace(sourceDirectory, targetDirectory), bytes);
      }
    },

    async list<Doc>({ name, read }: Collection<Doc>, profileId: string): Promise<Doc[]> {
      const { docs } = await firestore.collection(name).where('profileId', '==', profileId).get();
      return docs.map(snapshot => read(snapshot.data()));
    },

    /** The try-on once its worker has ended, well or badly. */
    ended: ({ id }: Pick<TryOn, 'id'>) => until(tryOns, id, tryOn => tryOn.deadlineAt === null),

    /** Enters the difference in the ledger too. */
    async setCredits(profileId: string, credits: number): Promise<void> {
      const delta = credits - (await get(profiles, profileId)).credits;
      const change = { profileId, delta, reason: 'pack', ref: randomUUID() } as const;
      await set(creditLedger, ledgerEntryFor(change, Date.now()));
      await update(profiles, profileId, { credits });
    },

    makePremium: (profileId: string, premiumUntil = Date.now() + YEAR_MS) =>
      update(profiles, profileId, { plan: 'premium', premiumUntil }),

    /** Damages the file that the renderer draws a garment from, so that its try-ons fail. */
    async spoilGarment({ id }: Pick<Garment, 'id'>): Promise<void> {
      const { readingPath } = await get(garmentCompanions, id);
      await mediaStore.put(readingPath, new Uint8Array(3));
    },
  };
}
export type Admin = ReturnType<typeof adminOf>;
