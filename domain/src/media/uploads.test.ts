import fc from 'fast-check';
import { expect, test } from 'vitest';
import { partCount, partRange, UPLOAD_PART_BYTES } from './uploads';

test('the parts of any file follow one another and cover it', () => {
  const examples = [[0], [UPLOAD_PART_BYTES], [UPLOAD_PART_BYTES + 1]];
  fc.assert(
    fc.property(fc.nat(300_000_000), bytes => {
      let covered = 0;
      for (let part = 0; part < partCount(bytes); part++) {
        const { start, end } = partRange(bytes, part);
        expect(start).toBe(covered);
        expect(end - start).toBeLessThanOrEqual(UPLOAD_PART_BYTES);
        covered = end;
      }
      expect(covered).toBe(bytes);
    }),
    { seed: 1, examples },
  );
});
