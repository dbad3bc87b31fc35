import TinyQueue from 'tinyqueue';
import { measureBorders } from './borders';
import type { Look } from './consensus';
import { isFragment, isPart } from './hanging';
import { scoreMerge, type RegionPair } from './mergeModel';
import { createRegion, getSharedWidth, type Region } from './region';

type SurveyedView = Pick<Look, 'view' | 'seen'>;

/** In the view's pixels. */
const MIN_PIECE_AREA = 270;
/** A piece's label must fit a byte. */
const MAX_PIECE_COUNT = 255;

/** The widest gap between two parts of one piece, as a share of the larger's width. */
const MAX_GAP = 0.6;

/** Added to the logit of a region that must belong to one of its neighbours. */
const PART_BONUS = 2.5;
/** Subtracted from the logit of edge-on regions side by side, where one wrong merge leads to more. */
const EDGE_ON_PENALTY = 2;

function getEdgeOnPenalty({ larger, smaller }: RegionPair): number {
  const [first, second] = [larger.bounds, smaller.bounds];
  const bottom = Math.min(first.top + first.height, second.top + second.height);
  const sharedHeight = Math.max(0, bottom - Math.max(first.top, second.top));
  return (
    (EDGE_ON_PENALTY * (1 - larger.shown) * sharedHeight) / Math.max(first.height, second.height)
  );
}

/** Merges the pair with the highest score, for as long as one is positive. */
function mergeRegions(
  regions: Region[],
  { view, seen }: SurveyedView,
  scorePair: typeof scoreMerge,
): Region[] {
  const labels = new Int32Array(view.width * view.height);
  regions.forEach(({ pixels }, index) => {
    for (const pixel of pixels) labels[pixel] = index + 1;
  });
  const borders = measureBorders(labels, seen.edge);
  const labelByRegion = new Map<Region, number>();
  const queue = new TinyQueue<RegionPair & { score: number }>([], (a, b) => b.score - a.score);

  const addRegion = (region: Region, label: number) => {
    for (const [other, otherLabel] of labelByRegion) {
      const [smaller, larger] =
        region.pixels.length < other.pixels.length ? [region, other] : [other, region];
      if (-getSharedWidth(larger.bounds, smaller.bounds) > MAX_GAP * larger.bounds.width) continue;
      const pair = { larger, smaller, border: borders.of(label).get(otherLabel) };
      const score = scorePair(pair, seen) - getEdgeOnPenalty(pair);
      if (score > 0) queue.push({ ...pair, score });
    }
    labelByRegion.set(region, label);
  };

  regions.forEach((region, index) => addRegion(region, index + 1));
  for (let pair = queue.pop(); pair; pair = queue.pop()) {
    const { larger, smaller } = pair;
    const [target, source] = [labelByRegion.get(larger), labelByRegion.get(smaller)];
    if (!target || !source) continue;
    labelByRegion.delete(larger);
    labelByRegion.delete(smaller);
    borders.merge(source, target);
    addRegion(createRegion(larger.pixels.concat(smaller.pixels), view, seen), target);
  }
  return [...labelByRegion.keys()];
}

/** Puts together the patches that belong to one piece, and drops fragments of hidden pieces. */
export function gatherPieces(
  patches: number[][],
  frame: SurveyedView,
  scorePair = scoreMerge,
): Region[] {
  const regions = patches.map(pixels => createRegion(pixels, frame.view, frame.seen));
  const merged = mergeRegions(regions, frame, scorePair);

  const parts = new Set(merged.filter(region => isPart(region, merged, frame.view.width)));
  const pieces = mergeRegions(merged, frame, (pair, seen) =>
    pair.border && parts.has(pair.smaller) ? scoreMerge(pair, seen) + PART_BONUS : 0,
  ).filter(({ pixels }) => pixels.length > MIN_PIECE_AREA);
  return pieces.filter(piece => !isFragment(piece, pieces)).slice(0, MAX_PIECE_COUNT);
}
