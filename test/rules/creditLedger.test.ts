import { randomUUID } from 'node:crypto';
import { nobodyWrites, onlyTheOwnerReads, testReadOnlyFields } from './harness';

const make = profileId => ({ id: randomUUID(), profileId, delta: -1, reason: 'tryon' });

onlyTheOwnerReads('creditLedger', make);
nobodyWrites('creditLedger', make, { delta: 100 });
testReadOnlyFields('creditLedger', make);
