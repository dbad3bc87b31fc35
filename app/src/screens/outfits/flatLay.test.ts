import { SUBTYPES, togglePiece } from '@hemline/domain';
import fc from 'fast-check';
import { flatLay, PAPER } from './flatLay';

const side = fc.integer({ min: 60, max: 1600 });
const kinds = Object.entries(SUBTYPES).flatMap(([category, subtypes]) =>
  subtypes.map(subtype => ({ category, subtype })),
);
const outfits = fc
  .array(fc.tuple(fc.constantFrom(...kinds), fc.record({ width: side, height: side })), {
    maxLength: 14,
    size: 'max',
  })
  .map(picks =>
    picks.map(([kind, cutout], id) => ({ ...kind, cutout, id })).reduce(togglePiece, []),
  );

test('every piece of any outfit lies on the paper, undistorted', () => {
  fc.assert(
    fc.property(outfits, pieces => {
      const placed = flatLay(pieces);
      expect(placed).toHaveLength(pieces.length);
      for (const { left, top, width, height, piece } of placed) {
        expect(
          Math.min(left, top, PAPER.width - left - width, PAPER.height - top - height),
        ).toBeGreaterThan(0);
        expect(width / height).toBeCloseTo(piece.cutout.width / piece.cutout.height);
      }
    }),
    { seed: 1 },
  );
});
