import { clamp, middleOf, spanOf, type Pair, type Point } from '../../geometry';
import { blankField, sampleAt, type Field, type Mask } from '../../raster';
import type { Chances } from './chances';
import { Label } from './vocabulary';

/** A neck or waist opening: upright sides that close in a V (`power` 1), a U (2) or a square. */
export interface Opening {
  left: number;
  right: number;
  /** Where the sides begin to close. */
  top: number;
  /** The lowest point. */
  x: number;
  y: number;
  power: number;
}

/** How far down the opening reaches in a column. */
function depthAt({ left, right, top, x, y, power }: Opening, column: number): number {
  const across = (column - x) / ((column < x ? left : right) - x);
  return across >= 1 ? -1 : top + (y - top) * (1 - across ** power) ** (1 / power);
}

/** Running totals down each column of how much more the cells look like the inside than the front. */
function evidenceOf(chances: Chances, cover: Mask, caution: number): Field {
  const { width, data } = blankField(cover);
  for (let cell = 0; cell < data.length; cell++) {
    const behind = chances[Label.innerBack].data[cell] + chances[Label.hanger].data[cell] / 2;
    const lead = behind - caution * chances[Label.body].data[cell];
    data[cell] = (cell < width ? 0 : data[cell - width]) + (lead * cover.data[cell]) / 255;
  }
  return { ...cover, data };
}

/** Nudges one number at a time, in ever smaller steps, for as long as the score rises. */
function climb(start: Opening, scoreOf: (opening: Opening) => number): Opening {
  let [best, record] = [start, scoreOf(start)];
  const span = start.right - start.left;
  for (let round = 0, step = 0.12; round < 36; round++, step *= 0.9) {
    for (const key of ['y', 'power', 'top', 'left', 'right', 'x'] as const) {
      for (const way of [-step, step]) {
        const tried = {
          ...best,
          [key]: best[key] + way * (key === 'power' ? 3 * best.power : span),
        };
        const score = scoreOf(tried);
        if (score > record) [best, record] = [tried, score];
      }
    }
  }
  return best;
}

/** The smooth, nearly symmetric curve that best parts the inside from the front. */
export function fitOpening(
  chances: Chances,
  cover: Mask,
  corners: Pair<Point>,
  lowest: Point,
  { caution, deepest, maxPower }: { caution: number; deepest: number; maxPower: number },
): Opening {
  const evidence = evidenceOf(chances, cover, caution);
  const [span, middle] = [spanOf(corners), middleOf(corners)];
  const scoreOf = (opening: Opening) => {
    const { left, right, top, x, y, power } = opening;
    if (power < 0.95 || power > maxPower || y <= top || y > deepest || x <= left || x >= right)
      return -Infinity;
    if (left < corners.left.x - 0.12 * span || right > corners.right.x + 0.12 * span)
      return -Infinity;
    let score = -0.15 * (left + right - 2 * x) ** 2 - 0.02 * span * Math.abs(y - lowest.y);
    for (let column = Math.ceil(left); column < right; column++) {
      score += sampleAt(evidence, column, depthAt(opening, column) - 0.5);
    }
    return score;
  };
  const [vee, round] = [1.1, 2].map(power => {
    const top = Math.min(middle.y, lowest.y - (power < 2 ? 0.5 : 0.1) * span);
    return climb(
      { left: corners.left.x, right: corners.right.x, top, x: middle.x, y: lowest.y, power },
      scoreOf,
    );
  });
  return scoreOf(vee) > scoreOf(round) ? vee : round;
}

/** Makes all cloth within the opening the inside, as the back of a collar or hood is once worn. */
export function carveOpening(chances: Chances, opening: Opening): void {
  const { width, height, data: inside } = chances[Label.innerBack];
  const body = chances[Label.body].data;
  const { left, right, top, x, y, power } = opening;
  for (let cell = 0; cell < width * Math.min(height, y + 2); cell++) {
    const column = cell % width;
    const half = Math.abs((column < x ? left : right) - x);
    const [across, down] = [Math.abs(column - x), Math.max(0, Math.floor(cell / width) - top)];
    const radius = ((across / half) ** power + (down / (y - top)) ** power) ** (1 / power);
    const within = clamp(0.5 + ((1 - radius) * Math.min(half, y - top)) / 2, 0, 1);
    const both = inside[cell] + body[cell];
    inside[cell] = Math.max(inside[cell], both * within);
    body[cell] = both - inside[cell];
  }
}
