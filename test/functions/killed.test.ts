import { plantCopies, runNight } from '@hemline/dev/clients';
import { batches, garments, profiles, tryOns } from '@hemline/domain';
import { expect, test } from 'vitest';
import { redeliver } from '../emulators';
import {
  admin,
  expectCredits,
  expectNoUploads,
  newShopper,
  PERSON,
  readyShopper,
  stack,
} from './harness';
import { buildInstance, requestFrom } from './instance';

const runDying = await buildInstance({ adapters: 'test/functions/instance/dyingAdapters.ts' });
const { tee } = await readyShopper();
const sizeChart = [
  { size: 'M', chestCm: 100 },
  { size: 'L', chestCm: 106 },
];

const RECOVERIES = {
  retried: ({ id }) => redeliver(stack.ports, 'renderNight', { tryOnId: id }),
  async swept({ batchId }) {
    await admin.update(batches, batchId, { deadlineAt: 1 });
    await admin.runSchedule('sweep');
  },
};

test.each([
  ['reading its inputs', 'retried', 2, 'read:1'],
  ['reading its inputs', 'swept', 0, 'read:1'],
  ['storing the first picture', 'retried', 2, 'put:1'],
  ['storing the first picture', 'swept', 0, 'put:1'],
  ['storing the second picture', 'retried', 2, 'put:2'],
  ['storing the second picture', 'swept', 1, 'put:2'],
  ['deleting the photo', 'retried', 2, 'deleteFolder:1'],
  ['deleting the photo', 'swept', 2, 'deleteFolder:1'],
])(
  'a worker killed after %s, then %s, leaves %i pictures or else one refund',
  async (_, recovery, pictures, DIE_AFTER) => {
    const shopper = await newShopper();
    await shopper.consent();
    const pieces = await plantCopies(admin, shopper.profileId, { ...tee, sizeChart }, 1);
    // Between 23:00 and 01:00 a try-on is paid for, and no queue has it yet.
    await runNight(admin, [await shopper.queueBatch(PERSON, pieces)], 'submitAt');
    const [tryOn] = await admin.list(tryOns, shopper.profileId);

    expect(
      await runDying('renderNight', [{ data: { tryOnId: tryOn.id } }], { DIE_AFTER }),
    ).toBeNull();
    await RECOVERIES[recovery](tryOn);
    await RECOVERIES.retried(tryOn);

    const { status, results, deadlineAt } = await admin.get(tryOns, tryOn.id);
    expect([status, results.length, deadlineAt]).toEqual([
      pictures ? 'done' : 'failed',
      pictures,
      null,
    ]);
    expect((await admin.get(batches, tryOn.batchId)).status).toBe('ready');
    await expectCredits(shopper, pictures ? 2 : 3);
    await expectNoUploads(shopper);
  },
);

test.each(['deleteFolder:1', 'deleteFolder:2'])(
  'the sweeper finishes a deletion killed after %s',
  async DIE_AFTER => {
    const shopper = await newShopper();
    await plantCopies(admin, shopper.profileId, tee, 1);
    expect(await runDying('deleteAccount', [requestFrom(shopper, {})], { DIE_AFTER })).toBeNull();
    await admin.runSchedule('sweep');

    expect(await admin.find(profiles, shopper.profileId)).toBeNull();
    expect(await admin.list(garments, shopper.profileId)).toEqual([]);
    expect((await admin.auth.getUsers([{ uid: shopper.user.uid }])).users).toEqual([]);
  },
);
