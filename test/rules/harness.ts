import { randomUUID } from 'node:crypto';
import {
  assertFails,
  assertSucceeds,
  initializeTestEnvironment,
} from '@firebase/rules-unit-testing';
import { adminOf } from '@hemline/dev/clients';
import { currentStack } from '@hemline/dev/stack';
import * as domain from '@hemline/domain';
import { setLogLevel } from 'firebase/firestore';
import { beforeAll, expect, test } from 'vitest';
import { HOST, PROJECT_ID } from '../emulators';

export { assertSucceeds as allowed, assertFails as denied };

setLogLevel('silent');
const stack = currentStack();
const server = adminOf(stack).firestore;
const environment = await initializeTestEnvironment({
  projectId: PROJECT_ID,
  firestore: { host: HOST, port: stack.ports.firestore },
});

const COLLECTIONS = Object.values(domain).filter(value => value.read && value.write);

/** The field names of each collection's schema, so that a new field cannot go untested. */
export const SCHEMA_FIELDS = Object.fromEntries(
  COLLECTIONS.map(({ name, schema }) => [name, Object.keys(schema.shape)]),
);

export const SPECIAL_TEXT = `<b>"Zoë's" \\ 👩\u200d💻 连衣裙 فستان</b>`;

/** Stores a document as the server would, and returns its path. */
export async function store(collection, document) {
  const path = `${collection}/${document.id}`;
  await server.doc(path).set({ version: 1, ...document });
  return path;
}

export async function newAccount(fields = {}) {
  const authId = randomUUID();
  const id = domain.profileIdFor(authId);
  const usual = {
    plan: 'free',
    credits: 3,
    city: null,
    theme: 'system',
    units: 'cm',
    closing: false,
  };
  await store('profiles', { id, profileId: id, authId, ...usual, ...fields });
  return { profileId: id, db: environment.authenticatedContext(authId).firestore() };
}

export const owner = await newAccount();
export const other = await newAccount();
export const closing = await newAccount({ closing: true });
const nobody = { db: environment.unauthenticatedContext().firestore() };

export const STRANGERS = [
  { who: 'another account', db: other.db },
  { who: 'no account', db: nobody.db },
];

/** Every collection's reading rule. `make` gives a document for a profile id. */
export function onlyTheOwnerReads(collection, make) {
  const listed = db => db.collection(collection).where('profileId', '==', owner.profileId).get();

  test('the owner reads and lists their own, and cannot list all', async () => {
    const path = await store(collection, make(owner.profileId));
    expect((await owner.db.doc(path).get()).exists).toBe(true);
    expect((await listed(owner.db)).empty).toBe(false);
    await assertFails(owner.db.collection(collection).get());
  });

  test.each(STRANGERS)('$who can neither read nor list', async ({ db }) => {
    await assertFails(db.doc(await store(collection, make(owner.profileId))).get());
    await assertFails(listed(db));
  });

  test('an account that is being deleted reads nothing', async () => {
    await assertFails(closing.db.doc(await store(collection, make(closing.profileId))).get());
  });
}

/** For a collection that only the server writes. `change` is an edit that a client might want. */
export function nobodyWrites(collection, make, change) {
  const everyone = [{ who: 'the owner', db: owner.db }, ...STRANGERS];
  test.each(everyone)('$who cannot create, change or delete', async ({ db }) => {
    const fresh = make(owner.profileId);
    await assertFails(db.doc(`${collection}/${fresh.id}`).set({ version: 1, ...fresh }));
    const stored = db.doc(await store(collection, fresh));
    await assertFails(stored.update(change));
    await assertFails(stored.delete());
  });
}

/** Tests every schema field outside `editableFields`. `edit` applies changes as the owner. */
export function testServerOnlyFields(collection, editableFields, edit) {
  const fields = SCHEMA_FIELDS[collection].filter(field => !editableFields.includes(field));
  test.each(fields)('the owner cannot write %s', field => assertFails(edit({ [field]: 7 })));
}

/** The same for a collection in which the owner may edit nothing. */
export function testReadOnlyFields(collection, make) {
  const document = make(owner.profileId);
  beforeAll(() => store(collection, document));
  const reference = owner.db.doc(`${collection}/${document.id}`);
  testServerOnlyFields(collection, [], changes => reference.update(changes));
}

/** For a collection whose owner writes whole documents. `make` gives a valid one, with its version. */
export function onlyTheOwnerWrites(collection, make) {
  const at = (db, { id }) => db.doc(`${collection}/${id}`);

  test('the owner creates, replaces and deletes', async () => {
    const document = make(owner.profileId);
    await assertSucceeds(at(owner.db, document).set(document));
    await assertSucceeds(at(owner.db, document).set(document));
    await assertSucceeds(at(owner.db, document).delete());
  });

  test.each(STRANGERS)('$who cannot create, replace, take over or delete', async ({ db }) => {
    const document = make(owner.profileId);
    await assertFails(at(db, document).set(document));
    await at(owner.db, document).set(document);
    await assertFails(at(db, document).set(document));
    await assertFails(at(db, document).set({ ...document, profileId: other.profileId }));
    await assertFails(at(db, document).delete());
  });

  test('the owner cannot give a document away', async () => {
    const document = make(owner.profileId);
    await at(owner.db, document).set(document);
    await assertFails(at(owner.db, document).set({ ...document, profileId: other.profileId }));
  });

  test('an account that is being deleted writes nothing', async () => {
    const document = make(closing.profileId);
    await assertFails(at(closing.db, document).set(document));
  });

  test('every field is required', async () => {
    const document = make(owner.profileId);
    for (const field of Object.keys(document)) {
      const rest = Object.entries(document).filter(([name]) => name !== field);
      await assertFails(at(owner.db, document).set(Object.fromEntries(rest)));
    }
  });

  test.each(SCHEMA_FIELDS[collection])('%s is refused with the wrong type', async field => {
    const document = make(owner.profileId);
    expect(document).toHaveProperty(field);
    await assertFails(at(owner.db, document).set({ ...document, [field]: new Date(0) }));
  });

  const strays = [{ role: 'admin' }, { version: 99 }, { version: '1' }, { id: 'another' }];
  test.each(strays)('%j is refused', async stray => {
    const document = make(owner.profileId);
    await assertFails(at(owner.db, document).set({ ...document, ...stray }));
  });
}
