import { randomUUID } from 'node:crypto';
import { nobodyWrites, onlyTheOwnerReads } from './harness';

const make = profileId => ({ id: randomUUID(), profileId, delta: -1, reason: 'tryon' });

onlyTheOwnerReads('creditLedger', make);
nobodyWrites('creditLedger', make, { delta: 100 });
