import { greatest, least, max, min, quantile } from 'd3-array';
import sharp from 'sharp';
import { SIDES, subtract, type Side } from '../geometry';
import {
  blankMask,
  blankPicture,
  maskWhere,
  resizeMask,
  toMask,
  toPicture,
  toSharp,
} from '../raster';
import type { Box, Mask, Picture } from '../raster';
import type { Track } from './follow';
import { getSteadiness, type Sighting } from './sightings';

/** The best look at one piece, at the video's full size. */
export interface CloseUp {
  picture: Picture;
  mask: Mask;
  neighbours: Mask;
  /** The share of its sides that touches other pieces. */
  crowding: number;
  /** False where the piece runs out of the picture. */
  isWhole: boolean;
}

/** In the view's pixels. */
const MARGIN = 14;
/** A sighting that fills more of its frame than this shows only part of the piece. */
const CLOSE_UP_SHARE = 0.6;

/** How much of a side of the frame a piece runs into, as a share of the piece's own extent. */
function cutAt({ frame: { labels }, label, bounds }: Sighting, side: Side | 'top' | 'bottom') {
  const { width, height, data } = labels;
  const isUpright = side === 'left' || side === 'right';
  const start = { left: 0, top: 0, right: width - 1, bottom: data.length - width }[side];
  let touching = 0;
  for (let i = 0; i < (isUpright ? height : width); i++) {
    if (data[start + i * (isUpright ? width : 1)] === label) touching++;
  }
  return touching / (isUpright ? bounds.height : bounds.width);
}

const isInFrame = (sighting: Sighting) => SIDES.every(side => cutAt(sighting, side) === 0);

const isCloseUp = ({ area, frame }: Sighting) => area > CLOSE_UP_SHARE * frame.labels.data.length;

/** Of its usual size, so neither a fragment nor two pieces in one; then steady, sharp and near the middle. */
function bestOf(track: Track): Sighting {
  const candidates = track.every(isCloseUp) ? track : track.filter(seen => !isCloseUp(seen));
  const usualArea = quantile(candidates, 0.8, ({ area }) => area) ?? 1;
  const merit = (sighting: Sighting) => {
    const { area, bounds, frame, sharpness } = sighting;
    const offCentre = Math.abs((bounds.left + bounds.width / 2) / frame.view.width - 0.5);
    const sizeFit = area < usualArea ? area / usualArea : Math.sqrt(usualArea / area);
    return (
      getSteadiness(frame) *
      sizeFit *
      (isInFrame(sighting) ? 1 : 0.7) *
      (1 - offCentre / 2) *
      (sharpness + 1) ** 0.3
    );
  };
  return greatest(candidates, merit) ?? track[0];
}

/** Where a piece is wider than the picture, the nearest frames that show its ends complete it. */
function endsOf(track: Track, best: Sighting): Sighting[] {
  return SIDES.flatMap(side => {
    const showing = track.filter(seen => cutAt(seen, side) === 0 && seen.area > best.area / 3);
    return least(showing, ({ frame }) => Math.abs(frame.index - best.frame.index)) ?? [];
  });
}

/** The box around sightings, in the view's pixels from the corner of the first's frame. */
function boxAround(sightings: Sighting[]): Box {
  const edges = sightings.map(({ bounds, frame: { origin, view } }) => {
    const { x, y } = subtract(origin, sightings[0].frame.origin);
    return {
      left: x + Math.max(0, bounds.left - MARGIN),
      right: x + Math.min(view.width, bounds.left + bounds.width + MARGIN),
      top: Math.max(0, y + bounds.top - MARGIN),
      bottom: Math.min(view.height, y + bounds.top + bounds.height + MARGIN),
    };
  });
  const [left = 0, top = 0] = [min(edges, edge => edge.left), min(edges, edge => edge.top)];
  const [right = 0, bottom = 0] = [max(edges, edge => edge.right), max(edges, edge => edge.bottom)];
  return { left, top, width: right - left, height: bottom - top };
}

async function atFullSize({ frame: { path, labels }, label }: Sighting) {
  const picture = await toPicture(sharp(path));
  const enlarged = async (holds: (other: number) => boolean) => {
    const hard = maskWhere(labels, pixel => holds(labels.data[pixel]));
    return resizeMask(await toMask(toSharp(hard).blur(1)), picture);
  };
  const [mask, neighbours] = await Promise.all([
    enlarged(other => other === label),
    enlarged(other => other !== label && other !== 0),
  ]);
  return { picture, mask, neighbours };
}

function crowdingOf({ frame: { labels }, label }: Sighting): number {
  let [outline, shared] = [0, 0];
  labels.data.forEach((here, pixel) => {
    const next = labels.data[pixel + 1];
    if ((here === label) === (next === label)) return;
    outline++;
    if (here > 0 && next > 0) shared++;
  });
  return shared / outline || 0;
}

/** Copies a raster on to another, whose corner lies at `left` and `top` of the first. */
function paste<T extends Picture | Mask>(source: T, target: T, left: number, top: number): void {
  const channels = source.data.length / (source.width * source.height);
  const [from, to] = [Math.max(0, left), Math.min(source.width, left + target.width)];
  for (
    let y = Math.max(0, top);
    from < to && y < Math.min(source.height, top + target.height);
    y++
  ) {
    const row = source.data.subarray(
      (y * source.width + from) * channels,
      (y * source.width + to) * channels,
    );
    target.data.set(row, ((y - top) * target.width + from - left) * channels);
  }
}

export async function closeUpOf(track: Track): Promise<CloseUp> {
  const best = bestOf(track);
  const ends = endsOf(track, best);
  const sightings = [...new Set([best, ...ends])];
  const layers = await Promise.all(sightings.map(atFullSize));
  const across = layers[0].picture.width / best.frame.view.width;
  const down = layers[0].picture.height / best.frame.view.height;
  const box = boxAround(sightings);
  const size = { width: Math.floor(box.width * across), height: Math.floor(box.height * down) };
  const [picture, mask, neighbours] = [blankPicture(size), blankMask(size), blankMask(size)];

  for (const [index, { frame }] of [...sightings.entries()].reverse()) {
    const { x, y } = subtract(frame.origin, best.frame.origin);
    const [left, top] = [Math.floor((box.left - x) * across), Math.floor((box.top - y) * down)];
    paste(layers[index].picture, picture, left, top);
    paste(layers[index].mask, mask, left, top);
    paste(layers[index].neighbours, neighbours, left, top);
  }
  const isWhole = ends.length === SIDES.length && cutAt(best, 'top') + cutAt(best, 'bottom') < 0.3;
  return { picture, mask, neighbours, isWhole, crowding: crowdingOf(best) };
}
