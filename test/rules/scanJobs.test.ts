import { randomUUID } from 'node:crypto';
import { nobodyWrites, onlyTheOwnerReads } from './harness';

const make = profileId => ({ id: randomUUID(), profileId, status: 'review', detected: [] });

onlyTheOwnerReads('scanJobs', make);
nobodyWrites('scanJobs', make, { status: 'done' });
