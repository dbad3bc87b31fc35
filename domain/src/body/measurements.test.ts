import { expect, test } from 'vitest';
import { measurementsEntrySchema } from './measurements';

const entry = {
  shouldersCm: 40,
  chestCm: 92,
  waistCm: 76,
  hipsCm: 99,
  legCm: 78,
  heightCm: null,
  source: 'edited',
  errorCm: {},
};

const faultsIn = changes =>
  measurementsEntrySchema
    .safeParse({ ...entry, ...changes })
    .error?.issues.map(({ path }) => path[0]);

test.each([{ waistCm: 20 }, { waistCm: 200 }, { legCm: 40 }, { legCm: 130 }, { heightCm: 250 }])(
  '%j is within bounds',
  changes => expect(faultsIn(changes)).toBeUndefined(),
);

test.each([{ waistCm: 250 }, { chestCm: 19.9 }, { legCm: 130.1 }, { heightCm: 99 }])(
  '%j is refused on that field',
  changes => expect(faultsIn(changes)).toEqual(Object.keys(changes)),
);
