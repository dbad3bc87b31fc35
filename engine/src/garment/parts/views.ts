import { middleOf, spanOf, type Point } from '../../geometry';
import type { Box } from '../../raster';
import type { TorsoShape } from '../reading';

const MARGIN = 1.08;

/** A view is squeezed into a square, which gives a long dress more pixels across. */
const MOST_STRETCH = 1.6;

function boxAround({ x, y }: Point, width: number, height: number): Box {
  return { left: x - width / 2, top: y - height / 2, width, height };
}

export function wholeView({ left, top, width, height }: Box): Box {
  return boxAround(
    { x: left + width / 2, y: top + height / 2 },
    MARGIN * Math.max(width, height / MOST_STRETCH),
    MARGIN * Math.max(height, width / MOST_STRETCH),
  );
}

export function neckView({ neck, armpit }: TorsoShape): Box {
  const side = Math.max(0.85 * spanOf(armpit), 1.6 * spanOf(neck));
  const { x, y } = middleOf(neck);
  return boxAround({ x, y: y + 0.15 * side }, side, side);
}
