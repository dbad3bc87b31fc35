// The parser sees only so far, and can change its mind halfway down one piece of cloth.
// Here each cell leans toward what the parser made of the same shade elsewhere on the body.
import { REGION_COUNT, type Parse } from './parse';
import { Region } from './reading';
import { shadesOf } from './shades';

const SHADES = 64;
const ROUNDS = 2;
/** Votes are counted in square tiles of this many cells, and fade from each tile to the next. */
const TILE = 16;
const FADE = { across: 0.9, down: 0.8 };
const LEAST_CHANCE = 0.004;
const MAX_SKIN_GAIN = 1.25;

/** Changes the chances in place. */
export function agreeOnShades({ view, chances }: Parse): void {
  const cells = personCells(chances);
  const shades = shadesOf(view, cells, SHADES);
  const [columns, rows] = [view.width / TILE, view.height / TILE];
  const tileSize = SHADES * REGION_COUNT;
  const slots = cells.map((cell, i) => {
    const [column, row] = [(cell % view.width) / TILE, cell / view.width / TILE];
    return (Math.floor(row) * columns + Math.floor(column)) * tileSize + shades[i] * REGION_COUNT;
  });
  const original = chances.slice();

  for (let round = 0; round < ROUNDS; round++) {
    const votes = new Float32Array(columns * rows * tileSize);
    for (let i = 0; i < cells.length; i++) {
      for (let region = 1; region < REGION_COUNT; region++) {
        votes[slots[i] + region] += chances[cells[i] * REGION_COUNT + region];
      }
    }
    const rowSize = columns * tileSize;
    for (let row = 0; row < rows; row++) {
      spread(votes.subarray(row * rowSize, (row + 1) * rowSize), tileSize, FADE.across);
    }
    spread(votes, rowSize, FADE.down);

    for (let i = 0; i < cells.length; i++) {
      const at = cells[i] * REGION_COUNT;
      let sum = 0;
      for (let region = 1; region < REGION_COUNT; region++) {
        chances[at + region] = (original[at + region] + LEAST_CHANCE) * votes[slots[i] + region];
        sum += chances[at + region];
      }
      // Folds of pink cloth and tips of fair hair have the shades of skin, so skin gains little.
      const person = 1 - chances[at];
      const claim = chances[at + Region.skin];
      const skin = Math.min((person * claim) / sum, MAX_SKIN_GAIN * original[at + Region.skin]);
      const share = (person - skin) / (sum - claim + Number.EPSILON);
      for (let region = 1; region < REGION_COUNT; region++) chances[at + region] *= share;
      chances[at + Region.skin] = skin;
    }
  }
}

function personCells(chances: Float32Array): Int32Array {
  const cells: number[] = [];
  for (let at = 0; at < chances.length; at += REGION_COUNT) {
    if (chances[at] < 0.9) cells.push(at / REGION_COUNT);
  }
  return Int32Array.from(cells);
}

/** Lets each value reach those a whole number of strides away, fading with every stride. */
function spread(values: Float32Array, stride: number, fade: number): void {
  const behind = values.slice();
  for (let at = stride; at < values.length; at++) behind[at] += fade * behind[at - stride];
  for (let at = values.length - stride - 1; at >= 0; at--) values[at] += fade * values[at + stride];
  for (let at = stride; at < values.length; at++) values[at] += fade * behind[at - stride];
}
