import { posix } from 'node:path';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { isOwnPath, mediaPath } from './mediaStore';

test('a path belongs to the account whose folder it is in', () => {
  expect(isOwnPath('ann', mediaPath('ann', 'garments', 'cutout.webp'))).toBe(true);
  expect(isOwnPath('ann', mediaPath('anna', 'cutout.webp'))).toBe(false);
  expect(isOwnPath('ann', 'ann')).toBe(false);
});

test('no accepted path leaves that folder', () => {
  const pieces = fc.array(fc.constantFrom('..', '.', '/', '\\', 'bob', '%2e', '\0', '\n'));
  fc.assert(
    fc.property(pieces, tail => {
      const path = `ann/${tail.join('')}`;
      return !isOwnPath('ann', path) || posix.normalize(path.replaceAll('\\', '/')) === path;
    }),
    { seed: 1, numRuns: 3000 },
  );
});
