// Every piece hangs from the rail, beside the others. A region that does not is no piece by itself.
import type { Box } from '../raster';
import { getSharedWidth, type Region } from './region';

type Extent = Pick<Region, 'bounds' | 'pixels'>;

/** A sloping rail puts a piece below one of its neighbours, but never below both. */
const MAX_DROP = { oneSide: 0.3, bothSides: 0.1 };

/** How far `part` begins below the top of `piece`, as a share of their joint height. */
const getDrop = (part: Box, piece: Box): number =>
  (part.top - piece.top) / Math.max(piece.height, part.top + part.height - piece.top);

const getCentreX = ({ left, width }: Box) => left + width / 2;

/** The regions next to `region` that have over `areaRatio` times its area. */
function listLargerNeighbours(
  { bounds, pixels }: Extent,
  regions: Extent[],
  areaRatio: number,
): Box[] {
  return regions
    .filter(other => other.pixels.length > areaRatio * pixels.length)
    .map(other => other.bounds)
    .filter(
      other => getSharedWidth(bounds, other) > -2 && bounds.top <= other.top + other.height + 2,
    );
}

function beginsBelow(bounds: Box, neighbours: Box[]): boolean {
  const sides = neighbours
    .filter(other => getDrop(bounds, other) > MAX_DROP.bothSides)
    .map(other => getCentreX(other) < getCentreX(bounds));
  return (
    new Set(sides).size === 2 || neighbours.some(other => getDrop(bounds, other) > MAX_DROP.oneSide)
  );
}

/** Probably a sleeve, a print or a band of another colour. */
export function isPart(region: Extent, regions: Extent[], frameWidth: number): boolean {
  const { bounds } = region;
  const neighbours = listLargerNeighbours(region, regions, 1);
  const isInFrame = bounds.left > 0 && bounds.left + bounds.width < frameWidth;
  const isWithinNeighbour =
    isInFrame && neighbours.some(other => getSharedWidth(bounds, other) > 0.85 * bounds.width);
  return isWithinNeighbour || beginsBelow(bounds, neighbours);
}

/** Probably a glimpse of a hidden piece, or the shadow between two. */
export function isFragment(region: Extent, regions: Extent[]): boolean {
  return beginsBelow(region.bounds, listLargerNeighbours(region, regions, 1.4));
}
