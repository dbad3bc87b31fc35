import { randomUUID } from 'node:crypto';
import { nobodyWrites, onlyTheOwnerReads, testReadOnlyFields } from './harness';

const make = profileId => ({ id: randomUUID(), profileId, updatedAt: new Date() });

onlyTheOwnerReads('garmentDeletions', make);
nobodyWrites('garmentDeletions', make, { updatedAt: new Date(0) });
testReadOnlyFields('garmentDeletions', make);
