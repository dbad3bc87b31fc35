import { randomUUID } from 'node:crypto';
import { nobodyWrites, onlyTheOwnerReads, testReadOnlyFields } from './harness';

const make = profileId => ({
  id: randomUUID(),
  profileId,
  status: 'review',
  detected: [],
  chosenIds: [randomUUID()],
});

onlyTheOwnerReads('scanJobs', make);
nobodyWrites('scanJobs', make, { chosenIds: [] });
testReadOnlyFields('scanJobs', make);
