import { randomUUID } from 'node:crypto';
import { nobodyWrites, onlyTheOwnerReads, testReadOnlyFields } from './harness';

const make = profileId => ({ id: randomUUID(), profileId, brand: 'Arket', offset: 0, samples: 1 });

onlyTheOwnerReads('brandFits', make);
nobodyWrites('brandFits', make, { offset: 2 });
testReadOnlyFields('brandFits', make);
