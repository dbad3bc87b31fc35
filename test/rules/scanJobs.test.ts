import { randomUUID } from 'node:crypto';
import { nobodyWrites, onlyTheOwnerReads } from './harness';

const make = profileId => ({
  id: randomUUID(),
  profileId,
  status: 'review',
  detected: [],
  chosenIds: [randomUUID()],
});

onlyTheOwnerReads('scanJobs', make);
nobodyWrites('scanJobs', make, { chosenIds: [] });
