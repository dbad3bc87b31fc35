import { expect, test } from 'vitest';
import { togglePiece } from './slots';

const piece = id => ({ id, category: id.replace(/\d/, '') });

test.each([
  ['adds another kind', ['top1'], 'shoes1', ['top1', 'shoes1']],
  ['replaces the same kind in its place', ['top1', 'shoes1'], 'top2', ['top2', 'shoes1']],
  ['swaps a bottom for a dress', ['jacket1', 'bottom1'], 'dress1', ['jacket1', 'dress1']],
  [
    'keeps the latest three accessories',
    ['accessory1', 'accessory2', 'accessory3'],
    'accessory4',
    ['accessory2', 'accessory3', 'accessory4'],
  ],
  ['takes a piece off', ['top1', 'shoes1'], 'top1', ['shoes1']],
])('%s', (_, worn, toggled, expected) => {
  expect(togglePiece(worn.map(piece), piece(toggled)).map(({ id }) => id)).toEqual(expected);
});
