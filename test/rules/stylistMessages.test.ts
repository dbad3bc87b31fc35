import { randomUUID } from 'node:crypto';
import { nobodyWrites, onlyTheOwnerReads, testReadOnlyFields } from './harness';

const make = profileId => ({ id: randomUUID(), profileId, role: 'user', text: 'Something warm' });

onlyTheOwnerReads('stylistMessages', make);
nobodyWrites('stylistMessages', make, { role: 'stylist' });
testReadOnlyFields('stylistMessages', make);
