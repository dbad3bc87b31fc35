import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { describe, test } from 'vitest';
import { denied, nobodyWrites, owner, SCHEMA_FIELDS, store, STRANGERS } from './harness';

const make = profileId => ({ id: randomUUID(), profileId });

// A collection that clients may read has a test file of its own.
const hasTestFile = name => existsSync(`${import.meta.dirname}/${name}.test.ts`);
const serverOnlyNames = Object.keys(SCHEMA_FIELDS).filter(name => !hasTestFile(name));

describe.each([...serverOnlyNames, 'anythingElse'])('%s', collection => {
  nobodyWrites(collection, make, { expiresAt: 0 });

  test('nobody reads it', async () => {
    const path = await store(collection, make(owner.profileId));
    for (const { db } of [owner, ...STRANGERS]) await denied(db.doc(path).get());
  });
});
