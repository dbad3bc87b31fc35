import { randomUUID } from 'node:crypto';
import { test } from 'vitest';
import {
  allowed,
  denied,
  nobodyWrites,
  onlyTheOwnerReads,
  owner,
  store,
  STRANGERS,
  testServerOnlyFields,
} from './harness';

const make = (profileId, status = 'done') => ({ id: randomUUID(), profileId, status });

async function edit(status, changes, db = owner.db) {
  return db.doc(await store('tryOns', make(owner.profileId, status))).update(changes);
}

onlyTheOwnerReads('tryOns', make);
nobodyWrites('tryOns', make, { quality: 'hd' });
testServerOnlyFields('tryOns', ['status'], changes => edit('done', { status: 'kept', ...changes }));

test.each([
  ['done', 'kept'],
  ['done', 'discarded'],
  ['kept', 'discarded'],
])('the owner turns %s into %s', (from, status) => allowed(edit(from, { status })));

test.each([
  ['queued', 'discarded'],
  ['rendering', 'kept'],
  ['failed', 'kept'],
  ['done', 'failed'],
  ['done', 'queued'],
  ['kept', 'done'],
  ['discarded', 'kept'],
])('nobody turns %s into %s', (from, status) => denied(edit(from, { status })));

test.each(STRANGERS)('$who cannot keep it', ({ db }) =>
  denied(edit('done', { status: 'kept' }, db)),
);

test.each([
  { quality: 'hd' },
  { creditCharged: true },
  { deadlineAt: 0 },
  { expiresAt: 4e12 },
  { results: [] },
  { resultUrl: 'x' },
  { sizes: ['XL'] },
  { garmentIds: [] },
  { uploadId: randomUUID() },
  { stage: 'waiting' },
])('%j cannot come along with a new status', extra =>
  denied(edit('done', { status: 'kept', ...extra })),
);
