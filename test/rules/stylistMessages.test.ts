import { randomUUID } from 'node:crypto';
import { nobodyWrites, onlyTheOwnerReads } from './harness';

const make = profileId => ({ id: randomUUID(), profileId, role: 'user', text: 'Something warm' });

onlyTheOwnerReads('stylistMessages', make);
nobodyWrites('stylistMessages', make, { role: 'stylist' });
