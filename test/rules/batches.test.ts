import { randomUUID } from 'node:crypto';
import { nobodyWrites, onlyTheOwnerReads, testReadOnlyFields } from './harness';

const make = profileId => ({
  id: randomUUID(),
  profileId,
  night: '2027-03-28',
  itemIds: [],
  status: 'open',
});

onlyTheOwnerReads('batches', make);
nobodyWrites('batches', make, { drawn: 0 });
testReadOnlyFields('batches', make);
